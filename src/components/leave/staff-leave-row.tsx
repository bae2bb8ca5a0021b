import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestRead } from "@/api/generated/api.schemas";
import { LeaveStatusChip } from "@/components/leave/leave-status-chip";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { joinDetails } from "@/lib/text";

interface StaffLeaveRowProps {
  request: LeaveRequestRead;
  onPress?: () => void;
}

/** A request in a list of several people's leave. */
export function StaffLeaveRow({ request, onPress }: StaffLeaveRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const getStaffName = useStaffName();
  return (
    <ListRow
      leading={<Avatar staffId={request.staffId} />}
      title={getStaffName(request.staffId)}
      description={joinDetails(
        formatDateRange(request.startDate, request.endDate),
        t(`leave.shortTypes.${request.type}`),
      )}
      trailing={<LeaveStatusChip status={request.status} />}
      onPress={onPress}
    />
  );
}
