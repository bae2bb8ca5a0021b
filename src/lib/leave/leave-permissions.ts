/** Decides which controls to show. The server and the database enforce the same rules. */
import type { Directory } from "@/lib/directory";

export function isManagerOfStaff(directory: Directory, staffId: string): boolean {
  const staff = directory.getStaff(staffId);
  return staff !== undefined && directory.isManagerOf(staff.departmentId);
}

/** Personnel records are leave, balances, absences and evaluations. */
export function canReadPersonnelRecords(directory: Directory, staffId: string): boolean {
  return staffId === directory.currentStaff.id || isManagerOfStaff(directory, staffId);
}

/** Nobody decides their own leave or absences, except a facility's only admin. */
export function canDecideLeave(directory: Directory, staffId: string): boolean {
  if (staffId !== directory.currentStaff.id) return isManagerOfStaff(directory, staffId);
  const admins = directory.activeStaff.filter(({ roles }) => roles.includes("admin"));
  return directory.isAdmin && admins.length === 1;
}

/** Time off is sick leave or an absence. */
export function canRecordTimeOff(directory: Directory, staffId: string): boolean {
  return !!directory.getStaff(staffId)?.isActive && canDecideLeave(directory, staffId);
}
