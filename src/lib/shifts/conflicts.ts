/** An overlap rejects an edit. Every other conflict is a warning that the manager confirms. */
import type {
  ShiftOverlap,
  ShiftPeriod,
  ShiftRead,
  ShiftWarning,
  ShiftWeekRead,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { applyShiftEdit, type ShiftEdit } from "@/lib/shifts/pending-shift-edits";
import { getGapHours, hasOverlap } from "@/lib/shifts/periods";
import {
  getScheduledHours,
  isAssigned,
  listSchedules,
  type Schedule,
  type ScheduleSettings,
} from "@/lib/shifts/schedule";

type ConflictCause =
  | { kind: "overlap" | "leave"; period: ShiftPeriod }
  | { kind: "rest"; restHours: number }
  | { kind: "weekly_hours"; weeklyHours: number };

export type Conflict = ConflictCause & { staffId: string; shiftId: string };

interface EditCheck {
  overlaps: ShiftOverlap[];
  warnings: ShiftWarning[];
  hasSecondLeader: boolean;
}

const SEVERITY_RANKS = { overlap: 0, leave: 1, rest: 2, weekly_hours: 3 };

function findCauses(schedule: Schedule, shift: ShiftRead): ConflictCause[] {
  const otherShifts = [
    ...schedule.externalShifts,
    ...schedule.weekShifts.filter(({ id }) => id !== shift.id),
  ];
  const listOverlaps = (kind: "overlap" | "leave", periods: ShiftPeriod[]): ConflictCause[] =>
    periods
      .filter((period) => hasOverlap(shift, period))
      .map(({ startAt, endAt }) => ({ kind, period: { startAt, endAt } }));
  const causes = [
    ...listOverlaps("overlap", otherShifts),
    ...listOverlaps("leave", schedule.leavePeriods),
  ];
  const restHours = Math.min(...otherShifts.map((other) => getGapHours(shift, other)));
  if (restHours >= 0 && restHours < schedule.minRestHours) causes.push({ kind: "rest", restHours });
  return causes;
}

/** The conflicts of `shifts` if the person holds all of them, the most severe first. */
export function findConflicts(schedule: Schedule, shifts: ShiftRead[]): Conflict[] {
  const { staffId, weeklyHours } = schedule;
  const weekShifts = [...indexById([...schedule.weekShifts, ...shifts]).values()];
  const fullSchedule = { ...schedule, weekShifts };
  const hourCauses: ConflictCause[] =
    getScheduledHours(fullSchedule) > weeklyHours ? [{ kind: "weekly_hours", weeklyHours }] : [];
  return shifts
    .flatMap((shift) =>
      [...findCauses(fullSchedule, shift), ...hourCauses].map((cause) => ({
        ...cause,
        staffId,
        shiftId: shift.id,
      })),
    )
    .sort((first, second) => SEVERITY_RANKS[first.kind] - SEVERITY_RANKS[second.kind]);
}

export function findWeekConflicts(week: ShiftWeekRead, settings: ScheduleSettings): Conflict[] {
  return listSchedules(week, settings).flatMap((schedule) =>
    findConflicts(schedule, schedule.weekShifts),
  );
}

/** One warning per person and kind, as the server expects them to be confirmed. */
export function groupWarnings(conflicts: Conflict[]): ShiftWarning[] {
  const warnings: ShiftWarning[] = [];
  for (const { staffId, shiftId, kind } of conflicts) {
    if (kind === "overlap") continue;
    const warning = warnings.find((other) => other.staffId === staffId && other.kind === kind);
    if (warning) warning.shiftIds.push(shiftId);
    else warnings.push({ staffId, kind, shiftIds: [shiftId] });
  }
  return warnings;
}

/** Checks only the assignments that `edit` adds or moves; the others were confirmed earlier. */
export function checkShiftEdit(
  week: ShiftWeekRead,
  edit: ShiftEdit,
  settings: ScheduleSettings,
): EditCheck {
  const previousShifts = indexById(week.shifts);
  const shifts = applyShiftEdit(week.shifts, edit);
  const movedId = edit.kind === "shift.update" && edit.payload.period && edit.payload.shiftId;

  function isNewOrMoved({ id }: ShiftRead, staffId: string): boolean {
    const previous = previousShifts.get(id);
    return id === movedId || !previous || !isAssigned(previous, staffId);
  }

  const conflicts = listSchedules({ ...week, shifts }, settings).flatMap((schedule) =>
    findConflicts(
      schedule,
      schedule.weekShifts.filter((shift) => isNewOrMoved(shift, schedule.staffId)),
    ),
  );
  return {
    overlaps: conflicts.flatMap(({ staffId, shiftId, ...cause }) =>
      cause.kind === "overlap" ? { staffId, shiftId, ...cause.period } : [],
    ),
    warnings: groupWarnings(conflicts),
    hasSecondLeader: shifts.some(
      ({ assignments }) => assignments.filter(({ role }) => role === "leader").length > 1,
    ),
  };
}
