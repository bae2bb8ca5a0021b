import type { QueryInvalidation, QueryTopic } from "@/api/generated/api.schemas";
import { homeSummaryQuery } from "@/offline/home/home-query";
import type { OfflineModule } from "@/offline/offline-module";

/** The topics whose records Home counts. The server sends no event for Home itself. */
const SOURCE_TOPICS: QueryTopic[] = ["directory", "shifts", "tasks", "tickets"];
// An admin receives every change in the facility.
const REFETCH_DELAY_MS = 1000;

export const homeModule: OfflineModule = {
  persistedKeys: [homeSummaryQuery.queryKey],
  prefetchQueries: ({ queryClient }) => queryClient.prefetchQuery(homeSummaryQuery),
  subscribeToEvents(session) {
    const scheduleRefetch = (): void =>
      session.scheduleInvalidation(homeSummaryQuery.queryKey, REFETCH_DELAY_MS);

    session.socket.on("task:update", scheduleRefetch);
    session.socket.on("ticket:update", scheduleRefetch);
    session.socket.on("query:invalidate", ({ topics }: QueryInvalidation) => {
      if (topics.some((topic) => SOURCE_TOPICS.includes(topic))) scheduleRefetch();
    });
  },
};
