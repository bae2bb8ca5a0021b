import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskCard } from "@/components/tasks/task-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import type { Task } from "@/lib/tasks/pending-task-edits";
import type { TaskFilter } from "@/lib/tasks/task-filter";
import { joinDetails } from "@/lib/text";

const MAX_TASK_COUNT = 2;
const TEAM_TASKS: TaskFilter = { scope: "team", status: "active" };

interface TaskSectionProps {
  title: string;
  tasks: Task[];
  /** The list that "See all" opens. */
  filter: TaskFilter;
}

export function TaskSection({ title, tasks, filter }: TaskSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { openTaskList } = useOpenList();

  if (tasks.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={tasks.length > MAX_TASK_COUNT ? joinDetails(title, String(tasks.length)) : title}
        action={{ label: t("home.seeAll"), onPress: () => openTaskList(filter) }}
      />
      {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
    </>
  );
}

/** The tasks of the user's teams that nobody has claimed. */
export function TeamTasksSection(): ReactElement {
  const { t } = useTranslation();
  const tasks = useTaskList(TEAM_TASKS, "").data?.filter((task) => task.assigneeId === null);
  return <TaskSection title={t("home.unclaimedTasks")} tasks={tasks ?? []} filter={TEAM_TASKS} />;
}
