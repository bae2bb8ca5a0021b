import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import {
  listAnnouncementRecipients,
  listAnnouncementRevisions,
  listAnnouncements,
} from "@/api/generated/api";
import type {
  AnnouncementRecipientRead,
  AnnouncementRevisionRead,
} from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { useNow } from "@/hooks/use-now";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import {
  type Announcement,
  applyPendingConfirmations,
  needsConfirmation,
} from "@/lib/announcements/announcement-rules";
import { indexById } from "@/lib/collections";
import {
  activeAnnouncementsQuery,
  getAnnouncementQuery,
} from "@/offline/announcements/announcement-queries";

// An event for each of 2,000 confirmations would cost more than polling an open screen.
const RECIPIENTS_REFETCH_INTERVAL_MS = 10_000;

/** What waits for the user's confirmation, with urgent announcements first. */
export function useUnconfirmedAnnouncements(): Announcement[] {
  const items = usePendingItems();
  const now = useNow();
  return (useQuery(activeAnnouncementsQuery).data ?? [])
    .map((announcement) => applyPendingConfirmations(announcement, items))
    .filter((announcement) => needsConfirmation(announcement, now))
    .sort((first, second) => Number(second.isUrgent) - Number(first.isUrgent));
}

/** Every announcement from the newest or, without a connection, the active ones. */
export function useAnnouncementList(): PagedResult<Announcement> {
  const items = usePendingItems();
  const { data: active } = useQuery(activeAnnouncementsQuery);
  const pages = usePagedQuery(["announcements", "pages"], (cursor) =>
    listAnnouncements({ cursor }),
  );
  const activeById = indexById(active ?? []);
  const data = (pages.data ?? (active?.length ? active : undefined))?.map((announcement) =>
    applyPendingConfirmations(activeById.get(announcement.id) ?? announcement, items),
  );
  return { ...pages, data };
}

export function useAnnouncement(announcementId: string): QueryResult<Announcement> {
  const items = usePendingItems();
  const activeQuery = useQuery(activeAnnouncementsQuery);
  const active = activeQuery.data?.find(({ id }) => id === announcementId);
  const detailQuery = useQuery({
    ...getAnnouncementQuery(announcementId),
    enabled: !active,
    staleTime: 0,
  });
  const { error, refetch } = active ? activeQuery : detailQuery;
  const announcement = active ?? detailQuery.data;
  return { data: announcement && applyPendingConfirmations(announcement, items), error, refetch };
}

export function useAnnouncementRevisions(
  announcementId: string,
): PagedResult<AnnouncementRevisionRead & { id: string }> {
  const pages = usePagedQuery(["announcements", "revisions", announcementId], (cursor) =>
    listAnnouncementRevisions(announcementId, { cursor }),
  );
  return { ...pages, data: pages.data?.map((item) => ({ ...item, id: String(item.revision) })) };
}

export function useAnnouncementRecipients(
  announcementId: string,
): QueryResult<AnnouncementRecipientRead[]> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ["announcements", "recipients", announcementId],
    queryFn: () => listAnnouncementRecipients(announcementId),
    staleTime: 0,
    refetchInterval: isFocused && RECIPIENTS_REFETCH_INTERVAL_MS,
  });
}
