import type { TaskChange, TaskRead } from "@/api/generated/api.schemas";
import { getReadingsQuery, LOGS_KEY } from "@/offline/checks/check-queries";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import { prefetchHistories, prefetchOfflineSet, storeRecordChange } from "@/offline/record-cache";
import { ownShiftsQuery } from "@/offline/shifts/shift-queries";
import { taskQueries } from "@/offline/tasks/task-queries";
import type { UserSession } from "@/offline/user-session";

const LOG_REFETCH_DELAY_MS = 1000;

export function storeTaskChange(session: UserSession, { task, events }: TaskChange): void {
  const directory = getCachedDirectory(session);
  const departmentIds = directory?.offlineDepartmentIds ?? [];
  // Anyone but an admin receives another department's occurrence only for a shift that they work.
  const isOnShift = task.isRostered && !directory?.isAdmin;
  const isAssignee = task.assigneeId === session.staffId;
  storeRecordChange(session, taskQueries, {
    record: task,
    events,
    isInOfflineSet: isAssignee || isOnShift || departmentIds.includes(task.departmentId),
    needsOfflineHistory: isAssignee && task.templateId === null,
  });
  if (task.templateId !== null) session.scheduleInvalidation(LOGS_KEY, LOG_REFETCH_DELAY_MS);
}

export async function prefetchTasks(session: UserSession): Promise<void> {
  const tasks = await prefetchOfflineSet(session, taskQueries);
  const assignedTasks = tasks.filter(({ assigneeId }) => assigneeId === session.staffId);
  await prefetchHistories(session, taskQueries, assignedTasks);
  await prefetchReadings(session, tasks);
}

async function prefetchReadings({ queryClient }: UserSession, tasks: TaskRead[]): Promise<void> {
  const templateIds = new Set(
    tasks
      .filter(({ checklist }) => checklist.some(({ kind }) => kind === "number"))
      .map(({ templateId }) => templateId),
  );
  for (const templateId of templateIds) {
    if (templateId !== null) await queryClient.fetchQuery(getReadingsQuery(templateId));
  }
}

/** A shift in another department, such as one taken in a swap, brings that department's checks. */
export function refetchTasksForVisitingShifts(session: UserSession): () => void {
  const { queryClient } = session;
  const getVisitingShiftIds = (): string | undefined => {
    const departmentIds = getCachedDirectory(session)?.offlineDepartmentIds ?? [];
    return queryClient
      .getQueryData(ownShiftsQuery.queryKey)
      ?.filter(({ departmentId }) => !departmentIds.includes(departmentId))
      .map(({ id }) => id)
      .join();
  };
  let knownShiftIds = getVisitingShiftIds();
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "updated" || query.queryKey[0] !== ownShiftsQuery.queryKey[0]) return;
    const shiftIds = getVisitingShiftIds();
    if (knownShiftIds !== undefined && shiftIds !== knownShiftIds)
      session.scheduleInvalidation(taskQueries.offlineSet.queryKey, 0);
    knownShiftIds = shiftIds;
  });
}
