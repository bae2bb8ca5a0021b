import Big from "big.js";

import type { TicketMaterialRead } from "@/api/generated/api.schemas";

type MaterialAmounts = Pick<TicketMaterialRead, "quantity" | "unitCost">;

/** Adds exactly, then rounds half up to two decimals. */
export function sumCosts(costs: readonly (string | Big)[]): string {
  return costs.reduce<Big>((sum, cost) => sum.plus(cost), Big(0)).toFixed(2, Big.roundHalfUp);
}

/** Rounds once, on the total, as the database does. */
export function calculateTotalCost(
  labourCost: string,
  materials: readonly MaterialAmounts[],
): string {
  const lineCosts = materials.map(({ quantity, unitCost }) => Big(quantity).times(unitCost));
  return sumCosts([labourCost, ...lineCosts]);
}

/** For display only: the total adds the unrounded lines. */
export function calculateLineCost(material: MaterialAmounts): string {
  return calculateTotalCost("0", [material]);
}

/** A unit cost is shown with two decimals, or with more if they are significant. */
export function countUnitCostDecimals(unitCost: string): number {
  const [, fraction = ""] = Big(unitCost).toFixed().split(".");
  return Math.max(2, fraction.length);
}
