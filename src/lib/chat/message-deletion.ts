import type { ConversationRead, MessageRead, OutboxItem } from "@/api/generated/api.schemas";

/** Removes the text and file of a deleted message, and its text from a reply's quote. */
export function removeDeletedContent(message: MessageRead, deletedNumbers: number[]): MessageRead {
  const { sequenceNumber, isDeleted, quote } = message;
  if (!isDeleted && deletedNumbers.includes(sequenceNumber)) {
    return {
      ...message,
      isDeleted: true,
      body: "",
      attachment: null,
      quote: null,
      mentionedStaffIds: [],
    };
  }
  if (quote && !quote.isDeleted && deletedNumbers.includes(quote.sequenceNumber)) {
    return { ...message, quote: { ...quote, isDeleted: true, body: "" } };
  }
  return message;
}

export function applyDeletions(
  conversation: ConversationRead,
  sequenceNumbers: number[],
): ConversationRead {
  const { lastMessage } = conversation;
  const deletedSequenceNumbers = [
    ...new Set([...conversation.deletedSequenceNumbers, ...sequenceNumbers]),
  ];
  if (deletedSequenceNumbers.length === 0) return conversation;
  return {
    ...conversation,
    deletedSequenceNumbers,
    lastMessage: lastMessage && removeDeletedContent(lastMessage, deletedSequenceNumbers),
  };
}

export function listPendingDeletions(items: OutboxItem[], conversationId: string): number[] {
  return items.flatMap((item) =>
    item.kind === "message.delete" && item.recordId === conversationId
      ? [item.payload.sequenceNumber]
      : [],
  );
}

export function applyPendingDeletions(
  conversation: ConversationRead,
  items: OutboxItem[],
): ConversationRead {
  const sequenceNumbers = listPendingDeletions(items, conversation.id);
  return sequenceNumbers.length > 0 ? applyDeletions(conversation, sequenceNumbers) : conversation;
}
