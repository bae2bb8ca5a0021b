import type { RosterRead, ShiftRead } from "@/api/generated/api.schemas";
import type { RosterMonth } from "@/lib/rosters/month";

/** A month for the grid that holds names and shifts, and none of the facts behind its warnings. */
export function buildSharedMonth(
  values: Pick<RosterRead, "departmentId" | "monthStart" | "holidays">,
  shifts: ShiftRead[],
): RosterMonth {
  const emptyLists = { people: [], availability: [], weeks: [], shiftTypes: [] };
  return { ...values, ...emptyLists, shifts, minRestHours: 0 };
}

/** Keeps the assignments of the matching people, and the shifts that have one. */
export function filterAssignments(
  shifts: ShiftRead[],
  isMatch: (staffId: string) => boolean,
): ShiftRead[] {
  return shifts
    .map((shift) => ({
      ...shift,
      assignments: shift.assignments.filter(({ staffId }) => isMatch(staffId)),
    }))
    .filter(({ assignments }) => assignments.length > 0);
}
