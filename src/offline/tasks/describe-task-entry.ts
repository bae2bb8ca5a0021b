import type { TaskAnswerItem } from "@/api/generated/api.schemas";
import { isTaskItem, type TaskItem } from "@/lib/tasks/pending-task-edits";
import { i18n } from "@/locales/i18n";
import type { EntryDescription } from "@/offline/offline-module";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { findCachedRecord } from "@/offline/record-cache";
import { taskQueries } from "@/offline/tasks/task-queries";
import type { UserSession } from "@/offline/user-session";

function findTaskTitle(session: UserSession, taskId: string): string | undefined {
  for (const { item } of session.outbox.entries) {
    if (item.kind === "task.create" && item.recordId === taskId) return item.payload.title;
  }
  return findCachedRecord(session, taskQueries, taskId)?.title;
}

function describeAnswer(session: UserSession, { recordId, payload }: TaskAnswerItem): string {
  const checklist = findCachedRecord(session, taskQueries, recordId)?.checklist;
  const item = checklist?.find(({ id }) => id === payload.itemId);
  const { value } = payload;
  const text =
    typeof value === "boolean" ? i18n.t(value ? "checks.yes" : "checks.no") : String(value);
  return item ? `${item.label}: ${text} ${item.unit}`.trim() : text;
}

function describeEdit(
  session: UserSession,
  item: TaskItem,
): Pick<EntryDescription, "action" | "text"> {
  switch (item.kind) {
    case "task.create":
      return { action: i18n.t("tasks.new"), text: item.payload.description };
    case "task.update":
      return {
        action: i18n.t("tasks.edits.update"),
        text: [item.payload.title, item.payload.description].filter(Boolean).join("\n"),
      };
    case "task.set_status":
      return {
        action: i18n.t("tasks.edits.status", {
          status: i18n.t(`tasks.statuses.${item.payload.status}`),
        }),
        text: item.payload.note,
      };
    case "task.set_progress":
      return { action: i18n.t("tasks.edits.progress", { progress: item.payload.progress }) };
    case "task.claim":
      return { action: i18n.t("tasks.edits.claim") };
    case "task.answer":
      return { action: i18n.t("checks.answer"), text: describeAnswer(session, item) };
    case "task.add_photo":
      return { action: i18n.t("tasks.edits.addPhoto") };
    case "task.remove_photo":
      return { action: i18n.t("tasks.edits.removePhoto") };
    case "task.comment":
      return { action: i18n.t("tasks.comment"), text: item.payload.text };
  }
}

export function describeTaskEntry(
  session: UserSession,
  { item, sequence }: OutboxEntry,
): EntryDescription | undefined {
  if (!isTaskItem(item)) return undefined;
  return {
    icon: "tasks",
    subject: findTaskTitle(session, item.recordId),
    ...describeEdit(session, item),
    editRoute:
      item.kind === "task.create"
        ? { name: "NewTask", params: { entrySequence: sequence } }
        : undefined,
  };
}
