import type { MessageRead, MessageSendItem } from "@/api/generated/api.schemas";

/** A message in the outbox. It has no sequence number until the server accepts it. */
export interface UnsentMessage extends Omit<MessageRead, "sequenceNumber"> {
  sequenceNumber: null;
  fileId: string | null;
  quotedSequenceNumber: number | null;
  hasFailed: boolean;
}

export type ChatMessage = MessageRead | UnsentMessage;

export function buildUnsentMessage(
  { recordId, payload, updatedAt }: MessageSendItem,
  senderId: string,
  hasFailed: boolean,
): UnsentMessage {
  return {
    id: payload.messageId,
    conversationId: recordId,
    sequenceNumber: null,
    senderId,
    kind: "user",
    body: payload.body,
    attachment: null,
    subjectStaffIds: [],
    quote: null,
    quotedSequenceNumber: payload.quotedSequenceNumber ?? null,
    mentionedStaffIds: payload.mentionedStaffIds ?? [],
    isDeleted: false,
    sentAt: updatedAt,
    fileId: payload.fileId ?? null,
    hasFailed,
  };
}

export function hasMessageFailed(message: ChatMessage): boolean {
  return message.sequenceNumber === null && message.hasFailed;
}

/** `message:new` can arrive before the ack, so a message can be in both lists. */
export function appendUnsentMessages(
  history: MessageRead[],
  unsentMessages: UnsentMessage[],
): ChatMessage[] {
  const sentIds = new Set(history.map(({ id }) => id));
  const addQuote = (message: UnsentMessage): UnsentMessage => {
    const quote = history.find(
      ({ sequenceNumber }) => sequenceNumber === message.quotedSequenceNumber,
    );
    return quote ? { ...message, quote } : message;
  };
  return [...history, ...unsentMessages.filter(({ id }) => !sentIds.has(id)).map(addQuote)];
}

export function listAttachmentIds(messages: MessageRead[]): string[] {
  return messages.flatMap(({ attachment }) => attachment?.id ?? []);
}

export function listImageIds(messages: MessageRead[]): string[] {
  return listAttachmentIds(messages.filter(({ attachment }) => attachment?.width));
}
