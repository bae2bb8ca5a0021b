import type { ReactElement } from "react";

import { Avatar } from "@/components/ui/avatar";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useStaffName } from "@/hooks/use-staff-name";

interface PersonRowProps extends Omit<ListRowProps, "title" | "leading"> {
  staffId: string | null;
  avatarSize?: number;
}

/** A list row with a person's avatar and name. */
export function PersonRow({ staffId, avatarSize, ...rowProps }: PersonRowProps): ReactElement {
  const getStaffName = useStaffName();
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar staffId={staffId} size={avatarSize} />}
      title={getStaffName(staffId)}
    />
  );
}
