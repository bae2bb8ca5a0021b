import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { EvaluationScores } from "@/api/generated/api.schemas";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { CRITERIA, MAX_SCORE } from "@/lib/evaluations/evaluation-rules";

export function ScoreBars({ scores }: { scores: EvaluationScores }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-3">
      {CRITERIA.map((criterion) => (
        <View key={criterion} accessible className="grow basis-2/5 justify-between gap-1.5">
          <View className="flex-row gap-2">
            <Text variant="caption" color="content-secondary" className="flex-1">
              {t(`evaluations.criteria.${criterion}`)}
            </Text>
            <Text variant="label">{formatNumber(scores[criterion])}</Text>
          </View>
          <View aria-hidden>
            <ProgressBar ratio={scores[criterion] / MAX_SCORE} />
          </View>
        </View>
      ))}
    </View>
  );
}
