import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldChanges } from "@/components/history/field-changes";
import { ActivityRow, CommentRow } from "@/components/ui/activity-row";
import { ActivitySection } from "@/components/ui/activity-section";
import type { IconName } from "@/constants/icons";
import { TASK_STATUS_STYLES } from "@/constants/tasks";
import { useTaskEvents } from "@/hooks/tasks/use-task";
import { useTaskFieldTexts } from "@/hooks/tasks/use-task-field-texts";
import { useStaffName } from "@/hooks/use-staff-name";
import type { Task, TaskEvent } from "@/lib/tasks/pending-task-edits";
import { useDirectory } from "@/providers/directory-provider";

/** True if the status before `event` was `blocked`. */
function followsBlock(event: TaskEvent, history: TaskEvent[]): boolean {
  const statusEvents = history.filter(({ kind }) => kind === "status");
  return statusEvents[statusEvents.indexOf(event) - 1]?.payload.status === "blocked";
}

function TaskEventRow({
  event,
  history,
}: {
  event: TaskEvent;
  history: TaskEvent[];
}): ReactElement {
  const { t } = useTranslation();
  const { getTeam } = useDirectory();
  const getStaffName = useStaffName();
  const fieldTexts = useTaskFieldTexts();
  const { kind, actorId, payload, at, isPending } = event;
  const name = getStaffName(actorId);

  function describeAssignment(): string {
    if (payload.assigneeId === actorId) return t("tasks.events.claim", { name });
    const assignee = payload.assigneeId
      ? getStaffName(payload.assigneeId)
      : getTeam(payload.teamId)?.name;
    return assignee
      ? t("tasks.events.assign", { name, assignee })
      : t("tasks.events.unassign", { name });
  }

  function describeEvent(): { icon: IconName; summary: string } {
    if (payload.status === "in_progress" && followsBlock(event, history))
      return { icon: "play", summary: t("tasks.events.resume", { name }) };
    if (payload.status)
      return {
        icon: TASK_STATUS_STYLES[payload.status].icon,
        summary: t(`tasks.events.${payload.status}`, { name }),
      };
    if (kind === "progress")
      return {
        icon: "progress",
        summary: t("tasks.events.progress", { name, progress: payload.progress ?? 0 }),
      };
    if (kind === "photo_add" || kind === "photo_remove")
      return { icon: "image", summary: t(`tasks.events.${kind}`, { name }) };
    if (kind === "assign") return { icon: "person", summary: describeAssignment() };
    if (kind === "create") return { icon: "add", summary: t("tasks.events.open", { name }) };
    return { icon: "edit", summary: t("tasks.events.edit", { name }) };
  }

  if (kind === "comment")
    return (
      <CommentRow authorId={actorId} text={payload.text ?? ""} at={at} isPending={isPending} />
    );
  return (
    <View className="gap-1">
      <ActivityRow {...describeEvent()} note={payload.text} at={at} isPending={isPending} />
      {kind === "edit" && payload.changes && (
        <FieldChanges changes={payload.changes} texts={fieldTexts} />
      )}
    </View>
  );
}

export function TaskActivity({ task }: { task: Task }): ReactElement | null {
  const query = useTaskEvents(task);
  // Each answer is shown at its checklist item.
  const events = { ...query, data: query.data?.filter(({ kind }) => kind !== "answer") };
  if (task.templateId !== null && !events.data?.length) return null;
  return (
    <ActivitySection
      query={events}
      renderEvent={(event, history) => (
        <TaskEventRow key={event.id} event={event} history={history} />
      )}
    />
  );
}
