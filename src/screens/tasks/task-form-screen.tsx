import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TaskCreate } from "@/api/generated/api.schemas";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { TaskForm } from "@/components/tasks/task-form";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { useTask } from "@/hooks/tasks/use-task";
import { useCreateTask, useUpdateTask } from "@/hooks/tasks/use-task-actions";
import { useTaskFieldTexts } from "@/hooks/tasks/use-task-field-texts";
import { useEditConflict } from "@/hooks/use-edit-conflict";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { buildTaskFormValues, buildTaskPayload } from "@/lib/tasks/task-form";
import { useDirectory } from "@/providers/directory-provider";

export function NewTaskScreen({
  route,
}: StaticScreenProps<{ departmentId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { managedDepartments, currentStaff, isAdmin } = useDirectory();
  const createTask = useCreateTask();
  const preferredId = route.params?.departmentId ?? currentStaff.departmentId;
  const department = managedDepartments.find(
    ({ id }) => id === preferredId || managedDepartments.length === 1,
  );

  async function submitForm(payload: TaskCreate): Promise<void> {
    navigation.dispatch(StackActions.replace("TaskDetail", { taskId: await createTask(payload) }));
  }

  if (managedDepartments.length > 0)
    return (
      <TaskForm
        title={t("tasks.new")}
        task={{ departmentId: department?.id }}
        onSubmit={submitForm}
      />
    );
  if (!isAdmin) return <NoAccessScreen title={t("tasks.new")} />;
  return (
    <Screen title={t("tasks.new")}>
      <NoDepartmentsState />
    </Screen>
  );
}

function EditTaskForm({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManagerOf, facility } = useDirectory();
  const updateTask = useUpdateTask(task);
  const values = buildTaskPayload(buildTaskFormValues(task, facility.timeZone), facility.timeZone);
  const conflict = useEditConflict(values, task.version, useTaskFieldTexts());

  async function submitForm(edited: TaskCreate): Promise<boolean> {
    if (!(await conflict.confirmOverwrite(edited))) return false;
    await updateTask(edited, conflict.initialValues, conflict.seenVersion);
    navigation.goBack();
    return true;
  }

  if (!isManagerOf(task.departmentId)) return <NoAccessScreen title={t("tasks.edit")} />;
  return (
    <TaskForm
      title={t("tasks.edit")}
      task={task}
      warning={conflict.warning}
      onSubmit={submitForm}
    />
  );
}

export function EditTaskScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useTask(route.params.taskId);
  return (
    <QueryScreen title={t("tasks.edit")} query={query}>
      {(task) => <EditTaskForm task={task} />}
    </QueryScreen>
  );
}
