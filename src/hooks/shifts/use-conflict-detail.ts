import { useTranslation } from "react-i18next";

import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { getLocalDate } from "@/lib/dates/time-zone";
import type { Conflict } from "@/lib/shifts/conflicts";
import { useDirectory } from "@/providers/directory-provider";

/** The returned function gives the fact behind a conflict, such as "Away 11 – 13 Jan". */
export function useConflictDetail(): (conflict: Conflict | undefined) => string | undefined {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatDateRange } = useFormatters();
  const { formatWeekday, formatTimeRange, formatHours } = useShiftFormatters();

  return (conflict) => {
    switch (conflict?.kind) {
      case "overlap":
        return `${formatWeekday(conflict.period)} ${formatTimeRange(conflict.period)}`;
      case "leave": {
        const firstDate = getLocalDate(conflict.period.startAt, timeZone);
        const lastDate = getLocalDate(Date.parse(conflict.period.endAt) - 1, timeZone);
        return t("shifts.assign.away", { dates: formatDateRange(firstDate, lastDate) });
      }
      case "restriction":
        return t(`rosters.restrictions.kinds.${conflict.restrictionKind}`);
      case "rest":
        return t("shifts.assign.rest", { hours: formatHours(conflict.restHours) });
      case "weekly_hours":
        return t("shifts.assign.limit", {
          hours: formatHours(conflict.hours),
          limit: formatHours(conflict.maxHours),
        });
      default:
        return undefined;
    }
  };
}
