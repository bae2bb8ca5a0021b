import type { TaskChange } from "@/api/generated/api.schemas";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import { prefetchHistories, prefetchOfflineSet, storeRecordChange } from "@/offline/record-cache";
import { taskQueries } from "@/offline/tasks/task-queries";
import type { UserSession } from "@/offline/user-session";

export function storeTaskChange(session: UserSession, { task, events }: TaskChange): void {
  const departmentIds = getCachedDirectory(session)?.offlineDepartmentIds ?? [];
  const isAssignee = task.assigneeId === session.staffId;
  storeRecordChange(session, taskQueries, {
    record: task,
    events,
    isInOfflineSet: isAssignee || departmentIds.includes(task.departmentId),
    needsOfflineHistory: isAssignee,
  });
}

export async function prefetchTasks(session: UserSession): Promise<void> {
  const tasks = await prefetchOfflineSet(session, taskQueries);
  const assignedTasks = tasks.filter(({ assigneeId }) => assigneeId === session.staffId);
  await prefetchHistories(session, taskQueries, assignedTasks);
}
