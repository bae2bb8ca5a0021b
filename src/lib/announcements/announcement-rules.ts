import type { AnnouncementRead, OutboxItem } from "@/api/generated/api.schemas";

export interface Announcement extends AnnouncementRead {
  /** True while the reader's confirmation is in the outbox. */
  isPending: boolean;
}

export function applyPendingConfirmations(
  announcement: AnnouncementRead,
  items: OutboxItem[],
): Announcement {
  const isPending = items.some(
    (item) =>
      item.kind === "announcement.confirm" &&
      item.recordId === announcement.id &&
      item.payload.revision === announcement.revision,
  );
  const confirmedRevision = isPending ? announcement.revision : announcement.confirmedRevision;
  return { ...announcement, confirmedRevision, isPending };
}

export function isActiveAnnouncement(
  { withdrawnAt, endAt }: AnnouncementRead,
  now: number,
): boolean {
  return withdrawnAt === null && Date.parse(endAt) > now;
}

export function needsConfirmation(announcement: AnnouncementRead, now: number): boolean {
  const { confirmedRevision, revision } = announcement;
  return (
    confirmedRevision !== null &&
    confirmedRevision < revision &&
    isActiveAnnouncement(announcement, now)
  );
}

/** Keeps the later text and the later confirmation, whichever response held each. */
export function mergeAnnouncement(
  cached: AnnouncementRead | undefined,
  received: AnnouncementRead,
): AnnouncementRead {
  if (!cached || received.confirmedRevision === null) return received;
  return {
    ...(cached.revision > received.revision ? cached : received),
    confirmedRevision: Math.max(cached.confirmedRevision ?? 0, received.confirmedRevision),
  };
}
