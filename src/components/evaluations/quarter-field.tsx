import { StackActions, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { EvaluationRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { FormSelectField } from "@/components/ui/form-fields";
import { useToday } from "@/hooks/use-now";
import type { EvaluationValues } from "@/lib/evaluations/evaluation-rules";
import { listRecentQuarters, parseQuarter } from "@/lib/evaluations/quarters";
import { getEvaluationsQuery } from "@/offline/evaluations/evaluation-queries";
import { useUserSession } from "@/providers/user-session-provider";

const QUARTER_OPTION_COUNT = 8;

interface QuarterFieldProps {
  form: UseFormReturn<EvaluationValues>;
  staffId: string;
}

/** Chooses the quarter of a new evaluation, and leads to the user's existing one for it. */
export function QuarterField({ form, staffId }: QuarterFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, resetField } = form;
  const evaluatorId = useUserSession().staffId;
  const quarters = listRecentQuarters(useToday(), QUARTER_OPTION_COUNT);
  const evaluations = useQuery(getEvaluationsQuery(staffId)).data;
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });

  const findOwnEvaluation = (period: string): EvaluationRead | undefined =>
    evaluations?.find((other) => other.period === period && other.evaluatorId === evaluatorId);
  const evaluationId = findOwnEvaluation(useWatch({ control, name: "period" }))?.id;
  // Saving refetches the list, which then holds the evaluation of this form.
  const isDuplicate = evaluationId !== undefined && !isSubmitting && !isSubmitSuccessful;

  return (
    <>
      <FormSelectField
        control={control}
        name="period"
        label={t("evaluations.period")}
        options={quarters.map((period) => ({
          value: period,
          label: t("evaluations.quarter", parseQuarter(period)),
          description: findOwnEvaluation(period) && t("evaluations.evaluatedByYou"),
        }))}
        // A chosen quarter alone must not make the form dirty, or leaving it would ask to discard.
        onValueChange={(period) => resetField("period", { defaultValue: period })}
      />
      {isDuplicate && (
        <Banner
          tone="warning"
          icon="edit"
          message={t("evaluations.editExisting")}
          onPress={() =>
            navigation.dispatch(StackActions.replace("EditEvaluation", { evaluationId }))
          }
        />
      )}
    </>
  );
}
