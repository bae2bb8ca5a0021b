import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { createEvaluation, deleteEvaluation, updateEvaluation } from "@/api/generated/api";
import type { EvaluationCreate, EvaluationRead } from "@/api/generated/api.schemas";
import { useServerMutation } from "@/hooks/use-server-mutation";

/** With `evaluationId` it updates that evaluation, whose `period` cannot change. */
export function useSaveEvaluation(
  staffId: string,
  evaluationId?: string,
): (values: Omit<EvaluationCreate, "staffId">) => Promise<EvaluationRead> {
  const [id] = useState(randomUUID);
  return useServerMutation(
    ({ period, ...values }: Omit<EvaluationCreate, "staffId">) =>
      evaluationId
        ? updateEvaluation(evaluationId, values)
        : createEvaluation({ ...values, id, staffId, period }),
    ["evaluations"],
  );
}

export function useDeleteEvaluation(): (evaluationId: string) => Promise<void> {
  return useServerMutation(deleteEvaluation, ["evaluations"]);
}
