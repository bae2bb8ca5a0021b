import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { Icon } from "@/components/ui/icon";
import { SearchExcerpt } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import { DELIVERY_STYLES } from "@/constants/chat";
import { useAttachment } from "@/hooks/chat/use-attachment";
import { useMessageText } from "@/hooks/chat/use-message-text";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ChatMessage } from "@/lib/chat/chat-messages";
import { getDelivery } from "@/lib/chat/conversation-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface MessagePreviewProps {
  conversation: ConversationRead;
  message: ChatMessage;
  /** The text to highlight in a search result. */
  search?: string;
}

/** A message as the chat list shows it, for a parent that lays its children out in a row. */
export function MessagePreview({
  conversation,
  message,
  search,
}: MessagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const file = useAttachment(message);
  const getStaffName = useStaffName();
  const getMessageText = useMessageText();
  const directory = useDirectory();
  const isOwn = message.senderId === directory.currentStaff.id;
  const isUserMessage = message.kind === "user";
  const hasSenderName = isUserMessage && !isOwn && conversation.kind !== "direct";
  const fileLabel = file?.width ? t("chat.photo") : file?.name;
  const text = getMessageText(message) || (fileLabel ?? "");

  return (
    <>
      {!search && isOwn && isUserMessage && !message.isDeleted && (
        <Icon
          {...DELIVERY_STYLES[getDelivery(conversation, message, directory).status]}
          size={16}
        />
      )}
      {!search && file && (
        <Icon name={file.width ? "image" : "document"} color="content-secondary" size={16} />
      )}
      <Text
        variant="caption"
        color="content-secondary"
        numberOfLines={search ? 3 : 1}
        className="flex-1"
      >
        {hasSenderName && `${getStaffName(message.senderId)}: `}
        {search ? (
          <SearchExcerpt text={joinDetails(file?.name, message.body)} search={search} />
        ) : (
          text
        )}
      </Text>
    </>
  );
}
