/** Calendar arithmetic on "yyyy-MM-dd" strings, which also compare correctly with `<`. */
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

function formatLocalDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(localDate), dayCount));
}

export function addLocalMonths(localDate: string, monthCount: number): string {
  return formatLocalDate(addMonths(parseISO(localDate), monthCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listLocalDates(startDate: string, endDate: string): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addLocalDays(startDate, index),
  );
}

export function getYear(localDate: string): number {
  return Number(localDate.slice(0, 4));
}

export function getWeekStart(localDate: string): string {
  return formatLocalDate(startOfISOWeek(parseISO(localDate)));
}

export function getMonthStart(localDate: string): string {
  return `${localDate.slice(0, 7)}-01`;
}

export function getMonthEnd(localDate: string): string {
  return formatLocalDate(endOfMonth(parseISO(localDate)));
}
