import type { TaskChange, TaskRead } from "@/api/generated/api.schemas";
import { groupBy, splitIntoChunks } from "@/lib/collections";
import { mergeEvents, selectNewer, upsertRecords } from "@/lib/versions";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import {
  fetchTaskEvents,
  getTaskEventsQuery,
  getTaskQuery,
  offlineTasksQuery,
  TASK_EVENTS_KEY,
  TASK_PAGES_KEY,
} from "@/offline/tasks/task-queries";
import type { UserSession } from "@/offline/user-session";

const TASK_IDS_PER_REQUEST = 100;
// An admin receives every change in the facility.
const REFETCH_DELAY_MS = 1000;

function isInOfflineSet(session: UserSession, task: TaskRead): boolean {
  const departmentIds = getCachedDirectory(session)?.offlineDepartmentIds ?? [];
  return task.assigneeId === session.staffId || departmentIds.includes(task.departmentId);
}

/** Applies a live update or an outbox result to every query that shows the task. */
export function storeTaskChange(session: UserSession, { task, events }: TaskChange): void {
  const { queryClient } = session;
  const offlineTasks = queryClient.getQueryData(offlineTasksQuery.queryKey);
  const isOwnEdit = events.some(({ actorId }) => actorId === session.staffId);
  if (
    isOwnEdit ||
    isInOfflineSet(session, task) ||
    offlineTasks?.some(({ id }) => id === task.id)
  ) {
    queryClient.setQueryData(offlineTasksQuery.queryKey, upsertRecords(offlineTasks, [task]));
  }

  const detailKey = getTaskQuery(task.id).queryKey;
  if (queryClient.getQueryState(detailKey)) {
    queryClient.setQueryData(detailKey, (cached) => selectNewer(cached, task));
  }

  const eventsQuery = getTaskEventsQuery(task.id);
  if (queryClient.getQueryState(eventsQuery.queryKey)) {
    queryClient.setQueryData(eventsQuery.queryKey, (cached) => mergeEvents(cached, events));
  } else if (task.assigneeId === session.staffId) {
    void queryClient.prefetchQuery(eventsQuery);
  }

  session.scheduleInvalidation(TASK_PAGES_KEY, REFETCH_DELAY_MS);
}

/** Fetches the offline tasks and the history of the user's own, and drops other tasks' history. */
export async function prefetchTasks({ queryClient, staffId }: UserSession): Promise<void> {
  const tasks = await queryClient.fetchQuery(offlineTasksQuery);
  const taskIds = new Set<unknown>(tasks.map(({ id }) => id));
  queryClient.removeQueries({
    queryKey: TASK_EVENTS_KEY,
    type: "inactive",
    predicate: ({ queryKey }) => !taskIds.has(queryKey.at(-1)),
  });

  const assignedIds = tasks.filter((task) => task.assigneeId === staffId).map(({ id }) => id);
  for (const chunk of splitIntoChunks(assignedIds, TASK_IDS_PER_REQUEST)) {
    for (const [taskId, events] of groupBy(await fetchTaskEvents(chunk), (event) => event.taskId)) {
      queryClient.setQueryData(getTaskEventsQuery(taskId).queryKey, (cached) =>
        mergeEvents(cached, events),
      );
    }
  }
}
