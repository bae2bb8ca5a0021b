import type { QueryResult } from "@/components/ui/query-state";
import { useRecord, useRecordHistory } from "@/hooks/use-records";
import {
  appendPendingTaskEvents,
  applyPendingTaskItems,
  type Task,
  type TaskEvent,
} from "@/lib/tasks/pending-task-edits";
import { taskQueries } from "@/offline/tasks/task-queries";

export function useTask(taskId: string): QueryResult<Task> {
  return useRecord(taskQueries, taskId, applyPendingTaskItems);
}

export function useTaskEvents(task: Task): QueryResult<TaskEvent[]> {
  return useRecordHistory(taskQueries, task, appendPendingTaskEvents);
}
