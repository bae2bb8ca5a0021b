import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskCard } from "@/components/tasks/task-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import type { TaskFilter } from "@/lib/tasks/task-filter";
import { useDirectory } from "@/providers/directory-provider";

const MAX_TASK_COUNT = 3;

interface TaskPreviewProps {
  title: string;
  filter: TaskFilter;
  assigneeId: string | null;
}

function TaskPreview({ title, filter, assigneeId }: TaskPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { openTaskList } = useOpenList();
  const tasks = useTaskList(filter, "").data?.filter((task) => task.assigneeId === assigneeId);

  if (!tasks?.length) return null;
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: t("home.seeAll"), onPress: () => openTaskList(filter) }}
      />
      {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
    </>
  );
}

/** The user's own tasks, then the team tasks that they can claim. */
export function NextTasksSection(): ReactElement {
  const { t } = useTranslation();
  const { currentStaff, ownTeamIds } = useDirectory();
  return (
    <>
      <TaskPreview
        title={t("home.nextTasks")}
        filter={{ scope: "mine", status: "active" }}
        assigneeId={currentStaff.id}
      />
      {ownTeamIds.length > 0 && (
        <TaskPreview
          title={t("home.unclaimedTasks")}
          filter={{ scope: "team", status: "active" }}
          assigneeId={null}
        />
      )}
    </>
  );
}
