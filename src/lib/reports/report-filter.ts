import { z } from "zod";

import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  getMonthStart,
  getWeekStart,
  getYear,
} from "@/lib/dates/local-date";
import { i18n } from "@/locales/i18n";

export const RANGE_PRESETS = [
  "last7Days",
  "thisMonth",
  "lastMonth",
  "last6Weeks",
  "thisYear",
  "last12Months",
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Local dates, both included. */
export type DateRange = { startDate: string; endDate: string };

/** What every report request takes. Without `departmentId` it covers all managed departments. */
export type ReportScope = DateRange & { departmentId?: string };

/** `preset` is undefined for dates that the user picked. */
export type ReportFilter = ReportScope & { preset?: RangePreset };

const MAX_RANGE_YEARS = 3;

export const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: () => i18n.t("reports.endBeforeStart"),
  })
  .refine(
    ({ startDate, endDate }) => countDaysBetween(startDate, endDate) <= MAX_RANGE_YEARS * 365,
    {
      path: ["endDate"],
      error: () => i18n.t("errors.report_range_too_long", { maxYears: MAX_RANGE_YEARS }),
    },
  );

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const monthStart = getMonthStart(today);
  switch (preset) {
    case "last7Days":
      return { startDate: addLocalDays(today, -6), endDate: today };
    case "thisMonth":
      return { startDate: monthStart, endDate: today };
    case "lastMonth":
      return { startDate: addLocalMonths(monthStart, -1), endDate: addLocalDays(monthStart, -1) };
    case "last6Weeks":
      return { startDate: addLocalDays(getWeekStart(today), -5 * 7), endDate: today };
    case "thisYear":
      return { startDate: `${getYear(today)}-01-01`, endDate: today };
    case "last12Months":
      return { startDate: addLocalMonths(monthStart, -11), endDate: today };
  }
}

/** Completes route parameters, which a deep link can set to any string. */
export function parseReportFilter(
  params: Partial<ReportFilter> | undefined,
  today: string,
): ReportFilter {
  const departmentId = params?.departmentId;
  const pickedRange = dateRangeSchema.safeParse(params).data;
  if (pickedRange) return { ...pickedRange, departmentId };

  const preset = RANGE_PRESETS.find((name) => name === params?.preset) ?? "last6Weeks";
  return { ...getPresetRange(preset, today), preset, departmentId };
}
