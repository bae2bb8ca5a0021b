import { createStore } from "zustand/vanilla";

import { AppError } from "@/api/errors";
import { uploadFile } from "@/api/generated/api";
import type { FileRead } from "@/api/generated/api.schemas";
import { runTransfer } from "@/api/transfer";
import { DEFAULT_MIME_TYPE } from "@/lib/files/mime-types";
import { findLocalFile, requireOpenSession } from "@/offline/files/file-access";
import { getStorageName } from "@/offline/files/file-cache";
import { markUploaded } from "@/offline/files/local-files";
import type { UserSession } from "@/offline/user-session";

/** The progress of each running upload, from 0 to 1, by file id. */
export const uploadProgressStore = createStore<Record<string, number | undefined>>(() => ({}));

/** Repeating an upload is safe: the server returns the first one. */
export async function uploadLocalFile(
  session: UserSession,
  fileId: string,
  signal?: AbortSignal,
): Promise<FileRead> {
  const bytes = await session.storage.readFile(getStorageName(fileId, "original"));
  requireOpenSession(session);
  if (!bytes) {
    const message = `file ${fileId} is not in the local storage`;
    throw new AppError(422, { code: "file_not_uploaded", message });
  }

  // If the list of local files was unreadable, the server still recognises an image by its bytes.
  const { name = fileId, mimeType = DEFAULT_MIME_TYPE } = findLocalFile(session, fileId) ?? {};
  const setProgress = (ratio?: number): void => uploadProgressStore.setState({ [fileId]: ratio });
  const sendForm = (file: Blob): Promise<FileRead> =>
    runTransfer((options) => uploadFile({ id: fileId, name, file }, options), {
      signal,
      onUploadProgress: setProgress,
    });

  setProgress(0);
  try {
    const { temporaryFiles } = session.adapters;
    const uploadedFile = await temporaryFiles.sendAsFormPart({ name, mimeType, bytes }, sendForm);
    markUploaded(session, fileId);
    return uploadedFile;
  } finally {
    setProgress(undefined);
  }
}
