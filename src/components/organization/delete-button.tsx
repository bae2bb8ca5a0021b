import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useServerMutation } from "@/hooks/use-server-mutation";

interface DeleteButtonProps {
  label: string;
  recordName: string;
  onDelete: () => Promise<unknown>;
}

/** Deletes the screen's department or team after a confirmation, and leaves the screen. */
export function DeleteButton({ label, recordName, onDelete }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The screen closes before the directory is refetched, so it never shows "not found".
  const deleteRecord = useServerMutation(() => onDelete().then(navigation.goBack), ["directory"]);

  const deletion = useConfirmedAction(() => deleteRecord(), {
    title: t("organization.delete.title", { name: recordName }),
    message: t("organization.delete.message"),
    confirmLabel: t("organization.delete.confirm"),
    isDestructive: true,
  });

  return <IconButton icon="delete" label={label} onPress={deletion.run} />;
}
