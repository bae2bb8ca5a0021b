import { randomUUID } from "expo-crypto";

import { AppError } from "@/api/errors";
import type { FileRead } from "@/api/generated/api.schemas";
import type { FileContent, PickedFile, TemporaryFiles } from "@/device/adapters";
import { convertImage } from "@/device/image-converter";
import { hasAlphaChannel } from "@/lib/files/alpha-channel";
import { splitFileName } from "@/lib/files/file-name";
import { MAX_FILE_BYTES } from "@/lib/files/file-size";
import { addLocalFile } from "@/offline/files/local-files";
import type { UserSession } from "@/offline/user-session";

type ImportedContent = FileContent & Pick<FileRead, "width" | "height">;

/** Throws what the server would answer, so that a file that it rejects is never queued. */
function validateFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new AppError(422, { code: "file_empty", message: "sizeBytes is 0" });
  if (sizeBytes > MAX_FILE_BYTES) {
    const message = `sizeBytes (${sizeBytes}) exceeds ${MAX_FILE_BYTES}`;
    throw new AppError(413, { code: "file_too_large", message });
  }
}

async function readDocument(
  temporaryFiles: TemporaryFiles,
  { uri, name, mimeType, sizeBytes }: PickedFile,
): Promise<ImportedContent> {
  // Checked before reading, since a video may not fit in memory.
  if (sizeBytes) validateFileSize(sizeBytes);
  return { name, mimeType, bytes: await temporaryFiles.readFile(uri), width: null, height: null };
}

async function readImage(
  temporaryFiles: TemporaryFiles,
  pickedFile: PickedFile,
): Promise<ImportedContent> {
  // Android's JPEG encoder turns transparency black, and the manipulator has no background colour.
  // So such an image stays a PNG: the app draws it on white, and the server flattens it.
  const isTransparent =
    ["image/png", "image/webp"].includes(pickedFile.mimeType) &&
    hasAlphaChannel(await temporaryFiles.readFile(pickedFile.uri));
  const format = isTransparent ? "png" : "jpeg";
  const { uri, width, height } = await convertImage(pickedFile.uri, format).catch(
    (cause: unknown) => {
      const message = `conversion to ${format} failed: ${cause}`;
      throw new AppError(422, { code: "image_unreadable", message });
    },
  );
  const bytes = await temporaryFiles.readFile(uri).finally(() => temporaryFiles.deleteFile(uri));
  const name = `${splitFileName(pickedFile.name).stem}.${isTransparent ? "png" : "jpg"}`;
  return { name, mimeType: `image/${format}`, bytes, width, height };
}

/** Moves a picked file into the encrypted storage. Its plaintext copy is deleted in every case. */
export async function importPickedFile(
  session: UserSession,
  pickedFile: PickedFile,
): Promise<FileRead> {
  const { temporaryFiles } = session.adapters;
  const readContent = pickedFile.isImage ? readImage : readDocument;
  try {
    const { bytes, ...details } = await readContent(temporaryFiles, pickedFile);
    validateFileSize(bytes.length);
    const file = { ...details, id: randomUUID(), sizeBytes: bytes.length };
    await addLocalFile(session, file, bytes);
    return file;
  } finally {
    await temporaryFiles.deleteFile(pickedFile.uri);
  }
}
