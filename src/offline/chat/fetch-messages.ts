import { listMessages, syncMessages } from "@/api/generated/api";
import type { MessageCursor } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { findContiguousEnd, getRetentionCursor, getStartCursor } from "@/lib/chat/message-history";
import {
  getCachedConversation,
  getCachedMessages,
  isConversationOpen,
  storeMessages,
} from "@/offline/chat/chat-cache";
import type { UserSession } from "@/offline/user-session";

const CURSORS_PER_REQUEST = API_LIMITS.MessageSyncRequest.cursors.maxItems;
const OLDER_PAGE_SIZE = 100;

/** Returns a cursor at the first gap of each conversation that has one. */
function listGapCursors(session: UserSession, conversationIds: string[]): MessageCursor[] {
  return conversationIds.flatMap((conversationId) => {
    const conversation = getCachedConversation(session, conversationId);
    if (!conversation) return [];
    const history = getCachedMessages(session, conversationId);
    let cursor = getRetentionCursor(conversation, session.staffId);
    if (isConversationOpen(session, conversationId)) {
      cursor = Math.min(cursor, getStartCursor(history) ?? cursor);
    }
    const afterSequenceNumber = findContiguousEnd(history, cursor);
    return afterSequenceNumber < conversation.lastSequenceNumber
      ? [{ conversationId, afterSequenceNumber }]
      : [];
  });
}

/** Sends no request if the cached histories are complete. */
export async function fetchMissingMessages(
  session: UserSession,
  conversationIds: string[],
): Promise<void> {
  const cursors = listGapCursors(session, conversationIds);
  while (cursors.length > 0 && session.isOpen) {
    const pages = await syncMessages({ cursors: cursors.splice(0, CURSORS_PER_REQUEST) });
    for (const { conversationId, messages, hasMore } of pages) {
      storeMessages(session, conversationId, messages);
      if (hasMore) cursors.push(...listGapCursors(session, [conversationId]));
    }
  }
}

export async function fetchOlderMessages(
  session: UserSession,
  conversationId: string,
): Promise<void> {
  const { messages } = await listMessages(conversationId, {
    beforeSequenceNumber: getCachedMessages(session, conversationId)[0]?.sequenceNumber,
    limit: OLDER_PAGE_SIZE,
  });
  storeMessages(session, conversationId, messages);
}
