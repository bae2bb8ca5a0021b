import { useQuery } from "@tanstack/react-query";

import type { ConversationRead } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { applyPendingReadMarks } from "@/lib/chat/conversation-updates";
import { applyPendingDeletions } from "@/lib/chat/message-deletion";
import { getConversationQuery, getConversationsQuery } from "@/offline/chat/chat-queries";
import { useUserSession } from "@/providers/user-session-provider";

export function useConversations(): QueryResult<ConversationRead[]> {
  const session = useUserSession();
  const pendingItems = usePendingItems();
  const { data, error, refetch } = useQuery(getConversationsQuery(session));
  return {
    data: data?.map((conversation) =>
      applyPendingDeletions(
        applyPendingReadMarks(conversation, pendingItems, session.staffId),
        pendingItems,
      ),
    ),
    error,
    refetch,
  };
}

export function useConversation(conversationId: string): QueryResult<ConversationRead> {
  const session = useUserSession();
  const data = useConversations().data?.find(({ id }) => id === conversationId);
  const { error, refetch } = useQuery({
    ...getConversationQuery(session, conversationId),
    enabled: !data,
    staleTime: 0,
    gcTime: 0,
  });
  return { data, error: data ? null : error, refetch };
}

/** Muted conversations are left out. */
export function useUnreadMessageCount(): number {
  return (useConversations().data ?? [])
    .filter(({ isMuted }) => !isMuted)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
