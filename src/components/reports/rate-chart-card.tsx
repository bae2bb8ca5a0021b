import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReportInterval } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { ColumnChart, MAX_WIDE_COLUMN_COUNT } from "@/components/ui/column-chart";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useRatioFormatters } from "@/hooks/reports/use-ratio-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { computeRate, type RateName, type RateSeries } from "@/lib/reports/report";
import { joinDetails } from "@/lib/text";

const AXIS_PATTERNS: Record<ReportInterval, string> = {
  day: "d MMM",
  week: "d MMM",
  month: "MMM",
  quarter: "QQQ yy",
};

interface RateChartCardProps {
  name: RateName;
  series: RateSeries;
}

export function RateChartCard({ name, series }: RateChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRangeWithYear } = useFormatters();
  const { formatRate, describeRatio } = useRatioFormatters();
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  const { interval, periods } = series;

  const columns = periods.map(({ ratio, startDate, endDate }) => {
    const dates = formatDateRangeWithYear(startDate, endDate);
    const result = joinDetails(ratio.total > 0 && formatRate(ratio), describeRatio(name, ratio));
    return {
      dates,
      result,
      rate: computeRate(ratio),
      valueLabel: formatRate(ratio),
      axisLabel: formatDate(startDate, AXIS_PATTERNS[interval]),
      description: `${dates}: ${result}`,
    };
  });
  const lastIndexWithData = columns.map(({ rate }) => rate !== null).lastIndexOf(true);
  const selectedIndex =
    pickedIndex ?? (lastIndexWithData >= 0 ? lastIndexWithData : columns.length - 1);
  const hasStepButtons = columns.length > MAX_WIDE_COLUMN_COUNT;

  return (
    <Card className="gap-2">
      <Text role="heading" variant="strong">
        {t(`reports.chartTitles.${name}`, { interval: t(`reports.intervals.${interval}`) })}
      </Text>
      <ColumnChart columns={columns} selectedIndex={selectedIndex} onSelect={setPickedIndex} />
      <View className="mt-1 flex-row items-center rounded-tile bg-surface">
        {hasStepButtons && (
          <IconButton
            icon="back"
            variant="plain"
            label={t("reports.previousPeriod")}
            isDisabled={selectedIndex === 0}
            onPress={() => setPickedIndex(selectedIndex - 1)}
          />
        )}
        <View accessible aria-live="polite" className="flex-1 px-1 py-2">
          <Text variant="small" weight="regular" color="content-secondary" className="text-center">
            {columns[selectedIndex]?.dates}
          </Text>
          <Text variant="label" className="text-center">
            {columns[selectedIndex]?.result}
          </Text>
        </View>
        {hasStepButtons && (
          <IconButton
            icon="chevronRight"
            variant="plain"
            label={t("reports.nextPeriod")}
            isDisabled={selectedIndex === columns.length - 1}
            onPress={() => setPickedIndex(selectedIndex + 1)}
          />
        )}
      </View>
    </Card>
  );
}
