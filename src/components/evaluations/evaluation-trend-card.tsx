import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { EvaluationTrendPoint } from "@/api/generated/api.schemas";
import { ScoreBars } from "@/components/evaluations/score-bars";
import { Card, Divider } from "@/components/ui/card";
import { ColumnChart } from "@/components/ui/column-chart";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { MAX_SCORE } from "@/lib/evaluations/evaluation-rules";
import { parseQuarter } from "@/lib/evaluations/quarters";
import { joinDetails } from "@/lib/text";

/** The average of each quarter in `points`, and the scores of the selected or latest one. */
export function EvaluationTrendCard({ points }: { points: EvaluationTrendPoint[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [selectedPeriod, setSelectedPeriod] = useState<string>();
  const selectedPoint = points.find(({ period }) => period === selectedPeriod) ?? points.at(-1);
  const columns = points.map(({ period, averageScore }) => ({
    rate: averageScore / MAX_SCORE,
    valueLabel: formatNumber(averageScore),
    axisLabel: t("evaluations.shortQuarter", parseQuarter(period)),
    description: `${t("evaluations.quarter", parseQuarter(period))}: ${formatNumber(averageScore)}`,
  }));

  if (!selectedPoint) {
    return (
      <Card>
        <Text color="content-secondary">{t("evaluations.emptyTitle")}</Text>
      </Card>
    );
  }
  return (
    <Card testID="evaluation-trend" className="gap-3.5">
      <View accessible aria-live="polite">
        <Text variant="label" color="content-secondary">
          {joinDetails(
            t("evaluations.quarter", parseQuarter(selectedPoint.period)),
            t("evaluations.count", { count: selectedPoint.evaluationCount }),
          )}
        </Text>
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="display">{formatNumber(selectedPoint.averageScore)}</Text>
          <Text color="content-secondary">/ {MAX_SCORE}</Text>
        </View>
      </View>
      <ScoreBars scores={selectedPoint} />
      {points.length > 1 && (
        <>
          <Divider />
          <ColumnChart
            columns={columns}
            selectedIndex={points.indexOf(selectedPoint)}
            onSelect={(index) => setSelectedPeriod(points[index]?.period)}
          />
        </>
      )}
    </Card>
  );
}
