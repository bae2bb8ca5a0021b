import type { TaskRead } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";

export interface TaskPermissions {
  /** Edit, reassign and cancel. */
  canManage: boolean;
  /** Change the status and the progress. */
  canWork: boolean;
  canClaim: boolean;
}

export function isTaskClosed({ status }: { status: string }): boolean {
  return status === "done" || status === "cancelled";
}

export function isTaskOverdue(task: TaskRead, now: number): boolean {
  return task.dueAt !== null && !isTaskClosed(task) && Date.parse(task.dueAt) < now;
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
