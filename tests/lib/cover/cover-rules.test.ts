import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { getCoverPermissions, getCoverState, isCoverRelevant } from "@/lib/cover/cover-rules";

import { buildTestDirectory } from "../../support/directory";

const DURING_SHIFT = Date.parse("2027-01-11T06:00:00Z");
const SHIFT_END = Date.parse("2027-01-11T13:00:00Z");

function buildRequest(overrides: Partial<CoverRequestDetail> = {}): CoverRequestDetail {
  return {
    id: "request",
    departmentId: "department",
    weekId: "week",
    shiftId: "shift",
    staffId: "nurse",
    role: "participant",
    startAt: "2027-01-11T05:00:00Z",
    endAt: "2027-01-11T13:00:00Z",
    location: "",
    status: "open",
    offerStaffIds: [],
    replacementId: null,
    createdBy: "nurse",
    createdAt: "2027-01-10T05:00:00Z",
    canOffer: false,
    ownConflict: null,
    ...overrides,
  };
}

test.each([
  ["open", "expired"],
  ["accepted", "expired"],
  ["filled", "filled"],
  ["cancelled", "cancelled"],
] as const)("when its shift ends, status %s is shown as %s", (status, expectedState) => {
  expect(getCoverState(buildRequest({ status }), SHIFT_END)).toBe(expectedState);
});

test.each([
  ["nurse", "nurse", true],
  ["nurse", "manager", false],
  ["colleague", "nurse", false],
  ["manager", "nurse", true],
])("viewer %s, request created by %s: canCancel is %s", (viewerId, createdBy, expected) => {
  const viewer = buildTestDirectory(viewerId);

  const { canCancel } = getCoverPermissions(buildRequest({ createdBy }), viewer, DURING_SHIFT);

  expect(canCancel).toBe(expected);
});

test("a cached request takes no offer after its shift has ended", () => {
  const viewer = buildTestDirectory("colleague");

  const { canOffer } = getCoverPermissions(buildRequest({ canOffer: true }), viewer, SHIFT_END);

  expect(canOffer).toBe(false);
});

test.each<[string, Partial<CoverRequestDetail>, boolean]>([
  ["nurse", {}, true],
  ["manager", {}, true],
  ["colleague", { canOffer: true }, true],
  ["colleague", { offerStaffIds: ["colleague"] }, true],
  ["colleague", { ownConflict: "leave" }, false],
  ["colleague", { status: "accepted", replacementId: "colleague" }, true],
  ["manager", { status: "accepted", replacementId: "colleague" }, false],
  ["nurse", { status: "filled", replacementId: "colleague" }, false],
])("viewer %s, request %j: relevance is %s", (viewerId, overrides, expected) => {
  const viewer = buildTestDirectory(viewerId);

  expect(isCoverRelevant(buildRequest(overrides), viewer, DURING_SHIFT)).toBe(expected);
});
