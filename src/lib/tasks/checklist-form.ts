import { z } from "zod";

import { type ChecklistItem, ChecklistItemKind } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { formatReadingInput, optionalReadingSchema } from "@/lib/tasks/reading-input";
import { createTextSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

export const MAX_ITEM_COUNT = 40;

export const checklistSchema = z.custom<ChecklistItem[]>();

export const checklistItemSchema = z
  .object({
    kind: z.enum(ChecklistItemKind),
    label: createTextSchema(API_LIMITS.ChecklistItem.label),
    unit: createTextSchema(API_LIMITS.ChecklistItem.unit),
    minimum: optionalReadingSchema,
    maximum: optionalReadingSchema,
    assetId: z.string().nullable(),
  })
  .refine(({ minimum, maximum }) => minimum === null || maximum === null || minimum <= maximum, {
    path: ["maximum"],
    error: () => i18n.t("checks.invertedRange"),
  });

export function buildItemFormValues(
  item: ChecklistItem | undefined,
): z.input<typeof checklistItemSchema> {
  return {
    kind: item?.kind ?? "tick",
    label: item?.label ?? "",
    unit: item?.unit ?? "",
    minimum: formatReadingInput(item?.minimum),
    maximum: formatReadingInput(item?.maximum),
    assetId: item?.assetId ?? null,
  };
}

/** True for the kinds whose answer can fail, and so lead to a fault report. */
export function canItemFail(kind: ChecklistItemKind): boolean {
  return kind === "pass_fail" || kind === "number";
}
