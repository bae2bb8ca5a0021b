import { listTasks } from "@/api/generated/api";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useNow } from "@/hooks/use-now";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { type RecordList, useRecordList } from "@/hooks/use-records";
import { applyPendingTaskItems, type Task } from "@/lib/tasks/pending-task-edits";
import { sortTasks } from "@/lib/tasks/sort-tasks";
import {
  buildTaskParams,
  isScopeInOfflineSet,
  matchesTaskScope,
  matchesTaskStatus,
  type TaskFilter,
} from "@/lib/tasks/task-filter";
import { isTaskClosed, isTaskOverdue } from "@/lib/tasks/task-rules";
import { matchesSearch } from "@/lib/text";
import { taskQueries } from "@/offline/tasks/task-queries";
import { useDirectory } from "@/providers/directory-provider";

interface TaskList extends RecordList<Task> {
  /** Counts in the filter's scope; undefined while the phone has only some of its active tasks. */
  counts: { open: number; overdue: number } | undefined;
}

export function useTaskList(filter: TaskFilter, search: string): TaskList {
  const directory = useDirectory();
  const now = useNow();
  const params = buildTaskParams(filter, useDebouncedValue(search), directory);
  const pages = usePagedQuery(
    [...taskQueries.pagesKey, params],
    params && ((cursor) => listTasks({ ...params, cursor })),
  );
  const isInScope = (task: Task): boolean =>
    task.templateId === null && matchesTaskScope(task, filter, directory);
  const isMatch = (task: Task): boolean =>
    isInScope(task) &&
    matchesTaskStatus(task, filter, now) &&
    matchesSearch(search, task.title, task.description);

  const list = useRecordList(taskQueries, {
    pages: params && pages,
    applyItems: applyPendingTaskItems,
    selectRecords: (tasks) => sortTasks(tasks.filter(isMatch)),
  });

  const hasAllActiveTasks = isScopeInOfflineSet(filter, directory)
    ? list.hasOfflineSet
    : filter.status === "active" && list.isComplete;
  const tasksInScope = list.loadedRecords.filter(isInScope);
  const counts = {
    open: tasksInScope.filter((task) => !isTaskClosed(task)).length,
    overdue: tasksInScope.filter((task) => isTaskOverdue(task, now)).length,
  };
  return { ...list, counts: hasAllActiveTasks ? counts : undefined };
}
