import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { EvaluationTrendPoint } from "@/api/generated/api.schemas";
import { ScoreBars } from "@/components/evaluations/score-bars";
import { Card, Divider } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { MAX_SCORE } from "@/lib/evaluations/evaluation-rules";
import { parseQuarter } from "@/lib/evaluations/quarters";
import { joinDetails } from "@/lib/text";

const MAX_BAR_HEIGHT = 88;

function TrendChart({ points }: { points: EvaluationTrendPoint[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="flex-row items-end gap-1.5">
      {points.map(({ period, averageScore }, index) => (
        <View
          key={period}
          accessible
          role="img"
          aria-label={`${t("evaluations.quarter", parseQuarter(period))}: ${formatNumber(averageScore)}`}
          className="flex-1 items-center gap-1"
        >
          <Text variant="small" maxFontSizeMultiplier={1.2}>
            {formatNumber(averageScore)}
          </Text>
          <View
            className={`w-full rounded-lg ${index === points.length - 1 ? "bg-brand" : "bg-surface-inset"}`}
            style={{ height: (averageScore / MAX_SCORE) * MAX_BAR_HEIGHT }}
          />
          <Text
            variant="tiny"
            weight="regular"
            color="content-secondary"
            maxFontSizeMultiplier={1.1}
            className="text-center"
          >
            {t("evaluations.shortQuarter", parseQuarter(period))}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The latest quarter's scores, and the average of each quarter in `points`. */
export function EvaluationTrendCard({ points }: { points: EvaluationTrendPoint[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const latestPoint = points.at(-1);

  if (!latestPoint) {
    return (
      <Card>
        <Text color="content-secondary">{t("evaluations.emptyTitle")}</Text>
      </Card>
    );
  }
  return (
    <Card testID="evaluation-trend" className="gap-3.5">
      <View accessible>
        <Text variant="label" color="content-secondary">
          {joinDetails(
            t("evaluations.quarter", parseQuarter(latestPoint.period)),
            t("evaluations.count", { count: latestPoint.evaluationCount }),
          )}
        </Text>
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="display">{formatNumber(latestPoint.averageScore)}</Text>
          <Text color="content-secondary">/ {MAX_SCORE}</Text>
        </View>
      </View>
      <ScoreBars scores={latestPoint} />
      {points.length > 1 && (
        <>
          <Divider />
          <TrendChart points={points} />
        </>
      )}
    </Card>
  );
}
