import { z } from "zod";

import { API_LIMITS } from "@/api/generated/limits";
import type { Directory } from "@/lib/directory/directory";
import { isManagerOfStaff } from "@/lib/staff/staff-rules";
import { createTextSchema, selectionSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

export const CRITERIA = ["quality", "punctuality", "teamwork", "initiative"] as const;
export const SCORES = [1, 2, 3, 4, 5] as const;
export const MAX_SCORE = API_LIMITS.EvaluationScores.quality.maximum;

/** A score is 0 until the evaluator chooses one. */
const scoreSchema = z.number().min(API_LIMITS.EvaluationScores.quality.minimum, {
  error: () => i18n.t("evaluations.scoreRequired"),
});

export const evaluationSchema = z.object({
  period: selectionSchema,
  scores: z.record(z.enum(CRITERIA), scoreSchema),
  comment: createTextSchema(API_LIMITS.EvaluationCreate.comment),
});

export type EvaluationValues = z.infer<typeof evaluationSchema>;

export function canEvaluateStaff(directory: Directory, staffId: string): boolean {
  return (
    staffId !== directory.currentStaff.id &&
    !!directory.getStaff(staffId)?.isActive &&
    isManagerOfStaff(directory, staffId)
  );
}
