import type { HomeSummary } from "@/api/generated/api.schemas";
import { OWN_TASKS } from "@/hooks/home/use-own-tasks";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import { isScopeInOfflineSet, type TaskFilter } from "@/lib/tasks/task-filter";
import { useDirectory } from "@/providers/directory-provider";

const DEPARTMENT_TASKS: TaskFilter = { scope: "department", status: "active" };

/** Counts on the phone where it has every task, so that the figures follow the cards and the clock. */
export function useTaskCounts({ tasks }: HomeSummary): { open: number; overdue: number } {
  const filter = tasks.assigneeId === null ? DEPARTMENT_TASKS : OWN_TASKS;
  const hasAllTasks = isScopeInOfflineSet(filter, useDirectory());
  const { counts } = useTaskList(hasAllTasks ? filter : OWN_TASKS, "");
  if (hasAllTasks && counts) return counts;
  return {
    open: Math.max(tasks.activeCount, counts?.open ?? 0),
    overdue: Math.max(tasks.overdueCount, counts?.overdue ?? 0),
  };
}
