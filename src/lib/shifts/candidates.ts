import type { ShiftRead, ShiftWeekRead, StaffRead } from "@/api/generated/api.schemas";
import { type Conflict, CONFLICT_KINDS, findConflicts } from "@/lib/shifts/conflicts";
import { buildSchedule, getScheduledHours, isAssigned } from "@/lib/shifts/schedule";

/** A person as the assign sheet offers them for the selected shifts. */
export interface Candidate {
  staff: StaffRead;
  /** Undefined while the schedule of a person from another department is not known. */
  hours: { current: number; projected: number } | undefined;
  /** The most severe conflict that assigning them would cause. */
  conflict: Conflict | undefined;
  isOnEveryShift: boolean;
}

export function buildCandidate(
  week: ShiftWeekRead,
  shifts: ShiftRead[],
  staff: StaffRead,
  timeZone: string,
): Candidate {
  const schedule = buildSchedule(week, staff.id, timeZone);
  const newShifts = shifts.filter((shift) => !isAssigned(shift, staff.id));
  const hours = {
    current: getScheduledHours(schedule, week.weekStart),
    projected: getScheduledHours(
      { ...schedule, planShifts: [...schedule.planShifts, ...newShifts] },
      week.weekStart,
    ),
  };
  return {
    staff,
    hours: week.availability.some(({ staffId }) => staffId === staff.id) ? hours : undefined,
    conflict: findConflicts(schedule, newShifts)[0],
    isOnEveryShift: newShifts.length === 0,
  };
}

function getRank({ conflict, isOnEveryShift }: Candidate, needsLeader: boolean): number {
  if (isOnEveryShift) return needsLeader ? 0 : CONFLICT_KINDS.length + 2;
  return conflict ? 1 + CONFLICT_KINDS.length - CONFLICT_KINDS.indexOf(conflict.kind) : 1;
}

/**
 * Free people come first, those with the fewest hours at the top. People who are already on the
 * shifts come last, unless one of them may have to become the leader.
 */
export function sortCandidates(candidates: Candidate[], needsLeader: boolean): Candidate[] {
  return [...candidates].sort(
    (first, second) =>
      getRank(first, needsLeader) - getRank(second, needsLeader) ||
      (first.hours?.current ?? 0) - (second.hours?.current ?? 0),
  );
}
