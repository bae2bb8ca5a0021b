import type { FileRead } from "@/api/generated/api.schemas";
import {
  addCacheEntry,
  getStorageName,
  listCacheEntries,
  STORAGE_PREFIX,
} from "@/offline/files/file-cache";
import type { UserSession } from "@/offline/user-session";

/** A picked file that no record on the server owns yet. Unlike a cached file, it is never evicted. */
export interface LocalFile extends FileRead {
  isUploaded?: boolean;
}

export const LOCAL_FILES_KEY = ["files", "local"] as const;

export function listLocalFiles({ queryClient }: UserSession): LocalFile[] {
  return queryClient.getQueryData(LOCAL_FILES_KEY) ?? [];
}

function setLocalFiles({ queryClient }: UserSession, files: LocalFile[]): void {
  queryClient.setQueryData(LOCAL_FILES_KEY, files);
}

/** Resolves once the file would survive a restart. */
export async function addLocalFile(
  session: UserSession,
  file: FileRead,
  bytes: Uint8Array,
): Promise<void> {
  // Listed before it is written, so that deleteOrphanedFiles never sees it unlisted.
  setLocalFiles(session, [...listLocalFiles(session), file]);
  await session.storage.writeFile(getStorageName(file.id, "original"), bytes);
  await session.persister.flushChanges();
}

export function markUploaded(session: UserSession, fileId: string): void {
  setLocalFiles(
    session,
    listLocalFiles(session).map((file) =>
      file.id === fileId ? { ...file, isUploaded: true } : file,
    ),
  );
}

/** The content stays on the phone, so that its sender does not download it again. */
export async function moveToCache(session: UserSession, fileIds: string[]): Promise<void> {
  const files = listLocalFiles(session);
  setLocalFiles(
    session,
    files.filter(({ id }) => !fileIds.includes(id)),
  );
  await Promise.all(
    files
      .filter(({ id }) => fileIds.includes(id))
      .map(({ id, sizeBytes }) =>
        addCacheEntry(session, { storageName: getStorageName(id, "original"), sizeBytes }),
      ),
  );
}

/** `restoredFiles` were picked before this start, so no open form holds them. */
export async function deleteOrphanedFiles(
  session: UserSession,
  restoredFiles: LocalFile[],
): Promise<void> {
  // An unreadable entry may name any file, and may be readable at the next start.
  if (session.outbox.store.getState().unreadableKeys.length > 0) return;
  const queuedIds = new Set(session.outbox.entries.flatMap((entry) => entry.fileIds));
  const localFiles = listLocalFiles(session);
  const restoredIds = new Set(restoredFiles.map(({ id }) => id));
  const usedFiles = localFiles.filter(({ id }) => queuedIds.has(id) || !restoredIds.has(id));
  if (usedFiles.length < localFiles.length) setLocalFiles(session, usedFiles);

  const storedNames = await session.storage.listFiles(STORAGE_PREFIX);
  // Closing the session empties both indexes in memory.
  if (!session.isOpen) return;
  const listedNames = new Set([
    ...[...queuedIds].map((id) => getStorageName(id, "original")),
    ...listLocalFiles(session).map(({ id }) => getStorageName(id, "original")),
    ...listCacheEntries(session).map(({ storageName }) => storageName),
  ]);
  const orphanedNames = storedNames.filter((name) => !listedNames.has(name));
  await Promise.all(orphanedNames.map((name) => session.storage.deleteFile(name)));
}
