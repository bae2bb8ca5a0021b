import { type ListTasksParams, type TaskRead, TaskStatusFilter } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";
import { isTaskClosed, isTaskOverdue } from "@/lib/tasks/task-rules";

const TASK_SCOPES = ["mine", "team", "department"] as const;

export type TaskFilter = {
  scope: (typeof TASK_SCOPES)[number];
  /** With the `department` scope. Without it, the list holds every task that the user may see. */
  departmentId?: string;
  status: TaskStatusFilter;
  /** An ISO instant, with the `done` status. */
  completedSince?: string;
};

/** Completes route parameters, which a deep link can set to any string. */
export function parseTaskFilter(
  params: Partial<TaskFilter> | undefined,
  directory: Directory,
): TaskFilter {
  const { departmentId, completedSince } = params ?? {};
  const defaultScope =
    departmentId || directory.isAdmin || directory.managedDepartments.length > 0
      ? "department"
      : "mine";
  return {
    scope: TASK_SCOPES.find((scope) => scope === params?.scope) ?? defaultScope,
    status: Object.values(TaskStatusFilter).find((status) => status === params?.status) ?? "active",
    departmentId,
    completedSince: completedSince && Date.parse(completedSince) ? completedSince : undefined,
  };
}

export function matchesTaskScope(
  task: TaskRead,
  filter: TaskFilter,
  directory: Directory,
): boolean {
  if (filter.scope === "mine") return task.assigneeId === directory.currentStaff.id;
  if (filter.scope === "team")
    return task.teamId !== null && listScopeTeamIds(directory).includes(task.teamId);
  return !filter.departmentId || task.departmentId === filter.departmentId;
}

export function matchesTaskStatus(
  task: TaskRead,
  { status, completedSince }: TaskFilter,
  now: number,
): boolean {
  if (status === "active") return !isTaskClosed(task);
  if (status === "overdue") return isTaskOverdue(task, now);
  if (task.status !== status) return false;
  return !completedSince || Date.parse(task.completedAt ?? "") >= Date.parse(completedSince);
}

/** One's own teams; for a manager who is in none, the teams of the departments that list them. */
function listScopeTeamIds(directory: Directory): string[] {
  if (directory.ownTeamIds.length > 0) return directory.ownTeamIds;
  return directory.teams
    .filter(
      ({ departmentId }) =>
        directory.offlineDepartmentIds.includes(departmentId) &&
        directory.isManagerOf(departmentId),
    )
    .map(({ id }) => id);
}

/** True if the phone holds every active task in the filter's scope. */
export function isScopeInOfflineSet(
  { scope, departmentId }: TaskFilter,
  directory: Directory,
): boolean {
  if (scope !== "department") return true;
  const departmentIds = departmentId
    ? [departmentId]
    : directory.visibleDepartments.map(({ id }) => id);
  return departmentIds.every((id) => directory.offlineDepartmentIds.includes(id));
}

/** Returns the server request that the filter needs, or null if the offline set answers it. */
export function buildTaskParams(
  filter: TaskFilter,
  search: string,
  directory: Directory,
): ListTasksParams | null {
  if (!isTaskClosed(filter) && isScopeInOfflineSet(filter, directory)) return null;
  const params = {
    status: filter.status,
    completedSince: filter.completedSince,
    search: search.trim() || undefined,
  };
  if (filter.scope === "mine") return { ...params, assigneeId: directory.currentStaff.id };
  if (filter.scope === "team") {
    const teamIds = listScopeTeamIds(directory);
    return teamIds.length > 0 ? { ...params, teamIds } : null;
  }
  return { ...params, departmentId: filter.departmentId };
}
