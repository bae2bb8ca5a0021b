import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EvaluationForm } from "@/components/evaluations/evaluation-form";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { canEvaluateStaff } from "@/lib/evaluations/evaluation-rules";
import { getEvaluationQuery } from "@/offline/evaluations/evaluation-queries";
import { useDirectory } from "@/providers/directory-provider";

export function NewEvaluationScreen({
  route,
}: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const canEvaluate = canEvaluateStaff(useDirectory(), staffId);
  if (!canEvaluate) return <NoAccessScreen title={t("evaluations.new")} />;
  return <EvaluationForm staffId={staffId} />;
}

export function EditEvaluationScreen({
  route,
}: StaticScreenProps<{ evaluationId: string }>): ReactElement {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  // The form reads its values once, so it must not start from an earlier visit's response.
  const query = useQuery({ ...getEvaluationQuery(route.params.evaluationId), gcTime: 0 });
  return (
    <QueryScreen title={t("evaluations.edit")} query={query}>
      {(evaluation) =>
        evaluation.evaluatorId === currentStaff.id ? (
          <EvaluationForm staffId={evaluation.staffId} evaluation={evaluation} />
        ) : (
          <NoAccessScreen title={t("evaluations.edit")} />
        )
      }
    </QueryScreen>
  );
}
