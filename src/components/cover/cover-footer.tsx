import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverOfferRead, CoverRequestDetail } from "@/api/generated/api.schemas";
import { HandoverSheet } from "@/components/cover/handover-sheet";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { StepButton } from "@/components/ui/step-button";
import { useCoverActions } from "@/hooks/cover/use-cover-actions";
import { useNow } from "@/hooks/use-now";
import { useSheet } from "@/hooks/use-sheet";
import type { CoverPermissions } from "@/lib/cover/cover-rules";

/** Agrees to a proposed swap, or approves an agreed offer. */
export function DecisionFooter({
  request,
  offer,
}: {
  request: CoverRequestDetail;
  offer: CoverOfferRead;
}): ReactElement {
  const { t } = useTranslation();
  const { agreement, approval, rejection } = useCoverActions(request.id);
  const handoverSheet = useSheet();
  const hasStarted = Date.parse(request.startAt) <= useNow();
  const approvalLabel = t(offer.returnShift ? "cover.approveSwap" : "cover.approveCover");
  const isProposed = offer.status === "proposed";

  function decideOffer(): void {
    if (isProposed) void agreement.runAction(offer);
    else if (hasStarted) handoverSheet.open();
    else void approval.runAction(offer);
  }

  return (
    <Footer>
      <Button
        variant="secondary"
        className="shrink grow"
        label={t("cover.reject.action")}
        onPress={() => rejection.runAction(offer)}
      />
      <StepButton
        label={isProposed ? t("cover.agree") : approvalLabel}
        className="shrink grow"
        isLoading={agreement.isRunning || approval.isRunning}
        onPress={decideOffer}
      />
      <HandoverSheet {...handoverSheet.props} request={request} offer={offer} />
    </Footer>
  );
}

interface ParticipantFooterProps {
  request: CoverRequestDetail;
  permissions: CoverPermissions;
  onOffer: () => void;
}

/** The main action of a viewer with no offer to decide. A manager offers from the menu. */
export function ParticipantFooter({
  request: { id, shiftId, staffId },
  permissions: { ownOffer, canOffer, canDecline, canAskAgain, isManager },
  onOffer,
}: ParticipantFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { withdrawal, decline } = useCoverActions(id);
  const isOfferShown = canOffer && (canDecline || !isManager);

  if (ownOffer) {
    return (
      <Footer>
        <StepButton
          label={t("cover.withdraw")}
          icon="undo"
          variant="secondary"
          className="flex-1"
          isLoading={withdrawal.isRunning}
          onPress={withdrawal.runAction}
        />
      </Footer>
    );
  }
  if (canAskAgain) {
    return (
      <Footer>
        <StepButton
          label={t("cover.askAgain")}
          icon="swap"
          className="flex-1"
          onPress={() =>
            navigation.dispatch(StackActions.replace("NewCoverRequest", { shiftId, staffId }))
          }
        />
      </Footer>
    );
  }
  if (!isOfferShown && !canDecline) return null;
  return (
    <Footer>
      {canDecline && (
        <StepButton
          label={t("cover.decline.action")}
          variant="secondary"
          className="flex-1"
          isLoading={decline.isRunning}
          onPress={decline.runAction}
        />
      )}
      {isOfferShown && (
        <StepButton label={t("cover.offer.action")} className="flex-1" onPress={onOffer} />
      )}
    </Footer>
  );
}
