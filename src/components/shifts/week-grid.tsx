import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { DayColumn } from "@/components/shifts/day-column";
import { type GridControls, ShiftColumn } from "@/components/shifts/shift-column";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { GUTTER, MAX_CONTENT_WIDTH } from "@/constants/theme";
import { findPlanConflicts } from "@/lib/shifts/conflicts";
import { getGridLayout, GRID_GAP } from "@/lib/shifts/grid-layout";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { buildWeekGrid } from "@/lib/shifts/week-grid";
import { countFilledSlots } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";

/** Days by shift times. Columns that do not fit scroll sideways, beside the pinned days. */
export function WeekGrid({ week, ...controls }: GridControls & { week: ShiftWeek }): ReactElement {
  const { t } = useTranslation();
  const { facility } = useDirectory();
  const { width, fontScale } = useWindowDimensions();
  const { columns, rows } = buildWeekGrid(week, facility.timeZone);
  const conflicts = findPlanConflicts(week, facility.timeZone);
  const fill = countFilledSlots(week.shifts);
  const layout = getGridLayout({
    availableWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER,
    columnCount: columns.length,
    fontScale,
    hasLocations: rows.some(({ stackSize }) => stackSize > 1),
  });

  return (
    <View className="gap-1">
      <View className="-me-5 flex-row">
        <DayColumn rows={rows} layout={layout} selection={controls.selection} />
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
        >
          <View className="flex-row pe-5" style={{ gap: GRID_GAP }}>
            {columns.map((column) => (
              <ShiftColumn
                key={column.key}
                column={column}
                rows={rows}
                conflicts={conflicts}
                pendingShiftIds={week.pendingShiftIds}
                layout={layout}
                {...controls}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <View className="flex-row items-center gap-2.5">
        <Text variant="label">{t("shifts.filled", fill)}</Text>
        <View className="flex-1">
          <ProgressBar
            ratio={fill.filledCount / Math.max(fill.headcount, 1)}
            label={t("shifts.filled", fill)}
          />
        </View>
      </View>
    </View>
  );
}

export function WeekGridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-1.5 pt-11">
        {Array.from({ length: 7 }, (_, index) => (
          <View key={index} className="h-[54px] flex-row gap-1.5">
            <SkeletonBlock className="w-9" />
            <SkeletonBlock className="flex-1" />
            <SkeletonBlock className="flex-1" />
            <SkeletonBlock className="flex-1" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
