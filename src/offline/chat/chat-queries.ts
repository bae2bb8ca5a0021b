import { getConversation, listConversations } from "@/api/generated/api";
import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { indexById } from "@/lib/collections";
import {
  CONVERSATIONS_KEY,
  getCachedConversations,
  getCachedMessages,
  mergeWithCache,
  MESSAGES_KEY,
  storeConversation,
} from "@/offline/chat/chat-cache";
import { fetchMissingMessages } from "@/offline/chat/fetch-messages";
import { defineQuery, type QueryDefinition } from "@/offline/queries";
import type { UserSession } from "@/offline/user-session";

/** A conversation that the response omits is dropped, unless it was added during the request. */
export function getConversationsQuery(session: UserSession): QueryDefinition<ConversationRead[]> {
  return defineQuery(CONVERSATIONS_KEY, async () => {
    const conversationsAtStart = getCachedConversations(session);
    const fetchedConversations = await fetchAllPages(listConversations);
    const knownConversations = indexById([...conversationsAtStart, ...fetchedConversations]);
    return [
      ...fetchedConversations.map((fetched) => mergeWithCache(session, fetched)),
      ...getCachedConversations(session).filter(({ id }) => !knownConversations.has(id)),
    ];
  });
}

/** For a link to a conversation that the list lacks: adds it to the list, or gives the reason. */
export function getConversationQuery(
  session: UserSession,
  conversationId: string,
): QueryDefinition<ConversationRead> {
  return defineQuery(["chat", "detail", conversationId], async () => {
    const conversation = await getConversation(conversationId);
    storeConversation(session, conversation);
    return conversation;
  });
}

export function getMessagesQuery(
  session: UserSession,
  conversationId: string,
): QueryDefinition<MessageRead[]> {
  return defineQuery([...MESSAGES_KEY, conversationId], async () => {
    await fetchMissingMessages(session, [conversationId]);
    return getCachedMessages(session, conversationId);
  });
}
