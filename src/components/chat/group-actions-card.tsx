import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { RenameGroupSheet } from "@/components/chat/rename-group-sheet";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useLeaveGroup } from "@/hooks/chat/use-group-mutations";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { useConfirmation } from "@/providers/sheet-provider";

export function GroupActionsCard({ group }: { group: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const renameSheet = useSheet();
  const leaveGroup = useLeaveGroup(group.id);
  const leave = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("chat.leave.title"),
      message: t("chat.leave.message"),
      confirmLabel: t("chat.leave.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveGroup();
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Chat" }));
  });

  return (
    <Card isPadded={false}>
      <ListRow icon="edit" title={t("chat.group.rename")} onPress={renameSheet.open} />
      <ListRow icon="signOut" tone="danger" title={t("chat.leave.action")} onPress={leave.run} />
      <RenameGroupSheet {...renameSheet.props} group={group} />
    </Card>
  );
}
