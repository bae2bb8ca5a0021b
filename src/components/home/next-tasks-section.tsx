import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskCard } from "@/components/tasks/task-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import type { TaskFilter } from "@/lib/tasks/task-filter";

const OWN_TASKS_FILTER: TaskFilter = { scope: "mine", status: "active" };
const MAX_TASK_COUNT = 3;

export function NextTasksSection(): ReactElement | null {
  const { t } = useTranslation();
  const { openTaskList } = useOpenList();
  const tasks = useTaskList(OWN_TASKS_FILTER, "").data;

  if (!tasks?.length) return null;
  return (
    <>
      <SectionHeader
        title={t("home.nextTasks")}
        action={{ label: t("home.seeAll"), onPress: () => openTaskList(OWN_TASKS_FILTER) }}
      />
      {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
    </>
  );
}
