import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeliveryLine } from "@/components/chat/delivery-line";
import { MessageBubble } from "@/components/chat/message-bubble";
import type { MessageProps } from "@/components/chat/received-message";
import { IconButton } from "@/components/ui/icon-button";
import { useFailedMessage } from "@/hooks/chat/use-failed-message";
import { useFormatters } from "@/hooks/use-formatters";
import type { Delivery } from "@/lib/chat/conversation-rules";

function RetryButton({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const { retryMessage } = useFailedMessage(messageId);
  return (
    <IconButton icon="retry" variant="danger" label={t("chat.sendAgain")} onPress={retryMessage} />
  );
}

export const OwnMessage = memo(function OwnMessage({
  message,
  isFirstInGroup,
  isLastInGroup,
  isDirect,
  status,
  readerCount,
  onShowDetails,
}: MessageProps & Delivery): ReactElement {
  const { formatTime } = useFormatters();
  const showDetails = (): void => onShowDetails(message.id);

  return (
    <View className="items-end">
      <View className="w-full flex-row items-center justify-end gap-2">
        {status === "failed" && <RetryButton messageId={message.id} />}
        <MessageBubble
          message={message}
          isOwn
          isFirstInGroup={isFirstInGroup}
          onShowDetails={showDetails}
        />
      </View>
      {isLastInGroup && (
        <DeliveryLine
          status={status}
          readerCount={readerCount}
          time={formatTime(message.sentAt)}
          isDirect={isDirect}
          onPress={showDetails}
        />
      )}
    </View>
  );
});
