import type { FileContent, FilePicker, FileSharing, TemporaryFiles } from "@/device/adapters";
import { phoneFilePicker } from "@/device/file-picker";

import { getPermissionStatus } from "./permissions";

function createBlob({ bytes, mimeType }: FileContent): Blob {
  return new Blob([new Uint8Array(bytes)], { type: mimeType });
}

async function startDownload(content: FileContent): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(createBlob(content));
  link.download = content.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Object URLs stand in for temporary files. They end with the page. */
export const browserTemporaryFiles: TemporaryFiles = {
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  deleteAllFiles: async () => undefined,
  sendAsFormPart: (content, send) => send(createBlob(content)),
};

/** Expo's pickers work in a browser, but it never denies them a permission. */
export const browserFilePicker: FilePicker = {
  ...phoneFilePicker,
  pickFiles: async (source, options) =>
    source === "camera" && getPermissionStatus("camera") === "denied"
      ? "permission_denied"
      : phoneFilePicker.pickFiles(source, options),
};

export const browserFileSharing: FileSharing = {
  openFile: startDownload,
  shareFile: startDownload,
};
