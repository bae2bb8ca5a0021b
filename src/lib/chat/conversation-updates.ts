/** Sequence numbers only grow, so every update here is idempotent and ignores an older one. */
import type {
  ConversationMemberRead,
  ConversationRead,
  MessageRead,
  OutboxItem,
} from "@/api/generated/api.schemas";
import { applyDeletions, removeDeletedContent } from "@/lib/chat/message-deletion";

type ReadMark = Omit<ConversationMemberRead, "joinedSequenceNumber" | "isOwner">;

/** Messages from before a member joined never count as unread. */
export function getReadSequenceNumber({ members }: ConversationRead, staffId: string): number {
  const member = members.find((other) => other.staffId === staffId);
  return member ? Math.max(member.lastReadSequenceNumber, member.joinedSequenceNumber) : 0;
}

export function applyMessage(
  conversation: ConversationRead,
  message: MessageRead,
  currentStaffId: string,
): ConversationRead {
  if (message.sequenceNumber <= conversation.lastSequenceNumber) return conversation;
  const isUnread =
    message.senderId !== currentStaffId &&
    message.sequenceNumber > getReadSequenceNumber(conversation, currentStaffId);
  return {
    ...conversation,
    lastSequenceNumber: message.sequenceNumber,
    lastMessage: removeDeletedContent(message, conversation.deletedSequenceNumbers),
    unreadCount: conversation.unreadCount + (isUnread ? 1 : 0),
  };
}

/** `knownMessages` tells which of the messages after the mark are the user's own. */
export function applyReadMark(
  conversation: ConversationRead,
  { staffId, lastReadSequenceNumber, lastReadAt }: ReadMark,
  currentStaffId: string,
  knownMessages: MessageRead[],
): ConversationRead {
  const member = conversation.members.find((other) => other.staffId === staffId);
  if (!member || lastReadSequenceNumber <= member.lastReadSequenceNumber) return conversation;
  const members = conversation.members.map((other) =>
    other === member ? { ...member, lastReadSequenceNumber, lastReadAt } : other,
  );
  if (staffId !== currentStaffId) return { ...conversation, members };

  const ownMessageCount = knownMessages.filter(
    (message) => message.senderId === staffId && message.sequenceNumber > lastReadSequenceNumber,
  ).length;
  const remainingCount = conversation.lastSequenceNumber - lastReadSequenceNumber - ownMessageCount;
  const unreadCount = Math.max(0, Math.min(conversation.unreadCount, remainingCount));
  return { ...conversation, members, unreadCount };
}

/** Reapplies the live updates that arrived while `fetched` was in flight. */
export function mergeConversation(
  fetched: ConversationRead,
  cached: ConversationRead | undefined,
  currentStaffId: string,
  knownMessages: MessageRead[],
): ConversationRead {
  let merged = fetched;
  for (const message of knownMessages) merged = applyMessage(merged, message, currentStaffId);
  for (const member of cached?.members ?? []) {
    merged = applyReadMark(merged, member, currentStaffId, knownMessages);
  }
  return applyDeletions(merged, (cached ?? fetched).deletedSequenceNumbers);
}

export function applyPendingReadMarks(
  conversation: ConversationRead,
  pendingItems: OutboxItem[],
  staffId: string,
): ConversationRead {
  const knownMessages = conversation.lastMessage ? [conversation.lastMessage] : [];
  let updated = conversation;
  for (const item of pendingItems) {
    if (item.kind !== "conversation.mark_read" || item.recordId !== conversation.id) continue;
    const { payload, updatedAt } = item;
    const mark = { staffId, lastReadSequenceNumber: payload.sequenceNumber, lastReadAt: updatedAt };
    updated = applyReadMark(updated, mark, staffId, knownMessages);
  }
  return updated;
}
