import type { RosterKey, ShiftWeekRead } from "@/api/generated/api.schemas";
import { getServerTime } from "@/lib/clock";
import { addLocalMonths, countDaysBetween, getMonthStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import type { Directory } from "@/lib/directory/directory";
import { listWeekKeys } from "@/lib/rosters/month";
import type { ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import {
  getOwnMonthQuery,
  getRosterQuery,
  listCachedRosters,
  OWN_MONTHS_KEY,
  ROSTERS_KEY,
} from "@/offline/rosters/roster-queries";
import {
  getShiftTypesQuery,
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

/** A month has the shifts of its own weeks from those, and knows only the people that it lists. */
function invalidateRosters(session: UserSession, week: ShiftWeekRead): void {
  for (const roster of listCachedRosters(session.queryClient)) {
    const offsets = listWeekKeys(roster).map(({ weekStart }) =>
      Math.abs(countDaysBetween(week.weekStart, weekStart)),
    );
    const isOwnWeek = roster.departmentId === week.departmentId && offsets.includes(0);
    const knownIds = new Set(
      roster.people.flatMap((p) => (p.requiredHours === null ? [] : p.staffId)),
    );
    const isAffected = isOwnWeek
      ? week.availability.some(({ staffId }) => !knownIds.has(staffId))
      : Math.min(...offsets) <= 7;
    if (isAffected) session.scheduleInvalidation(getRosterQuery(roster).queryKey, REFETCH_DELAY_MS);
  }
}

/** An admin receives every week of the facility, and keeps only those that they have opened. */
export function storeWeekUpdate(session: UserSession, week: ShiftWeekRead): void {
  const { queryClient } = session;
  if (queryClient.getQueryState(getShiftWeekQuery(week).queryKey))
    storeShiftWeek(queryClient, week);
  invalidateAdjacentWeeks(session, week);
  invalidateRosters(session, week);
}

function listOfflineRosterKeys(directory: Directory, monthStarts: string[]): RosterKey[] {
  return directory.offlineDepartmentIds
    .filter(directory.isManagerOf)
    .flatMap((departmentId) => monthStarts.map((monthStart) => ({ departmentId, monthStart })));
}

/** The stored months of the past would otherwise accumulate. */
function removePastMonths({ queryClient }: UserSession, currentMonthStart: string): void {
  for (const queryKey of [ROSTERS_KEY, OWN_MONTHS_KEY]) {
    queryClient.removeQueries({
      queryKey,
      type: "inactive",
      predicate: (query) => String(query.queryKey.at(-1)) < currentMonthStart,
    });
  }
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

/** Fetches the user's own shifts, and this month and the next of the departments they manage. */
export async function prefetchShifts(session: UserSession): Promise<void> {
  const { queryClient } = session;
  const directory = getCachedDirectory(session);
  if (!directory) return;
  const monthStart = getMonthStart(getLocalDate(getServerTime(), directory.facility.timeZone));
  const monthStarts = [monthStart, addLocalMonths(monthStart, 1)];
  const rosterKeys = listOfflineRosterKeys(directory, monthStarts);
  const weekKeys = rosterKeys.flatMap(listWeekKeys);
  removeOtherWeeks(session, weekKeys);
  removePastMonths(session, monthStart);
  await Promise.all([
    queryClient.fetchQuery(ownShiftsQuery),
    ...monthStarts.map((start) => queryClient.fetchQuery(getOwnMonthQuery(start))),
    ...rosterKeys.map((key) => queryClient.fetchQuery(getRosterQuery(key))),
    ...rosterKeys.map((key) => queryClient.fetchQuery(getShiftTypesQuery(key.departmentId))),
    ...weekKeys.map((weekKey) => queryClient.fetchQuery(getShiftWeekQuery(weekKey))),
  ]);
}
