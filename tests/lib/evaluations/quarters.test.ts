import { listRecentQuarters } from "@/lib/evaluations/quarters";

test.each([
  ["2027-01-01", ["2027-Q1", "2026-Q4", "2026-Q3"]],
  ["2027-12-31", ["2027-Q4", "2027-Q3", "2027-Q2"]],
])("the three quarters up to %s are %j", (localDate, expectedQuarters) => {
  expect(listRecentQuarters(localDate, 3)).toEqual(expectedQuarters);
});
