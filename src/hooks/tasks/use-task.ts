import { useQuery } from "@tanstack/react-query";

import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import {
  appendPendingTaskEvents,
  applyPendingTaskItems,
  type Task,
  type TaskEvent,
} from "@/lib/tasks/pending-task-edits";
import { getTaskEventsQuery, getTaskQuery, offlineTasksQuery } from "@/offline/tasks/task-queries";
import { useUserSession } from "@/providers/user-session-provider";

/** Reads the task from the offline set or the outbox, and otherwise from the server. */
export function useTask(taskId: string): QueryResult<Task> {
  const { staffId } = useUserSession();
  const items = usePendingItems().filter((item) => item.recordId === taskId);
  const { data: offlineTask } = useQuery({
    ...offlineTasksQuery,
    select: (tasks) => tasks.find(({ id }) => id === taskId),
  });
  const isOnDevice = !!offlineTask || items.some((item) => item.kind === "task.create");
  const detail = useQuery({ ...getTaskQuery(taskId), enabled: !isOnDevice, staleTime: 0 });
  const confirmedTask = offlineTask ?? detail.data;

  return {
    data: applyPendingTaskItems(confirmedTask ? [confirmedTask] : [], items, staffId)[0],
    error: isOnDevice ? null : detail.error,
    refetch: detail.refetch,
  };
}

export function useTaskEvents(task: Task): QueryResult<TaskEvent[]> {
  const { staffId } = useUserSession();
  const items = usePendingItems().filter((item) => item.recordId === task.id);
  const { data, error, refetch } = useQuery({
    ...getTaskEventsQuery(task.id),
    enabled: task.version > 0,
    staleTime: 0,
  });
  const events = appendPendingTaskEvents(data ?? [], items, staffId);
  return { data: data || events.length > 0 ? events : undefined, error, refetch };
}
