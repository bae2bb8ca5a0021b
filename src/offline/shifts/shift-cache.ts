import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { addLocalDays, countDaysBetween, getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import type { Directory } from "@/lib/directory/directory";
import type { ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import {
  getShiftWeekQuery,
  listCachedWeeks,
  ownShiftsQuery,
  storeShiftWeek,
} from "@/offline/shifts/shift-queries";
import type { UserSession } from "@/offline/user-session";

// Coalesces the refetches of consecutive roster edits.
const REFETCH_DELAY_MS = 1000;

/** A week's shifts are part of the availability in the weeks around it, in every department. */
function invalidateAdjacentWeeks(session: UserSession, week: ShiftWeekRead): void {
  for (const other of listCachedWeeks(session.queryClient)) {
    const dayCount = Math.abs(countDaysBetween(week.weekStart, other.weekStart));
    if (other.id !== week.id && dayCount <= 7) {
      session.scheduleInvalidation(getShiftWeekQuery(other).queryKey, REFETCH_DELAY_MS);
    }
  }
}

/** An admin receives every week of the facility, and keeps only those that they have opened. */
export function storeWeekUpdate(session: UserSession, week: ShiftWeekRead): void {
  const { queryClient } = session;
  if (queryClient.getQueryState(getShiftWeekQuery(week).queryKey))
    storeShiftWeek(queryClient, week);
  invalidateAdjacentWeeks(session, week);
}

function listOfflineWeekKeys(directory: Directory): ShiftWeekKey[] {
  const weekStart = getWeekStart(getLocalDate(Date.now(), directory.facility.timeZone));
  return directory.offlineDepartmentIds.filter(directory.isManagerOf).flatMap((departmentId) => [
    { departmentId, weekStart },
    { departmentId, weekStart: addLocalDays(weekStart, 7) },
  ]);
}

function removeOtherWeeks({ queryClient, outbox }: UserSession, weekKeys: ShiftWeekKey[]): void {
  for (const week of listCachedWeeks(queryClient)) {
    const isListed = weekKeys.some(
      (key) => key.departmentId === week.departmentId && key.weekStart === week.weekStart,
    );
    const hasEdits = outbox.entries.some(({ item }) => item.recordId === week.id);
    if (!isListed && !hasEdits) {
      queryClient.removeQueries({ queryKey: getShiftWeekQuery(week).queryKey, type: "inactive" });
    }
  }
}

/** Fetches the user's own shifts and a manager's current and next weeks. */
export async function prefetchShifts(session: UserSession): Promise<void> {
  const { queryClient } = session;
  const directory = getCachedDirectory(session);
  if (!directory) return;
  const weekKeys = listOfflineWeekKeys(directory);
  removeOtherWeeks(session, weekKeys);
  await Promise.all([
    queryClient.fetchQuery(ownShiftsQuery),
    ...weekKeys.map((weekKey) => queryClient.fetchQuery(getShiftWeekQuery(weekKey))),
  ]);
}
