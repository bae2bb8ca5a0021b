import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Text } from "@/components/ui/text";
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
  const sideClass = isOwn ? "rounded-br-md bg-brand" : "rounded-bl-md bg-surface-raised";
  const joinedClass = isOwn ? "rounded-tr-md" : "rounded-tl-md";

  return (
    <Pressable
      role="button"
      testID="message-bubble"
      accessibilityActions={[{ name: "longpress", label: t("chat.messageDetails") }]}
      onAccessibilityAction={onShowDetails}
      onPress={onShowDetails}
      onLongPress={onShowDetails}
      className={`min-h-11 min-w-11 max-w-[82%] justify-center gap-0.5 rounded-card px-3.5 py-2.5 active:opacity-80 ${sideClass} ${isFirstInGroup ? "" : joinedClass}`}
    >
      {header}
      {message.body !== "" && <Text color={isOwn ? "on-brand" : "content"}>{message.body}</Text>}
    </Pressable>
  );
}
