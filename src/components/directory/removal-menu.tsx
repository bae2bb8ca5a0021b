import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError, type ErrorDetails } from "@/api/errors";
import { archiveDepartment, archiveTeam, deleteDepartment, deleteTeam } from "@/api/generated/api";
import { ArchiveBlockedSheet } from "@/components/directory/archive-blocked-sheet";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { useConfirmation } from "@/providers/sheet-provider";

const REQUESTS = {
  archive: { department: archiveDepartment, team: archiveTeam },
  delete: { department: deleteDepartment, team: deleteTeam },
};

type Operation = keyof typeof REQUESTS;

interface RemovalMenuProps {
  kind: "department" | "team";
  record: { id: string; name: string };
  /** Runs once a removal is confirmed, before its request. */
  onRemove?: () => void;
}

/** Archives or deletes the screen's department or team, and leaves the screen. */
export function RemovalMenu({ kind, record, onRemove }: RemovalMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const blockedSheet = useValueSheet<ErrorDetails>();
  // The screen closes before the directory is refetched, so it never shows "not found".
  const removeRecord = useServerMutation(
    async (operation: Operation) => {
      onRemove?.();
      await REQUESTS[operation][kind](record.id);
      navigation.goBack();
    },
    ["directory"],
  );

  function showDependents(cause: unknown): false {
    const error = convertToAppError(cause);
    if (error.code !== "archive_blocked") throw error;
    blockedSheet.open(error);
    return false;
  }

  const removal = useAction((operation: Operation) =>
    removeRecord(operation).catch(showDependents),
  );

  function buildAction(operation: Operation): MenuAction {
    const isDestructive = operation === "delete";
    return {
      title: t(`directory.${operation}.${kind}.label`),
      description: t(`directory.${operation}.description`),
      icon: operation,
      tone: isDestructive ? "danger" : undefined,
      async onPress() {
        const isConfirmed = await requestConfirmation({
          title: t(`directory.${operation}.title`, { name: record.name }),
          message: t(`directory.${operation}.${kind}.message`),
          confirmLabel: t(`directory.${operation}.confirm`),
          isDestructive,
        });
        if (isConfirmed) await removal.runAction(operation);
      },
    };
  }

  return (
    <>
      <ActionMenu title={record.name} actions={[buildAction("archive"), buildAction("delete")]} />
      {blockedSheet.value && (
        <ArchiveBlockedSheet {...blockedSheet.props} error={blockedSheet.value} />
      )}
    </>
  );
}
