import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { EvaluationRead } from "@/api/generated/api.schemas";
import { EvaluationMenu } from "@/components/evaluations/evaluation-menu";
import { ScoreBars } from "@/components/evaluations/score-bars";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { canEvaluateStaff } from "@/lib/evaluations/evaluation-rules";
import { parseQuarter } from "@/lib/evaluations/quarters";
import { useDirectory } from "@/providers/directory-provider";

export function EvaluationCard({ evaluation }: { evaluation: EvaluationRead }): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const { formatNumber } = useFormatters();
  const getStaffName = useStaffName();
  const title = t("evaluations.quarter", parseQuarter(evaluation.period));
  const canEdit =
    evaluation.evaluatorId === directory.currentStaff.id &&
    canEvaluateStaff(directory, evaluation.staffId);

  return (
    <Card testID="evaluation-card" className="gap-3.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="caption" color="content-secondary">
            {getStaffName(evaluation.evaluatorId)}
          </Text>
        </View>
        <Chip icon="star" tone="lime" label={formatNumber(evaluation.averageScore)} />
        {canEdit && <EvaluationMenu title={title} evaluationId={evaluation.id} />}
      </View>
      <ScoreBars scores={evaluation.scores} />
      {evaluation.comment !== "" && <Text selectable>{evaluation.comment}</Text>}
    </Card>
  );
}
