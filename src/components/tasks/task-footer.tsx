import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { API_LIMITS } from "@/api/generated/limits";
import { Button, type ButtonProps } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { NoteSheet } from "@/components/ui/note-sheet";
import { Footer } from "@/components/ui/screen";
import { StepButton } from "@/components/ui/step-button";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useSheet } from "@/hooks/use-sheet";
import { countAnsweredItems } from "@/lib/tasks/checklist";
import type { Task } from "@/lib/tasks/pending-task-edits";
import type { TaskPermissions } from "@/lib/tasks/task-rules";

export function TaskFooter({
  task,
  permissions,
}: {
  task: Task;
  permissions: TaskPermissions;
}): ReactElement {
  const { t } = useTranslation();
  const { setStatus, claimTask, addComment } = useTaskActions(task);
  const navigation = useNavigation();
  const isOccurrence = task.templateId !== null;
  const commentSheet = useSheet();
  const blockSheet = useSheet();

  function getNextStep(): ButtonProps | undefined {
    if (permissions.canClaim)
      return { label: t("tasks.claim"), icon: "assignPerson", onPress: claimTask };
    if (!permissions.canWork) return undefined;
    // The last answer finishes an occurrence, often while its header is scrolled out of view.
    if (task.status === "done")
      return { label: t("checks.finished"), icon: "checkAll", onPress: navigation.goBack };
    const remainingCount = task.checklist.length - countAnsweredItems(task);
    if (remainingCount > 0 && task.status !== "blocked")
      return {
        label: t("checks.itemsLeft", { count: remainingCount }),
        isDisabled: true,
        onPress: () => setStatus("done"),
      };
    if (task.status === "in_progress" || isOccurrence)
      return { label: t("tasks.markDone"), icon: "check", onPress: () => setStatus("done") };
    return {
      label: t(task.status === "blocked" ? "tasks.resume" : "tasks.start"),
      icon: "play",
      onPress: () => setStatus("in_progress"),
    };
  }
  const nextStep = getNextStep();
  const commentAction = {
    label: t("tasks.addComment"),
    icon: "comment",
    onPress: commentSheet.open,
  } as const;

  return (
    <Footer>
      {nextStep ? (
        <IconButton shape="square" {...commentAction} />
      ) : (
        <Button variant="secondary" className="flex-1" {...commentAction} />
      )}
      {permissions.canWork && !isOccurrence && task.status !== "blocked" && (
        <Button
          label={t("tasks.block")}
          variant="secondary"
          className="grow"
          onPress={blockSheet.open}
        />
      )}
      {nextStep?.isDisabled && <Button className="grow-[9]" {...nextStep} />}
      {nextStep && !nextStep.isDisabled && <StepButton className="grow-[9]" {...nextStep} />}
      <NoteSheet
        {...commentSheet.props}
        title={t("tasks.addComment")}
        fieldLabel={t("tasks.comment")}
        submitLabel={t("common.send")}
        maxLength={API_LIMITS.TaskCommentCreate.text.maxLength}
        requiredMessage={t("common.validation.required")}
        onSubmit={addComment}
      />
      <NoteSheet
        {...blockSheet.props}
        title={t("tasks.blockTitle")}
        subtitle={t("tasks.blockMessage")}
        fieldLabel={t("common.note")}
        submitLabel={t("tasks.markBlocked")}
        maxLength={API_LIMITS.TaskStatusUpdate.note.maxLength}
        requiredMessage={t("errors.block_note_required")}
        onSubmit={(note) => setStatus("blocked", note)}
      />
    </Footer>
  );
}
