import type { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileContent, FileSharing } from "@/device/adapters";
import { deletePlaintextCopy, writePlaintextCopy } from "@/device/temporary-files";

const FLAG_GRANT_READ_URI_PERMISSION = 1;
// Android can report the result before the receiving app has read the file; iOS never does.
const DELETE_DELAY_MS = Platform.OS === "android" ? 5 * 60_000 : 0;

type FileHandler = (file: File, mimeType: string) => Promise<unknown>;

const showShareSheet: FileHandler = (file, mimeType) => shareAsync(file.uri, { mimeType });

/** The intent fails if no installed app views `mimeType`; the share sheet can still save the file. */
const startViewIntent: FileHandler = (file, mimeType) =>
  startActivityAsync("android.intent.action.VIEW", {
    data: file.contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => showShareSheet(file, mimeType));

async function exportCopy(content: FileContent, handleFile: FileHandler): Promise<void> {
  const file = writePlaintextCopy(content);
  try {
    await handleFile(file, content.mimeType);
  } finally {
    setTimeout(() => deletePlaintextCopy(file), DELETE_DELAY_MS);
  }
}

export const phoneFileSharing: FileSharing = {
  // On iOS the share sheet is the way to open a file in another app.
  openFile: (content) =>
    exportCopy(content, Platform.OS === "android" ? startViewIntent : showShareSheet),
  shareFile: (content) => exportCopy(content, showShareSheet),
};
