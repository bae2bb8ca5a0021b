import { useQuery } from "@tanstack/react-query";

import {
  createMaintenancePlan,
  deleteMaintenancePlan,
  listMaintenancePlans,
  updateMaintenancePlan,
} from "@/api/generated/api";
import type {
  MaintenanceOccurrence,
  MaintenancePlanCreate,
  MaintenancePlanRead,
  MaintenancePlanUpdate,
} from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { getCalendarQuery, getPlanQuery } from "@/offline/plans/plan-queries";

/** The occurrences in the grid of the month of `localDate`, by date. */
export function useOccurrences(
  localDate: string,
  departmentId?: string,
): QueryResult<MaintenanceOccurrence[]> {
  const { data, error, refetch } = useQuery(getCalendarQuery(localDate));
  const occurrences = data?.filter(
    (occurrence) => !departmentId || occurrence.departmentId === departmentId,
  );
  return { data: occurrences, error, refetch };
}

export function usePlans(departmentId?: string): PagedResult<MaintenancePlanRead> {
  return usePagedQuery(["plans", "pages", departmentId], (cursor) =>
    listMaintenancePlans({ departmentId, cursor }),
  );
}

export function usePlan(planId: string): QueryResult<MaintenancePlanRead> {
  return useQuery(getPlanQuery(planId));
}

export function useCreatePlan(): (plan: MaintenancePlanCreate) => Promise<MaintenancePlanRead> {
  return useServerMutation(createMaintenancePlan, ["plans", "assets"]);
}

export function useUpdatePlan(
  planId: string,
): (changes: MaintenancePlanUpdate) => Promise<MaintenancePlanRead> {
  return useServerMutation(
    (changes: MaintenancePlanUpdate) => updateMaintenancePlan(planId, changes),
    ["plans", "assets"],
  );
}

export function useDeletePlan(planId: string): () => Promise<unknown> {
  return useServerMutation(() => deleteMaintenancePlan(planId), ["plans", "assets"]);
}
