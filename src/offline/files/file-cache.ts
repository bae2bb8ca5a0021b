import type { FileVariant } from "@/api/generated/api.schemas";
import { MEGABYTE } from "@/lib/files/file-size";
import type { UserSession } from "@/offline/user-session";

interface CacheEntry {
  storageName: string;
  sizeBytes: number;
}

export const CACHE_INDEX_KEY = ["files", "cache-index"] as const;
export const STORAGE_PREFIX = "file-";
const MAX_CACHE_BYTES = 200 * MEGABYTE;

export function getStorageName(fileId: string, variant: FileVariant): string {
  return `${STORAGE_PREFIX}${fileId}-${variant}`;
}

/** The stored files that the server has too, oldest first. */
export function listCacheEntries({ queryClient }: UserSession): CacheEntry[] {
  return queryClient.getQueryData(CACHE_INDEX_KEY) ?? [];
}

export async function deleteCacheEntries(
  session: UserSession,
  storageNames: string[],
): Promise<void> {
  const entries = listCacheEntries(session);
  const deletedEntries = entries.filter(({ storageName }) => storageNames.includes(storageName));
  if (deletedEntries.length === 0) return;
  session.queryClient.setQueryData(
    CACHE_INDEX_KEY,
    entries.filter((entry) => !deletedEntries.includes(entry)),
  );
  // A file that cannot be deleted now is an orphan at the next start.
  await Promise.allSettled(
    deletedEntries.map(({ storageName }) => session.storage.deleteFile(storageName)),
  );
}

/** Adds a stored file to the index, and evicts the oldest files that exceed the size limit. */
export function addCacheEntry(session: UserSession, entry: CacheEntry): Promise<void> {
  const entries = [
    ...listCacheEntries(session).filter(({ storageName }) => storageName !== entry.storageName),
    entry,
  ];
  session.queryClient.setQueryData(CACHE_INDEX_KEY, entries);

  let totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const evictedNames: string[] = [];
  for (const { storageName, sizeBytes } of entries) {
    if (totalBytes <= MAX_CACHE_BYTES) break;
    totalBytes -= sizeBytes;
    evictedNames.push(storageName);
  }
  return deleteCacheEntries(session, evictedNames);
}
