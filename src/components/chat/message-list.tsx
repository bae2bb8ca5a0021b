import { KeyboardAwareLegendList } from "@legendapp/list/keyboard";
import type { LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardGestureArea, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { HistoryHeader } from "@/components/chat/history-header";
import { MessageListRow } from "@/components/chat/message-list-row";
import { MessageSheet } from "@/components/chat/message-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useOlderMessages } from "@/hooks/chat/use-message-history";
import { useReadTracking } from "@/hooks/chat/use-read-tracking";
import { useUnsentMessages } from "@/hooks/chat/use-unsent-messages";
import { useScrollProps } from "@/hooks/use-scroll-props";
import { useSheet } from "@/hooks/use-sheet";
import { appendUnsentMessages } from "@/lib/chat/chat-messages";
import { buildMessageRows, type MessageRow } from "@/lib/chat/message-rows";
import { useDirectory } from "@/providers/directory-provider";

interface MessageListProps {
  conversation: ConversationRead;
  history: MessageRead[];
  /** The message to open at. Without it the list opens at the first unread message or the end. */
  initialMessageId: string | undefined;
  listRef: RefObject<LegendListRef | null>;
}

// A day separator moves when an older page arrives, so only a message can anchor the position.
const POSITION_ANCHORING = {
  data: true,
  shouldRestorePosition: (row: MessageRow) => "message" in row,
};
const INITIAL_ROW_OFFSET = 80;

export function MessageList({
  conversation,
  history,
  initialMessageId,
  listRef,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { contentContainerStyle } = useScrollProps();
  const { currentStaff, facility } = useDirectory();
  const olderMessages = useOlderMessages(conversation.id, history);
  const { unreadCursor, recordVisibleRows } = useReadTracking(conversation, history);
  const messages = appendUnsentMessages(
    history,
    useUnsentMessages().filter(({ conversationId }) => conversationId === conversation.id),
  );
  const rows = buildMessageRows(messages, {
    staffId: currentStaff.id,
    timeZone: facility.timeZone,
    unreadCursor,
  });
  const [initialIndex] = useState(() =>
    rows.findIndex((row) =>
      initialMessageId ? row.id === initialMessageId : row.type === "unread",
    ),
  );
  const [isEndVisible, setIsEndVisible] = useState(true);
  const [selectedMessageId, setSelectedMessageId] = useState<string>();
  const selectedMessage = messages.find(({ id }) => id === selectedMessageId);
  const sheet = useSheet();

  function showDetails(messageId: string): void {
    setSelectedMessageId(messageId);
    sheet.open();
  }

  return (
    <View className="flex-1">
      <KeyboardGestureArea interpolator="ios" style={{ flex: 1 }}>
        <KeyboardAwareLegendList
          ref={listRef}
          testID="message-list"
          style={{ flex: 1 }}
          contentContainerStyle={{ ...contentContainerStyle, paddingBottom: 0 }}
          data={rows}
          extraData={conversation}
          keyExtractor={(row) => row.id}
          getItemType={(row) => row.type}
          renderItem={({ item }) => (
            <MessageListRow row={item} conversation={conversation} onShowDetails={showDetails} />
          )}
          estimatedItemSize={70}
          recycleItems={false}
          initialScrollAtEnd={initialIndex < 0}
          initialScrollIndex={
            initialIndex < 0 ? undefined : { index: initialIndex, viewOffset: INITIAL_ROW_OFFSET }
          }
          maintainScrollAtEnd
          maintainVisibleContentPosition={POSITION_ANCHORING}
          keyboardOffset={insets.bottom}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onStartReached={olderMessages.loadPage}
          onViewableItemsChanged={({ viewableItems }) => {
            recordVisibleRows(viewableItems.map(({ item }) => item));
            setIsEndVisible(viewableItems.some(({ index }) => index >= rows.length - 2));
          }}
          ListHeaderComponent={olderMessages.hasMore ? <HistoryHeader {...olderMessages} /> : null}
          ListEmptyComponent={
            <EmptyState
              icon="chat"
              title={t("chat.noMessages")}
              message={t("chat.noMessagesHint")}
            />
          }
        />
      </KeyboardGestureArea>
      {!isEndVisible && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ position: "absolute", bottom: 12, end: 20 }}
        >
          <View
            className="rounded-full border border-outline"
            style={{ boxShadow: "0 4px 12px rgba(0, 0, 0, 0.14)" }}
          >
            <IconButton
              icon="chevronDown"
              label={t("chat.scrollToEnd")}
              badgeCount={conversation.unreadCount}
              onPress={() => listRef.current?.scrollToEnd()}
            />
          </View>
        </KeyboardStickyView>
      )}
      {selectedMessage && (
        <MessageSheet {...sheet.props} conversation={conversation} message={selectedMessage} />
      )}
    </View>
  );
}
