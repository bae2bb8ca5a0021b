/** Decides which controls to show. The server and the database enforce the same rules. */
import type { Directory } from "@/lib/directory/directory";
import { isLastAdmin, isManagerOfStaff } from "@/lib/staff/staff-rules";

/** Nobody decides their own leave or absences, except a facility's only admin. */
export function canDecideLeave(directory: Directory, staffId: string): boolean {
  return staffId === directory.currentStaff.id
    ? isLastAdmin(staffId, directory)
    : isManagerOfStaff(directory, staffId);
}

/** Time off is sick leave or an absence. */
export function canRecordTimeOff(directory: Directory, staffId: string): boolean {
  return !!directory.getStaff(staffId)?.isActive && canDecideLeave(directory, staffId);
}
