import { getMonthGridRange } from "@/lib/plans/month-grid";

test.each([
  ["2027-02-14", "2027-02-01", "2027-02-28"],
  ["2027-01-09", "2026-12-28", "2027-01-31"],
  ["2027-05-31", "2027-04-26", "2027-06-06"],
])("the grid of %s runs from %s to %s", (localDate, fromDate, toDate) => {
  expect(getMonthGridRange(localDate)).toEqual({ fromDate, toDate });
});
