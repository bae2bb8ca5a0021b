import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getCoverState, isOfferPending } from "@/lib/cover/cover-rules";
import { getCoverOptionsQuery } from "@/offline/cover/cover-queries";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

function WaitingNotice({ request }: { request: CoverRequestDetail }): ReactElement | null {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const colleagues = useQuery(getCoverOptionsQuery(request)).data?.colleagues;

  if (request.inviteeId !== null) {
    const name = getStaffName(request.inviteeId);
    return <Banner icon="clock" message={t("cover.notices.invited", { name })} />;
  }
  if (!colleagues) return null;
  if (colleagues.length === 0) {
    return <Banner tone="warning" icon="error" message={t("cover.notices.nobody")} />;
  }
  return <Banner icon="clock" message={t("cover.notices.asked", { count: colleagues.length })} />;
}

/** Says why the request ended, what it waits for or asks, or why the viewer cannot help. */
export function CoverNotice({ request }: { request: CoverRequestDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff, isManagerOf } = useDirectory();
  const isOnline = useIsOnline();
  const getStaffName = useStaffName();
  const state = getCoverState(request, useNow());

  if (state === "filled") return null;
  if (state !== "open" && state !== "awaiting_approval") {
    return <Banner tone="neutral" message={t(`cover.endings.${state}`)} />;
  }
  if (!isOnline) return <Banner icon="offline" message={t("cover.notices.offline")} />;
  if (request.offers.some((offer) => isOfferPending(offer) && offer.isFeasible)) return null;
  if (request.staffId === currentStaff.id || isManagerOf(request.departmentId)) {
    return <WaitingNotice request={request} />;
  }
  if (request.ownConflict === null || request.returnShifts.length > 0) {
    const name = getStaffName(request.createdBy);
    const kind = request.inviteeId === null ? "everyone" : "you";
    return <Banner icon="swap" message={t(`cover.notices.asks.${kind}`, { name })} />;
  }
  return <Banner tone="warning" message={t(`cover.ownConflicts.${request.ownConflict}`)} />;
}
