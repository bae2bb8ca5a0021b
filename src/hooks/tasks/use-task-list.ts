import { useQuery } from "@tanstack/react-query";

import { listTasks } from "@/api/generated/api";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useNow } from "@/hooks/use-now";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import { applyPendingTaskItems, type Task } from "@/lib/tasks/pending-task-edits";
import { sortTasks } from "@/lib/tasks/sort-tasks";
import {
  buildServerParams,
  isScopeInOfflineSet,
  matchesTaskScope,
  matchesTaskStatus,
  type TaskFilter,
} from "@/lib/tasks/task-filter";
import { isTaskClosed, isTaskOverdue } from "@/lib/tasks/task-rules";
import { matchesSearch } from "@/lib/text";
import { upsertRecords } from "@/lib/versions";
import { offlineTasksQuery, TASK_PAGES_KEY } from "@/offline/tasks/task-queries";
import { useDirectory } from "@/providers/directory-provider";

interface TaskList extends PagedResult<Task> {
  /** Counts in the filter's scope; undefined while the phone has only some of its active tasks. */
  counts: { open: number; overdue: number } | undefined;
  /** Why the list may lack tasks: the server did not answer, or cannot search all departments. */
  limitation: "offline" | "searchScope" | undefined;
}

export function useTaskList(filter: TaskFilter, search: string): TaskList {
  const directory = useDirectory();
  const now = useNow();
  const pendingItems = usePendingItems();
  const offline = useQuery(offlineTasksQuery);
  const params = buildServerParams(filter, useDebouncedValue(search), directory);
  const pages = usePagedQuery(
    [...TASK_PAGES_KEY, params],
    params && ((cursor) => listTasks({ ...params, cursor })),
  );

  const confirmedTasks = upsertRecords(offline.data, pages.data ?? []);
  const tasksInScope = applyPendingTaskItems(
    confirmedTasks,
    pendingItems,
    directory.currentStaff.id,
  ).filter((task) => matchesTaskScope(task, filter, directory));
  const tasks = sortTasks(
    tasksInScope.filter(
      (task) =>
        matchesTaskStatus(task, filter, now) && matchesSearch(search, task.title, task.description),
    ),
  );

  const source = params ? pages : offline;
  const hasAllActiveTasks = isScopeInOfflineSet(filter, directory)
    ? !!offline.data
    : filter.status === "active" && !!pages.data && !pages.hasNextPage;

  function getLimitation(): TaskList["limitation"] {
    if (pages.error && tasks.length > 0) return "offline";
    return search && params && !params.search && pages.hasNextPage ? "searchScope" : undefined;
  }

  return {
    ...pages,
    data: source.data || tasks.length > 0 ? tasks : undefined,
    error: source.error,
    refetch: () => Promise.all([offline.refetch(), params && pages.refetch()]),
    counts: hasAllActiveTasks
      ? {
          open: tasksInScope.filter((task) => !isTaskClosed(task)).length,
          overdue: tasksInScope.filter((task) => isTaskOverdue(task, now)).length,
        }
      : undefined,
    limitation: getLimitation(),
  };
}
