import type { CoverRequestDetail, CoverStatus } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";

/** The server keeps the last status of a request whose shift ended before a handover. */
export type CoverState = CoverStatus | "expired";

export interface CoverPermissions {
  canOffer: boolean;
  canWithdraw: boolean;
  canDecide: boolean;
  canCancel: boolean;
  canOpenWeek: boolean;
}

type Viewer = Pick<Directory, "isManagerOf"> & { currentStaff: { id: string } };

export function getCoverState(request: CoverRequestDetail, now: number): CoverState {
  const isUnfinished = request.status === "open" || request.status === "accepted";
  return isUnfinished && Date.parse(request.endAt) <= now ? "expired" : request.status;
}

export function isCoverPending(request: CoverRequestDetail, now: number): boolean {
  return ["open", "accepted"].includes(getCoverState(request, now));
}

export function getCoverPermissions(
  request: CoverRequestDetail,
  { currentStaff, isManagerOf }: Viewer,
  now: number,
): CoverPermissions {
  const isOpen = getCoverState(request, now) === "open";
  const isManager = isManagerOf(request.departmentId);
  const isRequester = request.staffId === currentStaff.id && request.createdBy === currentStaff.id;
  return {
    canOffer: isOpen && request.canOffer,
    canWithdraw: isOpen && request.offerStaffIds.includes(currentStaff.id),
    canDecide: isOpen && isManager,
    canCancel: isOpen && (isManager || isRequester),
    canOpenWeek: isManager,
  };
}

/** True while the request is pending and the viewer takes part in it or can act on it. */
export function isCoverRelevant(request: CoverRequestDetail, viewer: Viewer, now: number): boolean {
  const { canOffer, canWithdraw, canDecide } = getCoverPermissions(request, viewer, now);
  const isInvolved = [request.staffId, request.replacementId].includes(viewer.currentStaff.id);
  return isCoverPending(request, now) && (isInvolved || canOffer || canWithdraw || canDecide);
}
