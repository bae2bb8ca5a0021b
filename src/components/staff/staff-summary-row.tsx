import type { ReactElement } from "react";

import { Avatar } from "@/components/ui/avatar";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useStaffName } from "@/hooks/use-staff-name";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** The person whom a request or an evaluation is about. */
export function StaffSummaryRow({
  staffId,
  ...rowProps
}: { staffId: string } & Pick<ListRowProps, "onPress" | "isPadded">): ReactElement {
  const { getStaff, getDepartment } = useDirectory();
  const getStaffName = useStaffName();
  const staff = getStaff(staffId);
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar staffId={staffId} />}
      title={getStaffName(staffId)}
      description={joinDetails(staff?.title, getDepartment(staff?.departmentId)?.name)}
    />
  );
}
