import type { ReactElement } from "react";

import type { ShiftRead } from "@/api/generated/api.schemas";
import { CellSheet } from "@/components/rosters/cell-sheet";
import { DaySheet } from "@/components/rosters/day-sheet";
import { LegendSheet } from "@/components/rosters/legend-sheet";
import { PersonSheet } from "@/components/rosters/person-sheet";
import { RosterGrid } from "@/components/rosters/roster-grid";
import { ShiftSheet } from "@/components/shifts/shift-sheet";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { useSheet } from "@/hooks/use-sheet";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { findOptionShifts, listShiftOptions, type ShiftOption } from "@/lib/rosters/cell-edits";
import { buildCells, listCoverage, listGridPeople } from "@/lib/rosters/grid";
import type { RosterMonth } from "@/lib/rosters/month";
import { useDirectory } from "@/providers/directory-provider";

type Selection = { staffId: string; date?: string } | { staffId?: undefined; date: string };

export interface BoardEditing {
  /** Returns false if the tap should open the cell's sheet instead. */
  tryEditCell: (staffId: string, date: string) => boolean;
  editCell: (staffId: string, date: string, option: ShiftOption | null) => void;
  openShift: (shiftId: string) => void;
}

interface RosterBoardProps {
  month: RosterMonth;
  weekStart?: string;
  /** Undefined makes the board read-only. */
  editing?: BoardEditing;
}

interface SelectionSheetProps extends Pick<RosterBoardProps, "month" | "editing"> {
  selection: Selection;
  onPressShift: (shift: ShiftRead) => void;
  onClose: () => void;
}

function SelectionSheet({
  month,
  editing,
  selection,
  onPressShift,
  onClose,
}: SelectionSheetProps): ReactElement | null {
  const { timeZone } = useDirectory().facility;
  const people = listGridPeople(month, timeZone);
  const visibility = { isOpen: true, onClose };
  const { staffId, date } = selection;

  if (staffId === undefined) {
    const coverage = listCoverage(month, people, timeZone).get(date) ?? [];
    return <DaySheet {...visibility} date={date} coverage={coverage} onPressShift={onPressShift} />;
  }
  const row = people.find(({ person }) => person.staffId === staffId);
  if (!row) return null;
  const [cell] = buildCells(row, date ? [date] : []);
  if (!cell) return <PersonSheet {...visibility} row={row} monthStart={month.monthStart} />;
  const day = { date: cell.date, dayShifts: cell.shifts, timeZone };
  return (
    <CellSheet
      {...visibility}
      staffId={staffId}
      cell={cell}
      options={listShiftOptions(month, timeZone).filter(
        (option) => findOptionShifts(option, day).length === 0,
      )}
      onPressShift={onPressShift}
      onChoose={editing && ((option) => editing.editCell(staffId, cell.date, option))}
    />
  );
}

/** The month grid with the sheets of its cells, people and days. */
export function RosterBoard({ month, weekStart, editing }: RosterBoardProps): ReactElement {
  const sheet = useValueSheet<Selection>();
  const legendSheet = useSheet();
  const shiftSheet = useShiftSheet(month.shifts);
  const openShift = editing?.openShift ?? shiftSheet.openShift;

  return (
    <>
      <RosterGrid
        month={month}
        weekStart={weekStart}
        onPressCell={(staffId, date) => {
          if (!editing?.tryEditCell(staffId, date)) sheet.open({ staffId, date });
        }}
        onPressPerson={(staffId) => sheet.open({ staffId })}
        onPressDay={(date) => sheet.open({ date })}
        onPressLegend={legendSheet.open}
      />
      {legendSheet.props.isOpen && <LegendSheet {...legendSheet.props} />}
      {sheet.value && sheet.props.isOpen && (
        <SelectionSheet
          month={month}
          editing={editing}
          selection={sheet.value}
          onPressShift={({ id }) => openShift(id)}
          onClose={sheet.props.onClose}
        />
      )}
      {shiftSheet.props && <ShiftSheet {...shiftSheet.props} />}
    </>
  );
}
