/** The queries of a record type that has an offline set and a history: tasks and tickets. */
import { type HistoryEvent, mergeEvents, type VersionedRecord } from "@/lib/versions";
import {
  defineQuery,
  defineRecordListQuery,
  defineRecordQuery,
  type QueryDefinition,
  type TopicKey,
} from "@/offline/queries";

interface RecordSource<Data, Event> {
  fetchOfflineSet: () => Promise<Data[]>;
  fetchRecord: (recordId: string) => Promise<Data>;
  fetchEventsByRecordId: (recordIds: string[]) => Promise<Map<string, Event[]>>;
}

export interface RecordQueries<Data, Event> extends RecordSource<Data, Event> {
  offlineSet: QueryDefinition<Data[]>;
  /** For a record outside the offline set. */
  getDetail: (recordId: string) => QueryDefinition<Data>;
  getHistory: (recordId: string) => QueryDefinition<Event[]>;
  /** The key prefix of every history. */
  historyKey: TopicKey;
  /** The key prefix of the lists that page from the server. */
  pagesKey: TopicKey;
}

export function defineRecordQueries<Data extends VersionedRecord, Event extends HistoryEvent>(
  topic: TopicKey[0],
  source: RecordSource<Data, Event>,
): RecordQueries<Data, Event> {
  const historyKey = [topic, "events"] as const;
  return {
    ...source,
    historyKey,
    pagesKey: [topic, "pages"],
    offlineSet: defineRecordListQuery([topic, "offline-set"], source.fetchOfflineSet),
    getDetail: (recordId) =>
      defineRecordQuery([topic, "detail", recordId], () => source.fetchRecord(recordId)),
    getHistory: (recordId) =>
      defineQuery([...historyKey, recordId], async ({ client, queryKey }) => {
        const events = (await source.fetchEventsByRecordId([recordId])).get(recordId) ?? [];
        return mergeEvents(client.getQueryData<Event[]>(queryKey), events);
      }),
  };
}
