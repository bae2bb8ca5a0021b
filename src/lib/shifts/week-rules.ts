import type { ShiftRead, ShiftWeekRead, WeekVersion } from "@/api/generated/api.schemas";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { isAssigned } from "@/lib/shifts/schedule";

export function getLeaderId(shift: ShiftRead): string | undefined {
  return shift.assignments.find(({ role }) => role === "leader")?.staffId;
}

export function listLeaderlessShifts(shifts: ShiftRead[]): ShiftRead[] {
  return shifts.filter((shift) => getLeaderId(shift) === undefined);
}

/** An overstaffed shift does not make up for a short one. */
export function countFilledSlots(shifts: ShiftRead[]): { filledCount: number; headcount: number } {
  return {
    filledCount: shifts.reduce(
      (sum, shift) => sum + Math.min(shift.assignments.length, shift.headcount),
      0,
    ),
    headcount: shifts.reduce((sum, shift) => sum + shift.headcount, 0),
  };
}

export function isDraftOrReturned({ status }: ShiftWeekRead): boolean {
  return status === "draft" || status === "returned";
}

export function isRevision({ publishedAt, status }: ShiftWeekRead): boolean {
  return publishedAt !== null && status !== "published";
}

/** An empty revision is how a published week is cancelled. */
export function canSubmitWeek(week: ShiftWeekRead): boolean {
  return isDraftOrReturned(week) && (week.shifts.length > 0 || isRevision(week));
}

/** True if `weeks` have shifts and nobody is assigned to any of them. */
export function needsFilling(weeks: ShiftWeekRead[]): boolean {
  const shifts = weeks.flatMap((week) => week.shifts);
  return shifts.length > 0 && shifts.every(({ assignments }) => assignments.length === 0);
}

export function canDecideWeek(week: ShiftWeekRead, staffId: string): boolean {
  return week.status === "submitted" && week.submittedBy !== staffId;
}

/** Cover applies to a published assignment until its shift ends. */
export function canRequestCover(
  week: ShiftWeek,
  shift: ShiftRead,
  staffId: string,
  now: number,
): boolean {
  if (week.publishedAt === null || week.isPending) return false;
  const change = week.changes.find(({ after }) => after?.id === shift.id);
  const published = change ? change.before : shift;
  return published !== null && isAssigned(published, staffId) && Date.parse(published.endAt) > now;
}

export function listWeekVersions(weeks: ShiftWeekRead[]): WeekVersion[] {
  return weeks.map(({ id, version }) => ({ weekId: id, version }));
}
