import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { createTaskTemplate, updateTaskTemplate } from "@/api/generated/api";
import type { TaskTemplateRead } from "@/api/generated/api.schemas";
import { TemplateForm } from "@/components/checks/template-form";
import { QueryScreen } from "@/components/ui/query-screen";
import { useTask } from "@/hooks/tasks/use-task";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { buildPresetChecklist, PRESET_NAMES } from "@/lib/checks/presets";
import type { TemplateValues } from "@/lib/checks/template-form";
import { getTemplateQuery } from "@/offline/checks/check-queries";
import { useConfirmation } from "@/providers/sheet-provider";

type NewTemplateParams = { departmentId: string; preset?: string; sourceTaskId?: string };

function NewTemplateForm({
  departmentId,
  template,
}: {
  departmentId: string;
  template: Partial<TemplateValues>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(randomUUID);
  const createTemplate = useServerMutation(
    (values: TemplateValues) => createTaskTemplate({ ...values, id, departmentId }),
    ["checks"],
  );

  async function submitForm(values: TemplateValues): Promise<void> {
    await createTemplate(values);
    navigation.dispatch(StackActions.replace("TaskTemplate", { templateId: id }));
  }

  return (
    <TemplateForm
      title={t("checks.new")}
      departmentId={departmentId}
      template={template}
      onSubmit={submitForm}
    />
  );
}

function TaskCopyForm({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("checks.new")} query={useTask(taskId)}>
      {(task) => <NewTemplateForm departmentId={task.departmentId} template={task} />}
    </QueryScreen>
  );
}

export function NewTemplateScreen({ route }: StaticScreenProps<NewTemplateParams>): ReactElement {
  const { t } = useTranslation();
  const { departmentId, sourceTaskId } = route.params;
  const preset = PRESET_NAMES.find((name) => name === route.params.preset);
  const [template] = useState(() =>
    preset
      ? {
          title: t(`checks.presets.${preset}.title`),
          checklist: buildPresetChecklist(preset, t, randomUUID),
        }
      : {},
  );

  if (sourceTaskId) return <TaskCopyForm taskId={sourceTaskId} />;
  return <NewTemplateForm departmentId={departmentId} template={template} />;
}

function EditTemplateForm({ template }: { template: TaskTemplateRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [seenVersion] = useState(template.version);
  const updateTemplate = useServerMutation(
    (values: TemplateValues) =>
      updateTaskTemplate(template.id, { ...values, version: template.version }),
    ["checks"],
  );

  async function submitForm(values: TemplateValues): Promise<boolean> {
    const isConfirmed =
      template.version === seenVersion ||
      (await requestConfirmation({
        title: t("history.conflictTitle"),
        message: t("checks.conflictMessage"),
        confirmLabel: t("history.conflictConfirm"),
      }));
    if (isConfirmed) await updateTemplate(values).then(navigation.goBack);
    return isConfirmed;
  }

  return (
    <TemplateForm
      title={t("checks.editTitle")}
      departmentId={template.departmentId}
      template={template}
      notice={t("checks.futureOnly")}
      onSubmit={submitForm}
    />
  );
}

export function EditTemplateScreen({
  route,
}: StaticScreenProps<{ templateId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getTemplateQuery(route.params.templateId));
  return (
    <QueryScreen title={t("checks.editTitle")} query={query}>
      {(template) => <EditTemplateForm template={template} />}
    </QueryScreen>
  );
}
