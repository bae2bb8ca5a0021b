import type { InfiniteData } from "@tanstack/react-query";

import { countUnreadNotifications, listNotifications } from "@/api/generated/api";
import type {
  Language,
  PageNotificationRead,
  UnreadNotificationCount,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { applyReadMarks } from "@/lib/notifications/read-marks";
import { defineQuery, type TopicKey } from "@/offline/queries";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

export const INBOX_KEY = ["notifications", "inbox"] as const;
const PAGE_SIZE = 50;

export const unreadCountQuery = defineQuery(["notifications", "unread-count"], () =>
  countUnreadNotifications(),
);

/** The server writes each entry's text in `language`. */
export function getInboxKey(language: Language): TopicKey {
  return [...INBOX_KEY, language];
}

export function fetchInboxPage(
  language: Language,
  cursor: string | null,
): Promise<PageNotificationRead> {
  return listNotifications({ language, cursor, limit: PAGE_SIZE });
}

export async function prefetchInbox({ queryClient }: UserSession): Promise<void> {
  const { language } = useSettingsStore.getState();
  queryClient.removeQueries({
    queryKey: INBOX_KEY,
    predicate: ({ queryKey }) => queryKey.at(-1) !== language,
  });
  await Promise.all([
    queryClient.fetchQuery(unreadCountQuery),
    queryClient.fetchInfiniteQuery({
      queryKey: getInboxKey(language),
      queryFn: ({ pageParam }) => fetchInboxPage(language, pageParam),
      initialPageParam: null as string | null,
      getNextPageParam: (page: PageNotificationRead) => page.nextCursor,
    }),
  ]);
}

export function enqueueInboxReadMark({ outbox }: UserSession, notificationId: string): void {
  outbox
    .enqueueItem({ kind: "notification.mark_read", recordId: notificationId }, { isImplicit: true })
    // If the mark cannot be stored, the entry only stays unread.
    .catch(() => undefined);
}

/** A read mark's result holds only the count, so the entries are marked from the outbox. */
export function storeReadMarks(
  { queryClient, outbox }: UserSession,
  count: UnreadNotificationCount,
): void {
  const outboxItems = outbox.entries.map(({ item }) => item);
  queryClient.setQueryData(unreadCountQuery.queryKey, count);
  queryClient.setQueriesData<InfiniteData<PageNotificationRead>>(
    { queryKey: INBOX_KEY },
    (data) => {
      if (!data) return undefined;
      const notifications = data.pages.flatMap((page) => page.items);
      const markedById = indexById(applyReadMarks(notifications, outboxItems));
      const pages = data.pages.map((page) => ({
        ...page,
        items: page.items.map((notification) => markedById.get(notification.id) ?? notification),
      }));
      return { ...data, pages };
    },
  );
}
