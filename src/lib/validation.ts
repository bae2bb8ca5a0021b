import { z } from "zod";

import { i18n } from "@/locales/i18n";

/** `limits` is an entry of the generated API_LIMITS, so the form applies the server's bounds. */
export function createTextSchema(limits: { minLength?: number; maxLength: number }): z.ZodString {
  return z
    .string()
    .trim()
    .min(limits.minLength ?? 0, { error: () => i18n.t("common.validation.required") })
    .max(limits.maxLength, {
      error: () => i18n.t("common.validation.tooLong", { count: limits.maxLength }),
    });
}

/** A required choice, which is an empty string until the user makes it. */
export const selectionSchema = z
  .string()
  .min(1, { error: () => i18n.t("common.validation.choose") });

export const emailSchema = z
  .string()
  .trim()
  // A Turkish keyboard capitalises "i" as "İ", which toLowerCase() expands to two code points.
  .overwrite((email) => email.replace(/İ/g, "i").toLowerCase())
  .regex(z.regexes.email, { error: () => i18n.t("common.validation.email") });

/** Parses the text of a numeric field. `limits` is an entry of API_LIMITS. */
export function createIntegerSchema({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum, {
      error: () => i18n.t("common.validation.integer", { minimum, maximum }),
    })
    .transform(Number);
}
