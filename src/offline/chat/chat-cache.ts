import type {
  ConversationRead,
  MessageChange,
  MessageDeletion,
  MessageRead,
  ReadMarkChange,
} from "@/api/generated/api.schemas";
import { listAttachmentIds, listImageIds } from "@/lib/chat/chat-messages";
import { applyMessage, applyReadMark, mergeConversation } from "@/lib/chat/conversation-updates";
import { applyDeletions, removeDeletedContent } from "@/lib/chat/message-deletion";
import { getRetentionCursor, mergeMessages } from "@/lib/chat/message-history";
import { deleteCachedFiles, prefetchThumbnails } from "@/offline/files/file-access";
import type { UserSession } from "@/offline/user-session";

export const CONVERSATIONS_KEY = ["chat", "conversations"] as const;
export const MESSAGES_KEY = ["chat", "messages"] as const;

export function getCachedConversations({ queryClient }: UserSession): ConversationRead[] {
  return queryClient.getQueryData(CONVERSATIONS_KEY) ?? [];
}

export function getCachedConversation(
  session: UserSession,
  conversationId: string,
): ConversationRead | undefined {
  return getCachedConversations(session).find(({ id }) => id === conversationId);
}

export function getCachedMessages(session: UserSession, conversationId: string): MessageRead[] {
  return session.queryClient.getQueryData([...MESSAGES_KEY, conversationId]) ?? [];
}

export function isConversationOpen({ queryClient }: UserSession, conversationId: string): boolean {
  const query = queryClient.getQueryCache().find({ queryKey: [...MESSAGES_KEY, conversationId] });
  return query?.isActive() ?? false;
}

export function mergeWithCache(session: UserSession, fetched: ConversationRead): ConversationRead {
  const cached = getCachedConversation(session, fetched.id);
  return mergeConversation(
    fetched,
    cached,
    session.staffId,
    getCachedMessages(session, fetched.id),
  );
}

function replaceConversation(session: UserSession, conversation: ConversationRead): void {
  const conversations = getCachedConversations(session);
  session.queryClient.setQueryData(
    CONVERSATIONS_KEY,
    conversations.some(({ id }) => id === conversation.id)
      ? conversations.map((other) => (other.id === conversation.id ? conversation : other))
      : [...conversations, conversation],
  );
}

export function storeConversation(session: UserSession, fetched: ConversationRead): void {
  replaceConversation(session, mergeWithCache(session, fetched));
}

/** A downloaded file leaves the phone together with its message. */
export function deleteAttachments(session: UserSession, messages: MessageRead[]): void {
  const fileIds = listAttachmentIds(messages);
  if (fileIds.length > 0) void deleteCachedFiles(session, fileIds);
}

/** An open conversation keeps all that it has loaded; any other is trimmed to the retained range. */
export function storeMessages(
  session: UserSession,
  conversationId: string,
  messages: MessageRead[],
): void {
  const conversation = getCachedConversation(session, conversationId);
  if (!conversation) return;
  const cursor = isConversationOpen(session, conversationId)
    ? 0
    : getRetentionCursor(conversation, session.staffId);
  const deletedNumbers = conversation.deletedSequenceNumbers;
  const cachedMessages = getCachedMessages(session, conversationId);
  const history = mergeMessages(cachedMessages, messages);
  session.queryClient.setQueryData(
    [...MESSAGES_KEY, conversationId],
    history
      .filter(({ sequenceNumber }) => sequenceNumber > cursor)
      .map((message) => removeDeletedContent(message, deletedNumbers)),
  );
  deleteAttachments(
    session,
    [...cachedMessages, ...messages].filter(
      ({ sequenceNumber }) => sequenceNumber <= cursor || deletedNumbers.includes(sequenceNumber),
    ),
  );
}

export function storeMessageChange(session: UserSession, { message }: MessageChange): void {
  const conversation = getCachedConversation(session, message.conversationId);
  // The refetched list corrects the unread count and starts the fetch of the missing messages.
  if (!conversation || message.sequenceNumber > conversation.lastSequenceNumber + 1) {
    session.scheduleInvalidation(CONVERSATIONS_KEY);
  }
  if (!conversation) return;
  replaceConversation(session, applyMessage(conversation, message, session.staffId));
  storeMessages(session, conversation.id, [message]);
  // An open conversation downloads its images as it shows them.
  if (message.attachment && !isConversationOpen(session, conversation.id)) {
    void prefetchThumbnails(session, listImageIds([message]));
  }
}

export function storeMessageDeletion(
  session: UserSession,
  { conversationId, sequenceNumber }: MessageDeletion,
): void {
  const conversation = getCachedConversation(session, conversationId);
  if (!conversation) return;
  replaceConversation(session, applyDeletions(conversation, [sequenceNumber]));
  storeMessages(session, conversationId, []);
}

export function storeReadMarkChange(
  session: UserSession,
  { conversationId, member }: ReadMarkChange,
): void {
  const conversation = getCachedConversation(session, conversationId);
  if (!conversation) return;
  const messages = getCachedMessages(session, conversationId);
  replaceConversation(session, applyReadMark(conversation, member, session.staffId, messages));
}
