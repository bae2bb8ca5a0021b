import { getEmploymentRules, listEmploymentPeriods } from "@/api/generated/api";
import type { EmploymentPeriodRead } from "@/api/generated/api.schemas";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export const employmentRulesQuery = defineQuery(["leave", "employment-rules"], () =>
  getEmploymentRules(),
);

/** From the latest period. */
export function getEmploymentPeriodsQuery(
  staffId: string,
): QueryDefinition<EmploymentPeriodRead[]> {
  return defineQuery(["staff", "periods", staffId], () => listEmploymentPeriods({ staffId }));
}
