import type { FileRead } from "@/api/generated/api.schemas";
import { type Download, downloadBytes, EXPORT_START_TIMEOUT_MS } from "@/api/transfer";
import type { FileContent } from "@/device/adapters";
import { type Action, useAction } from "@/hooks/use-action";
import { getExportMimeType } from "@/lib/files/mime-types";
import { loadFileBytes, requireOpenSession } from "@/offline/files/file-access";
import type { UserSession } from "@/offline/user-session";
import { useUserSession } from "@/providers/user-session-provider";

type StoredFile = Pick<FileRead, "id" | "name" | "mimeType">;

async function loadContent(
  session: UserSession,
  { id, name, mimeType }: StoredFile,
): Promise<FileContent> {
  const bytes = await loadFileBytes(session, id, "original");
  requireOpenSession(session);
  return { name, mimeType, bytes };
}

export function useOpenFile(): Action<[file: StoredFile]> {
  const session = useUserSession();
  return useAction(async (file) =>
    session.adapters.fileSharing.openFile(await loadContent(session, file)),
  );
}

export function useShareFile(): Action<[file: StoredFile]> {
  const session = useUserSession();
  return useAction(async (file) =>
    session.adapters.fileSharing.shareFile(await loadContent(session, file)),
  );
}

/** Downloads what a route generates and shares it as `fileName`. The phone keeps no copy. */
export function useShareExport(): Action<[fileName: string, download: Download]> {
  const session = useUserSession();
  return useAction(async (name, download) => {
    const bytes = await downloadBytes(download, EXPORT_START_TIMEOUT_MS);
    requireOpenSession(session);
    await session.adapters.fileSharing.shareFile({
      name,
      mimeType: getExportMimeType(name),
      bytes,
    });
  });
}
