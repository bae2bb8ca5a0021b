import { addLocalDays, getMonthEnd, getMonthStart, getWeekStart } from "@/lib/dates/local-date";

/** The Monday before and the Sunday after the month of `localDate`: four to six whole weeks. */
export function getMonthGridRange(localDate: string): { fromDate: string; toDate: string } {
  return {
    fromDate: getWeekStart(getMonthStart(localDate)),
    toDate: addLocalDays(getWeekStart(getMonthEnd(localDate)), 6),
  };
}
