import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LeaveStatusChip } from "@/components/leave/leave-status-chip";
import { Card } from "@/components/ui/card";
import { PendingChip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { LEAVE_TYPE_STYLES } from "@/constants/leave";
import { useLeaveFormatters } from "@/hooks/leave/use-leave-formatters";
import type { LeaveRequest } from "@/lib/leave/pending-leave-edits";

export function LeaveRequestCard({ request }: { request: LeaveRequest }): ReactElement {
  const navigation = useNavigation();
  const { formatPeriod, formatTypeAndDays } = useLeaveFormatters();
  const isUnsent = request.hasUnsentEdit && request.status === "pending";
  return (
    <Card
      testID="leave-card"
      isPadded={false}
      onPress={() => navigation.navigate("LeaveRequest", { requestId: request.id })}
    >
      <ListRow
        {...LEAVE_TYPE_STYLES[request.type]}
        title={formatPeriod(request)}
        description={formatTypeAndDays(request)}
        trailing={
          <View className="items-end gap-1">
            {!isUnsent && <LeaveStatusChip status={request.status} />}
            {request.hasUnsentEdit && <PendingChip />}
          </View>
        }
      />
    </Card>
  );
}
