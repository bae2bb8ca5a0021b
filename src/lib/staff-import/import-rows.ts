import type { TFunction } from "i18next";

import type {
  StaffImportCause,
  StaffImportColumn,
  StaffImportCreatedRow,
  StaffImportPreview,
  StaffImportInvalidRow,
  StaffImportUpdatedRow,
  StaffImportValues,
} from "@/api/generated/api.schemas";
import { formatPhone } from "@/lib/staff/phone";
import { joinDetails } from "@/lib/text";

export const LISTED_OUTCOMES = ["created", "updated", "refused"] as const;
export type ListedOutcome = (typeof LISTED_OUTCOMES)[number];
export type ImportCounts = Record<`${ListedOutcome | "unchanged"}Count`, number>;
export type ImportRow = StaffImportCreatedRow | StaffImportUpdatedRow | StaffImportInvalidRow;

export function countOutcomes(preview: StaffImportPreview): ImportCounts {
  return {
    createdCount: preview.created.length,
    updatedCount: preview.updated.length,
    refusedCount: preview.refused.length,
    unchangedCount: preview.unchangedCount,
  };
}

/** The admin's choice while it has rows. Otherwise invalid rows, which need action, come first. */
export function getVisibleOutcome(
  preview: StaffImportPreview,
  selectedOutcome: ListedOutcome = "refused",
): ListedOutcome | undefined {
  return [selectedOutcome, ...LISTED_OUTCOMES].find((outcome) => preview[outcome].length > 0);
}

function formatValue(values: StaffImportValues, column: StaffImportColumn, t: TFunction): string {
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

function describeChanges(row: StaffImportUpdatedRow, t: TFunction): string[] {
  return row.changedColumns.map((column) => {
    const previousValue = formatValue(row.previousValues, column, t) || t("staffImport.emptyValue");
    return prefixColumn(column, `${previousValue} → ${formatValue(row.values, column, t)}`, t);
  });
}

function describeNewStaff(values: StaffImportValues, t: TFunction): string[] {
  const { title, department, phone, annualLeaveDays, weeklyHours } = values;
  return [
    joinDetails(title, department, formatValue(values, "roles", t)),
    joinDetails(
      formatPhone(phone),
      annualLeaveDays !== null && t("staffImport.leaveDays", { count: annualLeaveDays }),
      weeklyHours !== null && t("staffImport.weeklyHours", { hours: weeklyHours }),
    ),
  ].filter(Boolean);
}

/** The lines under a row's name: its values, its changes or the causes of its rejection. */
export function describeImportRow(row: ImportRow, t: TFunction): string[] {
  if ("causes" in row) return row.causes.map((cause) => describeCause(cause, t));
  if ("changedColumns" in row) return describeChanges(row, t);
  return describeNewStaff(row.values, t);
}
