import { calculateTotalCost, countUnitCostDecimals } from "@/lib/maintenance/ticket-cost";

import TOTAL_CASES from "../../../test-cases/ticket-totals.json";

test.each(TOTAL_CASES)("total: $name", ({ labourCost, materials, expectedTotal }) => {
  expect(calculateTotalCost(labourCost, materials)).toBe(expectedTotal);
});

test.each([
  ["75", 2],
  ["75.5000", 2],
  ["0.0125", 4],
])("a unit cost of %s is shown with %i decimals", (unitCost, expectedCount) => {
  expect(countUnitCostDecimals(unitCost)).toBe(expectedCount);
});
