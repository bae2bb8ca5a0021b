import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { useStaffName } from "@/hooks/use-staff-name";
import { listSchedules, type Schedule } from "@/lib/shifts/schedule";
import { compareNames } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** The schedule of each person of the week, sorted by name. */
export function useSchedules(week: ShiftWeekRead): Schedule[] {
  const { facility } = useDirectory();
  const getStaffName = useStaffName();
  return listSchedules(week, facility.timeZone).sort((first, second) =>
    compareNames(getStaffName(first.staffId), getStaffName(second.staffId)),
  );
}
