import type { DepartmentRead, StaffRead } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";

export const STAFF_STATUSES = ["active", "invited", "deactivated"] as const;
export type StaffStatus = (typeof STAFF_STATUSES)[number];

export interface ProfilePermissions {
  isSelf: boolean;
  /** Contact details, weekly hours, leave, absences and evaluations. */
  canViewPrivateData: boolean;
  canChangePhoto: boolean;
  canAdminister: boolean;
}

export function getStaffStatus({ isActive, joinedAt }: StaffRead): StaffStatus {
  if (!isActive) return "deactivated";
  return joinedAt === null ? "invited" : "active";
}

export function isManagerOfStaff(directory: Directory, staffId: string): boolean {
  const staff = directory.getStaff(staffId);
  return staff !== undefined && directory.isManagerOf(staff.departmentId);
}

/** Personnel records are leave, balances, absences and evaluations. */
export function canReadPersonnelRecords(directory: Directory, staffId: string): boolean {
  return staffId === directory.currentStaff.id || isManagerOfStaff(directory, staffId);
}

/** Decides what the profile offers. The server enforces the same rules. */
export function getProfilePermissions(staff: StaffRead, directory: Directory): ProfilePermissions {
  const isSelf = staff.id === directory.currentStaff.id;
  const canAdminister = directory.isAdmin && !staff.isAnonymized;
  return {
    isSelf,
    canViewPrivateData: canReadPersonnelRecords(directory, staff.id) && !staff.isAnonymized,
    canChangePhoto: isSelf || canAdminister,
    canAdminister,
  };
}

export function isLastAdmin(staffId: string, { activeStaff }: Directory): boolean {
  const admins = activeStaff.filter(({ roles }) => roles.includes("admin"));
  return admins.length === 1 && admins[0]?.id === staffId;
}

export function listManagedDepartments(
  staffId: string,
  { departments }: Directory,
): DepartmentRead[] {
  return departments.filter(({ managerIds }) => managerIds.includes(staffId));
}

/** After a move, the new department replaces the old one among those that `staff` manages. */
export function proposeManagedDepartmentIds(
  staff: StaffRead,
  newDepartmentId: string | null,
  directory: Directory,
): string[] {
  const keptIds = listManagedDepartments(staff.id, directory)
    .map(({ id }) => id)
    .filter((id) => id !== staff.departmentId && id !== newDepartmentId);
  return newDepartmentId === null ? keptIds : [...keptIds, newDepartmentId];
}
