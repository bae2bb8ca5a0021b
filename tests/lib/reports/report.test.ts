import { computeRate, convertToDisplayUnit } from "@/lib/reports/report";

test.each([
  [0, 0, null],
  [0, 4, 0],
  [3, 4, 0.75],
  [5, 4, 1.25],
])("%i of %i is a rate of %p", (count, total, expectedRate) => {
  expect(computeRate({ count, total })).toBe(expectedRate);
});

test.each([
  [0, "minutes", 1],
  [2400, "minutes", 40],
  [3590, "hours", 1],
  [19_800, "hours", 5.5],
  [216_000, "days", 2.5],
])("%i seconds are shown in %s as %p", (seconds, unit, value) => {
  expect(convertToDisplayUnit(seconds)).toEqual({ unit, value });
});
