import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { SelectSheet } from "@/components/ui/select-sheet";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useAssigneeOptions } from "@/hooks/tasks/use-assignee-options";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useSheet } from "@/hooks/use-sheet";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

export function TaskMenu({
  task,
  canManage,
}: {
  task: Task;
  canManage: boolean;
}): ReactElement | null {
  const { id: taskId, templateId } = task;
  const { currentStaff, getStaff, isManagerOf, visibleDepartments } = useDirectory();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { setAssignee, setStatus } = useTaskActions(task);
  const assigneeOptions = useAssigneeOptions(task.departmentId);
  const openDirectChat = useOpenDirectChat();
  const assigneeSheet = useSheet();

  async function cancelTask(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("tasks.cancelTitle"),
      message: t("tasks.cancelMessage"),
      confirmLabel: t("tasks.cancelConfirm"),
      cancelLabel: t("tasks.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await setStatus("cancelled");
  }

  const isManager = isManagerOf(task.departmentId);
  const canEdit = canManage && templateId === null;
  const canReadLog = visibleDepartments.some(({ id }) => id === task.departmentId);
  const creator = getStaff(task.createdBy);
  const candidates: (MenuAction | false)[] = [
    canEdit && {
      title: t("tasks.edit"),
      icon: "edit",
      onPress: () => navigation.navigate("EditTask", { taskId }),
    },
    canEdit && { title: t("tasks.reassign"), icon: "assignPerson", onPress: assigneeSheet.open },
    templateId !== null &&
      canReadLog && {
        title: t("checks.monthlyLog"),
        icon: "calendar",
        onPress: () => navigation.navigate("TaskTemplate", { templateId }),
      },
    isManager && {
      title: t("tasks.duplicate"),
      icon: "copy",
      onPress: () => navigation.navigate("NewTask", { sourceTaskId: taskId }),
    },
    isManager &&
      templateId === null && {
        title: t("checks.makeRepeating"),
        icon: "repeat",
        onPress: () =>
          navigation.navigate("NewTaskTemplate", {
            departmentId: task.departmentId,
            sourceTaskId: taskId,
          }),
      },
    !!creator?.isActive &&
      creator.id !== currentStaff.id && {
        title: t("maintenance.sendMessage", { name: creator.fullName }),
        description: t("tasks.creator"),
        icon: "chat",
        onPress: () => openDirectChat.runAction(creator.id),
      },
    canManage && { title: t("tasks.cancel"), icon: "cancel", tone: "danger", onPress: cancelTask },
  ];
  const actions = candidates.filter((action) => action !== false);

  if (actions.length === 0) return null;
  return (
    <>
      <ActionMenu title={task.title} actions={actions} />
      <SelectSheet
        {...assigneeSheet.props}
        title={t("tasks.assignee")}
        options={assigneeOptions}
        value={task.assigneeId}
        onChange={setAssignee}
      />
    </>
  );
}
