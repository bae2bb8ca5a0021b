import { z } from "zod";

import type { MaintenancePlanCreate } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { categorySchema } from "@/lib/maintenance/ticket-forms";
import { createIntegerSchema, createTextSchema, selectionSchema } from "@/lib/validation";

const LIMITS = API_LIMITS.MaintenancePlanCreate;
const INTERVAL_SCHEMAS = {
  days: createIntegerSchema(LIMITS.intervalDays),
  months: createIntegerSchema(LIMITS.intervalMonths),
};

export type PlanValues = Required<Omit<MaintenancePlanCreate, "id">>;

export const planFormSchema = z
  .object({
    assetId: z.string().nullable(),
    isCalibration: z.boolean(),
    asset: createTextSchema(LIMITS.asset),
    departmentId: selectionSchema,
    category: categorySchema,
    description: createTextSchema(LIMITS.description),
    intervalUnit: z.enum(["days", "months"]),
    intervalCount: z.string(),
    leadDays: createIntegerSchema(LIMITS.leadDays),
    nextDue: selectionSchema,
  })
  .superRefine(({ intervalUnit, intervalCount }, context) => {
    const [issue] = INTERVAL_SCHEMAS[intervalUnit].safeParse(intervalCount).error?.issues ?? [];
    if (issue)
      context.addIssue({ code: "custom", path: ["intervalCount"], message: issue.message });
  })
  .transform(({ intervalUnit, intervalCount, ...plan }): PlanValues => ({
    ...plan,
    intervalDays: intervalUnit === "days" ? Number(intervalCount) : null,
    intervalMonths: intervalUnit === "months" ? Number(intervalCount) : null,
  }));

export type PlanFormValues = z.input<typeof planFormSchema>;

export function buildPlanFormValues(plan: PlanValues): PlanFormValues {
  return {
    ...plan,
    intervalUnit: plan.intervalMonths === null ? "days" : "months",
    intervalCount: String(plan.intervalMonths ?? plan.intervalDays),
    leadDays: String(plan.leadDays),
  };
}
