import { skipToken, useQueries, useQuery } from "@tanstack/react-query";

import type { QueryResult } from "@/components/ui/query-state";
import { useConversations } from "@/hooks/chat/use-conversations";
import { useUnsentMessages } from "@/hooks/chat/use-unsent-messages";
import {
  buildChatList,
  type ChatFilter,
  type ChatListItem,
  matchesChatFilter,
  searchMessages,
} from "@/lib/chat/chat-list";
import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { matchesSearch } from "@/lib/text";
import { type Drafts, DRAFTS_KEY } from "@/offline/chat/chat-drafts";
import { getMessagesQuery } from "@/offline/chat/chat-queries";
import { useDirectory } from "@/providers/directory-provider";
import { useUserSession } from "@/providers/user-session-provider";

const MIN_MESSAGE_SEARCH_LENGTH = 2;

/** With a search: the chats whose title matches, then the matching messages on the phone. */
export function useChatList(filter: ChatFilter, search: string): QueryResult<ChatListItem[]> {
  const session = useUserSession();
  const directory = useDirectory();
  const unsentMessages = useUnsentMessages();
  const { data: drafts = {} } = useQuery<Drafts>({ queryKey: DRAFTS_KEY, queryFn: skipToken });
  const { data, error, refetch } = useConversations();
  const conversations = (data ?? []).filter((conversation) =>
    matchesChatFilter(conversation, filter),
  );
  const searchedConversations =
    search.trim().length < MIN_MESSAGE_SEARCH_LENGTH ? [] : conversations;
  const histories = useQueries({
    queries: searchedConversations.map(({ id }) => ({
      ...getMessagesQuery(session, id),
      enabled: false,
    })),
    combine: (results) => results.map((result) => result.data ?? []),
  });

  const chatItems = buildChatList(conversations, unsentMessages, drafts).filter(
    ({ conversation }) => matchesSearch(search, getConversationTitle(conversation, directory)),
  );
  return {
    data: data && [...chatItems, ...searchMessages(searchedConversations, histories, search)],
    error,
    refetch,
  };
}
