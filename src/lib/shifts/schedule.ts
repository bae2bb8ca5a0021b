/** One person's commitments in and around a week or a month. */
import type {
  ShiftPeriod,
  ShiftRead,
  ShiftWeekRead,
  UnavailableRange,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { getDurationHours, isNightShift, isWeekend, mergePeriods } from "@/lib/shifts/periods";

/** A week or a month: the shifts being edited, and everything else that their people have. */
export type ShiftPlan = Pick<ShiftWeekRead, "shifts" | "availability" | "minRestHours">;

export interface Schedule {
  staffId: string;
  timeZone: string;
  minRestHours: number;
  /** Infinite while the schedule of a person from another department is not known. */
  maxHoursIn7Days: number;
  /** After a handover or a correction, a shift has the period that this person worked. */
  planShifts: ShiftRead[];
  /** Shifts of other weeks and departments. A draft and its published copy may overlap. */
  externalShifts: UnavailableRange[];
  /** Leave, absences, restrictions and day-off requests. */
  ranges: UnavailableRange[];
}

export interface Workload {
  staffId: string;
  hours: number;
  nightCount: number;
  weekendCount: number;
}

export function isAssigned(shift: ShiftRead, staffId: string): boolean {
  return shift.assignments.some((member) => member.staffId === staffId);
}

export function buildSchedule(plan: ShiftPlan, staffId: string, timeZone: string): Schedule {
  const availability = plan.availability.find((entry) => entry.staffId === staffId);
  const ranges = availability?.unavailableRanges ?? [];
  const workedShifts = indexById(availability?.workedShifts ?? []);
  return {
    staffId,
    timeZone,
    minRestHours: plan.minRestHours,
    maxHoursIn7Days: availability?.maxHoursIn7Days ?? Infinity,
    planShifts: plan.shifts
      .filter((shift) => isAssigned(shift, staffId))
      .map((shift) => ({ ...shift, ...workedShifts.get(shift.id) })),
    externalShifts: ranges.filter(({ kind }) => kind === "shift"),
    ranges: ranges.filter(({ kind }) => kind !== "shift"),
  };
}

/** The schedules of the department's members and of everyone else who is assigned. */
export function listSchedules(plan: ShiftPlan, timeZone: string): Schedule[] {
  const people = [...plan.availability, ...plan.shifts.flatMap((shift) => shift.assignments)];
  const staffIds = new Set(people.map(({ staffId }) => staffId));
  return Array.from(staffIds, (staffId) => buildSchedule(plan, staffId, timeZone));
}

/** A shift counts in the week in which it starts, whichever department it is in. */
function listWeekPeriods(schedule: Schedule, weekStart: string): ShiftPeriod[] {
  return mergePeriods(
    [...schedule.planShifts, ...schedule.externalShifts].filter(
      ({ startAt }) => getWeekStart(getLocalDate(startAt, schedule.timeZone)) === weekStart,
    ),
  );
}

export function getScheduledHours(schedule: Schedule, weekStart: string): number {
  return getDurationHours(...listWeekPeriods(schedule, weekStart));
}

export function countDuties(
  periods: ShiftPeriod[],
  timeZone: string,
): Pick<Workload, "nightCount" | "weekendCount"> {
  return {
    nightCount: periods.filter((period) => isNightShift(period, timeZone)).length,
    weekendCount: periods.filter(({ startAt }) => isWeekend(getLocalDate(startAt, timeZone)))
      .length,
  };
}

export function getWorkload(schedule: Schedule, weekStart: string): Workload {
  const periods = listWeekPeriods(schedule, weekStart);
  return {
    staffId: schedule.staffId,
    hours: getDurationHours(...periods),
    ...countDuties(periods, schedule.timeZone),
  };
}
