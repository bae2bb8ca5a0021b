import type { TaskChange } from "@/api/generated/api.schemas";
import type { OfflineModule } from "@/offline/offline-module";
import { describeTaskEntry } from "@/offline/tasks/describe-task-entry";
import { prefetchTasks, storeTaskChange } from "@/offline/tasks/task-cache";
import { offlineTasksQuery, TASK_EVENTS_KEY } from "@/offline/tasks/task-queries";

export const tasksModule: OfflineModule = {
  persistedKeys: [offlineTasksQuery.queryKey, TASK_EVENTS_KEY],
  prefetchQueries: prefetchTasks,
  describeEntry: describeTaskEntry,
  subscribeToEvents(session) {
    for (const event of ["task:update", "task:progress"]) {
      session.socket.on(event, (change: TaskChange) => storeTaskChange(session, change));
    }
  },
  storeRecord(session, record) {
    if (record.recordType === "task") storeTaskChange(session, record);
  },
};
