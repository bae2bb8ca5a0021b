import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { EvaluationRead } from "@/api/generated/api.schemas";
import { QuarterField } from "@/components/evaluations/quarter-field";
import { ScoreField } from "@/components/evaluations/score-field";
import { StaffSummaryRow } from "@/components/staff/staff-summary-row";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { SectionHeader } from "@/components/ui/section-header";
import { showToast } from "@/components/ui/toast";
import { useSaveEvaluation } from "@/hooks/evaluations/use-evaluation-mutations";
import { useToday } from "@/hooks/use-now";
import {
  CRITERIA,
  evaluationSchema,
  type EvaluationValues,
} from "@/lib/evaluations/evaluation-rules";
import { getQuarter, parseQuarter } from "@/lib/evaluations/quarters";

const UNSET_SCORES = { quality: 0, punctuality: 0, teamwork: 0, initiative: 0 };

interface EvaluationFormProps {
  staffId: string;
  /** The evaluation to edit; without it the form creates one. */
  evaluation?: EvaluationRead;
}

export function EvaluationForm({ staffId, evaluation }: EvaluationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentQuarter = getQuarter(useToday());
  const form = useForm({
    resolver: zodResolver(evaluationSchema),
    defaultValues: {
      period: evaluation?.period ?? currentQuarter,
      scores: evaluation?.scores ?? UNSET_SCORES,
      comment: evaluation?.comment ?? "",
    },
  });
  const saveEvaluation = useSaveEvaluation(staffId, evaluation?.id);

  async function submitForm(values: EvaluationValues): Promise<void> {
    await saveEvaluation(values);
    showToast({ message: t("evaluations.saved") });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(evaluation ? "evaluations.edit" : "evaluations.new")}
      form={form}
      onSubmit={submitForm}
      needsConnection
    >
      <Card isPadded={false}>
        <StaffSummaryRow staffId={staffId} />
      </Card>
      {evaluation ? (
        <SectionHeader title={t("evaluations.quarter", parseQuarter(evaluation.period))} />
      ) : (
        <QuarterField form={form} staffId={staffId} />
      )}
      <Card className="gap-4">
        {CRITERIA.map((criterion) => (
          <ScoreField key={criterion} control={form.control} criterion={criterion} />
        ))}
      </Card>
      <FormTextField
        control={form.control}
        name="comment"
        label={t("evaluations.comment")}
        hint={t("evaluations.visibilityHint")}
        multiline
      />
    </FormScreen>
  );
}
