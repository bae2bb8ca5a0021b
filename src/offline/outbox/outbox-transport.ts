import { REQUEST_TIMEOUT_MS } from "@/api/client";
import { AppError, convertToAppError } from "@/api/errors";
import { replayOutbox } from "@/api/generated/api";
import type { OutboxItem, OutboxResult, SocketFailure } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { cacheAcceptedFiles, sendEntryWithFiles } from "@/offline/files/outbox-files";
import { OFFLINE_MODULES } from "@/offline/modules";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { OutboxTransport } from "@/offline/outbox/outbox-sender";
import type { UserSession } from "@/offline/user-session";
import { useConnectionStore } from "@/stores/connection-store";

// A UTF-16 code unit takes at most 3 bytes, so a batch stays under the 1 MB body limit.
const MAX_BATCH_LENGTH = 300_000;

function getSocketEvent({ socket }: UserSession, entry: OutboxEntry): string | undefined {
  if (!socket.connected) return undefined;
  return OFFLINE_MODULES.map((module) => module.socketEventsByKind?.[entry.item.kind]).find(
    Boolean,
  );
}

function selectBatch(
  pendingEntries: OutboxEntry[],
  isSentAlone: (entry: OutboxEntry) => boolean,
): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let batchLength = 0;
  for (const entry of pendingEntries.slice(0, API_LIMITS.OutboxBatch.items.maxItems)) {
    batchLength += JSON.stringify(entry.item).length;
    if (isSentAlone(entry) || batchLength > MAX_BATCH_LENGTH) {
      return batch.length > 0 ? batch : [entry];
    }
    batch.push(entry);
  }
  return batch;
}

async function emitEntry(
  { socket }: UserSession,
  event: string,
  entry: OutboxEntry,
): Promise<OutboxResult> {
  const acknowledgement: OutboxResult | SocketFailure = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(event, entry.item)
    .catch((cause: unknown) => {
      throw new AppError(0, {
        code: "timeout",
        message: `${event} was not acknowledged: ${cause}`,
      });
    });
  if ("id" in acknowledgement) return acknowledgement;
  throw new AppError(acknowledgement.status, acknowledgement.error);
}

async function sendItems(session: UserSession, batch: OutboxEntry[]): Promise<OutboxResult[]> {
  const [entry] = batch;
  const event = entry && batch.length === 1 && getSocketEvent(session, entry);
  if (event) return [await emitEntry(session, event, entry)];
  return (await replayOutbox({ items: batch.map(({ item }) => item) })).results;
}

function sendFilesAndItems(session: UserSession, batch: OutboxEntry[]): Promise<OutboxResult[]> {
  const [entry] = batch;
  if (!entry?.fileIds.length) return sendItems(session, batch);
  return sendEntryWithFiles(session, entry, (current) => sendItems(session, [current]));
}

async function persistResults(session: UserSession, results: OutboxResult[]): Promise<void> {
  for (const { record } of results) {
    if (record) OFFLINE_MODULES.forEach((module) => module.storeRecord?.(session, record));
  }
  // A rejection without a record means that the phone still shows something that is gone or hidden.
  if (results.some(({ status, record }) => !record && [403, 404].includes(status))) {
    session.scheduleOfflineSetRefetch();
  }
  await session.persister.flushChanges();
}

export function createOutboxTransport(session: UserSession): OutboxTransport {
  // One item can fail a whole request. The records of such a request are then sent item by item,
  // in ascending failure count, so that a faulty item blocks only its own record.
  const failureCountsByRecordId = new Map<string, number>();
  // These stay pending only if their result could not be stored, and are sent again last.
  const acknowledgedItems = new WeakSet<OutboxItem>();

  function getFailureCount({ item }: OutboxEntry): number {
    return failureCountsByRecordId.get(item.recordId) ?? 0;
  }

  function isSentAlone(entry: OutboxEntry): boolean {
    const isSocketEvent = getSocketEvent(session, entry) !== undefined;
    return isSocketEvent || entry.fileIds.length > 0 || getFailureCount(entry) > 0;
  }

  function handleSendError(batch: OutboxEntry[], error: AppError): never {
    const isBatchRejection = error.isRejection && batch.length > 1;
    for (const entry of error.status === 500 || isBatchRejection ? batch : []) {
      const failureCount = batch.length > 1 ? 1 : getFailureCount(entry) + 1;
      failureCountsByRecordId.set(entry.item.recordId, failureCount);
    }
    // A plain error leaves the entries pending, since the rejection may concern only one of them.
    throw isBatchRejection ? new Error(`batch of ${batch.length} rejected: ${error.code}`) : error;
  }

  return {
    selectBatch(pendingEntries) {
      const unsentEntries = pendingEntries.filter(({ item }) => !acknowledgedItems.has(item));
      const entries = [...(unsentEntries.length > 0 ? unsentEntries : pendingEntries)].sort(
        (first, second) =>
          getFailureCount(first) - getFailureCount(second) || first.sequence - second.sequence,
      );
      return selectBatch(entries, isSentAlone);
    },
    isServerReachable() {
      const { isDeviceOnline, isServerReachable } = useConnectionStore.getState();
      return isDeviceOnline && (isServerReachable || session.socket.connected);
    },
    async sendBatch(batch) {
      const results = await sendFilesAndItems(session, batch).catch((error: unknown) =>
        handleSendError(batch, convertToAppError(error)),
      );
      batch.forEach(({ item }) => acknowledgedItems.add(item));
      return results;
    },
    async persistResults(results, batch) {
      await persistResults(session, results);
      await cacheAcceptedFiles(session, batch, results);
    },
  };
}
