import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listMessages } from "@/api/generated/api";
import type { ConversationRead } from "@/api/generated/api.schemas";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { MessageListRow } from "@/components/chat/message-list-row";
import { MessageSheet } from "@/components/chat/message-sheet";
import { MessagesSkeleton } from "@/components/chat/messages-skeleton";
import { Button } from "@/components/ui/button";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useSheet } from "@/hooks/use-sheet";
import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { removeDeletedContent } from "@/lib/chat/message-deletion";
import { buildMessageRows } from "@/lib/chat/message-rows";
import { useDirectory } from "@/providers/directory-provider";

const PAGE_SIZE = 30;
const PRECEDING_COUNT = 2;

interface EarlierMessagesProps {
  conversation: ConversationRead;
  targetNumber: number;
}

function EarlierMessages({ conversation, targetNumber }: EarlierMessagesProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const { id, lastSequenceNumber, deletedSequenceNumbers } = conversation;
  const [firstNumber, setFirstNumber] = useState(Math.max(1, targetNumber - PRECEDING_COUNT));
  const [selectedId, setSelectedId] = useState<string>();
  const sheet = useSheet();
  const nextNumber = firstNumber + PAGE_SIZE;
  const query = useQuery({
    queryKey: ["chat", "earlier", id, firstNumber],
    queryFn: () => listMessages(id, { beforeSequenceNumber: nextNumber, limit: PAGE_SIZE }),
    gcTime: 0,
  });
  const messages = (query.data?.messages ?? [])
    .filter(({ sequenceNumber }) => sequenceNumber >= firstNumber)
    .map((message) => removeDeletedContent(message, deletedSequenceNumbers));
  const rows = buildMessageRows(messages, {
    staffId: directory.currentStaff.id,
    timeZone: directory.facility.timeZone,
    unreadCursor: null,
  });
  const selectedMessage = messages.find((message) => message.id === selectedId);

  function showDetails(messageId: string): void {
    setSelectedId(messageId);
    sheet.open();
  }

  return (
    <Screen title={getConversationTitle(conversation, directory)}>
      <ScrollContent key={firstNumber} onRefresh={query.refetch}>
        {firstNumber > 1 && (
          <Button
            variant="secondary"
            size="small"
            label={t("chat.loadOlder")}
            onPress={() => setFirstNumber(Math.max(1, firstNumber - PAGE_SIZE))}
          />
        )}
        <QueryState query={query} skeleton={<MessagesSkeleton />}>
          {() => (
            <View>
              {rows.map((row) => (
                <MessageListRow
                  key={row.id}
                  row={row}
                  conversation={conversation}
                  isHighlighted={"message" in row && row.message.sequenceNumber === targetNumber}
                  onShowDetails={showDetails}
                />
              ))}
            </View>
          )}
        </QueryState>
        {nextNumber <= lastSequenceNumber && (
          <Button
            variant="secondary"
            size="small"
            label={t("chat.loadNewer")}
            onPress={() => setFirstNumber(nextNumber)}
          />
        )}
      </ScrollContent>
      {selectedMessage && (
        <MessageSheet {...sheet.props} conversation={conversation} message={selectedMessage} />
      )}
    </Screen>
  );
}

/** One page around a message that is older than the conversation's loaded history. */
export function EarlierMessagesScreen({
  route,
}: StaticScreenProps<{ conversationId: string; sequenceNumber: number }>): ReactElement {
  const targetNumber = Number(route.params.sequenceNumber) || 1;
  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {(conversation) => (
        <EarlierMessages
          key={targetNumber}
          conversation={conversation}
          targetNumber={targetNumber}
        />
      )}
    </ConversationGate>
  );
}
