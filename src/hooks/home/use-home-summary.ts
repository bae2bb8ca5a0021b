import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import type { HomeSummary } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { homeSummaryQuery } from "@/offline/home/home-query";

// A task becomes overdue with the clock, and no event reports that.
const REFETCH_INTERVAL_MS = 60_000;

/** Refetches whenever Home gains focus, and periodically while it has focus. */
export function useHomeSummary(): QueryResult<HomeSummary> {
  return useQuery({
    ...homeSummaryQuery,
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
