import { roundPercent } from "@/lib/percent";

test.each([
  [199 / 200, 99.5],
  [9999 / 10_000, 99.9],
  [201 / 200, 100.5],
  [1 / 250, 0.4],
  [1 / 10_000, 0.1],
  [2 / 3, 67],
  [1, 100],
  [0, 0],
])("a ratio of %d is %d percent", (ratio, expectedPercent) => {
  expect(roundPercent(ratio)).toBe(expectedPercent);
});
