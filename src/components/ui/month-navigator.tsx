import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PeriodNavigator } from "@/components/ui/period-navigator";
import { useFormatters } from "@/hooks/use-formatters";
import { addLocalMonths } from "@/lib/dates/local-date";

interface MonthNavigatorProps {
  monthStart: string;
  onChange: (monthStart: string) => void;
}

export function MonthNavigator({ monthStart, onChange }: MonthNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <PeriodNavigator
      label={formatDate(monthStart, "LLLL yyyy")}
      previousLabel={t("common.previousMonth")}
      nextLabel={t("common.nextMonth")}
      onPrevious={() => onChange(addLocalMonths(monthStart, -1))}
      onNext={() => onChange(addLocalMonths(monthStart, 1))}
    />
  );
}
