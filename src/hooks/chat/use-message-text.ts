import { useTranslation } from "react-i18next";

import { useStaffName } from "@/hooks/use-staff-name";
import type { ChatMessage } from "@/lib/chat/chat-messages";

/** Returns a message's body, or the sentence that describes a change to a group. */
export function useMessageText(): (message: ChatMessage) => string {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  return ({ kind, senderId, body, subjectStaffIds, isDeleted }) => {
    if (kind === "user") return isDeleted ? t("chat.deletion.deleted") : body;
    return t(`chat.events.${kind}`, {
      actor: getStaffName(senderId),
      name: body,
      members: subjectStaffIds.map(getStaffName).join(", "),
    });
  };
}
