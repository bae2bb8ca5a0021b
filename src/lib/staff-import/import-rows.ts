import type { TFunction } from "i18next";

import {
  type StaffImportCause,
  StaffImportColumn,
  type StaffImportPreview,
  type StaffImportUpdatedRow,
  type StaffImportValues,
} from "@/api/generated/api.schemas";
import type { Formatters } from "@/lib/formatters";
import type { MappingField } from "@/lib/spreadsheets/column-mapping";
import { formatPhone } from "@/lib/staff/phone";
import { joinDetails } from "@/lib/text";

export const LISTED_OUTCOMES = ["created", "updated", "flagged", "rejected"] as const;

export type ListedOutcome = (typeof LISTED_OUTCOMES)[number];
export type ImportRow = StaffImportPreview["created" | "updated" | "flagged" | "refused"][number];

interface TextContext {
  t: TFunction;
  formatters: Formatters;
  getStaffName: (staffId: string | null) => string;
}

const REQUIREMENTS: Partial<Record<StaffImportColumn, MappingField["isRequired"]>> = {
  full_name: (mapping) => !("first_name" in mapping),
  last_name: (mapping) => "first_name" in mapping && !("full_name" in mapping),
  email: true,
};

export function listMappingFields(t: TFunction): MappingField[] {
  return Object.values(StaffImportColumn).map((key) => ({
    key,
    label: t(`staffImport.columns.${key}`),
    isRequired: REQUIREMENTS[key],
  }));
}

export function listRows(preview: StaffImportPreview, outcome: ListedOutcome): ImportRow[] {
  return outcome === "rejected" ? preview.refused : preview[outcome];
}

/** A move to another department ends a person's team memberships. */
export function listMovedStaffIds(preview: StaffImportPreview): string[] {
  return preview.updated
    .filter(({ changedColumns }) => changedColumns.includes("department"))
    .map(({ staffId }) => staffId);
}

export function countOutcomes(
  preview: StaffImportPreview,
): Record<`${ListedOutcome | "unchanged"}Count`, number> {
  return {
    createdCount: preview.created.length,
    updatedCount: preview.updated.length,
    flaggedCount: preview.flagged.filter(({ isIncluded }) => !isIncluded).length,
    rejectedCount: preview.refused.length,
    unchangedCount: preview.unchangedCount,
  };
}

/** The admin's choice while it has rows. Otherwise the rows that need action come first. */
export function getVisibleOutcome(
  preview: StaffImportPreview,
  selectedOutcome?: ListedOutcome,
): ListedOutcome | undefined {
  return ([selectedOutcome, "rejected", "flagged", ...LISTED_OUTCOMES] as const).find(
    (outcome) => outcome && listRows(preview, outcome).length > 0,
  );
}

function formatValue(
  values: StaffImportValues,
  column: StaffImportColumn,
  { t, formatters }: TextContext,
): string {
  switch (column) {
    case "full_name":
    case "first_name":
    case "last_name":
      return values.fullName;
    case "phone":
      return formatPhone(values.phone);
    case "roles":
      return values.roles.map((role) => t(`common.roles.${role}`)).join(", ");
    case "annual_leave_days":
      return String(values.annualLeaveDays ?? "");
    case "weekly_hours":
      return String(values.weeklyHours ?? "");
    case "staff_number":
      return values.staffNumber ?? "";
    case "employment_type":
      return values.employmentType ? t(`staff.employment.types.${values.employmentType}`) : "";
    case "start_date":
      return values.startDate ? formatters.formatDate(values.startDate) : "";
    case "opening_leave_days":
      return values.openingLeaveDays === null
        ? ""
        : formatters.formatNumber(values.openingLeaveDays);
    default:
      return values[column] ?? "";
  }
}

function prefixColumn(column: StaffImportColumn | null, text: string, t: TFunction): string {
  return column === null ? text : `${t(`staffImport.columns.${column}`)}: ${text}`;
}

function describeCause({ code, column, params }: StaffImportCause, t: TFunction): string {
  return prefixColumn(column, t(`staffImport.causes.${code}`, { replace: params }), t);
}

function describeChanges(row: StaffImportUpdatedRow, context: TextContext): string[] {
  const { t } = context;
  return row.changedColumns.map((column) => {
    const previousValue =
      formatValue(row.previousValues, column, context) || t("staffImport.emptyValue");
    return prefixColumn(
      column,
      `${previousValue} → ${formatValue(row.values, column, context)}`,
      t,
    );
  });
}

function describeNewStaff(values: StaffImportValues, context: TextContext): string[] {
  const { t } = context;
  const { title, department, phone, annualLeaveDays, weeklyHours } = values;
  const labelledValues = (["staff_number", "start_date", "opening_leave_days"] as const).map(
    (column) => {
      const text = formatValue(values, column, context);
      return text && prefixColumn(column, text, t);
    },
  );
  return [
    joinDetails(title, department, formatValue(values, "roles", context)),
    joinDetails(
      formatPhone(phone),
      formatValue(values, "employment_type", context),
      annualLeaveDays !== null && t("staffImport.leaveDays", { count: annualLeaveDays }),
      weeklyHours !== null && t("staffImport.weeklyHours", { hours: weeklyHours }),
    ),
    joinDetails(...labelledValues),
  ].filter(Boolean);
}

/** The lines under a row's name: its values, its changes, its flag or the causes of its rejection. */
export function describeImportRow(row: ImportRow, context: TextContext): string[] {
  const { t, getStaffName } = context;
  if ("causes" in row) return row.causes.map((cause) => describeCause(cause, t));
  if ("flag" in row)
    return [t(`staffImport.flags.${row.flag}.message`, { name: getStaffName(row.staffId) })];
  if ("changedColumns" in row) return describeChanges(row, context);
  return describeNewStaff(row.values, context);
}
