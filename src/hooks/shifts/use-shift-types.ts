import { useQuery } from "@tanstack/react-query";

import type { ShiftTypeRead } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { getShiftTypesQuery } from "@/offline/shifts/shift-queries";

/** A department plans by the month once it has a shift type. False until that is known. */
export function useUsesMonths(departmentId: string | undefined): boolean {
  const { data } = useQuery({ ...getShiftTypesQuery(departmentId ?? ""), enabled: !!departmentId });
  return !!data?.some(({ isArchived }) => !isArchived);
}

/** The department's types that are not archived, in the order of the day. */
export function useShiftTypes(departmentId: string): QueryResult<ShiftTypeRead[]> {
  const { data, error, refetch } = useQuery(getShiftTypesQuery(departmentId));
  return { data: data?.filter(({ isArchived }) => !isArchived), error, refetch };
}
