import { useEffect, useState } from "react";

import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { useIsScreenVisible } from "@/hooks/chat/use-is-screen-visible";
import { getReadSequenceNumber } from "@/lib/chat/conversation-updates";
import { findContiguousEnd, getStartCursor } from "@/lib/chat/message-history";
import type { MessageRow } from "@/lib/chat/message-rows";
import { enqueueReadMark } from "@/offline/chat/chat-outbox";
import { useUserSession } from "@/providers/user-session-provider";

interface ReadTracking {
  /** The position of the new-messages marker, which does not move as the messages are read. */
  unreadCursor: number | null;
  recordVisibleRows: (rows: MessageRow[]) => void;
}

const READ_MARK_DELAY_MS = 200;

/** Marks messages read as they come into view, but never past a gap in `history`. */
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
  const [visibleSequenceNumber, setVisibleSequenceNumber] = useState(0);
  const [unreadCursor, setUnreadCursor] = useState(hasUnread ? readCursor : null);

  // Messages that arrive while the user is away or offline move the marker; live ones do not.
  const hasMissedMessages = hasUnread && (!isScreenVisible || contiguousEnd < lastSequenceNumber);
  if (hasMissedMessages && unreadCursor !== readCursor) setUnreadCursor(readCursor);

  const markSequenceNumber = Math.min(visibleSequenceNumber, contiguousEnd);
  const isMarkDue = isScreenVisible && hasUnread && markSequenceNumber > readCursor;
  useEffect(() => {
    if (!isMarkDue) return;
    const timer = setTimeout(
      // If the mark cannot be stored, the messages only stay unread.
      () => enqueueReadMark(session, id, markSequenceNumber).catch(() => undefined),
      READ_MARK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isMarkDue, session, id, markSequenceNumber]);

  const isMarkerLoaded = unreadCursor !== null && unreadCursor >= (getStartCursor(history) ?? 0);
  return {
    unreadCursor: isMarkerLoaded ? unreadCursor : null,
    recordVisibleRows: (rows) => {
      const sequenceNumbers = rows.map(
        (row) => ("message" in row && row.message.sequenceNumber) || 0,
      );
      setVisibleSequenceNumber(Math.max(0, ...sequenceNumbers));
    },
  };
}
