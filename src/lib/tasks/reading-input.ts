/** Converts between what a user types for a measured value and a number. */
import { z } from "zod";

import { i18n } from "@/locales/i18n";

const MAX_MAGNITUDE = 1_000_000;
const READING_PATTERN = /^[+-]?(\d+[.,]?\d{0,3}|[.,]\d{1,3})$/;
const GROUPED_THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

function getDecimalSeparator(): string {
  return i18n.t("checks.decimalSeparator");
}

export function formatReadingInput(value: number | null | undefined): string {
  return String(value ?? "").replace(".", getDecimalSeparator());
}

function findReadingError(text: string): string | undefined {
  if (!READING_PATTERN.test(text)) return i18n.t("checks.invalidNumber");
  // In Turkish "1.500" usually means 1500, so reading it as 1.5 would be wrong by a factor of 1000.
  if (GROUPED_THOUSANDS_PATTERN.test(text) && !text.includes(getDecimalSeparator()))
    return i18n.t("checks.ambiguousNumber");
  return Math.abs(parseReading(text)) > MAX_MAGNITUDE ? i18n.t("checks.numberTooLarge") : undefined;
}

function parseReading(text: string): number {
  return Number(text.replace(",", "."));
}

/** Accepts "4,5", "4.5" and "-18". An empty field gives null. */
export const optionalReadingSchema = z
  .string()
  // iOS's smart punctuation and pasted text give a dash or a typographic minus.
  .overwrite((text) => text.replace(/\s/g, "").replace(/^[−–—]/, "-"))
  .superRefine((text, context) => {
    const message = text === "" ? undefined : findReadingError(text);
    if (message) context.addIssue({ code: "custom", message });
  })
  .transform((text) => (text === "" ? null : parseReading(text)));

export const readingSchema = optionalReadingSchema.pipe(
  z.number({ error: () => i18n.t("common.validation.required") }),
);
