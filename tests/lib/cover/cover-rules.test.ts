import {
  findHandoverInstant,
  getCoverPermissions,
  getCoverState,
  getOfferState,
  isAwaitingViewer,
} from "@/lib/cover/cover-rules";

import { buildCoverOffer, buildCoverRequest } from "../../support/cover";

const BEFORE_SHIFT = Date.parse("2027-01-10T06:00:00Z");
const SHIFT_END = Date.parse("2027-01-12T05:00:00Z");

function buildViewer(id: string) {
  return { currentStaff: { id }, isManagerOf: () => id === "manager" };
}

test.each([
  ["open", "expired"],
  ["filled", "filled"],
] as const)("once its shift has ended, a request that is %s shows as %s", (status, expected) => {
  expect(getCoverState(buildCoverRequest({ status }), SHIFT_END)).toBe(expected);
});

test.each([
  [true, "awaiting_approval"],
  [false, "open"],
])("with an agreed offer whose isFeasible is %s, a request is %s", (isFeasible, expected) => {
  const request = buildCoverRequest({ offers: [buildCoverOffer({ isFeasible })] });

  expect(getCoverState(request, BEFORE_SHIFT)).toBe(expected);
});

test.each([
  ["proposed", ["nurse"]],
  ["agreed", ["manager"]],
  ["rejected", []],
] as const)("an offer that is %s waits for %s", (status, expected) => {
  const request = buildCoverRequest({ canTake: true, offers: [buildCoverOffer({ status })] });

  const awaitedIds = ["nurse", "colleague", "manager"].filter((id) =>
    isAwaitingViewer({ ...request, canTake: id !== "nurse" }, buildViewer(id), BEFORE_SHIFT),
  );

  expect(awaitedIds).toEqual(expected);
});

test.each([{ staffId: "manager" }, { offers: [buildCoverOffer({ staffId: "manager" })] }])(
  "a manager who is a party has nothing to approve",
  (overrides) => {
    const request = buildCoverRequest({ offers: [buildCoverOffer()], ...overrides });

    const permissions = getCoverPermissions(request, buildViewer("manager"), BEFORE_SHIFT);

    expect(permissions.offersToApprove).toEqual([]);
  },
);

test("a person cannot cancel the request that a manager made for them", () => {
  const request = buildCoverRequest({ createdBy: "manager" });

  expect(getCoverPermissions(request, buildViewer("nurse"), BEFORE_SHIFT).canCancel).toBe(false);
});

test("an offer that lost to another no longer says that it awaits approval", () => {
  const request = buildCoverRequest({ status: "filled", replacementId: "other" });

  expect(getOfferState(request, buildCoverOffer(), BEFORE_SHIFT)).toBe("closed");
});

test.each([
  ["14:00", Date.parse("2027-01-11T11:00:00Z")],
  ["02:30", Date.parse("2027-01-11T23:30:00Z")],
  ["08:00", Date.parse("2027-01-11T05:00:00Z")],
])("a handover at %s falls within the overnight shift", (time, expected) => {
  expect(Date.parse(findHandoverInstant(buildCoverRequest(), time, "Europe/Istanbul")!)).toBe(
    expected,
  );
});

test("a time outside the shift is no handover", () => {
  const request = buildCoverRequest({ endAt: "2027-01-11T13:00:00Z" });

  expect(findHandoverInstant(request, "16:00", "Europe/Istanbul")).toBeUndefined();
});
