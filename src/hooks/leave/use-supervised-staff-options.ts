import type { SelectOption } from "@/components/ui/option-sheet";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { canRecordTimeOff } from "@/lib/leave/leave-permissions";
import { useDirectory } from "@/providers/directory-provider";

/** The people for whom the user may record sick leave or an absence. */
export function useSupervisedStaffOptions(): SelectOption<string>[] {
  const directory = useDirectory();
  return useStaffOptions(directory.allStaff.filter(({ id }) => canRecordTimeOff(directory, id)));
}
