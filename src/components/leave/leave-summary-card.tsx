import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LeaveStatusChip } from "@/components/leave/leave-status-chip";
import { StaffSummaryRow } from "@/components/staff/staff-summary-row";
import { Card, Divider } from "@/components/ui/card";
import { PendingChip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { LEAVE_TYPE_STYLES } from "@/constants/leave";
import { useLeaveFormatters } from "@/hooks/leave/use-leave-formatters";
import type { LeaveRequest } from "@/lib/leave/pending-leave-edits";

export function LeaveSummaryCard({ request }: { request: LeaveRequest }): ReactElement {
  const navigation = useNavigation();
  const { formatPeriod, formatTypeAndDays } = useLeaveFormatters();
  const { staffId } = request;

  return (
    <Card isPadded={false}>
      <View className="gap-3 px-4 pb-1 pt-3">
        <View className="flex-row flex-wrap gap-2">
          <LeaveStatusChip status={request.status} />
          {request.hasUnsentEdit && <PendingChip />}
        </View>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {formatPeriod(request)}
            </Text>
            <Text color="content-secondary">{formatTypeAndDays(request)}</Text>
          </View>
          <IconTile {...LEAVE_TYPE_STYLES[request.type]} size={48} />
        </View>
        <Divider />
      </View>
      <StaffSummaryRow
        staffId={staffId}
        onPress={() => navigation.navigate("StaffLeave", { staffId })}
      />
    </Card>
  );
}
