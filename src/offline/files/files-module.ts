import { CACHE_INDEX_KEY } from "@/offline/files/file-cache";
import { deleteOrphanedFiles, LOCAL_FILES_KEY } from "@/offline/files/local-files";
import type { OfflineModule } from "@/offline/offline-module";

export const filesModule: OfflineModule = {
  persistedKeys: [LOCAL_FILES_KEY, CACHE_INDEX_KEY],
  localDataKeys: [LOCAL_FILES_KEY],
  subscribeToEvents(session) {
    // A failed cleanup is repeated at the next start.
    void Promise.allSettled([
      deleteOrphanedFiles(session),
      session.adapters.temporaryFiles.deleteAllFiles(),
    ]);
  },
  eraseDeviceData: ({ adapters }) => adapters.temporaryFiles.deleteAllFiles(),
};
