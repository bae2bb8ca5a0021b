/** The server's rules about people. An overlap rejects an edit; a manager confirms the others. */
import {
  type RestrictionKind,
  ScheduleConflict,
  type ShiftOverlap,
  type ShiftPeriod,
  type ShiftRead,
  type ShiftWarning,
  type UnavailableRange,
} from "@/api/generated/api.schemas";
import { groupBy, indexById } from "@/lib/collections";
import { getLocalDate } from "@/lib/dates/time-zone";
import { applyShiftEdit, type ShiftEdit } from "@/lib/shifts/pending-shift-edits";
import {
  getDurationHours,
  getGapHours,
  hasOverlap,
  hasStartWithin,
  isNightShift,
  isSamePeriod,
  isWeekend,
  mergePeriods,
} from "@/lib/shifts/periods";
import {
  buildSchedule,
  isAssigned,
  listSchedules,
  type Schedule,
  type ShiftPlan,
} from "@/lib/shifts/schedule";

type ConflictCause =
  | { kind: "overlap" | "leave"; period: ShiftPeriod }
  | { kind: "absence" | "unavailable" | "consecutive_days" | "day_off_request" }
  | { kind: "restriction"; restrictionKind: RestrictionKind }
  | { kind: "rest"; restHours: number }
  | { kind: "weekly_hours"; hours: number; maxHours: number };

export type Conflict = ConflictCause & { staffId: string; shiftId: string };

export interface EditCheck {
  overlaps: ShiftOverlap[];
  warnings: ShiftWarning[];
  hasSecondLeader: boolean;
}

/** From the most severe. */
export const CONFLICT_KINDS = Object.values(ScheduleConflict);

const DAY_MS = 86_400_000;
const WINDOW_DAYS = 7;

/** The person will not be there, so their slot is open and they cannot lead. */
export function isAbsenceConflict({ kind }: Pick<Conflict, "kind">): boolean {
  return kind === "leave" || kind === "absence" || kind === "unavailable";
}

function findRangeCause(
  shift: ShiftPeriod,
  { kind, ...period }: UnavailableRange,
  timeZone: string,
): ConflictCause | false {
  switch (kind) {
    case "leave":
      return { kind, period };
    case "absence":
    case "day_off_request":
      return hasStartWithin(shift, period) && { kind };
    case "unavailable":
      return isSamePeriod(shift, period) && { kind };
    case "not_rostered":
      return { kind: "restriction", restrictionKind: kind };
    case "no_nights":
      return isNightShift(shift, timeZone) && { kind: "restriction", restrictionKind: kind };
    case "no_weekends":
      return (
        hasStartWithin(shift, period) &&
        isWeekend(getLocalDate(shift.startAt, timeZone)) && {
          kind: "restriction",
          restrictionKind: kind,
        }
      );
    case "shift":
      return false;
  }
}

export function findRangeCauses(
  { ranges, timeZone }: Pick<Schedule, "ranges" | "timeZone">,
  shift: ShiftPeriod,
): ConflictCause[] {
  return ranges
    .filter((range) => hasOverlap(shift, range))
    .flatMap((range) => findRangeCause(shift, range, timeZone) || []);
}

/** The shifts of each seven consecutive dates around `shift`, with it, grouped by start date. */
function listWindows(
  shift: ShiftPeriod,
  others: ShiftPeriod[],
  timeZone: string,
): ShiftPeriod[][][] {
  const getDayNumber = ({ startAt }: ShiftPeriod): number =>
    Date.parse(getLocalDate(startAt, timeZone)) / DAY_MS;
  const shiftDay = getDayNumber(shift);
  const days = [...groupBy([shift, ...others], getDayNumber)];
  // The fullest window can be moved until it begins on a date with a shift.
  return days
    .filter(([first]) => shiftDay - WINDOW_DAYS < first && first <= shiftDay)
    .map(([first]) =>
      days.filter(([day]) => first <= day && day < first + WINDOW_DAYS).map(([, shifts]) => shifts),
    );
}

function findCauses(schedule: Schedule, shift: ShiftRead): ConflictCause[] {
  const nearShifts = [
    ...schedule.externalShifts,
    ...schedule.planShifts.filter(({ id }) => id !== shift.id),
  ].filter((other) => getGapHours(shift, other) < WINDOW_DAYS * 24);
  const causes = findRangeCauses(schedule, shift);
  for (const { startAt, endAt } of nearShifts.filter((other) => hasOverlap(shift, other))) {
    causes.push({ kind: "overlap", period: { startAt, endAt } });
  }
  const restHours = Math.min(...nearShifts.map((other) => getGapHours(shift, other)));
  if (restHours >= 0 && restHours < schedule.minRestHours) causes.push({ kind: "rest", restHours });
  const windows = listWindows(shift, nearShifts, schedule.timeZone);
  const hours = Math.max(...windows.map((days) => getDurationHours(...mergePeriods(days.flat()))));
  const maxHours = schedule.maxHoursIn7Days;
  if (hours > maxHours) causes.push({ kind: "weekly_hours", hours, maxHours });
  if (windows.some((days) => days.length === WINDOW_DAYS))
    causes.push({ kind: "consecutive_days" });
  return causes;
}

/** The conflicts of `shifts` if the person holds all of them, the most severe first. */
export function findConflicts(schedule: Schedule, shifts: ShiftRead[]): Conflict[] {
  const planShifts = [...indexById([...schedule.planShifts, ...shifts]).values()];
  return shifts
    .flatMap((shift) =>
      findCauses({ ...schedule, planShifts }, shift).map((cause) => ({
        ...cause,
        staffId: schedule.staffId,
        shiftId: shift.id,
      })),
    )
    .sort(
      (first, second) => CONFLICT_KINDS.indexOf(first.kind) - CONFLICT_KINDS.indexOf(second.kind),
    );
}

export function findPlanConflicts(plan: ShiftPlan, timeZone: string): Conflict[] {
  return listSchedules(plan, timeZone).flatMap((schedule) =>
    findConflicts(schedule, schedule.planShifts),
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

/** Checks only the assignments that `edits` add or move; the others were confirmed earlier. */
export function checkShiftEdits(plan: ShiftPlan, edits: ShiftEdit[], timeZone: string): EditCheck {
  const previousShifts = indexById(plan.shifts);
  const shifts = edits.reduce(applyShiftEdit, plan.shifts);
  const editedShifts = shifts.filter((shift) => shift !== previousShifts.get(shift.id));

  function isNewOrMoved(shift: ShiftRead, staffId: string): boolean {
    const previous = previousShifts.get(shift.id);
    const isUnchanged = previous && isSamePeriod(previous, shift) && isAssigned(previous, staffId);
    return isAssigned(shift, staffId) && !isUnchanged;
  }

  const members = editedShifts.flatMap(({ assignments }) => assignments);
  const conflicts = [...new Set(members.map(({ staffId }) => staffId))].flatMap((staffId) =>
    findConflicts(
      buildSchedule({ ...plan, shifts }, staffId, timeZone),
      editedShifts.filter((shift) => isNewOrMoved(shift, staffId)),
    ),
  );
  return {
    overlaps: conflicts.flatMap(({ staffId, shiftId, ...cause }) =>
      cause.kind === "overlap" ? { staffId, shiftId, ...cause.period } : [],
    ),
    warnings: groupWarnings(conflicts),
    hasSecondLeader: editedShifts.some(
      ({ assignments }) => assignments.filter(({ role }) => role === "leader").length > 1,
    ),
  };
}
