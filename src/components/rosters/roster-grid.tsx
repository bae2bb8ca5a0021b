import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";

import { DateRow } from "@/components/rosters/date-row";
import { GridRow, type RowSettings } from "@/components/rosters/grid-row";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useToday } from "@/hooks/use-now";
import { useStableCallback } from "@/hooks/use-stable-callback";
import { useStaffName } from "@/hooks/use-staff-name";
import { addLocalDays, getWeekStart } from "@/lib/dates/local-date";
import { listShiftOptions } from "@/lib/rosters/cell-edits";
import { type GridPerson, listCoverage, listGridPeople } from "@/lib/rosters/grid";
import { getMonthGridLayout } from "@/lib/rosters/grid-layout";
import { listPlanningDates, type RosterMonth } from "@/lib/rosters/month";
import { buildPeriod, getDurationHours, listWeekDates } from "@/lib/shifts/periods";
import { compareNames } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export interface RosterGridProps {
  month: RosterMonth;
  /** Limits the columns to one week. The totals stay the month's. */
  weekStart?: string;
  /** For a reader who cannot know who is on leave, and so which slots are open. */
  hidesCoverage?: boolean;
  onPressCell: (staffId: string, date: string) => void;
  onPressPerson: (staffId: string) => void;
  onPressDay: (date: string) => void;
  onPressLegend: () => void;
}

/** The zoom level, and where the grid opens at that level. */
interface Viewport {
  isOverview: boolean;
  firstRow: number;
  firstDate: string;
}

interface GridViewportProps extends RosterGridProps {
  people: GridPerson[];
  viewport: Viewport;
  onChangeViewport: (viewport: Viewport) => void;
}

const OFFSCREEN_ROW_COUNT = 3;
// The rows above and the dates before a tapped cell that stay in view after zooming in.
const ZOOM_MARGIN = 2;

function hasShiftsOfEqualLength(month: RosterMonth, timeZone: string): boolean {
  const lengths = listShiftOptions(month, timeZone).map((option) =>
    getDurationHours(buildPeriod(month.monthStart, option, timeZone)),
  );
  return new Set(lengths).size < lengths.length;
}

function GridViewport({
  month,
  weekStart,
  hidesCoverage,
  people,
  viewport,
  onChangeViewport,
  ...handlers
}: GridViewportProps): ReactElement {
  const { timeZone } = useDirectory().facility;
  const { width, height, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const listRef = useRef<LegendListRef>(null);
  const hasScrolledRef = useRef(false);
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));
  const { monthStart } = month;
  const { isOverview } = viewport;
  const showsStartTime = hasShiftsOfEqualLength(month, timeZone);
  const dates = useMemo(
    () => (weekStart ? listWeekDates(weekStart) : listPlanningDates(monthStart)),
    [monthStart, weekStart],
  );
  const layout = useMemo(
    () => getMonthGridLayout({ width, height, fontScale }, dates.length, isOverview),
    [width, height, fontScale, dates, isOverview],
  );
  const { contentWidth, cellWidth, rowHeight } = layout;

  function getFirstVisibleRow(): number {
    return listRef.current?.getState().start ?? 0;
  }

  function getFirstVisibleDate(): string {
    return dates[Math.round(scrollX.get() / cellWidth)] ?? monthStart;
  }

  // The cells of the overview are too small to aim at, so a tap anywhere zooms in around it.
  function zoomIn(staffId?: string, date?: string): void {
    const rowIndex = people.findIndex(({ person }) => person.staffId === staffId);
    onChangeViewport({
      isOverview: false,
      firstRow: staffId ? Math.max(rowIndex - ZOOM_MARGIN, 0) : getFirstVisibleRow(),
      firstDate: date ? addLocalDays(date, -ZOOM_MARGIN) : getFirstVisibleDate(),
    });
  }

  function zoomOut(): void {
    onChangeViewport({ isOverview: true, firstRow: 0, firstDate: getFirstVisibleDate() });
  }

  const onPressCell = useStableCallback(isOverview ? zoomIn : handlers.onPressCell);
  const onPressPerson = useStableCallback(isOverview ? zoomIn : handlers.onPressPerson);

  // The rows compare this object by identity.
  const settings = useMemo(
    (): RowSettings => ({
      monthStart,
      dates,
      weekStarts: new Set(dates.map(getWeekStart)),
      layout,
      scrollX,
      showsStartTime,
      onPressCell,
      onPressPerson,
    }),
    [monthStart, dates, layout, scrollX, showsStartTime, onPressCell, onPressPerson],
  );

  // Later changes of height keep the position. Under another screen the height can be 0.
  function scrollToFirstDate({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current || nativeEvent.layout.height === 0) return;
    hasScrolledRef.current = true;
    const offset = Math.max(dates.indexOf(viewport.firstDate), 0) * cellWidth;
    scrollViewRef.current?.scrollTo({ x: Math.min(offset, contentWidth - width), animated: false });
  }

  return (
    <View className="flex-1 overflow-hidden bg-surface-raised">
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={onScroll}
      >
        <View style={{ width: contentWidth }} onLayout={scrollToFirstDate}>
          <DateRow
            settings={settings}
            holidays={month.holidays}
            coverageByDate={hidesCoverage ? undefined : listCoverage(month, people, timeZone)}
            onPressDay={isOverview ? (date) => zoomIn(undefined, date) : handlers.onPressDay}
            onPressLegend={handlers.onPressLegend}
            onToggleOverview={isOverview ? () => zoomIn() : zoomOut}
          />
          <LegendList
            ref={listRef}
            style={{ flex: 1 }}
            data={people}
            keyExtractor={({ person }) => person.staffId}
            extraData={settings}
            renderItem={({ item }) => <GridRow row={item} settings={settings} />}
            estimatedItemSize={rowHeight}
            getFixedItemSize={() => rowHeight}
            drawDistance={OFFSCREEN_ROW_COUNT * rowHeight}
            initialScrollIndex={viewport.firstRow || undefined}
            recycleItems={false}
            nestedScrollEnabled
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

/** People by days. It fills its parent, scrolls in both directions and zooms out. */
export function RosterGrid(props: RosterGridProps): ReactElement {
  const { timeZone } = useDirectory().facility;
  const getStaffName = useStaffName();
  const today = useToday();
  const [viewport, setViewport] = useState<Viewport>({
    isOverview: false,
    firstRow: 0,
    firstDate: addLocalDays(today, -1),
  });
  const people = listGridPeople(props.month, timeZone).sort((first, second) =>
    compareNames(getStaffName(first.person.staffId), getStaffName(second.person.staffId)),
  );

  // The list caches its row heights, so each zoom level mounts its own.
  return (
    <GridViewport
      key={String(viewport.isOverview)}
      {...props}
      people={people}
      viewport={viewport}
      onChangeViewport={setViewport}
    />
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
