import type { TaskChange } from "@/api/generated/api.schemas";
import { READINGS_KEY, templateUsageQuery } from "@/offline/checks/check-queries";
import type { OfflineModule } from "@/offline/offline-module";
import { describeTaskEntry } from "@/offline/tasks/describe-task-entry";
import {
  prefetchTasks,
  refetchTasksForVisitingShifts,
  storeTaskChange,
} from "@/offline/tasks/task-cache";
import { taskQueries } from "@/offline/tasks/task-queries";

export const tasksModule: OfflineModule = {
  persistedKeys: [
    taskQueries.offlineSet.queryKey,
    taskQueries.historyKey,
    READINGS_KEY,
    templateUsageQuery.queryKey,
  ],
  prefetchQueries: prefetchTasks,
  describeEntry: describeTaskEntry,
  subscribeToEvents(session) {
    for (const event of ["task:update", "task:progress"]) {
      session.socket.on(event, (change: TaskChange) => storeTaskChange(session, change));
    }
    return refetchTasksForVisitingShifts(session);
  },
  storeRecord(session, record) {
    if (record.recordType === "task") storeTaskChange(session, record);
  },
};
