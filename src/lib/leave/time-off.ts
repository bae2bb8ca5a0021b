import type { AbsenceRead, LeaveRequestRead } from "@/api/generated/api.schemas";
import type { LeavePeriod } from "@/lib/leave/leave-charge";
import { includesDate } from "@/lib/leave/leave-rules";

/** A period in which a person is away, or has asked to be. */
export type TimeOff =
  (LeaveRequestRead & { kind: "leave" }) | (AbsenceRead & LeavePeriod & { kind: "absence" });

/** Returns one list, from the earliest start date. */
export function mergeTimeOff(requests: LeaveRequestRead[], absences: AbsenceRead[]): TimeOff[] {
  return [
    ...requests.map((request): TimeOff => ({ ...request, kind: "leave" })),
    ...absences.map((absence): TimeOff => ({
      ...absence,
      kind: "absence",
      startDate: absence.date,
      endDate: absence.date,
    })),
  ].sort((first, second) => Date.parse(first.startDate) - Date.parse(second.startDate));
}

/** A request that is still pending does not count. */
export function listStaffIdsOnTimeOff(entries: TimeOff[], date: string): string[] {
  const staffIds = entries
    .filter((entry) => entry.kind === "absence" || entry.status === "approved")
    .filter((entry) => includesDate(entry, date))
    .map((entry) => entry.staffId);
  return [...new Set(staffIds)];
}
