import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FileRead } from "@/api/generated/api.schemas";
import { ActionSheet, type MenuAction } from "@/components/ui/action-menu";
import { showErrorToast } from "@/components/ui/toast";
import type { FileSource, PickOptions } from "@/device/adapters";
import { usePickFiles } from "@/hooks/files/use-pick-files";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";

const SOURCE_APPEARANCES: Record<FileSource, Pick<MenuAction, "icon" | "tone">> = {
  camera: { icon: "camera", tone: "lime" },
  library: { icon: "image", tone: "info" },
  documents: { icon: "document", tone: "violet" },
};

interface FilePickerOptions extends Partial<PickOptions> {
  sources: FileSource[];
  title?: string;
  /** Rows of the sheet after the sources. */
  extraActions?: MenuAction[];
  /** Receives at least one file, already in the encrypted storage. A rejection shows a toast. */
  onPick: (files: FileRead[]) => unknown;
}

interface FilePickerControl {
  /** Opens the sheet, or the system's picker if the sheet would have one row. */
  open: () => void;
  sheet: ReactElement;
  isBusy: boolean;
}

export function useFilePicker({
  sources,
  title,
  extraActions = [],
  onPick,
  maxCount = 1,
  ...pickOptions
}: FilePickerOptions): FilePickerControl {
  const { t } = useTranslation();
  const sheet = useSheet();
  const pickFiles = usePickFiles();
  const [isPicking, setIsPicking] = useState(false);
  // The form can change while photos are converted, so the files go to the latest `onPick`.
  const onPickRef = useRef(onPick);
  useEffect(() => {
    onPickRef.current = onPick;
  });
  // An action of its own, so that its retry repeats `onPick` and not the picking.
  const deliverFiles = useAction(async (files: FileRead[]) => onPickRef.current(files));
  const isBusy = isPicking || deliverFiles.isRunning;

  async function pickFromSource(source: FileSource): Promise<void> {
    if (isBusy) return;
    setIsPicking(true);
    const files = await pickFiles(source, { ...pickOptions, maxCount }).catch(showErrorToast);
    setIsPicking(false);
    if (files?.length) await deliverFiles.runAction(files);
  }

  const actions: MenuAction[] = [
    ...sources.map((source) => ({
      ...SOURCE_APPEARANCES[source],
      title: t(`files.sources.${source}`),
      description: source === "documents" ? t("files.sizeLimit") : undefined,
      onPress: () => pickFromSource(source),
    })),
    ...extraActions,
  ];

  return {
    isBusy,
    open: () => (actions.length === 1 ? actions[0]?.onPress() : sheet.open()),
    sheet: (
      <ActionSheet
        {...sheet.props}
        title={title ?? t(sources.includes("documents") ? "files.attach" : "files.addPhoto")}
        subtitle={t("files.privacyReminder")}
        actions={actions}
      />
    ),
  };
}
