/** Shows unsent edits on top of what the server confirmed. */
import type {
  OutboxItem,
  TaskCreateItem,
  TaskEventRead,
  TaskRead,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { isTaskClosed } from "@/lib/tasks/task-rules";

export type TaskItem = Extract<OutboxItem, { kind: `task.${string}` }>;
export type Task = TaskRead & { isPending?: boolean };
export type TaskEvent = Pick<TaskEventRead, "id" | "actorId" | "kind" | "at"> & {
  payload: Partial<TaskEventRead["payload"]>;
  isPending?: boolean;
};

export function isTaskItem(item: OutboxItem): item is TaskItem {
  return item.kind.startsWith("task.");
}

function buildNewTask({ recordId, payload, updatedAt }: TaskCreateItem, staffId: string): TaskRead {
  return {
    ...payload,
    id: recordId,
    status: "open",
    progress: 0,
    createdBy: staffId,
    createdAt: updatedAt,
    completedAt: null,
    updatedAt,
    version: 0,
  };
}

function getChanges(item: TaskItem, staffId: string): Partial<TaskRead> {
  switch (item.kind) {
    case "task.update":
    case "task.set_progress":
      return item.payload;
    case "task.set_status":
      return item.payload.status === "done"
        ? { status: "done", progress: 100, completedAt: item.updatedAt }
        : { status: item.payload.status };
    case "task.claim":
      return { assigneeId: staffId };
    case "task.create":
    case "task.comment":
      return {};
  }
}

/** A task without pending items keeps its object identity. */
export function applyPendingTaskItems(
  tasks: readonly TaskRead[],
  items: readonly OutboxItem[],
  staffId: string,
): Task[] {
  const tasksById = indexById<Task>(tasks);
  for (const item of items.filter(isTaskItem)) {
    const task =
      tasksById.get(item.recordId) ??
      (item.kind === "task.create" ? buildNewTask(item, staffId) : undefined);
    if (!task) continue;
    const changes = isTaskClosed(task)
      ? {}
      : { ...getChanges(item, staffId), updatedAt: item.updatedAt };
    tasksById.set(task.id, { ...task, ...changes, isPending: true });
  }
  return [...tasksById.values()];
}

function getEventContent(item: TaskItem, staffId: string): Pick<TaskEvent, "kind" | "payload"> {
  switch (item.kind) {
    case "task.create":
      return { kind: "create", payload: {} };
    case "task.update":
      return { kind: "assigneeId" in item.payload ? "assign" : "edit", payload: item.payload };
    case "task.set_status":
      return { kind: "status", payload: { status: item.payload.status, text: item.payload.note } };
    case "task.set_progress":
      return { kind: "progress", payload: item.payload };
    case "task.claim":
      return { kind: "assign", payload: { assigneeId: staffId } };
    case "task.comment":
      return { kind: "comment", payload: item.payload };
  }
}

/** A live update can confirm an item before its outbox result arrives; it is then shown once. */
export function appendPendingTaskEvents(
  events: readonly TaskEventRead[],
  items: readonly OutboxItem[],
  staffId: string,
): TaskEvent[] {
  const confirmedItemIds = new Set(events.map((event) => event.outboxItemId));
  const pendingEvents = items
    .filter(isTaskItem)
    .filter((item) => !confirmedItemIds.has(item.id))
    .map((item) => ({
      id: item.id,
      actorId: staffId,
      at: item.updatedAt,
      isPending: true,
      ...getEventContent(item, staffId),
    }));
  return [...events, ...pendingEvents];
}
