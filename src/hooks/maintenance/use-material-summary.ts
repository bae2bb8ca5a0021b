import type { TicketMaterialRead } from "@/api/generated/api.schemas";
import { useFormatters } from "@/hooks/use-formatters";
import { AMOUNT_PRECISIONS } from "@/lib/maintenance/amount-input";
import { countUnitCostDecimals } from "@/lib/maintenance/ticket-cost";

/** The returned function gives "2 pcs × ₺75.50", or undefined if a part of that is unknown. */
export function useMaterialSummary(): (
  material: Partial<TicketMaterialRead>,
) => string | undefined {
  const { formatNumber, formatMoney } = useFormatters();
  return ({ quantity, unit, unitCost }) => {
    if (!quantity || !unit || !unitCost) return undefined;
    const quantityText = formatNumber(quantity, AMOUNT_PRECISIONS.quantity.fractionDigits);
    return `${quantityText} ${unit} × ${formatMoney(unitCost, countUnitCostDecimals(unitCost))}`;
  };
}
