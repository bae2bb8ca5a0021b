/** Reads and writes the cached data of `RecordQueries`. */
import { splitIntoChunks } from "@/lib/collections";
import {
  type HistoryEvent,
  mergeEvents,
  selectNewer,
  upsertRecords,
  type VersionedRecord,
} from "@/lib/versions";
import type { RecordQueries } from "@/offline/record-queries";
import type { UserSession } from "@/offline/user-session";

const RECORD_IDS_PER_REQUEST = 100;
// An admin receives every change in the facility.
const PAGES_REFETCH_DELAY_MS = 1000;

interface RecordChange<Data, Event> {
  record: Data;
  events: Event[];
  isInOfflineSet: boolean;
  needsOfflineHistory: boolean;
}

export function findCachedRecord<Data extends VersionedRecord, Event>(
  { queryClient }: UserSession,
  queries: RecordQueries<Data, Event>,
  recordId: string,
): Data | undefined {
  const offlineRecords = queryClient.getQueryData(queries.offlineSet.queryKey);
  return (
    offlineRecords?.find(({ id }) => id === recordId) ??
    queryClient.getQueryData(queries.getDetail(recordId).queryKey)
  );
}

/** Applies a live update or an outbox result to every query that shows the record. */
export function storeRecordChange<Data extends VersionedRecord, Event extends HistoryEvent>(
  session: UserSession,
  queries: RecordQueries<Data, Event>,
  { record, events, isInOfflineSet, needsOfflineHistory }: RecordChange<Data, Event>,
): void {
  const { queryClient } = session;
  const offlineRecords = queryClient.getQueryData(queries.offlineSet.queryKey);
  const isOwnEdit = events.some(({ actorId }) => actorId === session.staffId);
  if (isOwnEdit || isInOfflineSet || offlineRecords?.some(({ id }) => id === record.id)) {
    queryClient.setQueryData(queries.offlineSet.queryKey, upsertRecords(offlineRecords, [record]));
  }

  const detailKey = queries.getDetail(record.id).queryKey;
  if (queryClient.getQueryState(detailKey)) {
    queryClient.setQueryData<Data>(detailKey, (cached) => selectNewer(cached, record));
  }

  const historyQuery = queries.getHistory(record.id);
  if (queryClient.getQueryState(historyQuery.queryKey)) {
    queryClient.setQueryData(historyQuery.queryKey, (cached) => mergeEvents(cached, events));
  } else if (needsOfflineHistory) {
    void queryClient.prefetchQuery(historyQuery);
  }

  session.scheduleInvalidation(queries.pagesKey, PAGES_REFETCH_DELAY_MS);
}

/** Fetches the offline set, and drops the history of the records outside it. */
export async function prefetchOfflineSet<Data extends VersionedRecord, Event>(
  { queryClient }: UserSession,
  queries: RecordQueries<Data, Event>,
): Promise<Data[]> {
  const records = await queryClient.fetchQuery(queries.offlineSet);
  const recordIds = new Set<unknown>(records.map(({ id }) => id));
  queryClient.removeQueries({
    queryKey: queries.historyKey,
    type: "inactive",
    predicate: ({ queryKey }) => !recordIds.has(queryKey.at(-1)),
  });
  return records;
}

export async function prefetchHistories<Data extends VersionedRecord, Event extends HistoryEvent>(
  { queryClient }: UserSession,
  queries: RecordQueries<Data, Event>,
  records: Data[],
): Promise<void> {
  for (const chunk of splitIntoChunks(records, RECORD_IDS_PER_REQUEST)) {
    const eventsByRecordId = await queries.fetchEventsByRecordId(chunk.map(({ id }) => id));
    for (const [recordId, events] of eventsByRecordId) {
      const { queryKey } = queries.getHistory(recordId);
      queryClient.setQueryData(queryKey, (cached) => mergeEvents(cached, events));
    }
  }
}
