import type { CoverOfferRead, CoverRequestDetail, CoverStatus } from "@/api/generated/api.schemas";
import { addLocalDays } from "@/lib/dates/local-date";
import { convertToInstant, getLocalDate } from "@/lib/dates/time-zone";
import type { Directory } from "@/lib/directory/directory";

/** An open request is `awaiting_approval` for those who can read an agreed offer. */
export type CoverState = CoverStatus | "awaiting_approval";

export interface CoverPermissions {
  /** The viewer's offer while it waits for an answer. */
  ownOffer: CoverOfferRead | undefined;
  /** Swaps that wait for the viewer to agree. */
  offersToAgree: CoverOfferRead[];
  offersToApprove: CoverOfferRead[];
  canOffer: boolean;
  canDecline: boolean;
  canCancel: boolean;
  canAskAgain: boolean;
  isManager: boolean;
}

type Viewer = Pick<Directory, "isManagerOf"> & { currentStaff: { id: string } };

export function isOfferPending({ status }: CoverOfferRead): boolean {
  return status === "proposed" || status === "agreed";
}

/** The server marks an ended request as expired only some minutes later. */
export function isCoverOpen({ status, endAt }: CoverRequestDetail, now: number): boolean {
  return status === "open" && Date.parse(endAt) > now;
}

export function getCoverState(request: CoverRequestDetail, now: number): CoverState {
  if (request.status !== "open") return request.status;
  if (!isCoverOpen(request, now)) return "expired";
  const hasAgreedOffer = request.offers.some(
    ({ status, isFeasible }) => status === "agreed" && isFeasible,
  );
  return hasAgreedOffer ? "awaiting_approval" : "open";
}

export function getCoverPermissions(
  request: CoverRequestDetail,
  { currentStaff: { id }, isManagerOf }: Viewer,
  now: number,
): CoverPermissions {
  const isOpen = isCoverOpen(request, now);
  const isManager = isManagerOf(request.departmentId);
  const isRequester = request.staffId === id;
  const pendingOffers = isOpen ? request.offers.filter(isOfferPending) : [];
  const ownOffer = pendingOffers.find(({ staffId }) => staffId === id);
  const otherOffers = pendingOffers.filter((offer) => offer !== ownOffer && offer.isFeasible);
  return {
    ownOffer,
    offersToAgree: otherOffers.filter(({ status }) => isRequester && status === "proposed"),
    offersToApprove: otherOffers.filter(
      ({ status }) => isManager && !isRequester && status === "agreed",
    ),
    canOffer: isOpen && !ownOffer && (request.canTake || request.returnShifts.length > 0),
    canDecline: isOpen && request.inviteeId === id,
    canCancel: isOpen && (isManager || (isRequester && request.createdBy === id)),
    canAskAgain:
      (request.status === "declined" || request.status === "outdated") &&
      (isRequester || isManager) &&
      request.holderId === request.staffId &&
      Date.parse(request.endAt) > now,
    isManager,
  };
}

/** True while the request waits for the viewer. A manager is not waited for as a colleague. */
export function isAwaitingViewer(
  request: CoverRequestDetail,
  viewer: Viewer,
  now: number,
): boolean {
  const permissions = getCoverPermissions(request, viewer, now);
  const hasAnswered = request.offers.some(({ staffId }) => staffId === viewer.currentStaff.id);
  const isAsked = permissions.canDecline || (permissions.canOffer && !permissions.isManager);
  return (
    permissions.offersToAgree.length + permissions.offersToApprove.length > 0 ||
    (isAsked && !hasAnswered)
  );
}

/** True while the request is open and the viewer takes part in it or can act on it. */
export function isCoverRelevant(request: CoverRequestDetail, viewer: Viewer, now: number): boolean {
  const { ownOffer, canOffer, isManager } = getCoverPermissions(request, viewer, now);
  const isInvolved = [request.staffId, request.inviteeId].includes(viewer.currentStaff.id);
  return isCoverOpen(request, now) && (isInvolved || !!ownOffer || canOffer || isManager);
}

/** The instant within the shift at which the wall clock shows `time`, if there is one. */
export function findHandoverInstant(
  { startAt, endAt }: Pick<CoverRequestDetail, "startAt" | "endAt">,
  time: string,
  timeZone: string,
): string | undefined {
  const startDate = getLocalDate(startAt, timeZone);
  return [startDate, addLocalDays(startDate, 1)]
    .map((date) => convertToInstant(date, time, timeZone))
    .find((instant) => {
      const milliseconds = Date.parse(instant);
      return milliseconds >= Date.parse(startAt) && milliseconds < Date.parse(endAt);
    });
}

export type OfferState = CoverOfferRead["status"] | "approved" | "closed" | "infeasible";

export function getOfferState(
  request: CoverRequestDetail,
  offer: CoverOfferRead,
  now: number,
): OfferState {
  if (offer.staffId === request.replacementId) return "approved";
  if (!isOfferPending(offer)) return offer.status;
  if (!isCoverOpen(request, now)) return "closed";
  return offer.isFeasible ? offer.status : "infeasible";
}

export function canRecordSickCall(
  staffId: string,
  { currentStaff, getStaff, isManagerOf }: Directory,
): boolean {
  const staff = getStaff(staffId);
  return !!staff?.isActive && staffId !== currentStaff.id && isManagerOf(staff.departmentId);
}
