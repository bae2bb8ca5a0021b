import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "@/device/adapters";

const TEMPORARY_PREFIX = "partial-";

export const phoneFileStorage: FileStorage = {
  async listFiles(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    const names = directory.exists ? directory.list().map((file) => file.name) : [];
    return names.filter((name) => !name.startsWith(TEMPORARY_PREFIX));
  },
  async readFile(directoryName, name) {
    const file = new File(Paths.document, directoryName, name);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(directoryName, name, bytes) {
    // Written beside the target and then moved, so that a full disk leaves the old content whole.
    const file = new File(Paths.document, directoryName, TEMPORARY_PREFIX + name);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
    file.moveSync(new File(Paths.document, directoryName, name), { overwrite: true });
  },
  async deleteFile(directoryName, name) {
    const file = new File(Paths.document, directoryName, name);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    if (directory.exists) directory.delete();
  },
};
