import { useTaskList } from "@/hooks/tasks/use-task-list";
import { useNow } from "@/hooks/use-now";
import type { Task } from "@/lib/tasks/pending-task-edits";
import type { TaskFilter } from "@/lib/tasks/task-filter";
import { isTaskOverdue } from "@/lib/tasks/task-rules";
import { useDirectory } from "@/providers/directory-provider";

export const OWN_TASKS: TaskFilter = { scope: "mine", status: "active" };

/** The user's active tasks in two lists, of which `urgentTasks` also has the overdue ones. */
export function useOwnTasks(): { urgentTasks: Task[]; otherTasks: Task[] } {
  const now = useNow();
  const staffId = useDirectory().currentStaff.id;
  const tasks = useTaskList(OWN_TASKS, "").data?.filter((task) => task.assigneeId === staffId);
  const isUrgent = (task: Task): boolean => task.priority === "urgent" || isTaskOverdue(task, now);
  return {
    urgentTasks: tasks?.filter(isUrgent) ?? [],
    otherTasks: tasks?.filter((task) => !isUrgent(task)) ?? [],
  };
}
