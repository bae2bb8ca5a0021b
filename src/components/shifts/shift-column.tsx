import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ShiftCell } from "@/components/shifts/shift-cell";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ShiftSelection } from "@/hooks/shifts/use-shift-selection";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { Conflict } from "@/lib/shifts/conflicts";
import { getCellHeight, getRowHeight, GRID_GAP, type GridLayout } from "@/lib/shifts/grid-layout";
import { formatShortTimes } from "@/lib/shifts/shift-formatters";
import {
  type GridColumn,
  type GridRow,
  listCellShifts,
  listShiftMarks,
} from "@/lib/shifts/week-grid";
import { useDirectory } from "@/providers/directory-provider";

/** Without these the grid is read-only. */
export interface GridControls {
  selection?: ShiftSelection;
  onPressShift?: (shiftId: string) => void;
  /** `templateId` is a shift of the same column, whose details the new one starts from. */
  onPressEmptyCell?: (cell: { date: string; templateId?: string }) => void;
}

interface ShiftColumnProps extends GridControls {
  column: GridColumn;
  rows: GridRow[];
  conflicts: Conflict[];
  pendingShiftIds: string[] | undefined;
  layout: GridLayout;
}

export function ShiftColumn({
  column,
  rows,
  conflicts,
  pendingShiftIds,
  onPressEmptyCell,
  ...cellProps
}: ShiftColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const directory = useDirectory();
  const now = useNow();
  const { layout, selection } = cellProps;
  const times = formatShortTimes(column.times);

  function renderCell(row: GridRow): ReactElement | ReactElement[] {
    const shifts = listCellShifts(row, column);
    if (shifts.length > 0) {
      return shifts.map((shift) => (
        <ShiftCell
          key={shift.id}
          shift={shift}
          height={getCellHeight(layout, row)}
          marks={listShiftMarks(shift, conflicts, directory, now)}
          isPending={!!pendingShiftIds?.includes(shift.id)}
          {...cellProps}
        />
      ));
    }
    if (!onPressEmptyCell) return <View className="flex-1 rounded-tile border border-outline" />;
    return (
      <Pressable
        role="button"
        aria-label={t("shifts.grid.addShift", { day: formatDate(row.date, "EEEE"), times })}
        onPress={() => onPressEmptyCell({ date: row.date, templateId: column.shifts[0]?.id })}
        className="flex-1 items-center justify-center rounded-tile border-2 border-dashed border-outline active:opacity-60"
      >
        <Icon name="add" size={18} color="content-secondary" />
      </Pressable>
    );
  }

  return (
    <View style={{ width: layout.cellWidth }}>
      <Pressable
        role={selection && "button"}
        aria-label={selection && t("shifts.grid.selectGroup", { group: times })}
        disabled={!selection}
        onPress={() => selection?.toggleShifts(column.shifts)}
        className="justify-center ps-2 active:opacity-60"
        style={{ height: layout.headerHeight }}
      >
        <Text variant="label" numberOfLines={1}>
          {t(`shifts.categories.${column.category}`)}
        </Text>
        <Text variant="small" weight="regular" color="content-secondary" numberOfLines={1}>
          {times}
        </Text>
      </Pressable>
      {rows.map((row) => (
        <View
          key={row.date}
          style={{
            height: getRowHeight(layout, row),
            gap: GRID_GAP,
            paddingBottom: GRID_GAP,
          }}
        >
          {renderCell(row)}
        </View>
      ))}
    </View>
  );
}
