import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { CoverOfferRead, CoverRequestDetail } from "@/api/generated/api.schemas";
import { OfferExchange } from "@/components/cover/cover-offer-card";
import { CoverRequestChip } from "@/components/cover/cover-status-chip";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useCoverActions } from "@/hooks/cover/use-cover-actions";
import { useHolderText } from "@/hooks/cover/use-holder-text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useNow } from "@/hooks/use-now";
import { type CoverPermissions, getCoverPermissions } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

/** The viewer's own part in the request, or else its state. */
function ViewerChip({
  request,
  permissions,
}: {
  request: CoverRequestDetail;
  permissions: CoverPermissions;
}): ReactElement {
  const { t } = useTranslation();
  const { offersToApprove, offersToAgree, ownOffer, canDecline, canOffer, isManager } = permissions;
  if (offersToApprove.length > 0) {
    return <Chip label={t("cover.chips.toApprove")} tone="warning" icon="approval" />;
  }
  if (offersToAgree.length > 0) {
    return <Chip label={t("cover.chips.toAgree")} tone="warning" icon="swap" />;
  }
  if (ownOffer) return <Chip label={t("cover.chips.offered")} tone="info" icon="check" />;
  if (canDecline) return <Chip label={t("cover.chips.invited")} tone="lime" icon="swap" />;
  if (canOffer && !isManager) {
    const label = t(request.canTake ? "cover.chips.canTake" : "cover.chips.canSwap");
    return <Chip label={label} tone="lime" icon="swap" />;
  }
  return <CoverRequestChip request={request} />;
}

function SwapAgreement(props: {
  request: CoverRequestDetail;
  offer: CoverOfferRead;
}): ReactElement {
  const { t } = useTranslation();
  const { agreement } = useCoverActions(props.request.id);
  return (
    <>
      <OfferExchange {...props} />
      <Button
        label={t("cover.agree")}
        icon="check"
        size="small"
        isLoading={agreement.isRunning}
        onPress={() => agreement.runAction(props.offer)}
      />
    </>
  );
}

export function CoverRequestCard({ request }: { request: CoverRequestDetail }): ReactElement {
  const navigation = useNavigation();
  const directory = useDirectory();
  const { formatShift } = useShiftFormatters();
  const holderText = useHolderText(request);
  const permissions = getCoverPermissions(request, directory, useNow());
  const [swap, ...otherSwaps] = permissions.offersToAgree;

  return (
    <Card className="gap-2.5">
      <Pressable
        testID="cover-request-card"
        role="button"
        className="flex-row gap-3 active:opacity-70"
        onPress={() => navigation.navigate("CoverRequest", { requestId: request.id })}
      >
        <Avatar staffId={request.holderId ?? request.staffId} size={42} />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="strong">{formatShift(request)}</Text>
          <Text variant="caption" color="content-secondary" className="mb-1.5">
            {holderText}
          </Text>
          <ViewerChip request={request} permissions={permissions} />
        </View>
      </Pressable>
      {swap && otherSwaps.length === 0 && <SwapAgreement request={request} offer={swap} />}
    </Card>
  );
}
