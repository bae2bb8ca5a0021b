import { LegendList } from "@legendapp/list/react-native";
import { type ReactElement, useMemo, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";

import { CoverageRow, DateRow } from "@/components/rosters/grid-edges";
import { GridRow, type RowSettings } from "@/components/rosters/grid-row";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { GUTTER } from "@/constants/theme";
import { useToday } from "@/hooks/use-now";
import { useStableCallback } from "@/hooks/use-stable-callback";
import { useStaffName } from "@/hooks/use-staff-name";
import { listShiftOptions } from "@/lib/rosters/cell-edits";
import { listCoverage, listGridPeople } from "@/lib/rosters/grid";
import { getMonthGridLayout } from "@/lib/rosters/grid-layout";
import { listPlanningDates, type RosterMonth } from "@/lib/rosters/month";
import { buildPeriod, getDurationHours, listWeekDates } from "@/lib/shifts/periods";
import { compareNames } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export interface RosterGridProps {
  month: RosterMonth;
  /** Limits the columns to one week. The totals stay the month's. */
  weekStart?: string;
  onPressCell: (staffId: string, date: string) => void;
  onPressPerson: (staffId: string) => void;
  onPressDay: (date: string) => void;
  onPressLegend: () => void;
}

function hasShiftsOfEqualLength(month: RosterMonth, timeZone: string): boolean {
  const lengths = listShiftOptions(month, timeZone).map((option) =>
    getDurationHours(buildPeriod(month.monthStart, option, timeZone)),
  );
  return new Set(lengths).size < lengths.length;
}

/** People by days. It fills its parent's height, and scrolls in both directions. */
export function RosterGrid({
  month,
  weekStart,
  onPressDay,
  onPressLegend,
  ...handlers
}: RosterGridProps): ReactElement {
  const { timeZone } = useDirectory().facility;
  const getStaffName = useStaffName();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));
  const onPressCell = useStableCallback(handlers.onPressCell);
  const onPressPerson = useStableCallback(handlers.onPressPerson);
  const { monthStart } = month;
  const showsStartTime = hasShiftsOfEqualLength(month, timeZone);
  const people = listGridPeople(month, timeZone).sort((first, second) =>
    compareNames(getStaffName(first.person.staffId), getStaffName(second.person.staffId)),
  );

  // The rows compare this object by identity.
  const settings = useMemo((): RowSettings => {
    const dates = weekStart ? listWeekDates(weekStart) : listPlanningDates(monthStart);
    const layout = getMonthGridLayout(width - 2 * GUTTER, dates.length, fontScale);
    return { monthStart, dates, layout, scrollX, showsStartTime, onPressCell, onPressPerson };
  }, [
    monthStart,
    weekStart,
    width,
    fontScale,
    scrollX,
    showsStartTime,
    onPressCell,
    onPressPerson,
  ]);
  const { contentWidth, rowHeight } = settings.layout;
  const isScrollable = contentWidth > width - 2 * GUTTER + 1;

  // The current month opens at yesterday. Later changes of height keep the position.
  function handleLayout(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const x = Math.max(settings.dates.indexOf(today) - 1, 0) * settings.layout.cellWidth;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View
      className={`ms-5 flex-1 overflow-hidden bg-surface-raised ${isScrollable ? "rounded-s-card" : "me-5 rounded-card"}`}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={onScroll}
      >
        <View style={{ width: contentWidth }} onLayout={handleLayout}>
          <DateRow
            settings={settings}
            holidays={month.holidays}
            personCount={people.length}
            onPressDay={onPressDay}
            onPressLegend={onPressLegend}
          />
          <LegendList
            style={{ flex: 1 }}
            data={people}
            keyExtractor={({ person }) => person.staffId}
            extraData={settings}
            renderItem={({ item }) => <GridRow row={item} settings={settings} />}
            estimatedItemSize={rowHeight}
            getFixedItemSize={() => rowHeight}
            recycleItems={false}
            nestedScrollEnabled
          />
          <CoverageRow
            settings={settings}
            coverageByDate={listCoverage(month, people, timeZone)}
            onPressDay={onPressDay}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

export function RosterGridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-1.5">
        {Array.from({ length: 8 }, (_, index) => (
          <View key={index} className="h-10 flex-row gap-1.5">
            <SkeletonBlock className="w-28" />
            <SkeletonBlock className="flex-1" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
