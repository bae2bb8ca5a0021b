import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { getPeerId } from "@/lib/chat/conversation-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function useConversationSubtitle(conversation: ConversationRead): string {
  const { t } = useTranslation();
  const { currentStaff, getStaff, getDepartment } = useDirectory();
  const kindLabel = t(`chat.kinds.${conversation.kind}`);
  if (conversation.kind !== "direct") {
    return joinDetails(kindLabel, t("chat.memberCount", { count: conversation.members.length }));
  }
  const peer = getStaff(getPeerId(conversation, currentStaff.id));
  return joinDetails(peer?.title, getDepartment(peer?.departmentId)?.name) || kindLabel;
}
