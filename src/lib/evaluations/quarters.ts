/** A quarter is "yyyy-Qn", the API's `period`. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { addLocalMonths } from "@/lib/dates/local-date";

export function getQuarter(localDate: string): string {
  return format(parseISO(localDate), "yyyy-'Q'Q");
}

/** Lists `count` quarters backwards from the one that contains `localDate`. */
export function listRecentQuarters(localDate: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    getQuarter(addLocalMonths(localDate, -3 * index)),
  );
}

export function parseQuarter(period: string): { year: string; quarter: string } {
  return { year: period.slice(0, 4), quarter: period.slice(-1) };
}
