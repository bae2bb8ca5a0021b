import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, type ReactNode, useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type TaskCreate, TaskPriority } from "@/api/generated/api.schemas";
import { ChecklistField } from "@/components/checklists/checklist-field";
import { Banner } from "@/components/ui/banner";
import {
  FormDateTimeField,
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useAssigneeOptions } from "@/hooks/tasks/use-assignee-options";
import { useToday } from "@/hooks/use-now";
import {
  buildTaskFormValues,
  buildTaskPayload,
  DEFAULT_DUE_TIME,
  taskFormSchema,
} from "@/lib/tasks/task-form";
import { useDirectory } from "@/providers/directory-provider";

interface TaskFormProps {
  title: string;
  task: Partial<TaskCreate>;
  warning?: string;
  actions?: ReactNode;
  onSubmit: (payload: TaskCreate) => Promise<unknown>;
}

export function TaskForm({ title, task, warning, actions, onSubmit }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const {
    facility: { timeZone },
    managedDepartments,
    teams,
    getTeam,
  } = useDirectory();
  const today = useToday();
  const [initialValues] = useState(() => buildTaskFormValues(task, timeZone));
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: initialValues });
  const { control, getValues, setValue } = form;
  const departmentId = useWatch({ control, name: "departmentId" });
  const assigneeOptions = useAssigneeOptions(departmentId);
  const teamOptions = buildNameOptions(teams.filter((team) => team.departmentId === departmentId));

  function setDue(date: string, time: string): void {
    setValue("dueDate", date, { shouldDirty: true });
    setValue("dueTime", time, { shouldDirty: true });
  }

  function clearTeamOutsideDepartment(newDepartmentId: string): void {
    if (getTeam(getValues("teamId"))?.departmentId !== newDepartmentId) setValue("teamId", null);
  }

  return (
    <FormScreen
      title={title}
      actions={actions}
      form={form}
      onSubmit={(values) => onSubmit(buildTaskPayload(values, timeZone))}
    >
      {warning !== undefined && <Banner tone="warning" message={warning} />}
      <FormTextField
        control={control}
        name="title"
        label={t("tasks.titleField")}
        placeholder={t("tasks.titlePlaceholder")}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("common.description")}
        placeholder={t("tasks.descriptionPlaceholder")}
        multiline
      />
      <FormSegmentedField
        control={control}
        name="priority"
        label={t("tasks.priority")}
        options={Object.values(TaskPriority).map((value) => ({
          value,
          label: t(`tasks.priorities.${value}`),
        }))}
      />
      <View className="flex-row gap-3">
        <FormDateTimeField
          control={control}
          name="dueDate"
          mode="date"
          label={t("tasks.dueDate")}
          className="flex-[3]"
          onValueChange={(date) => setDue(date, getValues("dueTime") || DEFAULT_DUE_TIME)}
          onClear={() => setDue("", "")}
        />
        <FormDateTimeField
          control={control}
          name="dueTime"
          mode="time"
          label={t("common.time")}
          className="flex-[2]"
          onValueChange={(time) => setDue(getValues("dueDate") || today, time)}
        />
      </View>
      <FormSelectField
        control={control}
        name="departmentId"
        label={t("common.department")}
        options={buildNameOptions(managedDepartments)}
        onValueChange={clearTeamOutsideDepartment}
      />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t("tasks.assignee")}
        options={assigneeOptions}
      />
      {teamOptions.length > 0 && (
        <FormSelectField
          control={control}
          name="teamId"
          label={t("tasks.team")}
          hint={t("tasks.teamHint")}
          options={[{ value: null, label: t("tasks.noTeam") }, ...teamOptions]}
        />
      )}
      <Controller
        control={control}
        name="checklist"
        render={({ field, fieldState }) => (
          <ChecklistField
            value={field.value}
            onChange={field.onChange}
            departmentId={departmentId}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}
