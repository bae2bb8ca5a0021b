import { useTranslation } from "react-i18next";

import { convertToAppError, translateError } from "@/api/errors";
import type { FileRead } from "@/api/generated/api.schemas";
import { showToast } from "@/components/ui/toast";
import type { FileSource, PickedFile, PickOptions } from "@/device/adapters";
import { importPickedFile } from "@/offline/files/import-file";
import type { UserSession } from "@/offline/user-session";
import { useConfirmation } from "@/providers/sheet-provider";
import { useUserSession } from "@/providers/user-session-provider";

/** Sequential, since a decoded photo takes about 50 MB. A file that fails is skipped. */
async function importFiles(session: UserSession, pickedFiles: PickedFile[]): Promise<FileRead[]> {
  const files: FileRead[] = [];
  for (const pickedFile of pickedFiles) {
    try {
      files.push(await importPickedFile(session, pickedFile));
    } catch (error) {
      const message = translateError(convertToAppError(error));
      showToast({ tone: "danger", title: pickedFile.name, message });
    }
  }
  return files;
}

/** Returns a function that opens a system picker, stores its files and explains each refusal. */
export function usePickFiles(): (source: FileSource, options: PickOptions) => Promise<FileRead[]> {
  const { t } = useTranslation();
  const session = useUserSession();
  const requestConfirmation = useConfirmation();
  const { filePicker, temporaryFiles, openSystemSettings } = session.adapters;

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
    if (pickedFiles === "permission_denied") {
      void explainDeniedPermission();
      return [];
    }
    // The document picker, and the photo picker of older Android versions, have no limit.
    const excessFiles = pickedFiles.slice(options.maxCount);
    if (excessFiles.length > 0) {
      showToast({ tone: "warning", message: t("files.tooMany", { count: options.maxCount }) });
      await Promise.all(excessFiles.map(({ uri }) => temporaryFiles.deleteFile(uri)));
    }
    return importFiles(session, pickedFiles.slice(0, options.maxCount));
  };
}
