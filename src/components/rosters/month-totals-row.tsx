import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import type { MonthTotals } from "@/lib/rosters/totals";

export function MonthTotalsRow({ totals }: { totals: MonthTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatHours } = useShiftFormatters();
  const { hours, requiredHours, nightCount, weekendCount } = totals;
  const hoursLabel =
    requiredHours === null
      ? t("rosters.totals.hours")
      : t("rosters.totals.required", { hours: formatNumber(requiredHours) });
  const figures = [
    [formatHours(hours), hoursLabel],
    [String(nightCount), t("rosters.totals.nights", { count: nightCount })],
    [String(weekendCount), t("rosters.totals.weekends", { count: weekendCount })],
  ];

  return (
    <View testID="month-totals" className="flex-row">
      {figures.map(([value, label]) => (
        <View key={label} accessible className="flex-1 items-center">
          <Text variant="section">{value}</Text>
          <Text variant="small" weight="regular" color="content-secondary" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
