import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { FileRead } from "@/api/generated/api.schemas";
import { uploadLocalFile, uploadProgressStore } from "@/offline/files/file-upload";
import { LOCAL_FILES_KEY } from "@/offline/files/local-files";
import { useUserSession } from "@/providers/user-session-provider";

/** The details of a picked file, until the item that names it is accepted. */
export function useLocalFile(fileId: string | null | undefined): FileRead | undefined {
  return useQuery({
    queryKey: LOCAL_FILES_KEY,
    queryFn: skipToken,
    select: (files: FileRead[]) => files.find(({ id }) => id === fileId),
  }).data;
}

/** From 0 to 1 while the file uploads, otherwise null. */
export function useUploadProgress(fileId: string | null | undefined): number | null {
  return useStore(uploadProgressStore, (ratiosById) => ratiosById[fileId ?? ""] ?? null);
}

/** Uploads a picked file at once, for a write that does not go through the outbox. */
export function useUploadFile(): (fileId: string) => Promise<FileRead> {
  const session = useUserSession();
  return (fileId) => uploadLocalFile(session, fileId);
}
