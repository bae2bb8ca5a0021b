import type { ShiftPeriod, ShiftRead, ShiftWeekRead } from "@/api/generated/api.schemas";
import { groupBy } from "@/lib/collections";
import { getLocalDate, getLocalTime } from "@/lib/dates/time-zone";
import type { Directory } from "@/lib/directory/directory";
import { type Conflict, isAbsenceConflict } from "@/lib/shifts/conflicts";
import {
  getDurationHours,
  getShiftTimes,
  isNightShift,
  listWeekDates,
  type ShiftTimes,
} from "@/lib/shifts/periods";
import { getLeaderId } from "@/lib/shifts/week-rules";
import { compareNames } from "@/lib/text";

export type ShiftCategory = "day" | "evening" | "night" | "fullDay";

export interface GridColumn {
  key: string;
  times: ShiftTimes;
  category: ShiftCategory;
  shifts: ShiftRead[];
}

export interface GridRow {
  date: string;
  shifts: ShiftRead[];
  /** The most shifts that one cell of the row holds, and at least 1. */
  stackSize: number;
}

export interface ShiftMark {
  kind: "noLeader" | "deactivated" | "onLeave" | "warnings" | "needs";
  count: number;
}

const FULL_DAY_MIN_HOURS = 20;
const EVENING_START_TIME = "14:00";

export function getShiftCategory(period: ShiftPeriod, timeZone: string): ShiftCategory {
  if (getDurationHours(period) >= FULL_DAY_MIN_HOURS) return "fullDay";
  if (isNightShift(period, timeZone)) return "night";
  return getLocalTime(period.startAt, timeZone) >= EVENING_START_TIME ? "evening" : "day";
}

/** A column for each pair of times, in the order of the day, and a row for each date. */
export function buildWeekGrid(
  week: Pick<ShiftWeekRead, "weekStart" | "shifts">,
  timeZone: string,
): { columns: GridColumn[]; rows: GridRow[] } {
  const shifts = [...week.shifts].sort((first, second) =>
    compareNames(first.location, second.location),
  );
  const columnsByKey = new Map<string, GridColumn>();
  for (const shift of shifts) {
    const times = getShiftTimes(shift, timeZone);
    const key = `${times.startTime}-${times.endTime}`;
    const column = columnsByKey.get(key);
    if (column) column.shifts.push(shift);
    else
      columnsByKey.set(key, {
        key,
        times,
        category: getShiftCategory(shift, timeZone),
        shifts: [shift],
      });
  }
  const columns = [...columnsByKey.values()].sort((first, second) =>
    first.key < second.key ? -1 : 1,
  );

  const shiftsByDate = groupBy(shifts, ({ startAt }) => getLocalDate(startAt, timeZone));
  const rows = listWeekDates(week.weekStart).map((date) => {
    const row = { date, shifts: shiftsByDate.get(date) ?? [] };
    const cellSizes = columns.map((column) => listCellShifts(row, column).length);
    return { ...row, stackSize: Math.max(1, ...cellSizes) };
  });
  return { columns, rows };
}

export function listCellShifts(row: Pick<GridRow, "shifts">, column: GridColumn): ShiftRead[] {
  return row.shifts.filter((shift) => column.shifts.includes(shift));
}

/** What needs attention, the most urgent first. An empty shift is marked only as short. */
export function listShiftMarks(
  shift: ShiftRead,
  conflicts: Conflict[],
  { getStaff }: Directory,
  now: number,
): ShiftMark[] {
  const assignedCount = shift.assignments.length;
  const ownConflicts = conflicts.filter(({ shiftId }) => shiftId === shift.id);
  const absentIds = ownConflicts.filter(isAbsenceConflict).map(({ staffId }) => staffId);
  const deactivatedCount = shift.assignments.filter(
    ({ staffId }) => getStaff(staffId)?.isActive === false,
  ).length;
  const marks: ShiftMark[] = [
    { kind: "noLeader", count: assignedCount > 0 && !getLeaderId(shift) ? 1 : 0 },
    { kind: "deactivated", count: Date.parse(shift.startAt) > now ? deactivatedCount : 0 },
    { kind: "onLeave", count: new Set(absentIds).size },
    { kind: "warnings", count: ownConflicts.filter((entry) => !isAbsenceConflict(entry)).length },
    { kind: "needs", count: shift.headcount - assignedCount },
  ];
  return marks.filter(({ count }) => count > 0);
}
