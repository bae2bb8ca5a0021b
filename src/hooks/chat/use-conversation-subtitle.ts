import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { getPeerId } from "@/lib/chat/conversation-rules";
import { describeStaffPosition } from "@/lib/staff/staff-name";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function useConversationSubtitle(conversation: ConversationRead): string {
  const { t } = useTranslation();
  const directory = useDirectory();
  const kindLabel = t(`chat.kinds.${conversation.kind}`);
  if (conversation.kind !== "direct") {
    return joinDetails(kindLabel, t("chat.memberCount", { count: conversation.members.length }));
  }
  const peerId = getPeerId(conversation, directory.currentStaff.id);
  return describeStaffPosition(directory, peerId) || kindLabel;
}
