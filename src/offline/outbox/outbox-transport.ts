import { REQUEST_TIMEOUT_MS } from "@/api/client";
import { AppError, convertToAppError } from "@/api/errors";
import { replayOutbox } from "@/api/generated/api";
import type { OutboxResult, SocketFailure } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { cacheAcceptedFiles, sendEntryWithFiles } from "@/offline/files/outbox-files";
import { OFFLINE_MODULES } from "@/offline/modules";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { OutboxTransport } from "@/offline/outbox/outbox-sender";
import type { UserSession } from "@/offline/user-session";

// A UTF-16 code unit takes at most 3 bytes, so a batch stays under the 1 MB body limit.
const MAX_BATCH_LENGTH = 300_000;

function getSocketEvent({ socket }: UserSession, entry: OutboxEntry): string | undefined {
  if (!socket.connected) return undefined;
  return OFFLINE_MODULES.map((module) => module.socketEventsByKind?.[entry.item.kind]).find(
    Boolean,
  );
}

function selectBatch(session: UserSession, pendingEntries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let batchLength = 0;
  for (const entry of pendingEntries.slice(0, API_LIMITS.OutboxBatch.items.maxItems)) {
    batchLength += JSON.stringify(entry.item).length;
    const isSentAlone = entry.fileIds.length > 0 || getSocketEvent(session, entry) !== undefined;
    if (isSentAlone || batchLength > MAX_BATCH_LENGTH) return batch.length > 0 ? batch : [entry];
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

async function persistResults(session: UserSession, results: OutboxResult[]): Promise<void> {
  for (const { record } of results) {
    if (record) OFFLINE_MODULES.forEach((module) => module.storeRecord?.(session, record));
  }
  // A refusal without a record means that the phone still shows something that is gone or hidden.
  if (results.some(({ status, record }) => !record && [403, 404].includes(status))) {
    void session.refetchOfflineSet();
  }
  await session.persister.flushChanges();
}

export function createOutboxTransport(session: UserSession): OutboxTransport {
  // While the server cannot store files, the records that wait for an upload go last.
  const deferredRecordIds = new Set<string>();

  return {
    selectBatch(pendingEntries) {
      const entries = pendingEntries.filter(({ item }) => !deferredRecordIds.has(item.recordId));
      if (entries.length > 0) return selectBatch(session, entries);
      deferredRecordIds.clear();
      return selectBatch(session, pendingEntries);
    },
    async sendBatch(batch) {
      const [entry] = batch;
      if (!entry?.fileIds.length) return sendItems(session, batch);
      try {
        return await sendEntryWithFiles(session, entry, (current) => sendItems(session, [current]));
      } catch (error) {
        if (convertToAppError(error).code === "file_store_unavailable") {
          deferredRecordIds.add(entry.item.recordId);
        }
        throw error;
      }
    },
    async persistResults(results, batch) {
      await persistResults(session, results);
      await cacheAcceptedFiles(session, batch, results);
    },
  };
}
