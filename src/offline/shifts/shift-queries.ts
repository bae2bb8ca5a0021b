import type { QueryClient } from "@tanstack/react-query";

import { convertToAppError } from "@/api/errors";
import {
  getOwnWeek,
  getShiftWeek,
  getShiftWeekById,
  listOwnShifts,
  listShiftTypes,
  listStaffAvailability,
} from "@/api/generated/api";
import type {
  OwnWeek,
  ShiftTypeRead,
  ShiftWeekRead,
  StaffAvailability,
} from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import type { ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export const SHIFT_WEEKS_KEY = ["shifts", "weeks"] as const;
export const SHIFT_TYPES_KEY = ["shifts", "types"] as const;

export const ownShiftsQuery = defineQuery(["shifts", "own"], () => fetchAllPages(listOwnShifts));

export function getOwnWeekQuery(weekId: string): QueryDefinition<OwnWeek> {
  return defineQuery(["shifts", "own-week", weekId], () => getOwnWeek(weekId));
}

export function getShiftTypesQuery(departmentId: string): QueryDefinition<ShiftTypeRead[]> {
  return defineQuery([...SHIFT_TYPES_KEY, departmentId], () => listShiftTypes({ departmentId }));
}

/** An equal version replaces the cached week, because `availability` changes without a new one. */
function selectCurrentWeek(
  cached: ShiftWeekRead | undefined,
  incoming: ShiftWeekRead,
): ShiftWeekRead {
  return cached && cached.version > incoming.version ? cached : incoming;
}

export function getShiftWeekQuery({
  departmentId,
  weekStart,
}: ShiftWeekKey): QueryDefinition<ShiftWeekRead> {
  return defineQuery(
    [...SHIFT_WEEKS_KEY, departmentId, weekStart],
    async ({ client, queryKey }) => {
      const week = await getShiftWeek({ departmentId, weekStart });
      return selectCurrentWeek(client.getQueryData<ShiftWeekRead>(queryKey), week);
    },
  );
}

export function storeShiftWeek(queryClient: QueryClient, week: ShiftWeekRead): void {
  queryClient.setQueryData(getShiftWeekQuery(week).queryKey, (cached) =>
    selectCurrentWeek(cached, week),
  );
}

export function listCachedWeeks(queryClient: QueryClient): ShiftWeekRead[] {
  return queryClient
    .getQueriesData<ShiftWeekRead>({ queryKey: SHIFT_WEEKS_KEY })
    .flatMap(([, week]) => week ?? []);
}

/** Fetches the week of a link into the cache and returns its key. Offline, a cached week serves. */
export function getShiftWeekKeyQuery(weekId: string): QueryDefinition<ShiftWeekKey> {
  return defineQuery(["shifts", "week-key", weekId], async ({ client }) => {
    const week = await getShiftWeekById(weekId).catch((error: unknown) => {
      const cached = listCachedWeeks(client).find(({ id }) => id === weekId);
      if (!cached || convertToAppError(error).isRejection) throw error;
      return cached;
    });
    storeShiftWeek(client, week);
    return { departmentId: week.departmentId, weekStart: week.weekStart };
  });
}

/** For people from other departments, whom the week's own `availability` omits. */
export function getAvailabilityQuery(
  { departmentId, weekStart }: ShiftWeekKey,
  staffIds: string[],
  shiftIds: string[],
): QueryDefinition<StaffAvailability[]> {
  const params = { departmentId, weekStart, staffIds, shiftIds };
  return defineQuery(["shifts", "availability", params], () => listStaffAvailability(params));
}
