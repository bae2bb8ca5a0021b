import type { CoverOfferRead, CoverRequestDetail } from "@/api/generated/api.schemas";
import {
  findHandoverInstant,
  getCoverPermissions,
  getCoverState,
  getOfferState,
  isAwaitingViewer,
} from "@/lib/cover/cover-rules";

const BEFORE_SHIFT = Date.parse("2027-01-10T06:00:00Z");
const SHIFT_END = Date.parse("2027-01-12T05:00:00Z");

function buildViewer(id: string) {
  return { currentStaff: { id }, isManagerOf: () => id === "manager" };
}

function buildOffer(overrides: Partial<CoverOfferRead> = {}): CoverOfferRead {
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
function buildRequest(overrides: Partial<CoverRequestDetail> = {}): CoverRequestDetail {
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
    isHolderUnavailable: false,
    offers: [],
    canTake: false,
    returnShifts: [],
    ownConflict: null,
    ...overrides,
  };
}

test.each([
  ["open", "expired"],
  ["filled", "filled"],
] as const)("once its shift has ended, a request that is %s shows as %s", (status, expected) => {
  expect(getCoverState(buildRequest({ status }), SHIFT_END)).toBe(expected);
});

test.each([
  [true, "awaiting_approval"],
  [false, "open"],
])("with an agreed offer whose isFeasible is %s, a request is %s", (isFeasible, expected) => {
  const request = buildRequest({ offers: [buildOffer({ isFeasible })] });

  expect(getCoverState(request, BEFORE_SHIFT)).toBe(expected);
});

test.each([
  ["proposed", ["nurse"]],
  ["agreed", ["manager"]],
  ["rejected", []],
] as const)("an offer that is %s waits for %s", (status, expected) => {
  const request = buildRequest({ canTake: true, offers: [buildOffer({ status })] });

  const awaitedIds = ["nurse", "colleague", "manager"].filter((id) =>
    isAwaitingViewer({ ...request, canTake: id !== "nurse" }, buildViewer(id), BEFORE_SHIFT),
  );

  expect(awaitedIds).toEqual(expected);
});

test.each([{ staffId: "manager" }, { offers: [buildOffer({ staffId: "manager" })] }])(
  "a manager who is a party has nothing to approve",
  (overrides) => {
    const request = buildRequest({ offers: [buildOffer()], ...overrides });

    const permissions = getCoverPermissions(request, buildViewer("manager"), BEFORE_SHIFT);

    expect(permissions.offersToApprove).toEqual([]);
  },
);

test("a person cannot cancel the request that a manager made for them", () => {
  const request = buildRequest({ createdBy: "manager" });

  expect(getCoverPermissions(request, buildViewer("nurse"), BEFORE_SHIFT).canCancel).toBe(false);
});

test("an offer that lost to another no longer says that it awaits approval", () => {
  const request = buildRequest({ status: "filled", replacementId: "other" });

  expect(getOfferState(request, buildOffer(), BEFORE_SHIFT)).toBe("closed");
});

test.each([
  ["14:00", Date.parse("2027-01-11T11:00:00Z")],
  ["02:30", Date.parse("2027-01-11T23:30:00Z")],
  ["08:00", Date.parse("2027-01-11T05:00:00Z")],
])("a handover at %s falls within the overnight shift", (time, expected) => {
  expect(Date.parse(findHandoverInstant(buildRequest(), time, "Europe/Istanbul")!)).toBe(expected);
});

test("a time outside the shift is no handover", () => {
  const request = buildRequest({ endAt: "2027-01-11T13:00:00Z" });

  expect(findHandoverInstant(request, "16:00", "Europe/Istanbul")).toBeUndefined();
});
