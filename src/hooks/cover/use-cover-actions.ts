import { useTranslation } from "react-i18next";

import {
  acceptCoverOffer,
  agreeToSwap,
  cancelCoverRequest,
  declineCoverRequest,
  offerCover,
  rejectCoverOffer,
  withdrawCoverOffer,
} from "@/api/generated/api";
import type { CoverHandover, CoverOfferKey, CoverOfferRead } from "@/api/generated/api.schemas";
import { type Action, useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useRefresh } from "@/hooks/use-refresh";
import { useStaffName } from "@/hooks/use-staff-name";

export interface CoverActions {
  offering: Action<[returnShiftId: string | null]>;
  withdrawal: Action<[]>;
  agreement: Action<[offer: CoverOfferRead]>;
  approval: Action<[offer: CoverOfferRead, handover?: CoverHandover]>;
  rejection: Action<[offer: CoverOfferRead]>;
  decline: Action<[]>;
  cancellation: Action<[]>;
}

function getOfferKey({ staffId, returnShift }: CoverOfferRead): CoverOfferKey {
  return { staffId, returnShiftId: returnShift?.id ?? null };
}

export function useCoverActions(requestId: string): CoverActions {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const refreshCover = useRefresh("cover");
  // A rejected write means that the request has changed, so it is refetched after a failure too.
  const refreshAfter = (write: Promise<unknown>): Promise<unknown> => write.finally(refreshCover);

  return {
    offering: useAction((returnShiftId) => refreshAfter(offerCover(requestId, { returnShiftId }))),
    withdrawal: useAction(() => refreshAfter(withdrawCoverOffer(requestId))),
    agreement: useAction((offer) => refreshAfter(agreeToSwap(requestId, getOfferKey(offer)))),
    approval: useAction((offer, handover) =>
      refreshAfter(
        acceptCoverOffer(requestId, {
          ...getOfferKey(offer),
          confirmedWarnings: offer.warnings,
          handover,
        }),
      ),
    ),
    rejection: useConfirmedAction(
      (offer: CoverOfferRead) => refreshAfter(rejectCoverOffer(requestId, getOfferKey(offer))),
      ({ staffId }) => ({
        title: t("cover.reject.title"),
        message: t("cover.reject.message", { name: getStaffName(staffId) }),
        confirmLabel: t("cover.reject.confirm"),
        isDestructive: true,
      }),
    ),
    decline: useConfirmedAction(() => refreshAfter(declineCoverRequest(requestId)), {
      title: t("cover.decline.title"),
      message: t("cover.decline.message"),
      confirmLabel: t("cover.decline.confirm"),
      isDestructive: true,
    }),
    cancellation: useConfirmedAction(() => refreshAfter(cancelCoverRequest(requestId)), {
      title: t("cover.cancel.title"),
      message: t("cover.cancel.message"),
      confirmLabel: t("cover.cancel.confirm"),
      cancelLabel: t("cover.cancel.keep"),
      isDestructive: true,
    }),
  };
}
