import { useTranslation } from "react-i18next";

import type { ChecklistItem, TaskPriority } from "@/api/generated/api.schemas";
import type { FieldTexts } from "@/hooks/use-edit-conflict";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { useDirectory } from "@/providers/directory-provider";

export function useTaskFieldTexts(): FieldTexts {
  const { t } = useTranslation();
  const { getDepartment, getTeam } = useDirectory();
  const { formatDateTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const labels: Record<string, string> = {
    title: t("tasks.titleField"),
    description: t("common.description"),
    priority: t("tasks.priority"),
    dueAt: t("tasks.dueDate"),
    departmentId: t("common.department"),
    teamId: t("tasks.team"),
    assigneeId: t("tasks.assignee"),
    checklist: t("checks.checklist"),
  };
  const formatters: Record<string, (value: string) => string | undefined> = {
    priority: (value) => t(`tasks.priorities.${value as TaskPriority}`),
    dueAt: (value) => formatDateTime(value, now),
    departmentId: (value) => getDepartment(value)?.name,
    teamId: (value) => getTeam(value)?.name,
    assigneeId: getStaffName,
  };

  return {
    getLabel: (field) => labels[field] ?? field,
    formatValue(field, value) {
      // The form holds a checklist's items; the history holds their labels.
      const text = Array.isArray(value)
        ? value.map(({ label }: ChecklistItem) => label).join("\n")
        : String(value ?? "");
      return (text && (formatters[field] ?? String)(text)) || t("history.emptyValue");
    },
  };
}
