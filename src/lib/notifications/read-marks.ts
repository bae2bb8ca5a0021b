import type { NotificationRead, OutboxItem } from "@/api/generated/api.schemas";

function listRecordIds(items: OutboxItem[], kind: OutboxItem["kind"]): string[] {
  return items.filter((item) => item.kind === kind).map((item) => item.recordId);
}

/** The index from which "mark all read" applies in a list that is newest first, or -1. */
function findMarkAllIndex(notifications: NotificationRead[], items: OutboxItem[]): number {
  const markerIds = listRecordIds(items, "notification.mark_all_read");
  return notifications.findIndex(({ id }) => markerIds.includes(id));
}

export function applyReadMarks(
  notifications: NotificationRead[],
  items: OutboxItem[],
): NotificationRead[] {
  const readIds = listRecordIds(items, "notification.mark_read");
  const markAllIndex = findMarkAllIndex(notifications, items);
  return notifications.map((notification, index) => {
    const isMarked =
      readIds.includes(notification.id) || (markAllIndex >= 0 && index >= markAllIndex);
    return isMarked && !notification.isRead ? { ...notification, isRead: true } : notification;
  });
}

/** `serverCount` also counts the unread entries that are older than `notifications`. */
export function countUnread(
  serverCount: number,
  notifications: NotificationRead[],
  items: OutboxItem[],
): number {
  const countBefore = notifications.filter(({ isRead }) => !isRead).length;
  const countAfter = applyReadMarks(notifications, items).filter(({ isRead }) => !isRead).length;
  if (findMarkAllIndex(notifications, items) >= 0) return countAfter;
  return Math.max(0, serverCount - (countBefore - countAfter));
}
