import { z } from "zod";

import { MaintenanceCategory, type TicketUpdate, TicketUrgency } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { AMOUNT_PRECISIONS, createAmountSchema } from "@/lib/maintenance/amount-input";
import { createTextSchema, selectionSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

export const categorySchema = selectionSchema.pipe(z.enum(MaintenanceCategory));

export const ticketFormSchema = z.object({
  asset: createTextSchema(API_LIMITS.TicketCreate.asset),
  departmentId: selectionSchema,
  category: categorySchema,
  urgency: z.enum(TicketUrgency),
  description: createTextSchema(API_LIMITS.TicketCreate.description),
  photoFileIds: z.array(z.string()),
  assetId: z.string().nullable(),
  isAssetOutOfUse: z.boolean(),
});

export type TicketFormValues = z.input<typeof ticketFormSchema>;

export type TicketDetails = Required<Omit<TicketUpdate, "assetId">>;

/** The fields that the edit form changes. */
export function pickTicketDetails(ticket: TicketDetails): TicketDetails {
  const { asset, departmentId, category, urgency, description } = ticket;
  return { asset, departmentId, category, urgency, description };
}

export const materialFormSchema = z.object({
  name: createTextSchema(API_LIMITS.TicketMaterialCreate.name),
  quantity: createAmountSchema(AMOUNT_PRECISIONS.quantity).refine(
    (quantity) => Number(quantity) !== 0,
    { error: () => i18n.t("maintenance.amounts.zeroQuantity") },
  ),
  unit: createTextSchema(API_LIMITS.TicketMaterialCreate.unit),
  unitCost: createAmountSchema(AMOUNT_PRECISIONS.unitCost),
});

export type MaterialFormValues = z.infer<typeof materialFormSchema>;

export const labourFormSchema = z.object({
  labourCost: createAmountSchema(AMOUNT_PRECISIONS.labourCost),
});

export const resolutionFormSchema = z.object({
  assetStatus: selectionSchema,
  note: createTextSchema(API_LIMITS.TicketStatusUpdate.note).min(1, {
    error: () => i18n.t("errors.resolution_required"),
  }),
});
