import type { CoverOfferRead, CoverRequestDetail } from "@/api/generated/api.schemas";

export function buildCoverOffer(overrides: Partial<CoverOfferRead> = {}): CoverOfferRead {
  return {
    staffId: "colleague",
    status: "agreed",
    returnShift: null,
    returnHolderId: null,
    isFeasible: true,
    warnings: [],
    ...overrides,
  };
}

/** The nurse's 24-hour shift from 08:00 in Istanbul. */
export function buildCoverRequest(overrides: Partial<CoverRequestDetail> = {}): CoverRequestDetail {
  return {
    id: "request",
    departmentId: "department",
    weekId: "week",
    shiftId: "shift",
    staffId: "nurse",
    role: "participant",
    startAt: "2027-01-11T05:00:00Z",
    endAt: "2027-01-12T05:00:00Z",
    location: "",
    status: "open",
    inviteeId: null,
    replacementId: null,
    handoverAt: null,
    approverId: null,
    createdBy: "nurse",
    createdAt: "2027-01-10T05:00:00Z",
    holderId: "nurse",
    holderStartAt: "2027-01-11T05:00:00Z",
    isHolderUnavailable: false,
    offers: [],
    canTake: false,
    returnShifts: [],
    ownConflict: null,
    ...overrides,
  };
}
