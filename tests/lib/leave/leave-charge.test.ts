import type { LeaveDayWeight } from "@/api/generated/api.schemas";
import { calculateCharge, findExceededBalance } from "@/lib/leave/leave-charge";

import sharedCases from "../../../test-cases/leave-charges.json";
import { buildLeaveRequest, buildLeaveSet } from "../../support/leave";

const weightsByCounting: Record<string, LeaveDayWeight[]> = sharedCases.dayWeights;

test.each(sharedCases.cases)("the charge of $name", ({ counting, expected, ...period }) => {
  const calendar = { ...buildLeaveSet().calendar, dayWeights: weightsByCounting[counting] ?? [] };

  expect(calculateCharge(period, calendar)).toMatchObject(expected);
});

test("a charge of 0 fits a negative balance", () => {
  const { balances } = buildLeaveSet([], -2);

  expect(findExceededBalance(buildLeaveRequest({ startYearDays: 0 }), balances)).toBeUndefined();
});
