import { useEffect, useState } from "react";

import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { useIsScreenVisible } from "@/hooks/chat/use-is-screen-visible";
import { getReadSequenceNumber } from "@/lib/chat/conversation-updates";
import { findContiguousEnd, getStartCursor } from "@/lib/chat/message-history";
import type { MessageRow } from "@/lib/chat/message-rows";
import { advanceReadCursor } from "@/lib/chat/read-progress";
import { enqueueReadMark } from "@/offline/chat/chat-outbox";
import type { UserSession } from "@/offline/user-session";
import { useUserSession } from "@/providers/user-session-provider";

interface ReadTracking {
  /** The position of the new-messages marker, which does not move as the messages are read. */
  unreadCursor: number | null;
  /** True if the user has jumped past unread messages, which are now above the screen. */
  hasSkippedMessages: boolean;
  /** The read mark, including what is about to be marked. */
  seenCursor: number;
  markAllRead: () => void;
  recordVisibleRows: (rows: MessageRow[]) => void;
}

const READ_MARK_DELAY_MS = 200;

/** If the mark cannot be stored, the messages only stay unread. */
function markRead(session: UserSession, conversationId: string, sequenceNumber: number): void {
  enqueueReadMark(session, conversationId, sequenceNumber).catch(() => undefined);
}

/** Marks messages read once they, and all before them, have been on screen. */
export function useReadTracking(
  conversation: ConversationRead,
  history: MessageRead[],
): ReadTracking {
  const session = useUserSession();
  const isScreenVisible = useIsScreenVisible();
  const { id, unreadCount, lastSequenceNumber } = conversation;
  const hasUnread = unreadCount > 0;
  const readCursor = getReadSequenceNumber(conversation, session.staffId);
  const contiguousEnd = findContiguousEnd(history);
  const [visibleNumbers, setVisibleNumbers] = useState<number[]>([]);
  const [seenNumbers, setSeenNumbers] = useState<ReadonlySet<number>>(new Set());
  const [unreadCursor, setUnreadCursor] = useState(hasUnread ? readCursor : null);

  // Messages that arrive while the user is away or offline move the marker; live ones do not.
  const hasMissedMessages = hasUnread && (!isScreenVisible || contiguousEnd < lastSequenceNumber);
  if (hasMissedMessages && unreadCursor !== readCursor) setUnreadCursor(readCursor);

  if (isScreenVisible && visibleNumbers.some((number) => !seenNumbers.has(number))) {
    setSeenNumbers(new Set([...seenNumbers, ...visibleNumbers]));
  }
  const markSequenceNumber = advanceReadCursor(
    history,
    readCursor,
    ({ sequenceNumber, senderId }) =>
      seenNumbers.has(sequenceNumber) || senderId === session.staffId,
  );
  const isMarkDue = isScreenVisible && hasUnread && markSequenceNumber > readCursor;
  useEffect(() => {
    if (!isMarkDue) return;
    const timer = setTimeout(() => markRead(session, id, markSequenceNumber), READ_MARK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMarkDue, session, id, markSequenceNumber]);

  const isMarkerLoaded = unreadCursor !== null && unreadCursor >= (getStartCursor(history) ?? 0);
  return {
    unreadCursor: isMarkerLoaded ? unreadCursor : null,
    hasSkippedMessages: hasUnread && (visibleNumbers[0] ?? 0) > markSequenceNumber + 1,
    seenCursor: markSequenceNumber,
    markAllRead: () => markRead(session, id, lastSequenceNumber),
    recordVisibleRows: (rows) =>
      setVisibleNumbers(
        rows.flatMap((row) => ("message" in row && row.message.sequenceNumber) || []),
      ),
  };
}
