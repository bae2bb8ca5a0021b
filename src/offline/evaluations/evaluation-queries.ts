import { getEvaluation, getEvaluationTrend, listEvaluations } from "@/api/generated/api";
import type { EvaluationRead, EvaluationTrendPoint } from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

/** From the latest quarter. */
export function getEvaluationsQuery(staffId: string): QueryDefinition<EvaluationRead[]> {
  return defineQuery(["evaluations", "list", staffId], () =>
    fetchAllPages((page) => listEvaluations({ ...page, staffId })),
  );
}

export function getEvaluationQuery(evaluationId: string): QueryDefinition<EvaluationRead> {
  return defineQuery(["evaluations", "detail", evaluationId], () => getEvaluation(evaluationId));
}

/** From the earliest quarter. */
export function getEvaluationTrendQuery(staffId: string): QueryDefinition<EvaluationTrendPoint[]> {
  return defineQuery(["evaluations", "trend", staffId], () => getEvaluationTrend({ staffId }));
}
