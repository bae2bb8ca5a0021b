import { useTranslation } from "react-i18next";

import type { LeaveRequestRead } from "@/api/generated/api.schemas";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { getYear } from "@/lib/dates/local-date";
import { getTotalDays, type LeavePeriod } from "@/lib/leave/leave-charge";
import { joinDetails } from "@/lib/text";

interface LeaveFormatters {
  /** "8 – 12 Feb", with the year if it is not the current one. */
  formatPeriod: (period: LeavePeriod) => string;
  /** "Annual leave · 4.5 days". */
  formatTypeAndDays: (request: LeaveRequestRead) => string;
}

export function useLeaveFormatters(): LeaveFormatters {
  const { t } = useTranslation();
  const { formatDateRange, formatDateRangeWithYear } = useFormatters();
  const currentYear = getYear(useToday());

  return {
    formatPeriod: ({ startDate, endDate }) =>
      getYear(startDate) === currentYear && getYear(endDate) === currentYear
        ? formatDateRange(startDate, endDate)
        : formatDateRangeWithYear(startDate, endDate),
    formatTypeAndDays: (request) =>
      joinDetails(
        t(`leave.types.${request.type}`),
        t("leave.days", { count: getTotalDays(request) }),
      ),
  };
}
