import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useConfirmation } from "@/providers/sheet-provider";

interface DeleteButtonProps {
  label: string;
  recordName: string;
  onDelete: () => Promise<unknown>;
}

/** Deletes the screen's department or team after a confirmation, and leaves the screen. */
export function DeleteButton({ label, recordName, onDelete }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  // The screen closes before the directory is refetched, so it never shows "not found".
  const deletion = useAction(
    useServerMutation(() => onDelete().then(navigation.goBack), ["directory"]),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("organization.delete.title", { name: recordName }),
      message: t("organization.delete.message"),
      confirmLabel: t("organization.delete.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  return <IconButton icon="delete" label={label} onPress={confirmDeletion} />;
}
