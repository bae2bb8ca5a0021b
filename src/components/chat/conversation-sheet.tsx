import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { RenameGroupSheet } from "@/components/chat/rename-group-sheet";
import { ActionSheet, type MenuAction } from "@/components/ui/action-menu";
import type { SheetVisibility } from "@/components/ui/sheet";
import { useConversationSubtitle } from "@/hooks/chat/use-conversation-subtitle";
import { useGroupActions } from "@/hooks/chat/use-group-actions";
import { useSetMuted } from "@/hooks/chat/use-group-mutations";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { useDirectory } from "@/providers/directory-provider";

/** The actions of a row of the chat list. */
export function ConversationSheet({
  conversation,
  ...visibility
}: SheetVisibility & { conversation: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, isMuted } = conversation;
  const title = getConversationTitle(conversation, useDirectory());
  const subtitle = useConversationSubtitle(conversation);
  const muting = useAction(useSetMuted(id));
  const renameSheet = useSheet();
  const groupActions = useGroupActions(id, { onRename: renameSheet.open });
  const muteHint = t(kind === "direct" ? "chat.mute.directHint" : "chat.mute.hint");

  const actions: MenuAction[] = [
    {
      title: t(isMuted ? "chat.mute.unmute" : "chat.mute.action"),
      description: isMuted ? undefined : muteHint,
      icon: isMuted ? "bell" : "bellOff",
      onPress: () => muting.runAction(!isMuted),
    },
    {
      title: t("chat.details"),
      icon: "info",
      onPress: () => navigation.navigate("ConversationDetails", { conversationId: id }),
    },
    ...(kind === "group" ? groupActions : []),
  ];

  return (
    <>
      <ActionSheet {...visibility} title={title} subtitle={subtitle} actions={actions} />
      <RenameGroupSheet {...renameSheet.props} group={conversation} />
    </>
  );
}
