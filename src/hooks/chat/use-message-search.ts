import { useInfiniteQuery } from "@tanstack/react-query";

import { searchMessages } from "@/api/generated/api";
import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { matchesMessage } from "@/lib/chat/chat-list";
import { getCachedMessages } from "@/offline/chat/chat-cache";
import { useUserSession } from "@/providers/user-session-provider";

export const MIN_SEARCH_LENGTH = 2;

export interface MessageSearch extends QueryResult<MessageRead[]> {
  /** What was searched: the whole history, its latest part so far, or only what the phone holds. */
  coverage: "whole" | "latest" | "phone";
  searchFurther: () => void;
}

export function useMessageSearch(conversation: ConversationRead, text: string): MessageSearch {
  const session = useUserSession();
  const { id, deletedSequenceNumbers } = conversation;
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["chat", "search", id, text],
    queryFn: ({ pageParam }) => searchMessages(id, { text, beforeSequenceNumber: pageParam }),
    enabled: text.length >= MIN_SEARCH_LENGTH,
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.beforeSequenceNumber,
    gcTime: 0,
  });
  const searchPhone = (): MessageRead[] =>
    getCachedMessages(session, id)
      .filter((message) => matchesMessage(message, text))
      .reverse();
  const matches =
    data?.pages.flatMap((page) => page.messages) ?? (error ? searchPhone() : undefined);
  const serverCoverage = hasNextPage ? "latest" : "whole";

  return {
    data: matches?.filter(({ sequenceNumber }) => !deletedSequenceNumbers.includes(sequenceNumber)),
    error: null,
    refetch,
    coverage: data ? serverCoverage : "phone",
    searchFurther: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
