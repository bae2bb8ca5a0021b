import { useQuery } from "@tanstack/react-query";

import type { NotificationRead } from "@/api/generated/api.schemas";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import { useRefresh } from "@/hooks/use-refresh";
import { applyReadMarks, countUnread } from "@/lib/notifications/read-marks";
import { fetchInboxPage, getInboxKey, unreadCountQuery } from "@/offline/notifications/inbox";
import { useSettingsStore } from "@/stores/settings-store";

/** The inbox, newest first, with the unsent read marks applied. */
export function useInbox(): PagedResult<NotificationRead> & { unreadCount: number } {
  const language = useSettingsStore((state) => state.language);
  const inbox = usePagedQuery(getInboxKey(language), (cursor) => fetchInboxPage(language, cursor));
  const serverCount = useQuery(unreadCountQuery).data?.unreadCount ?? 0;
  const pendingItems = usePendingItems();
  const refetch = useRefresh("notifications");

  return {
    ...inbox,
    refetch,
    data: inbox.data && applyReadMarks(inbox.data, pendingItems),
    unreadCount: countUnread(serverCount, inbox.data ?? [], pendingItems),
  };
}
