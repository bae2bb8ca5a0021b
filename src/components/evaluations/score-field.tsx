import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { EvaluationScores } from "@/api/generated/api.schemas";
import { FieldError } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { type EvaluationValues, SCORES } from "@/lib/evaluations/evaluation-rules";

interface ScoreFieldProps {
  control: Control<EvaluationValues>;
  criterion: keyof EvaluationScores;
}

export function ScoreField({ control, criterion }: ScoreFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `scores.${criterion}` });
  const label = t(`evaluations.criteria.${criterion}`);
  const selectedScore = SCORES.find((score) => score === field.value);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">{label}</Text>
        {selectedScore !== undefined && (
          <Text variant="caption" color="content-secondary">
            {t(`evaluations.scores.score${selectedScore}`)}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {SCORES.map((score) => {
          const isSelected = score === selectedScore;
          return (
            <Pressable
              key={score}
              role="radio"
              aria-label={`${label}: ${score}, ${t(`evaluations.scores.score${score}`)}`}
              aria-checked={isSelected}
              onPress={() => field.onChange(score)}
              className={`min-h-11 flex-1 items-center justify-center rounded-tile active:opacity-70 ${isSelected ? "bg-brand" : "bg-surface-inset"}`}
            >
              <Text variant="strong" color={isSelected ? "on-brand" : "content-secondary"}>
                {score}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
