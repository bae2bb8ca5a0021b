import { getTask, listOfflineTasks, listTaskEvents } from "@/api/generated/api";
import { fetchAllPages } from "@/api/pagination";
import { groupBy } from "@/lib/collections";
import { defineRecordQueries } from "@/offline/record-queries";

export const taskQueries = defineRecordQueries("tasks", {
  fetchOfflineSet: () => fetchAllPages(listOfflineTasks),
  fetchRecord: getTask,
  async fetchEventsByRecordId(taskIds) {
    const events = await fetchAllPages((page) => listTaskEvents({ ...page, taskIds }));
    return groupBy(events, ({ taskId }) => taskId);
  },
});
