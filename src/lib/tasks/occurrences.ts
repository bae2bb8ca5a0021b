/** Rules for the tasks that a template creates. */
import type { TaskRead } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";

export type OccurrencePhase = "upcoming" | "open" | "missed" | "done" | "cancelled";

export interface ShiftPeriod {
  departmentId: string;
  startAt: string;
  endAt: string;
}

/** Missed is derived from the clock, so answers that were given in time count when they arrive. */
export function getOccurrencePhase(task: TaskRead, now: number): OccurrencePhase {
  if (task.status === "done" || task.status === "cancelled") return task.status;
  if (now < Date.parse(task.opensAt ?? "")) return "upcoming";
  return now < Date.parse(task.dueAt ?? "") ? "open" : "missed";
}

export function isWithinWindow({ opensAt, dueAt }: TaskRead, now: number): boolean {
  return Date.parse(opensAt ?? "") <= now && now < Date.parse(dueAt ?? "");
}

/** True if the occurrence goes to the user. Without a published shift it goes to its department. */
export function isOwnOccurrence(
  task: TaskRead,
  directory: Directory,
  ownShifts: readonly ShiftPeriod[],
): boolean {
  const { currentStaff, ownTeamIds } = directory;
  if (task.assigneeId !== null) return task.assigneeId === currentStaff.id;
  if (task.teamId !== null) return ownTeamIds.includes(task.teamId);
  if (!task.isRostered && task.departmentId === currentStaff.departmentId) return true;
  return ownShifts.some(
    ({ departmentId, startAt, endAt }) =>
      departmentId === task.departmentId &&
      Date.parse(startAt) < Date.parse(task.dueAt ?? "") &&
      Date.parse(endAt) > Date.parse(task.opensAt ?? ""),
  );
}
