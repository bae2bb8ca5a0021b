import type { DepartmentRead, MaintenanceOccurrence } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";
import { isTicketOpen } from "@/lib/maintenance/ticket-rules";

export const OCCURRENCE_STATES = ["planned", "open", "done"] as const;

export type OccurrenceState = (typeof OCCURRENCE_STATES)[number];

export function getOccurrenceState({ ticket }: MaintenanceOccurrence): OccurrenceState {
  if (!ticket) return "planned";
  return isTicketOpen(ticket) ? "open" : "done";
}

/** The departments whose plans the user creates and edits. */
export function listPlanDepartments(directory: Directory): DepartmentRead[] {
  return directory.isTechnician ? directory.departments : directory.managedDepartments;
}

export function canCreatePlans({ isTechnician, isManagerOrAdmin }: Directory): boolean {
  return isTechnician || isManagerOrAdmin;
}

export function canEditPlan(plan: { departmentId: string }, directory: Directory): boolean {
  return directory.isTechnician || directory.isManagerOf(plan.departmentId);
}
