import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import {
  appendUnsentMessages,
  type ChatMessage,
  hasMessageFailed,
  type UnsentMessage,
} from "@/lib/chat/chat-messages";
import { matchesSearch } from "@/lib/text";

export const CHAT_FILTERS = ["all", "unread", "groups", "direct"] as const;
export type ChatFilter = (typeof CHAT_FILTERS)[number];

export interface ChatListItem {
  id: string;
  conversation: ConversationRead;
  /** The latest message, sent or not, or the one that a search found. */
  message: ChatMessage | undefined;
  draft?: string;
  /** The text that a search found in `message`. */
  search?: string;
}

function sortByRecency(items: ChatListItem[]): ChatListItem[] {
  const getTimestamp = ({ message, conversation }: ChatListItem): number =>
    Date.parse(message?.sentAt ?? conversation.createdAt);
  return [...items].sort((first, second) => getTimestamp(second) - getTimestamp(first));
}

/** Opening a direct chat creates it for both people, so it is listed only once it has content. */
export function buildChatList(
  conversations: ConversationRead[],
  unsentMessages: UnsentMessage[],
  drafts: Record<string, string>,
): ChatListItem[] {
  const items = conversations.map((conversation) => {
    const { id, lastMessage } = conversation;
    const messages = appendUnsentMessages(
      lastMessage ? [lastMessage] : [],
      unsentMessages.filter(({ conversationId }) => conversationId === id),
    );
    // A failed message stays last in its chat, however old it is.
    const isOutdated = (message: ChatMessage): boolean =>
      hasMessageFailed(message) &&
      Date.parse(message.sentAt) < Date.parse(lastMessage?.sentAt ?? message.sentAt);
    const message = messages.filter((other) => !isOutdated(other)).at(-1);
    return { id, conversation, message, draft: drafts[id] };
  });
  return sortByRecency(
    items.filter(
      ({ conversation, message, draft }) => conversation.kind !== "direct" || message || draft,
    ),
  );
}

export function matchesChatFilter(conversation: ConversationRead, filter: ChatFilter): boolean {
  switch (filter) {
    case "all":
      return true;
    case "unread":
      return conversation.unreadCount > 0;
    case "groups":
      return conversation.kind !== "direct";
    case "direct":
      return conversation.kind === "direct";
  }
}

export function matchesMessage({ kind, body, attachment }: MessageRead, search: string): boolean {
  return kind === "user" && matchesSearch(search, body, attachment?.name);
}

/** `histories` holds the messages of each of `conversations`, at the same index. */
export function searchMessages(
  conversations: ConversationRead[],
  histories: MessageRead[][],
  search: string,
): ChatListItem[] {
  const items = conversations.flatMap((conversation, index) =>
    (histories[index] ?? [])
      .filter((message) => matchesMessage(message, search))
      .map((message) => ({ id: message.id, conversation, message, search })),
  );
  return sortByRecency(items);
}
