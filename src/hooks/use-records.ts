/** Reads `RecordQueries` with the outbox's pending items applied on top. */
import { useQuery } from "@tanstack/react-query";

import type { OutboxItem } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import type { PagedResult } from "@/hooks/use-paged-query";
import { useRefresh } from "@/hooks/use-refresh";
import { upsertRecords, type VersionedRecord } from "@/lib/versions";
import type { RecordQueries } from "@/offline/record-queries";
import { useUserSession } from "@/providers/user-session-provider";

type ApplyItems<Confirmed, Merged> = (
  confirmed: Confirmed[],
  items: OutboxItem[],
  staffId: string,
) => Merged[];

/** Reads the record from the offline set or the outbox, and otherwise from the server. */
export function useRecord<Data extends VersionedRecord, Event, Merged>(
  queries: RecordQueries<Data, Event>,
  recordId: string,
  applyItems: ApplyItems<Data, Merged>,
): QueryResult<Merged> {
  const { staffId } = useUserSession();
  const items = usePendingItems().filter((item) => item.recordId === recordId);
  const { data: offlineRecords = [] } = useQuery({
    ...queries.offlineSet,
    select: (records) => records.filter(({ id }) => id === recordId),
  });
  const [localRecord] = applyItems(offlineRecords, items, staffId);
  const { data, error, refetch } = useQuery({
    ...queries.getDetail(recordId),
    enabled: !localRecord,
    staleTime: 0,
  });

  if (localRecord) return { data: localRecord, error: null, refetch };
  return { data: data && applyItems([data], items, staffId)[0], error, refetch };
}

export function useRecordHistory<Data, Event, Merged>(
  queries: RecordQueries<Data, Event>,
  record: VersionedRecord,
  applyItems: ApplyItems<Event, Merged>,
): QueryResult<Merged[]> {
  const { staffId } = useUserSession();
  const items = usePendingItems().filter(({ recordId }) => recordId === record.id);
  const { data, error, refetch } = useQuery({
    ...queries.getHistory(record.id),
    // A record that exists only in the outbox has version 0.
    enabled: record.version > 0,
    staleTime: 0,
  });
  const events = applyItems(data ?? [], items, staffId);
  return { data: data || events.length > 0 ? events : undefined, error, refetch };
}

export interface RecordList<Merged> extends PagedResult<Merged> {
  /** True if `data` holds every matching record, so that it can be counted and summed. */
  isComplete: boolean;
  /** Why the list may lack records: the server did not answer. */
  limitation: "offline" | undefined;
}

interface RecordListOptions<Data, Merged> {
  /** The server's list, or null if the offline set answers the filter. */
  pages: PagedResult<Data> | null;
  applyItems: ApplyItems<Data, Merged>;
  /** Filters and sorts the loaded records. */
  selectRecords: (records: Merged[]) => Merged[];
}

/** Lists the offline set together with the loaded pages. */
export function useRecordList<Data extends VersionedRecord, Event, Merged>(
  queries: RecordQueries<Data, Event>,
  { pages, applyItems, selectRecords }: RecordListOptions<Data, Merged>,
): RecordList<Merged> & { loadedRecords: Merged[]; hasOfflineSet: boolean } {
  const { staffId } = useUserSession();
  const items = usePendingItems();
  const refetch = useRefresh(queries.pagesKey[0]);
  const offlineSet = useQuery(queries.offlineSet);
  const source = pages ?? offlineSet;
  const hasNextPage = pages?.hasNextPage ?? false;

  const offlineRecords = offlineSet.data ?? [];
  const confirmedRecords = pages?.data ? upsertRecords(offlineRecords, pages.data) : offlineRecords;
  const loadedRecords = applyItems(confirmedRecords, items, staffId);
  const records = selectRecords(loadedRecords);

  return {
    data: source.data || records.length > 0 ? records : undefined,
    error: source.error,
    refetch,
    hasNextPage,
    loadNextPage: () => pages?.loadNextPage(),
    isComplete: source.data !== undefined && !hasNextPage,
    limitation: pages?.error && records.length > 0 ? "offline" : undefined,
    loadedRecords,
    hasOfflineSet: offlineSet.data !== undefined,
  };
}
