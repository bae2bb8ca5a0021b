import type { TaskPriority, TaskRead } from "@/api/generated/api.schemas";
import { isTaskClosed } from "@/lib/tasks/task-rules";

const PRIORITY_RANKS: Record<TaskPriority, number> = { urgent: 0, high: 1, normal: 2, low: 3 };
const CLOSED_RANK = 4;

function getSortKey(task: TaskRead): { rank: number; time: number } {
  if (isTaskClosed(task)) return { rank: CLOSED_RANK, time: -Date.parse(task.updatedAt) };
  return {
    rank: PRIORITY_RANKS[task.priority],
    time: task.dueAt ? Date.parse(task.dueAt) : Number.MAX_SAFE_INTEGER,
  };
}

/** Sorts by priority, then due date with undated tasks last. Closed tasks follow, newest first. */
export function sortTasks<T extends TaskRead>(tasks: readonly T[]): T[] {
  return tasks
    .map((task) => ({ task, ...getSortKey(task) }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.time - second.time ||
        (first.task.id < second.task.id ? -1 : 1),
    )
    .map(({ task }) => task);
}
