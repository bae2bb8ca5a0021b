import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { CoverRequestChip } from "@/components/cover/cover-status-chip";
import { RoleChip } from "@/components/shifts/shift-chips";
import { Card, Divider } from "@/components/ui/card";
import { PersonRow } from "@/components/ui/person-row";
import { Text } from "@/components/ui/text";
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
  const { staffId, createdBy, replacementId } = request;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <CoverRequestChip request={request} />
        <RoleChip role={request.role} />
      </View>
      <View className="gap-0.5">
        <Text variant="strong">{formatShiftDay(request)}</Text>
        <Text role="heading" variant="title">
          {formatTimeRange(request)}
        </Text>
        <Text color="content-secondary">
          {joinDetails(
            formatHours(getDurationHours(request)),
            getDepartment(request.departmentId)?.name,
            request.location,
          )}
        </Text>
      </View>
      <Divider />
      <View className="-my-2">
        <PersonRow
          isPadded={false}
          staffId={staffId}
          description={joinDetails(
            t("cover.originalHolder"),
            createdBy !== staffId && t("cover.requestedBy", { name: getStaffName(createdBy) }),
          )}
        />
        {replacementId !== null && (
          <PersonRow
            isPadded={false}
            staffId={replacementId}
            description={t("cover.replacement")}
          />
        )}
      </View>
    </Card>
  );
}
