import { useTranslation } from "react-i18next";

import type { MaintenancePlanRead } from "@/api/generated/api.schemas";

/** The returned function gives "Every 90 days", "Every 3 months" or "Every year". */
export function useIntervalText(): (plan: MaintenancePlanRead) => string {
  const { t } = useTranslation();
  return ({ intervalDays, intervalMonths }) => {
    if (intervalMonths === null) return t("plans.everyInterval", { count: intervalDays ?? 0 });
    return intervalMonths % 12 === 0
      ? t("plans.everyYears", { count: intervalMonths / 12 })
      : t("plans.everyMonths", { count: intervalMonths });
  };
}
