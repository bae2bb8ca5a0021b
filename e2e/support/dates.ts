import { getYear } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";

/** The time zone of a new facility. */
export const TIME_ZONE = "Europe/Istanbul";
export const TODAY = getLocalDate(Date.now(), TIME_ZONE);
/** Leave may lie anywhere in the previous, current or next year, so tests build dates from this. */
export const YEAR = getYear(TODAY);
