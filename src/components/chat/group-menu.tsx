import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { RenameGroupSheet } from "@/components/chat/rename-group-sheet";
import { ActionMenu } from "@/components/ui/action-menu";
import { useLeaveGroup } from "@/hooks/chat/use-group-mutations";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useSheet } from "@/hooks/use-sheet";

export function GroupMenu({ group }: { group: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renameSheet = useSheet();
  const leaveGroup = useLeaveGroup(group.id);

  async function leaveConversation(): Promise<void> {
    await leaveGroup();
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Chat" }));
  }
  const leave = useConfirmedAction(leaveConversation, {
    title: t("chat.leave.title"),
    message: t("chat.leave.message"),
    confirmLabel: t("chat.leave.confirm"),
    isDestructive: true,
  });

  return (
    <>
      <ActionMenu
        title={group.name ?? t("chat.kinds.group")}
        actions={[
          { title: t("chat.group.rename"), icon: "edit", onPress: renameSheet.open },
          {
            title: t("chat.leave.action"),
            icon: "signOut",
            tone: "danger",
            onPress: leave.runAction,
          },
        ]}
      />
      <RenameGroupSheet {...renameSheet.props} group={group} />
    </>
  );
}
