import { replaceEqualDeep } from "@tanstack/react-query";

import { indexById } from "@/lib/collections";

export interface VersionedRecord {
  id: string;
  version: number;
}

export interface HistoryEvent {
  id: string;
  actorId: string | null;
  at: string;
}

/**
 * On equal versions the server's copy wins, since a redaction may change only a record's parts. An
 * identical copy keeps the cached object, so that its row does not render again.
 */
export function selectNewer<T extends { version: number }>(cached: T | undefined, incoming: T): T {
  if (cached?.version === incoming.version) return replaceEqualDeep(cached, incoming);
  return cached && cached.version > incoming.version ? cached : incoming;
}

export function upsertRecords<T extends VersionedRecord>(
  cached: readonly T[] | undefined,
  incoming: readonly T[],
): T[] {
  const recordsById = indexById(cached ?? []);
  for (const record of incoming) {
    recordsById.set(record.id, selectNewer(recordsById.get(record.id), record));
  }
  return [...recordsById.values()];
}

/** Merges two copies of an append-only history, oldest event first. A redacted event replaces its cached copy. */
export function mergeEvents<T extends HistoryEvent>(
  cached: readonly T[] | undefined,
  incoming: readonly T[],
): T[] {
  return [...indexById([...(cached ?? []), ...incoming]).values()].sort(
    (first, second) =>
      Date.parse(first.at) - Date.parse(second.at) || (first.id < second.id ? -1 : 1),
  );
}
