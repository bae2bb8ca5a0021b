import type { LegendListRef } from "@legendapp/list/react-native";
import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { Composer } from "@/components/chat/composer";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { ConversationHeader } from "@/components/chat/conversation-header";
import { InactivePeerFooter } from "@/components/chat/inactive-peer-footer";
import { MessageList } from "@/components/chat/message-list";
import { MessagesSkeleton } from "@/components/chat/messages-skeleton";
import { QueryPlaceholder } from "@/components/ui/query-state";
import { ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useMessageHistory } from "@/hooks/chat/use-message-history";
import { getPeerId } from "@/lib/chat/conversation-rules";
import { useDirectory } from "@/providers/directory-provider";

interface ConversationProps {
  conversation: ConversationRead;
  targetSequenceNumber: number | undefined;
}

function Conversation({ conversation, targetSequenceNumber }: ConversationProps): ReactElement {
  const { currentStaff, getStaff } = useDirectory();
  const history = useMessageHistory(conversation);
  const listRef = useRef<LegendListRef>(null);
  const peer = getStaff(getPeerId(conversation, currentStaff.id));
  const isReadOnly = !!peer && !peer.isActive;
  const [quotedNumber, setQuotedNumber] = useState<number>();

  function showQueuedMessage(): void {
    setQuotedNumber(undefined);
    void listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScreenFrame header={<ConversationHeader conversation={conversation} />}>
      {history.data ? (
        <MessageList
          conversation={conversation}
          history={history.data}
          targetSequenceNumber={targetSequenceNumber}
          onReply={isReadOnly ? undefined : setQuotedNumber}
          listRef={listRef}
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={history} skeleton={<MessagesSkeleton />} />
        </ScrollContent>
      )}
      {isReadOnly ? (
        <InactivePeerFooter conversationId={conversation.id} />
      ) : (
        <Composer
          conversation={conversation}
          quote={history.data?.find(({ sequenceNumber }) => sequenceNumber === quotedNumber)}
          onRemoveQuote={() => setQuotedNumber(undefined)}
          onQueued={showQueuedMessage}
        />
      )}
    </ScreenFrame>
  );
}

export function ConversationScreen({
  route,
}: StaticScreenProps<{ conversationId: string; sequenceNumber?: number }>): ReactElement {
  const { conversationId, sequenceNumber } = route.params;
  return (
    <ConversationGate conversationId={conversationId}>
      {(conversation) => (
        <Conversation
          key={conversationId}
          conversation={conversation}
          targetSequenceNumber={Number(sequenceNumber) || undefined}
        />
      )}
    </ConversationGate>
  );
}
