import { useTranslation } from "react-i18next";

import type { LeaveRequestRead } from "@/api/generated/api.schemas";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { getTotalDays, getYear, type LeavePeriod } from "@/lib/leave/leave-charge";
import { joinDetails } from "@/lib/text";

interface LeaveFormatters {
  /** "8 – 12 Feb", with the year if it is not the current one. */
  formatPeriod: (period: LeavePeriod) => string;
  /** "Annual leave · 4.5 days". */
  formatTypeAndDays: (request: LeaveRequestRead) => string;
}

export function useLeaveFormatters(): LeaveFormatters {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const currentYear = getYear(useToday());

  return {
    formatPeriod({ startDate, endDate }) {
      const year = getYear(startDate);
      if (year !== getYear(endDate)) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
      const range = formatDateRange(startDate, endDate);
      return year === currentYear ? range : `${range} ${year}`;
    },
    formatTypeAndDays: (request) =>
      joinDetails(
        t(`leave.types.${request.type}`),
        t("leave.days", { count: getTotalDays(request) }),
      ),
  };
}
