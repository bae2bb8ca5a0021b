import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { MessageButton } from "@/components/cover/contact-buttons";
import { CoverRequestChip } from "@/components/cover/cover-status-chip";
import { RoleChip } from "@/components/shifts/shift-chips";
import { Avatar } from "@/components/ui/avatar";
import { Card, Divider } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useHolderText } from "@/hooks/cover/use-holder-text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { getDurationHours } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function CoverSummaryCard({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatShiftDay, formatTimeRange, formatHours } = useShiftFormatters();
  const getStaffName = useStaffName();
  const holderText = useHolderText(request);
  const { staffId, createdBy, holderId, approverId } = request;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <CoverRequestChip request={request} />
        {request.role !== "participant" && <RoleChip role={request.role} />}
      </View>
      <View className="gap-0.5">
        <Text variant="strong">{formatShiftDay(request)}</Text>
        <Text role="heading" variant="title">
          {formatTimeRange(request)}
        </Text>
        <Text variant="caption" color="content-secondary">
          {joinDetails(
            formatHours(getDurationHours(request)),
            getDepartment(request.departmentId)?.name,
            request.location,
          )}
        </Text>
      </View>
      <Divider />
      <View className="-my-2" aria-live="polite">
        <ListRow
          isPadded={false}
          leading={<Avatar staffId={holderId ?? staffId} size={38} />}
          title={holderText}
          trailing={<MessageButton staffId={holderId ?? staffId} />}
          description={joinDetails(
            (createdBy !== staffId || holderId !== staffId) &&
              t("cover.requestedBy", { name: getStaffName(createdBy) }),
            approverId && t("cover.approvedBy", { name: getStaffName(approverId) }),
          )}
        />
      </View>
    </Card>
  );
}
