import { CACHE_INDEX_KEY } from "@/offline/files/file-cache";
import { restoreInterruptedPick } from "@/offline/files/interrupted-pick";
import { deleteOrphanedFiles, listLocalFiles, LOCAL_FILES_KEY } from "@/offline/files/local-files";
import type { OfflineModule } from "@/offline/offline-module";
import type { UserSession } from "@/offline/user-session";

/** An interrupted pick still needs its form's files and the picker's directory. */
async function restorePickOrDeleteFiles(session: UserSession): Promise<void> {
  const restoredFiles = listLocalFiles(session);
  if (await restoreInterruptedPick(session)) return;
  await Promise.allSettled([
    deleteOrphanedFiles(session, restoredFiles),
    session.adapters.temporaryFiles.deleteAllFiles(),
  ]);
}

export const filesModule: OfflineModule = {
  persistedKeys: [LOCAL_FILES_KEY, CACHE_INDEX_KEY],
  localDataKeys: [LOCAL_FILES_KEY],
  subscribeToEvents(session) {
    // A failed cleanup is repeated at the next start.
    restorePickOrDeleteFiles(session).catch(() => undefined);
  },
  eraseDeviceData: ({ adapters }) => adapters.temporaryFiles.deleteAllFiles(),
};
