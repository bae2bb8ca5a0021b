import {
  type DataTag,
  QueryClient,
  type QueryFunction,
  type QueryKey,
} from "@tanstack/react-query";

import { convertToAppError } from "@/api/errors";
import type { QueryTopic } from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { selectNewer, upsertRecords, type VersionedRecord } from "@/lib/versions";

const MAX_RATE_LIMIT_WAIT_MS = 10_000;

/** The server invalidates queries by topic, so every key starts with one. */
export type TopicKey = readonly [QueryTopic | "reports" | "files", ...unknown[]];

/** Options for `useQuery` and `fetchQuery`, whose key also types `getQueryData`. */
export interface QueryDefinition<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  queryFn: QueryFunction<Data>;
}

export function defineQuery<Data>(
  queryKey: TopicKey,
  queryFn: QueryFunction<Data>,
): QueryDefinition<Data> {
  return { queryKey: queryKey as QueryKey as DataTag<QueryKey, Data, Error>, queryFn };
}

/** A query of one record. A slow response never replaces a newer live update. */
export function defineRecordQuery<T extends { version: number }>(
  queryKey: TopicKey,
  fetchRecord: () => Promise<T>,
): QueryDefinition<T> {
  return defineQuery(queryKey, async ({ client }) => {
    const record = await fetchRecord();
    return selectNewer(client.getQueryData<T>(queryKey), record);
  });
}

/**
 * A query of a complete list. A record that the response omits is dropped, unless a live update
 * added or changed it while the request was in flight.
 */
export function defineRecordListQuery<T extends VersionedRecord>(
  queryKey: TopicKey,
  fetchRecords: () => Promise<T[]>,
): QueryDefinition<T[]> {
  return defineQuery(queryKey, async ({ client }) => {
    const recordsAtStart = indexById(client.getQueryData<T[]>(queryKey) ?? []);
    const fetchedRecords = await fetchRecords();
    const fetchedIds = new Set(fetchedRecords.map(({ id }) => id));
    const retainedRecords = client
      .getQueryData<T[]>(queryKey)
      ?.filter(
        ({ id, version }) => fetchedIds.has(id) || recordsAtStart.get(id)?.version !== version,
      );
    return upsertRecords(retainedRecords, fetchedRecords);
  });
}

/** After a longer limit, the screen shows the error, which says how long to wait. */
function isBrieflyRateLimited(error: unknown): boolean {
  const { retryAfterMs } = convertToAppError(error);
  return retryAfterMs > 0 && retryAfterMs <= MAX_RATE_LIMIT_WAIT_MS;
}

export function createQueryClient(isFirstConnectPending: () => boolean): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Live events and the refetch on reconnect keep data current. Offline, a request fails at
      // once and the screen shows cached data or its offline state.
      queries: {
        networkMode: "always",
        retry: (failureCount, error) => failureCount === 0 && isBrieflyRateLimited(error),
        retryDelay: (_, error) => convertToAppError(error).retryAfterMs,
        staleTime: 60_000,
        refetchOnMount: ({ meta }) => !(meta?.isPersisted && isFirstConnectPending()),
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
