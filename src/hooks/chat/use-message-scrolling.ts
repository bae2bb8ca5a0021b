import type { LegendListProps, LegendListRef } from "@legendapp/list/react-native";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import { useIsScreenVisible } from "@/hooks/chat/use-is-screen-visible";
import type { MessageRow } from "@/lib/chat/message-rows";

interface MessageScrolling {
  initialScrollProps: Pick<LegendListProps, "initialScrollAtEnd" | "initialScrollIndex">;
  isNearEnd: boolean;
  showFirstMessageAfter: (sequenceNumber: number) => void;
  recordVisibleRows: (visibleRows: MessageRow[]) => void;
}

// Leaves the preceding message visible above the target row.
const VIEW_OFFSET = 80;
// A scroll that precedes the layout of new rows stops at the old end, while the list believes that
// it has arrived and reports those rows as visible.
const LAYOUT_DELAY_MS = 80;
const END_ROW_COUNT = 2;

/** Opens at `targetMessageId`, or else at the new-messages marker, or else at the end. */
export function useMessageScrolling(
  listRef: RefObject<LegendListRef | null>,
  rows: MessageRow[],
  targetMessageId: string | undefined,
): MessageScrolling {
  const isScreenVisible = useIsScreenVisible();
  const markerIndex = rows.findIndex(({ type }) => type === "unread");
  const markerId = rows[markerIndex]?.id;
  const shownMarkerIdRef = useRef(markerId);
  const [initialIndex] = useState(() =>
    rows.findIndex(({ id }) => id === (targetMessageId ?? markerId)),
  );
  const [isNearEnd, setIsNearEnd] = useState(true);

  function showRow(index: number): void {
    void listRef.current?.scrollToIndex({ index, viewOffset: VIEW_OFFSET, animated: false });
  }

  // After a catch-up, following the end would skip the missed messages.
  const showMovedMarker = useEffectEvent(() => {
    if (isNearEnd) setTimeout(() => showRow(markerIndex), LAYOUT_DELAY_MS);
  });
  useEffect(() => {
    if (!isScreenVisible || !markerId || markerId === shownMarkerIdRef.current) return;
    shownMarkerIdRef.current = markerId;
    showMovedMarker();
  }, [isScreenVisible, markerId]);

  const shownTargetIdRef = useRef(targetMessageId);
  const showTarget = useEffectEvent(() =>
    showRow(rows.findIndex(({ id }) => id === targetMessageId)),
  );

  useEffect(() => {
    if (!isScreenVisible || targetMessageId === shownTargetIdRef.current) return;
    shownTargetIdRef.current = targetMessageId;
    if (targetMessageId) showTarget();
  }, [isScreenVisible, targetMessageId]);

  return {
    initialScrollProps:
      initialIndex < 0
        ? { initialScrollAtEnd: true }
        : { initialScrollIndex: { index: initialIndex, viewOffset: VIEW_OFFSET } },
    isNearEnd,
    showFirstMessageAfter: (sequenceNumber) =>
      showRow(
        rows.findIndex(
          (row) => "message" in row && (row.message.sequenceNumber ?? 0) > sequenceNumber,
        ),
      ),
    recordVisibleRows: (visibleRows) => {
      const endRowIds = rows.slice(-END_ROW_COUNT).map(({ id }) => id);
      if (visibleRows.length > 0)
        setIsNearEnd(visibleRows.some(({ id }) => endRowIds.includes(id)));
    },
  };
}
