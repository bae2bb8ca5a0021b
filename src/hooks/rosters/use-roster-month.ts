import { useQueries, useQuery } from "@tanstack/react-query";

import type { RosterKey } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { useToday } from "@/hooks/use-now";
import { getMonthStart } from "@/lib/dates/local-date";
import { listWeekKeys, type RosterMonth } from "@/lib/rosters/month";
import { applyPendingShiftItems } from "@/lib/shifts/pending-shift-edits";
import { parseMonthStart } from "@/lib/shifts/periods";
import { getRosterQuery } from "@/offline/rosters/roster-queries";
import { getShiftTypesQuery, getShiftWeekQuery } from "@/offline/shifts/shift-queries";

/**
 * Joins the month's people with its weeks, which have their own live updates and unsent edits.
 * With `isRefetchedFirst`, cached data is shown only after an attempt to fetch the current data.
 */
export function useRosterMonth(
  key: RosterKey,
  { isRefetchedFirst = false } = {},
): QueryResult<RosterMonth> {
  const pendingItems = usePendingItems();
  const options = isRefetchedFirst ? ({ refetchOnMount: "always" } as const) : {};
  const roster = useQuery({ ...getRosterQuery(key), ...options });
  const shiftTypes = useQuery(getShiftTypesQuery(key.departmentId));
  const weekQueries = useQueries({
    queries: listWeekKeys(key).map((weekKey) => ({ ...getShiftWeekQuery(weekKey), ...options })),
  });
  const queries = [roster, shiftTypes, ...weekQueries];
  const isCurrent =
    !isRefetchedFirst || [roster, ...weekQueries].every((query) => query.isFetchedAfterMount);
  const weeks = weekQueries.flatMap(({ data }) =>
    data ? applyPendingShiftItems(data, pendingItems) : [],
  );

  return {
    data:
      isCurrent && roster.data && shiftTypes.data && weeks.length === weekQueries.length
        ? {
            ...roster.data,
            weeks,
            shifts: weeks.flatMap(({ shifts }) => shifts),
            shiftTypes: shiftTypes.data,
          }
        : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

/** A link can hold any text in place of the month, which then is the current one. */
export function useRosterKey({ departmentId, monthStart }: RosterKey): RosterKey {
  const today = useToday();
  return { departmentId, monthStart: parseMonthStart(monthStart) ?? getMonthStart(today) };
}
