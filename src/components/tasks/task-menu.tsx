import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu } from "@/components/ui/action-menu";
import { SelectSheet } from "@/components/ui/select-sheet";
import { useAssigneeOptions } from "@/hooks/tasks/use-assignee-options";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useSheet } from "@/hooks/use-sheet";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { useConfirmation } from "@/providers/sheet-provider";

export function TaskMenu({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { setAssignee, setStatus } = useTaskActions(task);
  const assigneeOptions = useAssigneeOptions(task.departmentId);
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

  return (
    <>
      <ActionMenu
        title={task.title}
        actions={[
          {
            title: t("tasks.edit"),
            icon: "edit",
            onPress: () => navigation.navigate("EditTask", { taskId: task.id }),
          },
          { title: t("tasks.reassign"), icon: "assignPerson", onPress: assigneeSheet.open },
          { title: t("tasks.cancel"), icon: "cancel", tone: "danger", onPress: cancelTask },
        ]}
      />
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
