import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConversationAvatar } from "@/components/chat/conversation-avatar";
import { MessagePreview } from "@/components/chat/message-preview";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow, useToday } from "@/hooks/use-now";
import type { ChatListItem } from "@/lib/chat/chat-list";
import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { getLocalDate } from "@/lib/dates/time-zone";
import { useDirectory } from "@/providers/directory-provider";

function MessageTime({ sentAt, isUnread }: { sentAt: string; isUnread: boolean }): ReactElement {
  const { formatDay, formatTime } = useFormatters();
  const now = useNow();
  const today = useToday();
  const localDate = getLocalDate(sentAt, useDirectory().facility.timeZone);
  return (
    <Text
      variant="small"
      weight={isUnread ? "semibold" : "regular"}
      color={isUnread ? "content" : "content-secondary"}
    >
      {localDate >= today ? formatTime(sentAt) : formatDay(localDate, now)}
    </Text>
  );
}

function ChatPreview({ conversation, message, draft, search }: ChatListItem): ReactElement {
  const { t } = useTranslation();
  if (message && !draft) {
    return <MessagePreview conversation={conversation} message={message} search={search} />;
  }
  return (
    <Text variant="caption" color="content-secondary" numberOfLines={1} className="flex-1">
      {!!draft && <Text variant="label" color="warning">{`${t("chat.draft")}: `}</Text>}
      {draft ?? t("chat.noMessages")}
    </Text>
  );
}

interface ChatCardProps extends ChatListItem {
  onShowActions: (conversationId: string) => void;
}

export const ChatCard = memo(function ChatCard({
  onShowActions,
  ...item
}: ChatCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversation, message, search } = item;
  const title = getConversationTitle(conversation, useDirectory());
  const unreadCount = search ? 0 : conversation.unreadCount;
  const showActions = (): void => onShowActions(conversation.id);

  return (
    <Card
      testID="chat-card"
      className="flex-row items-center gap-3 py-3"
      accessibilityActions={[{ name: "longpress", label: t("common.moreActions") }]}
      onAccessibilityAction={showActions}
      onLongPress={showActions}
      onPress={() =>
        navigation.navigate("Conversation", {
          conversationId: conversation.id,
          sequenceNumber: (search && message?.sequenceNumber) || undefined,
        })
      }
    >
      <ConversationAvatar conversation={conversation} size={48} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {message && <MessageTime sentAt={message.sentAt} isUnread={unreadCount > 0} />}
        </View>
        <View className="min-h-6 flex-row items-center gap-1">
          <ChatPreview {...item} />
          {conversation.isMuted && !search && (
            <View aria-label={t("chat.mute.status")}>
              <Icon name="bellOff" color="content-secondary" size={16} />
            </View>
          )}
          {unreadCount > 0 && (
            <View aria-label={t("chat.unreadCount", { count: unreadCount })} className="ms-1">
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
});
