import type { NotificationRead } from "@/api/generated/api.schemas";

export function buildNotification(overrides: Partial<NotificationRead> = {}): NotificationRead {
  return {
    id: "entry",
    kind: "task_assigned",
    category: "tasks",
    recordId: "task",
    title: "Restock the crash cart",
    body: "Elif Kaya assigned you a task.",
    path: "tasks/task",
    actorId: "manager",
    isRead: false,
    isAvailable: true,
    createdAt: "2027-01-04T08:00:00Z",
    ...overrides,
  };
}
