import { getMaintenancePlan, listMaintenanceOccurrences } from "@/api/generated/api";
import type { MaintenanceOccurrence, MaintenancePlanRead } from "@/api/generated/api.schemas";
import { getServerTime } from "@/lib/clock";
import { getMonthStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { getMonthGridRange } from "@/lib/plans/month-grid";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import { defineQuery, type QueryDefinition } from "@/offline/queries";
import type { UserSession } from "@/offline/user-session";

export const CALENDAR_KEY = ["plans", "calendar"] as const;

/** The occurrences in the grid of the month of `localDate`. */
export function getCalendarQuery(localDate: string): QueryDefinition<MaintenanceOccurrence[]> {
  return defineQuery([...CALENDAR_KEY, getMonthStart(localDate)], () =>
    listMaintenanceOccurrences(getMonthGridRange(localDate)),
  );
}

export function getPlanQuery(planId: string): QueryDefinition<MaintenancePlanRead> {
  return defineQuery(["plans", "detail", planId], () => getMaintenancePlan(planId));
}

/** Fetches the current month, and drops the other months that are not on screen. */
export async function prefetchCalendar(session: UserSession): Promise<void> {
  const directory = getCachedDirectory(session);
  if (!directory) return;
  const today = getLocalDate(getServerTime(), directory.facility.timeZone);
  session.queryClient.removeQueries({
    queryKey: CALENDAR_KEY,
    type: "inactive",
    predicate: ({ queryKey }) => queryKey.at(-1) !== getMonthStart(today),
  });
  await session.queryClient.fetchQuery(getCalendarQuery(today));
}
