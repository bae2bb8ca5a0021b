import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { copyTaskTemplate, deleteTaskTemplate, setTaskTemplatePaused } from "@/api/generated/api";
import type { TaskTemplateRead } from "@/api/generated/api.schemas";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import type { SheetVisibility } from "@/components/ui/sheet";
import { showToast } from "@/components/ui/toast";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useSheet } from "@/hooks/use-sheet";
import { toggleValue } from "@/lib/collections";
import { useDirectory } from "@/providers/directory-provider";

interface TemplateProps {
  template: TaskTemplateRead;
}

function CopySheet({ template, ...visibility }: TemplateProps & SheetVisibility): ReactElement {
  const { t } = useTranslation();
  const { managedDepartments } = useDirectory();
  const [departmentIds, setDepartmentIds] = useState<string[]>([]);
  const [id, setId] = useState(randomUUID);
  const sendCopy = useServerMutation(
    () => copyTaskTemplate(template.id, { id, departmentIds }),
    ["checks"],
  );
  const copy = useAction(async () => {
    await sendCopy();
    showToast({ tone: "success", message: t("checks.copied", { count: departmentIds.length }) });
    setId(randomUUID());
    setDepartmentIds([]);
    visibility.onClose();
  });

  return (
    <OptionSheet
      {...visibility}
      title={t("checks.copy")}
      subtitle={t("checks.copyHint")}
      role="checkbox"
      options={buildNameOptions(
        managedDepartments.filter((department) => department.id !== template.departmentId),
      )}
      selectedValues={departmentIds}
      onSelect={(departmentId) => setDepartmentIds(toggleValue(departmentIds, departmentId))}
      footer={
        <Button
          label={t("checks.copyConfirm")}
          isDisabled={departmentIds.length === 0}
          isLoading={copy.isRunning}
          onPress={copy.runAction}
        />
      }
    />
  );
}

export function TemplateMenu({ template }: TemplateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { managedDepartments } = useDirectory();
  const copySheet = useSheet();
  const { id: templateId, isPaused } = template;
  const pause = useAction(
    useServerMutation(() => setTaskTemplatePaused(templateId, { isPaused: !isPaused }), ["checks"]),
  );
  const deletion = useConfirmedAction(
    () => deleteTaskTemplate(templateId).then(navigation.goBack),
    {
      title: t("checks.deleteTitle"),
      message: t("checks.deleteMessage"),
      confirmLabel: t("checks.deleteConfirm"),
      isDestructive: true,
    },
  );
  const copyAction: MenuAction = { title: t("checks.copy"), icon: "copy", onPress: copySheet.open };

  return (
    <>
      <ActionMenu
        title={template.title}
        actions={[
          {
            title: t("checks.edit"),
            icon: "edit",
            onPress: () => navigation.navigate("EditTaskTemplate", { templateId }),
          },
          {
            title: t(isPaused ? "checks.resume" : "checks.pause"),
            description: isPaused ? undefined : t("checks.pauseHint"),
            icon: isPaused ? "play" : "pause",
            onPress: pause.runAction,
          },
          ...(managedDepartments.length > 1 ? [copyAction] : []),
          {
            title: t("checks.delete"),
            icon: "delete",
            tone: "danger",
            onPress: deletion.runAction,
          },
        ]}
      />
      <CopySheet {...copySheet.props} template={template} />
    </>
  );
}
