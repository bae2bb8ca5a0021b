import { KeyboardAwareLegendList } from "@legendapp/list/keyboard";
import type { LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardGestureArea } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { HistoryHeader } from "@/components/chat/history-header";
import { MessageListRow } from "@/components/chat/message-list-row";
import { MessageSheet } from "@/components/chat/message-sheet";
import { ScrollToEndButton } from "@/components/chat/scroll-to-end-button";
import { SkippedMessagesBanner } from "@/components/chat/skipped-messages-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { useOlderMessages } from "@/hooks/chat/use-message-history";
import { useMessageScrolling } from "@/hooks/chat/use-message-scrolling";
import { useReadTracking } from "@/hooks/chat/use-read-tracking";
import { useTargetMessageId } from "@/hooks/chat/use-show-message";
import { useUnsentMessages } from "@/hooks/chat/use-unsent-messages";
import { useScrollProps } from "@/hooks/use-scroll-props";
import { useSheet } from "@/hooks/use-sheet";
import { appendUnsentMessages } from "@/lib/chat/chat-messages";
import { buildMessageRows, type MessageRow } from "@/lib/chat/message-rows";
import { useDirectory } from "@/providers/directory-provider";

interface MessageListProps {
  conversation: ConversationRead;
  history: MessageRead[];
  targetSequenceNumber: number | undefined;
  onReply?: (sequenceNumber: number) => void;
  listRef: RefObject<LegendListRef | null>;
}

// A day separator moves when an older page arrives, so only a message can anchor the position.
const POSITION_ANCHORING = {
  data: true,
  shouldRestorePosition: (row: MessageRow) => "message" in row,
};
// A row that only passes by, during a jump or before the list has settled, has not been seen.
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };
// The list sizes its pool of row containers from this estimate.
const MIN_ROW_HEIGHT = 32;

export function MessageList({
  conversation,
  history,
  targetSequenceNumber,
  onReply,
  listRef,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { contentContainerStyle } = useScrollProps();
  const { currentStaff, facility } = useDirectory();
  const olderMessages = useOlderMessages(conversation.id, history);
  const reading = useReadTracking(conversation, history);
  const messages = appendUnsentMessages(
    history,
    useUnsentMessages().filter(({ conversationId }) => conversationId === conversation.id),
  );
  const rows = buildMessageRows(messages, {
    staffId: currentStaff.id,
    timeZone: facility.timeZone,
    unreadCursor: reading.unreadCursor,
  });
  const targetId = useTargetMessageId(conversation.id, history, targetSequenceNumber);
  const scrolling = useMessageScrolling(listRef, rows, targetId);
  const [selectedMessageId, setSelectedMessageId] = useState<string>();
  const selectedMessage = messages.find(({ id }) => id === selectedMessageId);
  const sheet = useSheet();

  const rowInputs = [conversation, targetId];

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
          extraData={rowInputs}
          keyExtractor={(row) => row.id}
          getItemType={(row) => row.type}
          renderItem={({ item }) => (
            <MessageListRow
              row={item}
              conversation={conversation}
              isHighlighted={item.id === targetId}
              onShowDetails={showDetails}
            />
          )}
          estimatedItemSize={MIN_ROW_HEIGHT}
          recycleItems={false}
          {...scrolling.initialScrollProps}
          maintainScrollAtEnd
          maintainVisibleContentPosition={POSITION_ANCHORING}
          keyboardOffset={insets.bottom}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onStartReached={olderMessages.loadPage}
          viewabilityConfig={VIEWABILITY}
          onViewableItemsChanged={({ viewableItems }) => {
            const visibleRows = viewableItems.map(({ item }) => item);
            reading.recordVisibleRows(visibleRows);
            scrolling.recordVisibleRows(visibleRows);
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
      {reading.hasSkippedMessages && (
        <SkippedMessagesBanner
          onShow={() => scrolling.showFirstMessageAfter(reading.seenCursor)}
          onMarkRead={reading.markAllRead}
        />
      )}
      {!scrolling.isNearEnd && (
        <ScrollToEndButton
          unreadCount={conversation.unreadCount}
          onPress={() => listRef.current?.scrollToEnd()}
        />
      )}
      {selectedMessage && (
        <MessageSheet
          {...sheet.props}
          conversation={conversation}
          message={selectedMessage}
          onReply={onReply}
        />
      )}
    </View>
  );
}
