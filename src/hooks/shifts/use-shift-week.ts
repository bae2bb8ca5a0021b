import { useQuery } from "@tanstack/react-query";

import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import {
  applyPendingShiftItems,
  type ShiftWeek,
  type ShiftWeekKey,
} from "@/lib/shifts/pending-shift-edits";
import { getShiftWeekKeyQuery, getShiftWeekQuery } from "@/offline/shifts/shift-queries";

export function useShiftWeek(weekKey: ShiftWeekKey): QueryResult<ShiftWeek> {
  const pendingItems = usePendingItems();
  const { data, error, refetch } = useQuery(getShiftWeekQuery(weekKey));
  return { data: data && applyPendingShiftItems(data, pendingItems), error, refetch };
}

/** Never served from an earlier visit, so that a review starts from the server's current version. */
export function useShiftWeekKey(weekId: string): QueryResult<ShiftWeekKey> {
  return useQuery({ ...getShiftWeekKeyQuery(weekId), gcTime: 0 });
}
