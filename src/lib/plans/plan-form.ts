import { z } from "zod";

import { API_LIMITS } from "@/api/generated/limits";
import { categorySchema } from "@/lib/maintenance/ticket-forms";
import { createIntegerSchema, createTextSchema, selectionSchema } from "@/lib/validation";

const LIMITS = API_LIMITS.MaintenancePlanCreate;

export const planFormSchema = z.object({
  asset: createTextSchema(LIMITS.asset),
  departmentId: selectionSchema,
  category: categorySchema,
  description: createTextSchema(LIMITS.description),
  intervalDays: createIntegerSchema(LIMITS.intervalDays),
  nextDue: selectionSchema,
});

export type PlanFormValues = z.input<typeof planFormSchema>;
