import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { DayLabel } from "@/components/shifts/day-label";
import { IconButton } from "@/components/ui/icon-button";
import type { ShiftSelection } from "@/hooks/shifts/use-shift-selection";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { getRowHeight, GRID_GAP, type GridLayout } from "@/lib/shifts/grid-layout";
import type { GridRow } from "@/lib/shifts/week-grid";

interface DayColumnProps {
  rows: GridRow[];
  layout: GridLayout;
  selection?: ShiftSelection;
}

export function DayColumn({ rows, layout, selection }: DayColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  return (
    // The targets extend over the gap on each side of the narrow labels.
    <View style={{ width: layout.dayWidth + 2 * GRID_GAP, marginStart: -GRID_GAP }}>
      <View className="items-center justify-center" style={{ height: layout.headerHeight }}>
        {selection && (
          <IconButton
            icon="checkAll"
            variant="plain"
            label={t(selection.isActive ? "shifts.grid.selectAll" : "shifts.grid.select")}
            onPress={
              selection.isActive
                ? () => selection.toggleShifts(rows.flatMap((row) => row.shifts))
                : selection.startSelection
            }
          />
        )}
      </View>
      {rows.map((row) => (
        <Pressable
          key={row.date}
          role={selection && "button"}
          aria-label={
            selection && t("shifts.grid.selectGroup", { group: formatDate(row.date, "EEEE") })
          }
          disabled={!selection || row.shifts.length === 0}
          onPress={() => selection?.toggleShifts(row.shifts)}
          className="active:opacity-60"
          style={{ height: getRowHeight(layout, row), padding: GRID_GAP, paddingTop: 0 }}
        >
          <View
            className={`flex-1 justify-center rounded-tile ${row.date === today ? "bg-brand" : "bg-surface"}`}
          >
            <DayLabel date={row.date} color={row.date === today ? "on-brand" : "content"} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
