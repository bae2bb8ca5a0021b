import { type ChatMessage, hasMessageFailed } from "@/lib/chat/chat-messages";
import { getLocalDate } from "@/lib/dates/time-zone";

export interface BubbleRow {
  type: "bubble";
  id: string;
  message: ChatMessage;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type MessageRow =
  | BubbleRow
  | { type: "event"; id: string; message: ChatMessage }
  | { type: "day"; id: string; localDate: string }
  | { type: "unread" | "gap"; id: string };

interface RowOptions {
  staffId: string;
  timeZone: string;
  /** The marker precedes the first message of another member after this number. Null hides it. */
  unreadCursor: number | null;
}

const GROUP_INTERVAL_MS = 5 * 60_000;

/** A group shows one name, time and status, so its messages must share them. */
function canGroupMessages(previous: ChatMessage, message: ChatMessage): boolean {
  return (
    previous.senderId === message.senderId &&
    (previous.sequenceNumber === null) === (message.sequenceNumber === null) &&
    !hasMessageFailed(previous) &&
    !hasMessageFailed(message) &&
    Date.parse(message.sentAt) - Date.parse(previous.sentAt) < GROUP_INTERVAL_MS
  );
}

function hasGapBetween(previous: ChatMessage | undefined, message: ChatMessage): boolean {
  if (!previous?.sequenceNumber || !message.sequenceNumber) return false;
  return message.sequenceNumber > previous.sequenceNumber + 1;
}

export function buildMessageRows(
  messages: ChatMessage[],
  { staffId, timeZone, unreadCursor }: RowOptions,
): MessageRow[] {
  const firstUnreadMessage = messages.find(
    ({ senderId, sequenceNumber }) =>
      unreadCursor !== null && senderId !== staffId && (sequenceNumber ?? 0) > unreadCursor,
  );
  const rows: MessageRow[] = [];
  let latestDate = "";

  for (const [index, message] of messages.entries()) {
    const { id } = message;
    const localDate = getLocalDate(message.sentAt, timeZone);
    if (hasGapBetween(messages[index - 1], message)) rows.push({ type: "gap", id: `gap-${id}` });
    // An unsent message can be dated before the sent ones, and a row id must not repeat.
    if (localDate > latestDate) {
      rows.push({ type: "day", id: localDate, localDate });
      latestDate = localDate;
    }
    if (message === firstUnreadMessage) rows.push({ type: "unread", id: `unread-${id}` });
    if (message.kind !== "user") {
      rows.push({ type: "event", id, message });
      continue;
    }
    const previousRow = rows.at(-1);
    const isGrouped =
      previousRow?.type === "bubble" && canGroupMessages(previousRow.message, message);
    if (isGrouped) previousRow.isLastInGroup = false;
    rows.push({ type: "bubble", id, message, isFirstInGroup: !isGrouped, isLastInGroup: true });
  }
  return rows;
}
