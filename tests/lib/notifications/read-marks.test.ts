import type { NotificationRead, OutboxItem } from "@/api/generated/api.schemas";
import { applyReadMarks, countUnread } from "@/lib/notifications/read-marks";

const NOTIFICATIONS = [
  { id: "newest", isRead: false },
  { id: "middle", isRead: false },
  { id: "read", isRead: true },
  { id: "oldest", isRead: false },
] as NotificationRead[];

function buildMark(kind: "mark_read" | "mark_all_read", recordId: string): OutboxItem {
  return { kind: `notification.${kind}`, recordId, id: "item", updatedAt: "2027-01-04T08:00:00Z" };
}

test("marking all read leaves an entry that arrived afterwards unread", () => {
  const notifications = applyReadMarks(NOTIFICATIONS, [buildMark("mark_all_read", "middle")]);

  expect(notifications.map(({ isRead }) => isRead)).toEqual([false, true, true, true]);
});

test.each([
  ["mark_read", "middle", 79],
  ["mark_read", "read", 80],
  ["mark_all_read", "middle", 1],
] as const)("of 80 unread entries, a pending %s of %s leaves %d", (kind, recordId, expected) => {
  expect(countUnread(80, NOTIFICATIONS, [buildMark(kind, recordId)])).toBe(expected);
});
