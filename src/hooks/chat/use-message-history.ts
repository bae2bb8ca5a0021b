import { useMutation, useQuery } from "@tanstack/react-query";

import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { removeDeletedContent } from "@/lib/chat/message-deletion";
import { getStartCursor } from "@/lib/chat/message-history";
import { getMessagesQuery } from "@/offline/chat/chat-queries";
import { fetchOlderMessages } from "@/offline/chat/fetch-messages";
import { useUserSession } from "@/providers/user-session-provider";

export interface OlderMessages {
  hasMore: boolean;
  hasFailed: boolean;
  loadPage: () => void;
}

export function useMessageHistory({
  id,
  lastMessage,
  deletedSequenceNumbers,
}: ConversationRead): QueryResult<MessageRead[]> {
  const session = useUserSession();
  const { data, error, refetch } = useQuery({ ...getMessagesQuery(session, id), staleTime: 0 });
  // An empty history is complete only if the conversation has no messages.
  const isLoaded = !lastMessage || !!data?.length;
  const history = (data ?? []).map((message) =>
    removeDeletedContent(message, deletedSequenceNumbers),
  );
  return { data: isLoaded ? history : undefined, error, refetch };
}

export function useOlderMessages(conversationId: string, history: MessageRead[]): OlderMessages {
  const session = useUserSession();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => fetchOlderMessages(session, conversationId),
  });
  const hasMore = (getStartCursor(history) ?? 0) > 0;
  return {
    hasMore,
    hasFailed: isError,
    loadPage: () => {
      if (hasMore && !isPending) mutate();
    },
  };
}
