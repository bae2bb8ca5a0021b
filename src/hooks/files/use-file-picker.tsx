import { NavigationRouteContext } from "@react-navigation/native";
import { type ReactElement, use, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FileRead } from "@/api/generated/api.schemas";
import { ActionSheet, type MenuAction } from "@/components/ui/action-menu";
import { showErrorToast } from "@/components/ui/toast";
import type { FileSource, PickedFile, PickOptions } from "@/device/adapters";
import { useInterruptedPick } from "@/hooks/files/use-interrupted-pick";
import { importFiles, usePickFiles } from "@/hooks/files/use-pick-files";
import { type PickerHost, PickerHostContext } from "@/hooks/files/use-picker-host";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import {
  deleteStoredPick,
  INTERRUPTED_PICK_KEY,
  type InterruptedPick,
  storePickDuring,
} from "@/offline/files/interrupted-pick";
import { useUserSession } from "@/providers/user-session-provider";

const SOURCE_APPEARANCES: Record<FileSource, Pick<MenuAction, "icon" | "tone">> = {
  camera: { icon: "camera", tone: "lime" },
  library: { icon: "image", tone: "info" },
  documents: { icon: "document", tone: "violet" },
};

interface FilePickerOptions extends Partial<PickOptions> {
  sources: FileSource[];
  title?: string;
  /** Defaults to the surrounding FormScreen. */
  host?: PickerHost;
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
  host: ownHost,
  extraActions = [],
  onPick,
  maxCount = 1,
  ...pickOptions
}: FilePickerOptions): FilePickerControl {
  const { t } = useTranslation();
  const sheet = useSheet();
  const session = useUserSession();
  const route = use(NavigationRouteContext);
  const formHost = use(PickerHostContext);
  const host = ownHost ?? formHost;
  const interruptedPick = useInterruptedPick();
  const pickFiles = usePickFiles();
  const [isPicking, setIsPicking] = useState(false);
  // The form can change while photos are converted, so the files go to the latest `onPick`.
  const onPickRef = useRef(onPick);
  useEffect(() => {
    onPickRef.current = onPick;
  });
  // An action of its own, so that its retry repeats `onPick` and not the picking.
  const deliverFiles = useAction(async (files: FileRead[]) => {
    // A form field's onChange can resolve with false, which is no failure.
    await onPickRef.current(files);
  });
  const isBusy = isPicking || deliverFiles.isRunning;

  async function importPickedFiles(picking: Promise<PickedFile[]>): Promise<boolean> {
    setIsPicking(true);
    const result = await picking
      .then((pickedFiles) => importFiles(session, pickedFiles, maxCount))
      .catch(showErrorToast);
    setIsPicking(false);
    if (!result) return false;
    const isDelivered = result.files.length === 0 || (await deliverFiles.runAction(result.files));
    return isDelivered && result.isComplete;
  }

  function receiveFiles(picking: Promise<PickedFile[]>): void {
    const result = importPickedFiles(picking);
    host?.trackImport(result);
  }

  function pickFromSource(source: FileSource): void {
    if (isBusy) return;
    const openPicker = (): Promise<PickedFile[]> => pickFiles(source, { ...pickOptions, maxCount });
    if (!route) return receiveFiles(openPicker());
    const pick = { routeName: route.name, routeParams: route.params, values: host?.getValues() };
    receiveFiles(storePickDuring(session, pick, openPicker));
  }

  const resumePick = useEffectEvent((pick: InterruptedPick) => {
    // The picker of another screen, or a second one on this screen, leaves the pick alone.
    const isUnclaimed = session.queryClient.getQueryData(INTERRUPTED_PICK_KEY) === pick;
    if (!isUnclaimed || pick.routeName !== route?.name) return;
    session.queryClient.setQueryData(INTERRUPTED_PICK_KEY, null);
    void deleteStoredPick(session);
    if (pick.values !== undefined) host?.restoreValues(pick.values);
    receiveFiles(session.adapters.filePicker.getPendingFiles());
  });
  useEffect(() => {
    // Deferred until the effects of the surrounding form have run too.
    if (interruptedPick) queueMicrotask(() => resumePick(interruptedPick));
  }, [interruptedPick]);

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
