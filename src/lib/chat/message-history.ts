/** A history is a list of one conversation's messages, in ascending sequence number. */
import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { getReadSequenceNumber } from "@/lib/chat/conversation-updates";
import { indexById } from "@/lib/collections";

const MIN_RETAINED_COUNT = 200;
const MAX_RETAINED_COUNT = 500;

export function mergeMessages(history: MessageRead[], messages: MessageRead[]): MessageRead[] {
  return [...indexById([...history, ...messages]).values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** The phone retains the messages after this number: the last 200, and more while unread. */
export function getRetentionCursor(conversation: ConversationRead, staffId: string): number {
  const { lastSequenceNumber } = conversation;
  const unreadCount = lastSequenceNumber - getReadSequenceNumber(conversation, staffId);
  const retainedCount = Math.min(Math.max(unreadCount, MIN_RETAINED_COUNT), MAX_RETAINED_COUNT);
  return Math.max(0, lastSequenceNumber - retainedCount);
}

/** The sequence number that precedes the first message of `history`. */
export function getStartCursor(history: MessageRead[]): number | undefined {
  return history[0] && history[0].sequenceNumber - 1;
}

/** Returns the highest sequence number up to which `history` has no gap after `cursor`. */
export function findContiguousEnd(
  history: MessageRead[],
  cursor = getStartCursor(history) ?? 0,
): number {
  return history.reduce(
    (end, { sequenceNumber }) => (sequenceNumber === end + 1 ? sequenceNumber : end),
    cursor,
  );
}
