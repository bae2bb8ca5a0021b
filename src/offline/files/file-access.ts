import { AppError, convertToAppError } from "@/api/errors";
import { downloadFile } from "@/api/generated/api";
import { FileVariant } from "@/api/generated/api.schemas";
import { downloadBytes } from "@/api/transfer";
import {
  addCacheEntry,
  deleteCacheEntries,
  getStorageName,
  listCacheEntries,
} from "@/offline/files/file-cache";
import { listLocalFiles, type LocalFile } from "@/offline/files/local-files";
import type { UserSession } from "@/offline/user-session";

/** A request that starts after its session has closed would carry the next user's token. */
export function requireOpenSession({ isOpen, staffId }: UserSession): void {
  if (isOpen) return;
  throw new AppError(0, { code: "offline", message: `session of staff ${staffId} is closed` });
}

export function findLocalFile(session: UserSession, fileId: string): LocalFile | undefined {
  return listLocalFiles(session).find(({ id }) => id === fileId);
}

function listStorageNames(fileId: string): string[] {
  return Object.values(FileVariant).map((variant) => getStorageName(fileId, variant));
}

async function downloadToCache(
  session: UserSession,
  fileId: string,
  variant: FileVariant,
): Promise<Uint8Array> {
  requireOpenSession(session);
  const bytes = await downloadBytes((options) => downloadFile(fileId, { variant }, options));
  const storageName = getStorageName(fileId, variant);
  try {
    await session.storage.writeFile(storageName, bytes);
    await addCacheEntry(session, { storageName, sizeBytes: bytes.length });
  } catch {
    // A full disk prevents caching the file, not using it.
  }
  return bytes;
}

/** Returns a file's content from the phone, or else from the server. */
export async function loadFileBytes(
  session: UserSession,
  fileId: string,
  variant: FileVariant,
): Promise<Uint8Array> {
  // A download replaces an unreadable cached file, but the server may not have a local one.
  const readVariant = (name: FileVariant): Promise<Uint8Array | null> =>
    session.storage.readFile(getStorageName(fileId, name)).catch((error: unknown) => {
      if (findLocalFile(session, fileId)) throw error;
      return null;
    });
  let bytes = await readVariant(variant);
  // A photo that was picked on this phone has only its original.
  if (variant === "thumbnail") bytes ??= await readVariant("original");
  return bytes ?? downloadToCache(session, fileId, variant);
}

/** Downloads the missing thumbnails one at a time, until the connection fails. */
export async function prefetchThumbnails(session: UserSession, fileIds: string[]): Promise<void> {
  const cachedNames = new Set(listCacheEntries(session).map(({ storageName }) => storageName));
  for (const fileId of new Set(fileIds)) {
    if (listStorageNames(fileId).some((name) => cachedNames.has(name))) continue;
    try {
      await loadFileBytes(session, fileId, "thumbnail");
    } catch (error) {
      if (!convertToAppError(error).isRejection) return;
    }
  }
}

export function deleteCachedFiles(session: UserSession, fileIds: string[]): Promise<void> {
  return deleteCacheEntries(session, fileIds.flatMap(listStorageNames));
}
