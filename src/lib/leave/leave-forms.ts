import { z } from "zod";

import { type LeaveOfflineSet, LeaveType } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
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
