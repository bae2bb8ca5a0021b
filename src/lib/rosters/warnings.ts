import type { ShiftRead } from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { listCoverage, listGridPeople, type ShiftCoverage } from "@/lib/rosters/grid";
import type { RosterMonth } from "@/lib/rosters/month";
import { type Conflict, findConflicts } from "@/lib/shifts/conflicts";

export type MonthWarning = { id: string } & (
  { shift: ShiftRead; conflict: Conflict } | ShiftCoverage
);

/** Broken rules, then open slots and missing qualifications, of the shifts that have not ended. */
export function listMonthWarnings(
  month: RosterMonth,
  timeZone: string,
  now: number,
): MonthWarning[] {
  const shifts = month.shifts.filter(({ endAt }) => Date.parse(endAt) > now);
  const shiftsById = indexById(shifts);
  const people = listGridPeople(month, timeZone);
  const conflicts = people
    .flatMap(({ schedule }) => findConflicts(schedule, schedule.planShifts))
    .flatMap((conflict, index) => {
      const shift = shiftsById.get(conflict.shiftId);
      return shift ? { id: `conflict:${index}`, shift, conflict } : [];
    });
  const shortages = [...listCoverage({ ...month, shifts }, people, timeZone).values()]
    .flat()
    .filter(({ openCount, missingQualifications }) => openCount + missingQualifications.length > 0);
  return [...conflicts, ...shortages.map((entry) => ({ id: entry.shift.id, ...entry }))];
}
