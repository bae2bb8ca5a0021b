import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead, StaffRead } from "@/api/generated/api.schemas";
import { ActionSheet, type MenuAction } from "@/components/ui/action-menu";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { useAddGroupOwner, useRemoveGroupMember } from "@/hooks/chat/use-group-mutations";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useSheet } from "@/hooks/use-sheet";
import { useStaffName } from "@/hooks/use-staff-name";
import { isGroupOwner } from "@/lib/chat/conversation-rules";
import { describeStaffPosition } from "@/lib/staff/staff-name";
import { useDirectory } from "@/providers/directory-provider";

interface MemberCardProps {
  conversation: ConversationRead;
  staff: StaffRead;
}

export function MemberCard({ conversation, staff }: MemberCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const sheet = useSheet();
  const openDirectChat = useOpenDirectChat();
  const removeGroupMember = useRemoveGroupMember(conversation.id);
  const name = useStaffName()(staff.id);
  const isSelf = staff.id === directory.currentStaff.id;
  const description = staff.isActive
    ? describeStaffPosition(directory, staff.id)
    : t("chat.member.inactive");

  const isOwner = isGroupOwner(conversation, staff.id);
  const addOwner = useAddGroupOwner(conversation.id);
  const promotion = useConfirmedAction(() => addOwner(staff.id), {
    title: t("chat.owner.title", { name }),
    message: t("chat.owner.message"),
    confirmLabel: t("chat.owner.confirm"),
  });

  const removal = useConfirmedAction(() => removeGroupMember(staff.id), {
    title: t("chat.remove.title", { name }),
    message: t("chat.remove.message"),
    confirmLabel: t("chat.remove.confirm"),
    isDestructive: true,
  });

  const actions: MenuAction[] = [
    {
      title: t("chat.member.viewProfile"),
      icon: "person",
      onPress: () => navigation.navigate("StaffProfile", { staffId: staff.id }),
    },
  ];
  if (staff.isActive && conversation.kind !== "direct") {
    actions.push({
      title: t("chat.member.sendMessage"),
      icon: "chat",
      onPress: () => openDirectChat.runAction(staff.id),
    });
  }
  if (isGroupOwner(conversation, directory.currentStaff.id)) {
    if (staff.isActive && !isOwner)
      actions.push({ title: t("chat.owner.action"), icon: "star", onPress: promotion.runAction });
    actions.push({
      title: t("chat.remove.action"),
      icon: "personOff",
      tone: "danger",
      onPress: removal.runAction,
    });
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar staffId={staff.id} />}
        title={name}
        description={isSelf ? t("chat.member.self") : description}
        chips={
          isOwner ? <Chip tone="lime" icon="star" label={t("chat.owner.status")} /> : undefined
        }
        onPress={isSelf ? undefined : sheet.open}
      />
      <ActionSheet {...sheet.props} title={name} subtitle={description} actions={actions} />
    </Card>
  );
}
