import type { QueryInvalidation, QueryTopic, TaskChange } from "@/api/generated/api.schemas";
import {
  countCachedStaff,
  getCachedDirectory,
  subscribeToDirectory,
} from "@/offline/directory/directory-query";
import { homeSummaryQuery } from "@/offline/home/home-query";
import type { OfflineModule } from "@/offline/offline-module";
import type { UserSession } from "@/offline/user-session";

/** The topics whose records Home counts. */
const SOURCE_TOPICS: QueryTopic[] = ["shifts", "tasks", "tickets"];
// An admin receives every change in the facility, so the delay grows with its size.
const DELAY_PER_STAFF_MS = 2.5;
const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 5000;
// Home refetches when it opens. Until then only its offline copy needs to follow.
const CLOSED_DELAY_MS = 60_000;

function scheduleRefetch(session: UserSession): void {
  const { queryKey } = homeSummaryQuery;
  const isOpen = session.queryClient.getQueryCache().find({ queryKey })?.isActive();
  const scaledDelayMs = countCachedStaff(session) * DELAY_PER_STAFF_MS;
  const openDelayMs = Math.min(Math.max(scaledDelayMs, MIN_DELAY_MS), MAX_DELAY_MS);
  session.scheduleInvalidation(queryKey, isOpen ? openDelayMs : CLOSED_DELAY_MS);
}

/** For anyone but a manager or an admin, Home counts only their own tasks. */
function affectsTaskCounts(session: UserSession, { task, events }: TaskChange): boolean {
  const countsAllTasks = getCachedDirectory(session)?.isManagerOrAdmin ?? true;
  const wasReassigned = events.some(({ kind }) => kind === "assign");
  return countsAllTasks || wasReassigned || task.assigneeId === session.staffId;
}

export const homeModule: OfflineModule = {
  persistedKeys: [homeSummaryQuery.queryKey],
  prefetchQueries: ({ queryClient }) => queryClient.fetchQuery(homeSummaryQuery),
  subscribeToEvents(session) {
    session.socket.on("task:update", (change: TaskChange) => {
      if (affectsTaskCounts(session, change)) scheduleRefetch(session);
    });
    session.socket.on("ticket:update", () => scheduleRefetch(session));
    session.socket.on("query:invalidate", ({ topics }: QueryInvalidation) => {
      if (topics.some((topic) => SOURCE_TOPICS.includes(topic))) scheduleRefetch(session);
    });
    return subscribeToDirectory(session, () => {
      // An admin's department tiles and setup checklist follow the directory.
      if (getCachedDirectory(session)?.isAdmin) scheduleRefetch(session);
    });
  },
};
