import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestRead } from "@/api/generated/api.schemas";
import { LeaveStatusChip } from "@/components/leave/leave-status-chip";
import { PersonRow } from "@/components/ui/person-row";
import { useFormatters } from "@/hooks/use-formatters";
import { joinDetails } from "@/lib/text";

interface StaffLeaveRowProps {
  request: LeaveRequestRead;
  onPress?: () => void;
}

/** A request in a list of several people's leave. */
export function StaffLeaveRow({ request, onPress }: StaffLeaveRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return (
    <PersonRow
      staffId={request.staffId}
      description={joinDetails(
        formatDateRange(request.startDate, request.endDate),
        t(`leave.shortTypes.${request.type}`),
      )}
      chips={<LeaveStatusChip status={request.status} />}
      trailing={null}
      onPress={onPress}
    />
  );
}
