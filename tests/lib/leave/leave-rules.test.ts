import { findPeriodError, findRequestError } from "@/lib/leave/leave-rules";

import { buildLeaveRequest, buildLeaveSet } from "../../support/leave";

const FIVE_DAYS = { type: "annual", startDate: "2027-02-08", endDate: "2027-02-12" } as const;

test.each([
  ["2027-02-08", "2027-02-08", undefined],
  ["2027-02-08", "2027-02-07", "leave_end_before_start"],
  ["2025-12-31", "2026-01-02", "leave_out_of_range"],
  ["2028-12-30", "2029-01-01", "leave_out_of_range"],
  ["2027-01-01", "2028-01-01", undefined],
  ["2027-01-01", "2028-01-02", "leave_too_long"],
])("the period from %s to %s gives %s", (startDate, endDate, expectedCode) => {
  const error = findPeriodError({ startDate, endDate }, buildLeaveSet().calendar);

  expect(error?.code).toBe(expectedCode);
});

test.each([
  ["pending", "leave_overlap"],
  ["approved", "leave_overlap"],
  ["rejected", undefined],
  ["withdrawn", undefined],
  ["cancelled", undefined],
] as const)("sharing one day with %s leave gives %s", (status, expectedCode) => {
  const existing = buildLeaveRequest({ status, startDate: "2027-02-12", endDate: "2027-02-15" });

  expect(findRequestError(FIVE_DAYS, buildLeaveSet([existing]))?.code).toBe(expectedCode);
});

test("annual leave over the balance names the year and both day counts", () => {
  expect(findRequestError(FIVE_DAYS, buildLeaveSet([], 4))).toEqual({
    code: "leave_balance_exceeded",
    field: "endDate",
    params: { year: 2027, requestedDays: 5, remainingDays: 4 },
  });
});

test("annual leave may use the whole balance", () => {
  expect(findRequestError(FIVE_DAYS, buildLeaveSet([], 5))).toBeUndefined();
});

test("unpaid leave needs no balance", () => {
  expect(findRequestError({ ...FIVE_DAYS, type: "unpaid" }, buildLeaveSet([], 0))).toBeUndefined();
});
