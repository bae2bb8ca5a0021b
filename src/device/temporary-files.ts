import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FileContent, TemporaryFiles } from "@/device/adapters";
import { sanitizeFileName } from "@/lib/files/file-name";

const COPY_DIRECTORY = "PlaintextCopies";
// The other three are where Expo's modules write their results.
const PLAINTEXT_DIRECTORIES = [COPY_DIRECTORY, "DocumentPicker", "ImageManipulator", "ImagePicker"];

/** Each copy has a directory of its own, so that another app sees it under its real name. */
export function writePlaintextCopy({ name, bytes }: FileContent): File {
  const file = new File(Paths.cache, COPY_DIRECTORY, randomUUID(), sanitizeFileName(name));
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

export function deletePlaintextCopy({ parentDirectory }: File): void {
  if (parentDirectory.exists) parentDirectory.delete();
}

export const phoneTemporaryFiles: TemporaryFiles = {
  readFile: (uri) => new File(uri).bytes(),
  async deleteFile(uri) {
    const file = new File(uri);
    // A URI outside the cache is the user's own file, not a copy of it.
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
  async deleteAllFiles() {
    for (const name of PLAINTEXT_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
  async sendAsFormPart(content, send) {
    const file = writePlaintextCopy(content);
    // React Native cannot build a Blob from bytes; its FormData reads a file from such an object.
    const part = { uri: file.uri, name: "file", type: content.mimeType };
    try {
      return await send(part as unknown as Blob);
    } finally {
      deletePlaintextCopy(file);
    }
  },
};
