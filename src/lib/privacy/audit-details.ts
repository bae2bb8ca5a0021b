import type { TFunction } from "i18next";
import { z } from "zod";

import { type AuditEventRead, PrivacyRequestKind, Role } from "@/api/generated/api.schemas";
import { addLocalDays } from "@/lib/dates/local-date";
import type { Directory } from "@/lib/directory/directory";
import type { Formatters } from "@/lib/formatters";
import { joinDetails } from "@/lib/text";
import { audit } from "@/locales/en/privacy-audit";

const FIELD_NAMES = Object.keys(audit.fields) as (keyof typeof audit.fields)[];

/** The API leaves `details` untyped, and each action sets only some of these keys. */
const detailsSchema = z
  .object({
    addedRoles: z.array(z.enum(Role)),
    removedRoles: z.array(z.enum(Role)),
    addedDepartmentIds: z.array(z.string()),
    removedDepartmentIds: z.array(z.string()),
    changedFields: z.array(z.string()),
    createdCount: z.number(),
    updatedCount: z.number(),
    refusedCount: z.number(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    weekStart: z.iso.date(),
    year: z.number(),
    month: z.number(),
    recordName: z.string(),
    teamDepartmentId: z.string(),
    kind: z.enum(PrivacyRequestKind),
  })
  .partial();

type AuditDetails = z.infer<typeof detailsSchema>;

export interface AuditTextContext extends Pick<Directory, "getDepartment"> {
  t: TFunction;
  formatters: Formatters;
}

function describePeriod(details: AuditDetails, formatters: Formatters): string | undefined {
  const { startDate, endDate, weekStart, year, month } = details;
  if (startDate && endDate) return formatters.formatDateRangeWithYear(startDate, endDate);
  if (weekStart) return formatters.formatDateRangeWithYear(weekStart, addLocalDays(weekStart, 6));
  if (!year || !month) return undefined;
  return formatters.formatDate(`${year}-${String(month).padStart(2, "0")}-01`, "MMMM yyyy");
}

function describeChanges(details: AuditDetails, { t, getDepartment }: AuditTextContext): string[] {
  const getRoleName = (role: Role): string => t(`common.roles.${role}`);
  const getDepartmentName = (id: string): string =>
    getDepartment(id)?.name ?? t("directory.deletedDepartment");
  const changedFields = FIELD_NAMES.filter((name) => details.changedFields?.includes(name));
  const changes = [
    ["addedRoles", details.addedRoles?.map(getRoleName)],
    ["removedRoles", details.removedRoles?.map(getRoleName)],
    ["addedDepartments", details.addedDepartmentIds?.map(getDepartmentName)],
    ["removedDepartments", details.removedDepartmentIds?.map(getDepartmentName)],
    ["changedFields", changedFields.map((name) => t(`privacy.audit.fields.${name}`))],
  ] as const;

  return changes.flatMap(([key, names]) =>
    names?.length ? [t(`privacy.audit.changes.${key}`, { names: names.join(", ") })] : [],
  );
}

/** Translates an event's `details` into lines of text. */
export function describeAuditDetails(
  rawDetails: AuditEventRead["details"],
  context: AuditTextContext,
): string[] {
  const { t, formatters } = context;
  const details = detailsSchema.safeParse(rawDetails).data ?? {};
  const { kind, createdCount, updatedCount = 0, refusedCount: rejectedCount = 0 } = details;
  const lines = [
    details.recordName &&
      joinDetails(details.recordName, context.getDepartment(details.teamDepartmentId)?.name),
    kind && t(`privacy.kinds.${kind}`),
    describePeriod(details, formatters),
    createdCount !== undefined &&
      t("privacy.audit.importCounts", { createdCount, updatedCount, rejectedCount }),
    ...describeChanges(details, context),
  ];
  return lines.filter((line) => typeof line === "string");
}
