import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { CoverRequestChip } from "@/components/cover/cover-status-chip";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getCoverPermissions } from "@/lib/cover/cover-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** A colleague sees their own part in an open request; everyone else sees its state. */
function ViewerChip({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const { canOffer, canWithdraw, canDecide } = getCoverPermissions(
    request,
    useDirectory(),
    useNow(),
  );
  if (canWithdraw) return <Chip label={t("cover.youOffered")} tone="info" icon="check" />;
  if (canOffer && !canDecide)
    return <Chip label={t("cover.youCanOffer")} tone="lime" icon="swap" />;
  return <CoverRequestChip request={request} />;
}

export function CoverRequestCard({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment } = useDirectory();
  const { formatShift } = useShiftFormatters();
  const getStaffName = useStaffName();

  return (
    <Card
      testID="cover-request-card"
      className="gap-2.5"
      onPress={() => navigation.navigate("CoverRequest", { requestId: request.id })}
    >
      <View className="flex-row items-center gap-3">
        <Avatar staffId={request.staffId} size={42} />
        <View className="flex-1">
          <Text variant="strong">{formatShift(request)}</Text>
          <Text variant="caption" color="content-secondary" numberOfLines={1}>
            {joinDetails(getStaffName(request.staffId), getDepartment(request.departmentId)?.name)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <ViewerChip request={request} />
        <Text variant="caption" color="content-secondary" className="grow text-right">
          {request.replacementId
            ? getStaffName(request.replacementId)
            : t("cover.offerCount", { count: request.offerStaffIds.length })}
        </Text>
      </View>
    </Card>
  );
}
