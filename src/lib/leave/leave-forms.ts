import { z } from "zod";

import { type LeaveOfflineSet, LeaveType } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import type { LeavePeriod } from "@/lib/leave/leave-charge";
import { findRequestError } from "@/lib/leave/leave-rules";
import { createTextSchema, selectionSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

const periodDateSchema = z.string().min(1, { error: () => i18n.t("leave.datesRequired") });

const requestFieldsSchema = z.object({
  type: z.enum(LeaveType),
  startDate: periodDateSchema,
  endDate: periodDateSchema,
  note: createTextSchema(API_LIMITS.LeaveRequestCreate.note),
});

export function createLeaveRequestSchema(ownLeave: LeaveOfflineSet): typeof requestFieldsSchema {
  return requestFieldsSchema.superRefine((request, context) => {
    const error = request.startDate && request.endDate && findRequestError(request, ownLeave);
    if (!error) return;
    const message = i18n.t(`errors.${error.code}`, { replace: error.params });
    context.addIssue({ code: "custom", path: [error.field], message });
  });
}

export const sickLeaveSchema = z.object({
  staffId: selectionSchema,
  startDate: periodDateSchema,
  endDate: periodDateSchema,
  note: createTextSchema(API_LIMITS.SickLeaveCreate.note),
});

export const absenceSchema = z.object({
  staffId: selectionSchema,
  date: selectionSchema,
  reason: createTextSchema(API_LIMITS.AbsenceCreate.reason),
});

export const decisionSchema = z.object({
  note: createTextSchema(API_LIMITS.LeaveDecision.note),
  opensCover: z.boolean(),
});

const shorteningFieldsSchema = z.object({
  endDate: z.string(),
  note: createTextSchema(API_LIMITS.LeaveShortening.note),
});

export function createShorteningSchema(leave: LeavePeriod): typeof shorteningFieldsSchema {
  return shorteningFieldsSchema.refine(
    ({ endDate }) => leave.startDate <= endDate && endDate < leave.endDate,
    { path: ["endDate"], error: () => i18n.t("errors.leave_not_shorter") },
  );
}

/** Parses whole or half days, with a decimal comma or point. */
function createDayCountSchema({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(",", "."))
    .refine(
      (text) =>
        /^-?\d+(\.[05]0?)?$/.test(text) && Number(text) >= minimum && Number(text) <= maximum,
      { error: () => i18n.t("leave.ledger.dayCountInvalid", { minimum, maximum }) },
    )
    .transform(Number);
}

export const openingBalanceSchema = z.object({
  days: createDayCountSchema(API_LIMITS.OpeningBalanceUpdate.days),
});

export const adjustmentSchema = z.object({
  year: z.number(),
  // A phone's decimal keypad has no minus key.
  sign: z.number(),
  days: createDayCountSchema({ ...API_LIMITS.LeaveAdjustmentCreate.days, minimum: 0.5 }),
  note: createTextSchema(API_LIMITS.LeaveAdjustmentCreate.note),
});
