import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type ShiftTypeRead, TaskPriority } from "@/api/generated/api.schemas";
import { ChecklistField } from "@/components/checklists/checklist-field";
import { ScheduleFields } from "@/components/checks/schedule-fields";
import { Banner } from "@/components/ui/banner";
import { FormSegmentedField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { buildNameOptions, useStaffOptions } from "@/hooks/directory/use-options";
import { useShiftTypes } from "@/hooks/shifts/use-shift-types";
import {
  AUDIENCES,
  buildTemplateFormValues,
  buildTemplatePayload,
  templateFormSchema,
  type TemplateValues,
} from "@/lib/checks/template-form";
import { useDirectory } from "@/providers/directory-provider";

interface TemplateFormProps {
  title: string;
  departmentId: string;
  template: Partial<TemplateValues>;
  notice?: string;
  onSubmit: (values: TemplateValues) => Promise<unknown>;
}

function TemplateFields({
  title,
  departmentId,
  template,
  notice,
  shiftTypes,
  onSubmit,
}: TemplateFormProps & { shiftTypes: ShiftTypeRead[] }): ReactElement {
  const { t } = useTranslation();
  const { teams, activeStaff } = useDirectory();
  const [defaultValues] = useState(() => buildTemplateFormValues(template, shiftTypes));
  const form = useForm({ resolver: zodResolver(templateFormSchema), defaultValues });
  const { control } = form;
  const audience = useWatch({ control, name: "audience" });
  const teamOptions = buildNameOptions(teams.filter((team) => team.departmentId === departmentId));
  const staffOptions = useStaffOptions(
    activeStaff.filter(
      (staff) => staff.departmentId === departmentId || staff.id === template.assigneeId,
    ),
  );
  const audiences = AUDIENCES.filter((value) => value !== "team" || teamOptions.length > 0);

  return (
    <FormScreen
      title={title}
      form={form}
      needsConnection
      onSubmit={(values) => onSubmit(buildTemplatePayload(values))}
    >
      {notice !== undefined && <Banner message={notice} />}
      <FormTextField
        control={control}
        name="title"
        label={t("tasks.titleField")}
        placeholder={t("tasks.titlePlaceholder")}
      />
      <ScheduleFields control={control} shiftTypes={shiftTypes} />
      <FormSegmentedField
        control={control}
        name="audience"
        label={t("checks.goesTo")}
        hint={audience === "shift" ? t("checks.onShiftHint") : undefined}
        options={audiences.map((value) => ({ value, label: t(`checks.audiences.${value}`) }))}
      />
      {audience === "team" && (
        <FormSelectField
          control={control}
          name="teamId"
          label={t("tasks.team")}
          options={teamOptions}
        />
      )}
      {audience === "person" && (
        <FormSelectField
          control={control}
          name="assigneeId"
          label={t("tasks.assignee")}
          options={staffOptions}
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
    </FormScreen>
  );
}

export function TemplateForm(props: TemplateFormProps): ReactElement {
  const { isManagerOf } = useDirectory();
  const query = useShiftTypes(props.departmentId);
  if (!isManagerOf(props.departmentId)) return <NoAccessScreen title={props.title} />;
  return (
    <QueryScreen title={props.title} query={query}>
      {(shiftTypes) => (
        <TemplateFields
          {...props}
          shiftTypes={shiftTypes.filter(({ isArchived }) => !isArchived)}
        />
      )}
    </QueryScreen>
  );
}
