import { useTranslation } from "react-i18next";

import type { TaskRead } from "@/api/generated/api.schemas";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { isTaskOverdue } from "@/lib/tasks/task-rules";

export function useOverdueLabel(task: TaskRead): string | undefined {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useNow();
  if (!task.dueAt || !isTaskOverdue(task, now)) return undefined;
  return t("tasks.overdueBy", { duration: formatDuration(now - Date.parse(task.dueAt)) });
}
