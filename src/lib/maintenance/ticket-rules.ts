import type {
  DepartmentRead,
  StaffRead,
  TicketRead,
  TicketStatus,
} from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { isFacilityMaintainer, isMaintenanceManager } from "@/lib/assets/asset-rules";
import type { Directory } from "@/lib/directory/directory";

export const MAX_PHOTO_COUNT = API_LIMITS.TicketCreate.photoFileIds.maxItems;

/** A ticket with the unsent edits applied. `number` is null until the server accepts the report. */
export interface Ticket extends Omit<TicketRead, "number"> {
  number: number | null;
  isPending?: boolean;
}

export interface TicketPermissions {
  /** Change the details, the status and the costs, and remove any photo. */
  canEdit: boolean;
  canAssign: boolean;
  canClaim: boolean;
  /** Add photos, and remove one's own. */
  canAddPhotos: boolean;
}

export type TicketStep =
  "claim" | "assign" | "start" | "resume" | "hold" | "resolve" | "reopen" | "close";

export interface NextSteps {
  primary: TicketStep;
  secondary?: TicketStep;
}

const EDITOR_STEPS: Record<TicketStatus, NextSteps | null> = {
  reported: { primary: "assign", secondary: "resolve" },
  assigned: { primary: "start", secondary: "hold" },
  in_progress: { primary: "resolve", secondary: "hold" },
  on_hold: { primary: "resume", secondary: "resolve" },
  resolved: { primary: "close", secondary: "reopen" },
  closed: null,
};

export function isTicketOpen({ status }: { status: string }): boolean {
  return status !== "resolved" && status !== "closed";
}

export function isTicketEditor(ticket: Ticket, directory: Directory): boolean {
  const isAssignee = directory.isTechnician && ticket.technicianId === directory.currentStaff.id;
  return (
    isAssignee || directory.isManagerOf(ticket.departmentId) || isMaintenanceManager(directory)
  );
}

/** A closed ticket can still be linked. A calibration stays with its asset. */
export function canLinkAsset(ticket: Ticket, directory: Directory): boolean {
  return !ticket.isCalibration && isTicketEditor(ticket, directory);
}

export function canSetTargets(directory: Directory): boolean {
  return directory.isAdmin || isMaintenanceManager(directory);
}

/** The departments whose tickets the user assigns, edits and reports on. */
export function listManagedTicketDepartments(directory: Directory): DepartmentRead[] {
  return isMaintenanceManager(directory) ? directory.departments : directory.managedDepartments;
}

export function listActiveTechnicians({ activeStaff }: Directory): StaffRead[] {
  return activeStaff.filter(({ roles }) => roles.includes("technician"));
}

/** A technician who was deactivated or lost the role does not get the ticket back. */
export function getReopenedStatus(ticket: Ticket, directory: Directory): TicketStatus {
  const hasTechnician = listActiveTechnicians(directory).some(
    ({ id }) => id === ticket.technicianId,
  );
  return hasTechnician ? "in_progress" : "reported";
}

/** Decides which controls to show. The server and the database enforce the same rules. */
export function getTicketPermissions(ticket: Ticket, directory: Directory): TicketPermissions {
  const isClosed = ticket.status === "closed";
  const canEdit = !isClosed && isTicketEditor(ticket, directory);
  return {
    canEdit,
    canAssign: canEdit && isTicketOpen(ticket),
    canClaim: directory.isTechnician && ticket.status === "reported",
    canAddPhotos: canEdit || (!isClosed && ticket.reporterId === directory.currentStaff.id),
  };
}

export function getNextSteps(
  status: TicketStatus,
  permissions: TicketPermissions,
): NextSteps | null {
  const editorSteps = permissions.canEdit ? EDITOR_STEPS[status] : null;
  return permissions.canClaim ? { ...editorSteps, primary: "claim" } : editorSteps;
}

/** The departments whose tickets and plans the user reads. */
export function listReadableDepartments(directory: Directory): DepartmentRead[] {
  return isFacilityMaintainer(directory) ? directory.departments : directory.visibleDepartments;
}
