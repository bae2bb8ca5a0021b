/** Converts between what a user types in an amount field and the API's decimal strings. */
import { z } from "zod";

import { i18n } from "@/locales/i18n";

interface DecimalPrecision {
  integerDigits: number;
  fractionDigits: number;
}

export const AMOUNT_PRECISIONS = {
  labourCost: { integerDigits: 8, fractionDigits: 2 },
  unitCost: { integerDigits: 8, fractionDigits: 4 },
  quantity: { integerDigits: 6, fractionDigits: 3 },
} satisfies Record<string, DecimalPrecision>;

const AMOUNT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function getDecimalSeparator(): string {
  return i18n.t("maintenance.amounts.decimalSeparator");
}

export function formatAmountInput(amount: string): string {
  return amount.replace(".", getDecimalSeparator());
}

function normalizeAmount(text: string): string {
  const [integer, fraction] = text.split(/[.,]/);
  return `${integer || "0"}${fraction ? `.${fraction}` : ""}`;
}

function findAmountError(text: string, precision: DecimalPrecision): string | undefined {
  if (text === "") return i18n.t("common.validation.required");
  if (text.startsWith("-")) return i18n.t("maintenance.amounts.negative");
  if (!AMOUNT_PATTERN.test(text)) return i18n.t("maintenance.amounts.unreadable");
  const [integer = "", fraction = ""] = text.split(/[.,]/);
  // In Turkish "1.500" usually means 1500, so reading it as 1.5 would be wrong by a factor of 1000.
  if (GROUPED_THOUSANDS_PATTERN.test(text) && !text.includes(getDecimalSeparator())) {
    return i18n.t("maintenance.amounts.ambiguous", {
      integer: integer + fraction,
      decimal: formatAmountInput(normalizeAmount(text)),
    });
  }
  if (integer.length > precision.integerDigits) return i18n.t("maintenance.amounts.tooLarge");
  if (fraction.length > precision.fractionDigits) {
    return i18n.t("maintenance.amounts.tooPrecise", { count: precision.fractionDigits });
  }
  return undefined;
}

/** Accepts "75,50" and "75.50", and outputs "75.50". */
export function createAmountSchema(precision: DecimalPrecision): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = findAmountError(text, precision);
      if (message) context.addIssue({ code: "custom", message });
    })
    .transform(normalizeAmount);
}
