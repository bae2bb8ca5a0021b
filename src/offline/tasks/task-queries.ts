import { getTask, listOfflineTasks, listTaskEvents } from "@/api/generated/api";
import type { TaskEventRead, TaskRead } from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { mergeEvents } from "@/lib/versions";
import {
  defineQuery,
  defineRecordListQuery,
  defineRecordQuery,
  type QueryDefinition,
} from "@/offline/queries";

export const TASK_EVENTS_KEY = ["tasks", "events"] as const;
export const TASK_PAGES_KEY = ["tasks", "pages"] as const;

export const offlineTasksQuery = defineRecordListQuery(["tasks", "offline-set"], () =>
  fetchAllPages(listOfflineTasks),
);

/** For a task outside the offline set. */
export function getTaskQuery(taskId: string): QueryDefinition<TaskRead> {
  return defineRecordQuery(["tasks", "detail", taskId], () => getTask(taskId));
}

export function fetchTaskEvents(taskIds: string[]): Promise<TaskEventRead[]> {
  return fetchAllPages((page) => listTaskEvents({ ...page, taskIds }));
}

export function getTaskEventsQuery(taskId: string): QueryDefinition<TaskEventRead[]> {
  return defineQuery([...TASK_EVENTS_KEY, taskId], async ({ client, queryKey }) => {
    const events = await fetchTaskEvents([taskId]);
    return mergeEvents(client.getQueryData<TaskEventRead[]>(queryKey), events);
  });
}
