import { useTranslation } from "react-i18next";

import { convertToAppError, translateError } from "@/api/errors";
import type { FileRead } from "@/api/generated/api.schemas";
import { type Notice, showToasts } from "@/components/ui/toast";
import type { FileSource, PickedFile, PickOptions } from "@/device/adapters";
import { i18n } from "@/locales/i18n";
import { importPickedFile } from "@/offline/files/import-file";
import type { UserSession } from "@/offline/user-session";
import { useConfirmation } from "@/providers/sheet-provider";
import { useUserSession } from "@/providers/user-session-provider";

interface ImportResult {
  files: FileRead[];
  isComplete: boolean;
}

/** Stores the first `maxCount` files, and names every file that it leaves out. */
export async function importFiles(
  session: UserSession,
  pickedFiles: PickedFile[],
  maxCount: number,
): Promise<ImportResult> {
  const files: FileRead[] = [];
  const notices: Notice[] = [];
  // Sequential, since a decoded photo takes about 50 MB.
  for (const pickedFile of pickedFiles.slice(0, maxCount)) {
    try {
      files.push(await importPickedFile(session, pickedFile));
    } catch (error) {
      const message = translateError(convertToAppError(error));
      notices.push({ tone: "danger", title: pickedFile.name, message });
    }
  }
  // The document picker, and the photo picker of older Android versions, have no limit.
  const excessFiles = pickedFiles.slice(maxCount);
  if (excessFiles.length > 0) {
    notices.push({ tone: "warning", message: i18n.t("files.tooMany", { count: maxCount }) });
    const { temporaryFiles } = session.adapters;
    await Promise.allSettled(excessFiles.map(({ uri }) => temporaryFiles.deleteFile(uri)));
  }
  if (notices.length > 0) showToasts(notices);
  return { files, isComplete: notices.length === 0 };
}

/** Returns a function that opens a system picker, or explains a denied permission. */
export function usePickFiles(): (
  source: FileSource,
  options: PickOptions,
) => Promise<PickedFile[]> {
  const { t } = useTranslation();
  const session = useUserSession();
  const requestConfirmation = useConfirmation();
  const { filePicker, openSystemSettings } = session.adapters;

  async function explainDeniedPermission(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("files.cameraDeniedTitle"),
      message: t("files.cameraDeniedMessage"),
      confirmLabel: t("files.openSettings"),
      cancelLabel: t("files.notNow"),
    });
    if (isConfirmed) await openSystemSettings();
  }

  return async (source, options) => {
    const pickedFiles = await filePicker.pickFiles(source, options);
    if (pickedFiles !== "permission_denied") return pickedFiles;
    void explainDeniedPermission();
    return [];
  };
}
