import { calculateCharge, findExceededBalance } from "@/lib/leave/leave-charge";

import { buildLeaveRequest, buildLeaveSet } from "../../support/leave";

const { calendar } = buildLeaveSet();

test("leave across New Year is charged to each year", () => {
  const charge = calculateCharge({ startDate: "2027-12-30", endDate: "2028-01-02" }, calendar);

  expect(charge).toMatchObject({ startYearDays: 2, nextYearDays: 2 });
});

test("a holiday costs nothing and a half-day holiday costs half", () => {
  const dayWeights = [
    { date: "2027-10-28", weight: 0.5 },
    { date: "2027-10-29", weight: 0 },
  ];

  const charge = calculateCharge(
    { startDate: "2027-10-27", endDate: "2027-10-30" },
    { ...calendar, dayWeights },
  );

  expect(charge.startYearDays).toBe(2.5);
});

test("a charge of 0 fits a negative balance", () => {
  const { balances } = buildLeaveSet([], -2);

  expect(findExceededBalance(buildLeaveRequest({ startYearDays: 0 }), balances)).toBeUndefined();
});
