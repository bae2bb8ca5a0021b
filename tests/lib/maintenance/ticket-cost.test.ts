import { calculateTotalCost, countUnitCostDecimals } from "@/lib/maintenance/ticket-cost";

test("the total adds labour and materials", () => {
  expect(calculateTotalCost("500", [{ quantity: "2", unitCost: "75.50" }])).toBe("651.00");
});

test("a total of 1.005 rounds half up", () => {
  expect(calculateTotalCost("0", [{ quantity: "0.5", unitCost: "2.01" }])).toBe("1.01");
});

test("lines are not rounded before they are added", () => {
  const line = { quantity: "1", unitCost: "1.005" };

  expect(calculateTotalCost("0", [line, line])).toBe("2.01");
});

test.each([
  ["75", 2],
  ["75.5000", 2],
  ["0.0125", 4],
])("a unit cost of %s is shown with %i decimals", (unitCost, expectedCount) => {
  expect(countUnitCostDecimals(unitCost)).toBe(expectedCount);
});
