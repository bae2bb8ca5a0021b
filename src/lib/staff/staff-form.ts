import { z } from "zod";

import {
  EmploymentType,
  Role,
  type StaffProfile,
  type StaffUpdate,
} from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { pickChangedFields } from "@/lib/collections";
import { formatPhone, isPlausiblePhone } from "@/lib/staff/phone";
import { createIntegerSchema, createTextSchema, emailSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

const LIMITS = API_LIMITS.StaffUpdate;

const rolesSchema = z.array(z.enum(Role)).min(1, { error: () => i18n.t("staff.roles.required") });

const identitySchema = z.object({
  fullName: createTextSchema(LIMITS.fullName),
  email: emailSchema,
  title: createTextSchema(LIMITS.title),
  departmentId: z.string().nullable(),
});

export type IdentityValues = z.input<typeof identitySchema>;

const employmentTypeSchema = z.enum(EmploymentType).nullable();

export const inviteFormSchema = identitySchema.extend({
  employmentType: employmentTypeSchema,
  roles: rolesSchema,
});

export const rolesFormSchema = z.object({
  roles: rolesSchema,
  managedDepartmentIds: z.array(z.string()),
});

/** An empty field removes the number. */
export const phoneFormSchema = z.object({
  phone: createTextSchema(LIMITS.phone)
    .refine((phone) => phone === "" || isPlausiblePhone(phone), {
      error: () => i18n.t("staff.form.phoneInvalid"),
    })
    .transform((phone) => phone || null),
});

// Null applies the default of the employment type.
const blankAsNullSchema = z.string().transform((text) => text.trim() || null);

export const staffFormSchema = identitySchema.extend({
  ...phoneFormSchema.shape,
  annualLeaveDays: blankAsNullSchema.pipe(createIntegerSchema(LIMITS.annualLeaveDays).nullable()),
  employmentType: employmentTypeSchema,
  staffNumber: createTextSchema({ maxLength: LIMITS.staffNumber.maxLength }).transform(
    (text) => text || null,
  ),
  startDate: z.string().transform((date) => date || null),
  effectiveDate: z.string().transform((date) => date || undefined),
  weeklyHours: blankAsNullSchema.pipe(createIntegerSchema(LIMITS.weeklyHours).nullable()),
});

export type StaffFormValues = z.input<typeof staffFormSchema>;

/** The fields whose history is kept by date. */
export const DATED_FIELDS = ["departmentId", "title", "employmentType", "weeklyHours"] as const;

export function getStaffFormValues({ staff, contact, entitlement }: StaffProfile): StaffFormValues {
  return {
    fullName: staff.fullName,
    email: contact?.email ?? "",
    title: staff.title,
    departmentId: staff.departmentId,
    phone: formatPhone(contact?.phone),
    annualLeaveDays: String(entitlement?.annualLeaveDays ?? ""),
    employmentType: entitlement?.employmentType ?? null,
    staffNumber: entitlement?.staffNumber ?? "",
    startDate: entitlement?.startDate ?? "",
    effectiveDate: "",
    weeklyHours: String(entitlement?.weeklyHours ?? ""),
  };
}

export function getStaffChanges(
  { staff, contact, entitlement }: StaffProfile,
  values: StaffUpdate,
): StaffUpdate {
  const phone = formatPhone(contact?.phone) || null;
  return pickChangedFields<StaffUpdate>({ ...staff, ...contact, ...entitlement, phone }, values);
}
