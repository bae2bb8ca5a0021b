import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { TaskCreate } from "@/api/generated/api.schemas";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { TaskForm } from "@/components/tasks/task-form";
import { IconButton } from "@/components/ui/icon-button";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { useOutboxItem, useSubmitEdit } from "@/hooks/outbox/use-outbox";
import { useTask } from "@/hooks/tasks/use-task";
import { useUpdateTask } from "@/hooks/tasks/use-task-actions";
import { useTaskFieldTexts } from "@/hooks/tasks/use-task-field-texts";
import { useEditConflict } from "@/hooks/use-edit-conflict";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { buildTaskFormValues, buildTaskPayload } from "@/lib/tasks/task-form";
import { useDirectory } from "@/providers/directory-provider";

type NewTaskParams = {
  departmentId?: string;
  /** The task to duplicate. */
  sourceTaskId?: string;
  /** The rejected outbox entry to edit and send again. */
  entrySequence?: number;
};

function NewTaskForm({
  task,
  entrySequence,
}: {
  task: Partial<TaskCreate>;
  entrySequence?: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { managedDepartments, currentStaff, isAdmin } = useDirectory();
  const rejectedItem = useOutboxItem(entrySequence, "task.create");
  const submitEdit = useSubmitEdit();
  const [recordId] = useState(() => rejectedItem?.recordId ?? randomUUID());
  const values = rejectedItem?.payload ?? task;
  const preferredId = values.departmentId ?? currentStaff.departmentId;
  const department = managedDepartments.find(
    ({ id }) => id === preferredId || managedDepartments.length === 1,
  );

  async function submitForm(payload: TaskCreate): Promise<void> {
    await submitEdit(
      { kind: "task.create", recordId, payload },
      { replacedSequence: entrySequence },
    );
    navigation.dispatch(StackActions.replace("TaskDetail", { taskId: recordId }));
  }

  function openTemplates(): void {
    navigation.dispatch(StackActions.replace("TaskTemplates", { departmentId: department?.id }));
  }

  if (managedDepartments.length > 0)
    return (
      <TaskForm
        title={t("tasks.new")}
        task={{ ...values, departmentId: department?.id }}
        actions={
          !values.title && (
            <IconButton icon="repeat" label={t("checks.title")} onPress={openTemplates} />
          )
        }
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

function DuplicateTaskForm({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("tasks.new")} query={useTask(taskId)}>
      {(task) => <NewTaskForm task={{ ...task, dueAt: null }} />}
    </QueryScreen>
  );
}

export function NewTaskScreen({
  route,
}: StaticScreenProps<NewTaskParams | undefined>): ReactElement {
  const { departmentId, sourceTaskId, entrySequence } = route.params ?? {};
  if (sourceTaskId) return <DuplicateTaskForm taskId={sourceTaskId} />;
  return <NewTaskForm task={{ departmentId }} entrySequence={entrySequence} />;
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

  if (!isManagerOf(task.departmentId) || task.templateId !== null)
    return <NoAccessScreen title={t("tasks.edit")} />;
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
