import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { RenameGroupSheet } from "@/components/chat/rename-group-sheet";
import { ActionMenu } from "@/components/ui/action-menu";
import { useGroupActions } from "@/hooks/chat/use-group-actions";
import { useSheet } from "@/hooks/use-sheet";

export function GroupMenu({ group }: { group: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renameSheet = useSheet();
  const actions = useGroupActions(group.id, {
    onRename: renameSheet.open,
    onLeft: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Chat" })),
  });

  return (
    <>
      <ActionMenu title={group.name ?? t("chat.kinds.group")} actions={actions} />
      <RenameGroupSheet {...renameSheet.props} group={group} />
    </>
  );
}
