import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskActivity } from "@/components/tasks/task-activity";
import { TaskFooter } from "@/components/tasks/task-footer";
import { TaskMenu } from "@/components/tasks/task-menu";
import { TaskProgressCard } from "@/components/tasks/task-progress-card";
import { TaskSummaryCard } from "@/components/tasks/task-summary-card";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useTask } from "@/hooks/tasks/use-task";
import { useRefresh } from "@/hooks/use-refresh";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { getTaskPermissions } from "@/lib/tasks/task-rules";
import { useDirectory } from "@/providers/directory-provider";

function TaskDetail({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const refreshTasks = useRefresh("tasks");
  const permissions = getTaskPermissions(task, useDirectory());

  return (
    <Screen title={t("tasks.task")} actions={permissions.canManage && <TaskMenu task={task} />}>
      <ScrollContent onRefresh={refreshTasks}>
        <TaskSummaryCard task={task} />
        <TaskProgressCard task={task} canWork={permissions.canWork} />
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
