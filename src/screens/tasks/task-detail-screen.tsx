import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistCard } from "@/components/checklists/checklist-card";
import { ReadingTrends } from "@/components/checklists/reading-trends";
import { OccurrenceSummaryCard } from "@/components/tasks/occurrence-summary-card";
import { TaskActivity } from "@/components/tasks/task-activity";
import { TaskFooter } from "@/components/tasks/task-footer";
import { TaskMenu } from "@/components/tasks/task-menu";
import { TaskPhotos } from "@/components/tasks/task-photos";
import { TaskProgressCard } from "@/components/tasks/task-progress-card";
import { TaskSummaryCard } from "@/components/tasks/task-summary-card";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useTaskPermissions } from "@/hooks/tasks/use-occurrences";
import { useTask } from "@/hooks/tasks/use-task";
import { useRefresh } from "@/hooks/use-refresh";
import type { Task } from "@/lib/tasks/pending-task-edits";

function TaskDetail({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const refreshTasks = useRefresh("tasks");
  const permissions = useTaskPermissions(task);
  const { canWork, canManage } = permissions;
  const { templateId } = task;

  return (
    <Screen title={t("tasks.task")} actions={<TaskMenu task={task} canManage={canManage} />}>
      <ScrollContent onRefresh={refreshTasks}>
        {templateId === null ? (
          <>
            <TaskSummaryCard task={task} />
            <TaskProgressCard task={task} canWork={canWork} />
          </>
        ) : (
          <OccurrenceSummaryCard task={task} />
        )}
        {task.checklist.length > 0 && <ChecklistCard task={task} canWork={canWork} />}
        {templateId !== null && <ReadingTrends task={task} templateId={templateId} />}
        <TaskPhotos task={task} canWork={canWork} />
        <TaskActivity task={task} />
      </ScrollContent>
      <TaskFooter task={task} permissions={permissions} />
    </Screen>
  );
}

export function TaskDetailScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useTask(route.params.taskId);
  return (
    <QueryScreen title={t("tasks.task")} query={query}>
      {(task) => <TaskDetail key={task.id} task={task} />}
    </QueryScreen>
  );
}
