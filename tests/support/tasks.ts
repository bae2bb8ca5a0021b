import type { TaskRead } from "@/api/generated/api.schemas";

export function buildTask(overrides: Partial<TaskRead> = {}): TaskRead {
  const createdAt = "2027-01-04T08:00:00Z";
  return {
    id: "task",
    departmentId: "department",
    teamId: null,
    assigneeId: "nurse",
    title: "Restock the crash cart",
    description: "",
    priority: "normal",
    dueAt: null,
    status: "open",
    progress: 0,
    createdBy: "manager",
    createdAt,
    completedAt: null,
    updatedAt: createdAt,
    version: 1,
    ...overrides,
  };
}
