import { randomUUID } from "expo-crypto";

import { type AppErrorCode, convertToAppError } from "@/api/errors";
import type { OutboxResult } from "@/api/generated/api.schemas";
import { findLocalFile, requireOpenSession } from "@/offline/files/file-access";
import { uploadLocalFile } from "@/offline/files/file-upload";
import { moveToCache } from "@/offline/files/local-files";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";

// Both occur if an earlier attempt already attached the file, so the item's own result decides.
const INCONCLUSIVE_UPLOAD_ERRORS: AppErrorCode[] = ["already_exists", "file_not_uploaded"];

/** Rejects if `entry` must not be sent any more: it was discarded, or its session has closed. */
async function uploadEntryFiles(
  session: UserSession,
  entry: OutboxEntry,
  fileIds: string[],
): Promise<void> {
  const controller = new AbortController();
  const unsubscribe = session.outbox.store.subscribe(({ entries }) => {
    if (!entries.some(({ sequence }) => sequence === entry.sequence)) controller.abort();
  });
  try {
    for (const fileId of fileIds) {
      await uploadLocalFile(session, fileId, controller.signal).catch((error: unknown) => {
        if (!INCONCLUSIVE_UPLOAD_ERRORS.includes(convertToAppError(error).code)) throw error;
      });
    }
  } finally {
    unsubscribe();
  }
  if (controller.signal.aborted) throw new Error(`outbox entry ${entry.sequence} was discarded`);
  requireOpenSession(session);
}

/** Uploads the files of `entry`, then sends it with `sendEntry`. */
export async function sendEntryWithFiles(
  session: UserSession,
  entry: OutboxEntry,
  sendEntry: (entry: OutboxEntry) => Promise<OutboxResult[]>,
): Promise<OutboxResult[]> {
  const unsentIds = entry.fileIds.filter((id) => !findLocalFile(session, id)?.isUploaded);
  await uploadEntryFiles(session, entry, unsentIds);
  const results = await sendEntry(entry);
  if (!results.some(({ error }) => error?.code === "file_not_uploaded")) return results;

  // The server deletes an unattached upload after a day, and has stored this rejection under the
  // item's id. So the files are uploaded again, and the item is sent under a new id.
  await uploadEntryFiles(session, entry, entry.fileIds);
  const item = { ...entry.item, id: randomUUID() };
  await session.outbox.updateEntry(entry, { item });
  requireOpenSession(session);
  // The caller matches results by the id that it passed.
  return (await sendEntry({ ...entry, item })).map((result) => ({ ...result, id: entry.item.id }));
}

export async function cacheAcceptedFiles(
  session: UserSession,
  batch: OutboxEntry[],
  results: OutboxResult[],
): Promise<void> {
  const acceptedIds = new Set(results.filter(({ error }) => !error).map(({ id }) => id));
  const fileIds = batch.flatMap(({ item, fileIds }) => (acceptedIds.has(item.id) ? fileIds : []));
  if (fileIds.length > 0) await moveToCache(session, fileIds);
}
