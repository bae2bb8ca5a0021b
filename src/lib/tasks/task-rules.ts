import type { TaskRead } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";
import { isOwnOccurrence, isWithinWindow, type ShiftPeriod } from "@/lib/tasks/occurrences";

export interface TaskPermissions {
  /** Edit, reassign and cancel. */
  canManage: boolean;
  /** Change the status and the progress, answer the checklist and add photos. */
  canWork: boolean;
  canClaim: boolean;
}

export function isTaskClosed({ status }: { status: string }): boolean {
  return status === "done" || status === "cancelled";
}

export function isTaskOverdue(task: TaskRead, now: number): boolean {
  return (
    task.templateId === null &&
    task.dueAt !== null &&
    !isTaskClosed(task) &&
    Date.parse(task.dueAt) < now
  );
}

/** Decides which controls to show. The server and the database enforce the same rules. */
export function getTaskPermissions(task: TaskRead, directory: Directory): TaskPermissions {
  const isActive = !isTaskClosed(task);
  const canManage = isActive && directory.isManagerOf(task.departmentId);
  return {
    canManage,
    canWork: canManage || (isActive && task.assigneeId === directory.currentStaff.id),
    canClaim:
      isActive &&
      task.assigneeId === null &&
      task.teamId !== null &&
      directory.ownTeamIds.includes(task.teamId),
  };
}

/** Here `canManage` means cancelling, since an occurrence is edited through its template. */
export function getOccurrencePermissions(
  task: TaskRead,
  directory: Directory,
  ownShifts: readonly ShiftPeriod[],
  now: number,
): TaskPermissions {
  const isManager = directory.isManagerOf(task.departmentId);
  const isWorker = isManager || isOwnOccurrence(task, directory, ownShifts);
  return {
    canManage: isManager && !isTaskClosed(task) && now < Date.parse(task.dueAt ?? ""),
    canWork: isWorker && task.status !== "cancelled" && isWithinWindow(task, now),
    canClaim: false,
  };
}
