import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { CoverCandidateList } from "@/components/cover/cover-candidate-list";
import { DecisionFooter, ParticipantFooter } from "@/components/cover/cover-footer";
import { CoverNotice } from "@/components/cover/cover-notice";
import { CoverOfferCard } from "@/components/cover/cover-offer-card";
import { CoverOfferSheet } from "@/components/cover/cover-offer-sheet";
import { CoverSummaryCard } from "@/components/cover/cover-summary-card";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { useCoverActions } from "@/hooks/cover/use-cover-actions";
import { useCoverRequest } from "@/hooks/cover/use-cover-requests";
import { useNow } from "@/hooks/use-now";
import { useRefresh } from "@/hooks/use-refresh";
import { useSheet } from "@/hooks/use-sheet";
import { type CoverPermissions, getCoverPermissions, isCoverOpen } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

interface CoverMenuProps {
  request: CoverRequestDetail;
  permissions: CoverPermissions;
  onOffer: () => void;
}

function CoverMenu({ request, permissions, onOffer }: CoverMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const { cancellation, rejection, withdrawal } = useCoverActions(request.id);
  const { isManager, canOffer, canCancel, ownOffer } = permissions;
  const isOwnOpenRequest = isCoverOpen(request, useNow()) && request.staffId === currentStaff.id;
  const agreedSwap = request.offers.find(
    ({ status, returnShift }) => isOwnOpenRequest && status === "agreed" && returnShift,
  );
  const entries: (MenuAction | false | undefined)[] = [
    isManager && canOffer && { title: t("cover.offer.action"), icon: "swap", onPress: onOffer },
    isManager &&
      ownOffer && { title: t("cover.withdraw"), icon: "undo", onPress: withdrawal.runAction },
    isManager && {
      title: t("cover.openWeek"),
      icon: "calendar",
      onPress: () => navigation.navigate("ShiftWeek", { weekId: request.weekId }),
    },
    agreedSwap && {
      title: t("cover.takeBackAgreement"),
      icon: "undo",
      onPress: () => rejection.runAction(agreedSwap),
    },
    canCancel && {
      title: t("cover.cancel.action"),
      icon: "cancel",
      tone: "danger",
      onPress: cancellation.runAction,
    },
  ];
  const actions = entries.filter((entry) => !!entry);
  return actions.length > 0 ? <ActionMenu title={t("cover.title")} actions={actions} /> : null;
}

function CoverRequest({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const refreshCover = useRefresh("cover");
  const offerSheet = useSheet();
  const [chosenStaffId, setChosenStaffId] = useState<string>();
  const permissions = getCoverPermissions(request, useDirectory(), now);
  const choices = [...permissions.offersToAgree, ...permissions.offersToApprove];
  const selectedOffer = choices.find(({ staffId }) => staffId === chosenStaffId) ?? choices[0];
  const otherOffers = request.offers.filter((offer) => !choices.includes(offer));
  const viewProps = { request, permissions, onOffer: offerSheet.open };

  return (
    <Screen title={t("cover.title")} actions={<CoverMenu {...viewProps} />}>
      <ScrollContent onRefresh={refreshCover}>
        <CoverSummaryCard request={request} />
        <CoverNotice request={request} />
        {[...choices, ...otherOffers].map((offer) => (
          <CoverOfferCard
            key={offer.staffId}
            request={request}
            offer={offer}
            selection={
              choices.length > 1 && choices.includes(offer)
                ? {
                    isSelected: offer === selectedOffer,
                    onSelect: () => setChosenStaffId(offer.staffId),
                  }
                : undefined
            }
          />
        ))}
        {permissions.isManager && isCoverOpen(request, now) && request.inviteeId === null && (
          <>
            <SectionHeader title={t("cover.candidates.title")} />
            <CoverCandidateList requestId={request.id} />
          </>
        )}
      </ScrollContent>
      {selectedOffer ? (
        <DecisionFooter request={request} offer={selectedOffer} />
      ) : (
        <ParticipantFooter {...viewProps} />
      )}
      <CoverOfferSheet {...offerSheet.props} request={request} />
    </Screen>
  );
}

export function CoverRequestScreen({
  route,
}: StaticScreenProps<{ requestId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useCoverRequest(route.params.requestId);
  return (
    <QueryScreen title={t("cover.title")} query={query}>
      {(request) => <CoverRequest key={request.id} request={request} />}
    </QueryScreen>
  );
}
