import type { ReactElement } from "react";

import type { ListRowProps } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** The person whom a request or an evaluation is about. */
export function StaffSummaryRow({
  staffId,
  ...rowProps
}: { staffId: string } & Pick<ListRowProps, "onPress" | "isPadded">): ReactElement {
  const { getStaff, getDepartment } = useDirectory();
  const staff = getStaff(staffId);
  return (
    <PersonRow
      {...rowProps}
      staffId={staffId}
      description={joinDetails(staff?.title, getDepartment(staff?.departmentId)?.name)}
    />
  );
}
