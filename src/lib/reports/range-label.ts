import type { Formatters } from "@/lib/formatters";
import type { DateRange } from "@/lib/reports/report-filter";

/** "1 – 31 Mar 2026" or "1 Dec 2025 – 31 Mar 2026". */
export function formatRangeWithYear(
  { startDate, endDate }: DateRange,
  { formatDate, formatDateRange }: Formatters,
): string {
  const endYear = endDate.slice(0, 4);
  return startDate.startsWith(endYear)
    ? `${formatDateRange(startDate, endDate)} ${endYear}`
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
