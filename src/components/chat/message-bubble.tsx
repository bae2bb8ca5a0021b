import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { DocumentAttachment, ImageAttachment } from "@/components/chat/message-attachment";
import { MessageBody } from "@/components/chat/message-body";
import { QuoteLink } from "@/components/chat/message-quote";
import { useAttachment, useOpenAttachment } from "@/hooks/chat/use-attachment";
import type { ChatMessage } from "@/lib/chat/chat-messages";

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  isFirstInGroup: boolean;
  header?: ReactNode;
  onShowDetails: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  isFirstInGroup,
  header,
  onShowDetails,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const file = useAttachment(message);
  const { openAttachment, isOpening } = useOpenAttachment(message.conversationId);
  const isImage = !!file?.width;
  const sideClass = isOwn ? "rounded-br-md bg-brand" : "rounded-bl-md bg-surface-raised";
  const groupedClass = isOwn ? "rounded-tr-md" : "rounded-tl-md";
  // An image nearly fills its bubble, so the text around it needs padding of its own.
  const sizeClass = isImage ? "w-64 p-1" : "min-w-11 px-3.5 py-2.5";
  const textClass = isImage ? "px-2.5 py-1" : "p-0";

  return (
    <Pressable
      role="button"
      testID="message-bubble"
      accessibilityActions={[{ name: "longpress", label: t("chat.messageDetails") }]}
      onAccessibilityAction={onShowDetails}
      onPress={() => (file ? openAttachment(file) : onShowDetails())}
      onLongPress={onShowDetails}
      className={`min-h-11 max-w-[82%] justify-center gap-0.5 rounded-card active:opacity-80 ${sizeClass} ${sideClass} ${isFirstInGroup ? "" : groupedClass}`}
    >
      {!!header && <View className={textClass}>{header}</View>}
      {message.quote && (
        <View className={textClass}>
          <QuoteLink
            conversationId={message.conversationId}
            quote={message.quote}
            isOnBrand={isOwn}
          />
        </View>
      )}
      {file && isImage && <ImageAttachment file={file} />}
      {file && !isImage && (
        <DocumentAttachment file={file} isOnBrand={isOwn} isOpening={isOpening} />
      )}
      {(message.body !== "" || message.isDeleted) && (
        <View className={textClass}>
          <MessageBody message={message} isOwn={isOwn} />
        </View>
      )}
    </Pressable>
  );
}
