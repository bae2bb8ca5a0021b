import { isMatch } from "date-fns/isMatch";

import { addLocalDays, getMonthStart, getYear } from "@/lib/dates/local-date";
import { normalizeSearchText } from "@/lib/text";

// Payroll asks for a month's timesheet in the first days of the next one.
const PREVIOUS_MONTH_DAY_COUNT = 10;

export function getDefaultMonthStart(today: string): string {
  return getMonthStart(addLocalDays(today, -PREVIOUS_MONTH_DAY_COUNT));
}

/** Returns the month of a route parameter, or that of `today` if it is not a date. */
export function parseMonthStart(value: string | undefined, today: string): string {
  return getMonthStart(value?.length === 10 && isMatch(value, "yyyy-MM-dd") ? value : today);
}

export function getMonthParams(monthStart: string): { year: number; month: number } {
  return { year: getYear(monthStart), month: Number(monthStart.slice(5, 7)) };
}

/** "puantaj-yogun-bakim-2027-01.xlsx". Only ASCII letters and digits of the names are kept. */
export function getTimesheetFileName(
  title: string,
  departmentName: string,
  monthStart: string,
): string {
  const words = normalizeSearchText(`${title} ${departmentName}`).match(/[a-z0-9]+/g) ?? [];
  return `${[...words, monthStart.slice(0, 7)].join("-")}.xlsx`;
}
