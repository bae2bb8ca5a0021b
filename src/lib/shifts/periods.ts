/** Periods are half-open: one that ends at 16:00 does not overlap one that starts at 16:00. */
import { isMatch } from "date-fns/isMatch";

import type { ShiftPeriod } from "@/api/generated/api.schemas";
import { addLocalDays, getMonthStart, getWeekStart, listLocalDates } from "@/lib/dates/local-date";
import { convertToInstant, getLocalDate, getLocalTime } from "@/lib/dates/time-zone";

/** "HH:mm" on the facility's wall clock. */
export interface ShiftTimes {
  startTime: string;
  endTime: string;
}

const HOUR_MS = 3_600_000;
const NIGHT_TIMES = { startTime: "20:00", endTime: "06:00" };
const NIGHT_SHIFT_THRESHOLD_HOURS = 4;

function isLocalDate(value: string | undefined): value is string {
  return value?.length === 10 && isMatch(value, "yyyy-MM-dd");
}

/** Returns the Monday of a route parameter's week, or undefined if it is not a date. */
export function parseWeekStart(value: string | undefined): string | undefined {
  return isLocalDate(value) ? getWeekStart(value) : undefined;
}

export function parseMonthStart(value: string | undefined): string | undefined {
  return isLocalDate(value) ? getMonthStart(value) : undefined;
}

export function listWeekDates(weekStart: string): string[] {
  return listLocalDates(weekStart, addLocalDays(weekStart, 6));
}

export function endsNextDay({ startTime, endTime }: ShiftTimes): boolean {
  return endTime <= startTime;
}

export function buildPeriod(localDate: string, times: ShiftTimes, timeZone: string): ShiftPeriod {
  const endDate = endsNextDay(times) ? addLocalDays(localDate, 1) : localDate;
  return {
    startAt: convertToInstant(localDate, times.startTime, timeZone),
    endAt: convertToInstant(endDate, times.endTime, timeZone),
  };
}

export function getShiftTimes({ startAt, endAt }: ShiftPeriod, timeZone: string): ShiftTimes {
  return { startTime: getLocalTime(startAt, timeZone), endTime: getLocalTime(endAt, timeZone) };
}

export function getDurationHours(...periods: ShiftPeriod[]): number {
  const durationMs = periods.reduce(
    (sum, { startAt, endAt }) => sum + Date.parse(endAt) - Date.parse(startAt),
    0,
  );
  return durationMs / HOUR_MS;
}

/** The time between two periods, in either order. It is negative if they overlap. */
export function getGapHours(first: ShiftPeriod, second: ShiftPeriod): number {
  const laterStart = Math.max(Date.parse(first.startAt), Date.parse(second.startAt));
  const earlierEnd = Math.min(Date.parse(first.endAt), Date.parse(second.endAt));
  return (laterStart - earlierEnd) / HOUR_MS;
}

export function hasOverlap(first: ShiftPeriod, second: ShiftPeriod): boolean {
  return getGapHours(first, second) < 0;
}

/** The server and the phone write one instant differently, so the strings are not compared. */
export function isSamePeriod(first: ShiftPeriod, second: ShiftPeriod): boolean {
  return (
    Date.parse(first.startAt) === Date.parse(second.startAt) &&
    Date.parse(first.endAt) === Date.parse(second.endAt)
  );
}

export function sortByStart<T extends ShiftPeriod>(periods: readonly T[]): T[] {
  return [...periods].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
}

/** Merges periods that overlap. Periods that only touch stay separate. */
export function mergePeriods(periods: readonly ShiftPeriod[]): ShiftPeriod[] {
  const merged: ShiftPeriod[] = [];
  for (const { startAt, endAt } of sortByStart(periods)) {
    const last = merged.at(-1);
    if (!last || !hasOverlap(last, { startAt, endAt })) merged.push({ startAt, endAt });
    else if (Date.parse(endAt) > Date.parse(last.endAt)) last.endAt = endAt;
  }
  return merged;
}

export function isNightShift(period: ShiftPeriod, timeZone: string): boolean {
  const startDate = getLocalDate(period.startAt, timeZone);
  const nightHours = [-1, 0, 1]
    .map((dayOffset) => buildPeriod(addLocalDays(startDate, dayOffset), NIGHT_TIMES, timeZone))
    .reduce((sum, night) => sum + Math.max(0, -getGapHours(period, night)), 0);
  return nightHours > NIGHT_SHIFT_THRESHOLD_HOURS;
}

export function isWeekend(localDate: string): boolean {
  return [0, 6].includes(new Date(localDate).getUTCDay());
}

export function hasStartWithin({ startAt }: ShiftPeriod, container: ShiftPeriod): boolean {
  const start = Date.parse(startAt);
  return Date.parse(container.startAt) <= start && start < Date.parse(container.endAt);
}
