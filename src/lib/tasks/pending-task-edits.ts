/** Shows unsent edits on top of what the server confirmed. */
import type {
  OutboxItem,
  TaskAnswerItem,
  TaskCreateItem,
  TaskEventRead,
  TaskRead,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { calculateProgress } from "@/lib/tasks/checklist";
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
    checklist: payload.checklist ?? [],
    answers: [],
    templateId: null,
    opensAt: null,
    isRostered: false,
  };
}

/** The last answer finishes an occurrence, as it does on the server. */
function getAnswerChanges(
  task: TaskRead,
  item: TaskAnswerItem,
  staffId: string,
): Partial<TaskRead> {
  const answers = [
    ...task.answers.filter(({ id }) => id !== item.id),
    { ...item.payload, id: item.id, answeredBy: staffId, answeredAt: item.updatedAt },
  ];
  const progress = calculateProgress({ checklist: task.checklist, answers });
  if (task.templateId !== null && progress === 100)
    return { answers, progress, status: "done", completedAt: task.completedAt ?? item.updatedAt };
  const status = task.status === "blocked" ? "blocked" : "in_progress";
  return { answers, progress, status, completedAt: null };
}

function acceptsItem(task: TaskRead, item: TaskItem): boolean {
  const isCorrection = item.kind === "task.answer" && task.templateId !== null;
  return isCorrection ? task.status !== "cancelled" : !isTaskClosed(task);
}

function getChanges(task: TaskRead, item: TaskItem, staffId: string): Partial<TaskRead> {
  switch (item.kind) {
    case "task.answer":
      return getAnswerChanges(task, item, staffId);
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
    case "task.add_photo":
    case "task.remove_photo":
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
    const changes = acceptsItem(task, item)
      ? { ...getChanges(task, item, staffId), updatedAt: item.updatedAt }
      : {};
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
    case "task.answer":
      return { kind: "answer", payload: {} };
    case "task.add_photo":
      return { kind: "photo_add", payload: item.payload };
    case "task.remove_photo":
      return { kind: "photo_remove", payload: item.payload };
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
