import type { ReactElement } from "react";

import type { ListRowProps } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { describeStaffPosition } from "@/lib/staff/staff-name";
import { useDirectory } from "@/providers/directory-provider";

/** The person whom a request or an evaluation is about. */
export function StaffSummaryRow({
  staffId,
  ...rowProps
}: { staffId: string } & Pick<ListRowProps, "onPress" | "isPadded">): ReactElement {
  const directory = useDirectory();
  return (
    <PersonRow
      {...rowProps}
      staffId={staffId}
      description={describeStaffPosition(directory, staffId)}
    />
  );
}
