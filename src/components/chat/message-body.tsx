import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { MarkedText } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import type { ChatMessage } from "@/lib/chat/chat-messages";
import { findMentionRanges } from "@/lib/chat/mentions";
import { listPendingDeletions } from "@/lib/chat/message-deletion";
import { useDirectory } from "@/providers/directory-provider";

interface MessageBodyProps {
  message: ChatMessage;
  isOwn: boolean;
}

function DeletedLine({ message, isOwn }: MessageBodyProps): ReactElement {
  const { t } = useTranslation();
  const pendingNumbers = listPendingDeletions(usePendingItems(), message.conversationId);
  const isPending = pendingNumbers.some((number) => number === message.sequenceNumber);
  const color = isOwn ? "on-brand" : "content-secondary";

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={isPending ? "clock" : "delete"} size={16} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {t(isPending ? "chat.deletion.pending" : "chat.deletion.deleted")}
      </Text>
    </View>
  );
}

export function MessageBody({ message, isOwn }: MessageBodyProps): ReactElement {
  const { getStaff } = useDirectory();
  const mentionRanges = message.mentionedStaffIds.flatMap((staffId) => {
    const staff = getStaff(staffId);
    return staff ? findMentionRanges(message.body, staff) : [];
  });

  if (message.isDeleted) return <DeletedLine message={message} isOwn={isOwn} />;
  return (
    <Text color={isOwn ? "on-brand" : "content"}>
      <MarkedText text={message.body} ranges={mentionRanges} />
    </Text>
  );
}
