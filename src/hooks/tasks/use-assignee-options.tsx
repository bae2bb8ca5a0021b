import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import type { SelectOption } from "@/components/ui/option-sheet";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { useDirectory } from "@/providers/directory-provider";

/** "Unassigned", then the department's staff, then everyone else. */
export function useAssigneeOptions(departmentId: string | null): SelectOption<string | null>[] {
  const { t } = useTranslation();
  const { activeStaff } = useDirectory();
  const staffOptions = useStaffOptions([
    ...activeStaff.filter((staff) => staff.departmentId === departmentId),
    ...activeStaff.filter((staff) => staff.departmentId !== departmentId),
  ]);
  return [
    { value: null, label: t("tasks.unassigned"), leading: <Avatar staffId={null} /> },
    ...staffOptions,
  ];
}
