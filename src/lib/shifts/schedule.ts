/** One person's commitments in and around a week. The server applies the same rules on saving. */
import type {
  ShiftPeriod,
  ShiftRead,
  ShiftWeekRead,
  UnavailableRange,
} from "@/api/generated/api.schemas";
import { countDaysBetween, getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import {
  buildPeriod,
  getDurationHours,
  hasOverlap,
  isNightShift,
  mergePeriods,
} from "@/lib/shifts/periods";

export interface ScheduleSettings {
  timeZone: string;
  /** The limit of a person whose own is not known. */
  weeklyHours: number;
}

export interface Schedule extends ScheduleSettings {
  staffId: string;
  weekStart: string;
  minRestHours: number;
  weekShifts: ShiftRead[];
  /** Shifts of other weeks and departments. A draft and its published copy may overlap. */
  externalShifts: UnavailableRange[];
  leavePeriods: UnavailableRange[];
}

export interface Workload {
  staffId: string;
  hours: number;
  weeklyHours: number;
  nightCount: number;
  weekendCount: number;
}

const SATURDAY_INDEX = 5;

export function isAssigned(shift: ShiftRead, staffId: string): boolean {
  return shift.assignments.some((member) => member.staffId === staffId);
}

export function buildSchedule(
  week: ShiftWeekRead,
  staffId: string,
  settings: ScheduleSettings,
): Schedule {
  const availability = week.availability.find((entry) => entry.staffId === staffId);
  const ranges = availability?.unavailableRanges ?? [];
  return {
    staffId,
    weekStart: week.weekStart,
    timeZone: settings.timeZone,
    weeklyHours: availability?.weeklyHours ?? settings.weeklyHours,
    minRestHours: week.minRestHours,
    weekShifts: week.shifts.filter((shift) => isAssigned(shift, staffId)),
    externalShifts: ranges.filter(({ kind }) => kind === "shift"),
    leavePeriods: ranges.filter(({ kind }) => kind === "leave"),
  };
}

/** The schedules of the department's members and of everyone else who is assigned. */
export function listSchedules(week: ShiftWeekRead, settings: ScheduleSettings): Schedule[] {
  const people = [...week.availability, ...week.shifts.flatMap((shift) => shift.assignments)];
  const staffIds = new Set(people.map(({ staffId }) => staffId));
  return Array.from(staffIds, (staffId) => buildSchedule(week, staffId, settings));
}

export function isOnLeave({ leavePeriods, timeZone }: Schedule, localDate: string): boolean {
  const day = buildPeriod(localDate, { startTime: "00:00", endTime: "00:00" }, timeZone);
  return leavePeriods.some((period) => hasOverlap(day, period));
}

/** A shift counts in the week in which it starts, whichever department it is in. */
export function listWorkedPeriods(schedule: Schedule): ShiftPeriod[] {
  return mergePeriods(
    [...schedule.weekShifts, ...schedule.externalShifts].filter(
      ({ startAt }) =>
        getWeekStart(getLocalDate(startAt, schedule.timeZone)) === schedule.weekStart,
    ),
  );
}

export function getScheduledHours(schedule: Schedule): number {
  return getDurationHours(...listWorkedPeriods(schedule));
}

export function getWorkload(schedule: Schedule): Workload {
  const { staffId, weeklyHours, weekStart, timeZone } = schedule;
  const periods = listWorkedPeriods(schedule);
  return {
    staffId,
    weeklyHours,
    hours: getDurationHours(...periods),
    nightCount: periods.filter((period) => isNightShift(period, timeZone)).length,
    weekendCount: periods.filter(
      ({ startAt }) =>
        countDaysBetween(weekStart, getLocalDate(startAt, timeZone)) >= SATURDAY_INDEX,
    ).length,
  };
}
