import type {
  ConversationMemberRead,
  ConversationRead,
  MessageRead,
} from "@/api/generated/api.schemas";
import { buildUnsentMessage } from "@/lib/chat/chat-messages";

export const CHANNEL_ID = "department";
const SENT_AT = "2027-01-11T09:00:00Z";

export function buildMessage(
  sequenceNumber: number,
  overrides: Partial<MessageRead> = {},
): MessageRead {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: CHANNEL_ID,
    sequenceNumber,
    senderId: "colleague",
    kind: "user",
    body: `Update ${sequenceNumber}`,
    attachment: null,
    subjectStaffIds: [],
    quote: null,
    mentionedStaffIds: [],
    isDeleted: false,
    sentAt: SENT_AT,
    ...overrides,
  };
}

export function buildQueuedMessage(
  messageId: string,
  { updatedAt = SENT_AT, hasFailed = false } = {},
) {
  const payload = { messageId, body: "Queued" };
  return buildUnsentMessage(
    { id: "item", kind: "message.send", recordId: CHANNEL_ID, updatedAt, payload },
    "nurse",
    hasFailed,
  );
}

export function buildMember(staffId: string, lastReadSequenceNumber = 0): ConversationMemberRead {
  return {
    staffId,
    isOwner: false,
    joinedSequenceNumber: 0,
    lastReadSequenceNumber,
    lastReadAt: null,
  };
}

export function buildConversation(overrides: Partial<ConversationRead> = {}): ConversationRead {
  return {
    id: CHANNEL_ID,
    kind: "department",
    departmentId: CHANNEL_ID,
    name: null,
    createdBy: null,
    createdAt: "2027-01-01T00:00:00Z",
    members: [buildMember("nurse"), buildMember("colleague")],
    lastSequenceNumber: 0,
    lastMessage: null,
    unreadCount: 0,
    isMuted: false,
    deletedSequenceNumbers: [],
    ...overrides,
  };
}

/** The integers from `first` to `last`, both included. */
export function listRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
