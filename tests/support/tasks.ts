import type { ChecklistItem, TaskRead } from "@/api/generated/api.schemas";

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
    checklist: [],
    answers: [],
    templateId: null,
    opensAt: null,
    isRostered: false,
    ...overrides,
  };
}

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    id: "item",
    kind: "tick",
    label: "Seal",
    unit: "",
    minimum: null,
    maximum: null,
    assetId: null,
    ...overrides,
  };
}

/** An occurrence for whoever is on the shift from 08:00 to 16:00. */
export function buildOccurrence(overrides: Partial<TaskRead> = {}): TaskRead {
  return buildTask({
    templateId: "template",
    assigneeId: null,
    isRostered: true,
    opensAt: "2027-01-04T08:00:00Z",
    dueAt: "2027-01-04T16:00:00Z",
    ...overrides,
  });
}
