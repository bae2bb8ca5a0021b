import { z } from "zod";

import { AssetStatus, CalibrationResult } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { categorySchema } from "@/lib/maintenance/ticket-forms";
import { createTextSchema, selectionSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

const LIMITS = API_LIMITS.AssetCreate;

export const assetFormSchema = z.object({
  name: createTextSchema(LIMITS.name),
  assetNumber: createTextSchema(LIMITS.assetNumber),
  category: categorySchema,
  departmentId: selectionSchema,
  location: createTextSchema(LIMITS.location),
  brand: createTextSchema(LIMITS.brand),
  model: createTextSchema(LIMITS.model),
  serialNumber: createTextSchema(LIMITS.serialNumber),
  supplier: createTextSchema(LIMITS.supplier),
  warrantyEndDate: z.string().transform((date) => date || null),
  status: z.enum(AssetStatus),
  photoFileId: z.string().nullable(),
});

export type AssetFormValues = z.input<typeof assetFormSchema>;
export type AssetFormOutput = z.output<typeof assetFormSchema>;

const calibrationFieldsSchema = z.object({
  result: selectionSchema.pipe(z.enum(CalibrationResult)),
  reportNumber: createTextSchema(API_LIMITS.CalibrationCreate.reportNumber),
  calibrationDate: selectionSchema,
  validUntil: z.string(),
  certificateFileId: z.string().nullable(),
  isAssetInUse: z.boolean(),
  note: createTextSchema(API_LIMITS.TicketStatusUpdate.note),
});

/** The form is queued offline, so it checks the dates as the server will. */
export function createCalibrationSchema(today: string): typeof calibrationFieldsSchema {
  return calibrationFieldsSchema
    .refine(({ calibrationDate }) => calibrationDate <= today, {
      path: ["calibrationDate"],
      error: () => i18n.t("errors.calibration_in_future"),
    })
    .refine(
      ({ result, calibrationDate, validUntil }) =>
        result === "failed" || validUntil > calibrationDate,
      { path: ["validUntil"], error: () => i18n.t("errors.validity_too_early") },
    );
}

export type CalibrationFormOutput = z.output<typeof calibrationFieldsSchema>;
