import type { AuditAction } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export const AUDIT_CATEGORIES = [
  "administration",
  "approvals",
  "messages",
  "exports",
  "privacy",
] as const;

export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

export const AUDIT_ACTIONS: Record<
  AuditAction,
  { category: AuditCategory; icon: IconName; tone: Tone }
> = {
  staff_invited: { category: "administration", icon: "assignPerson", tone: "lime" },
  staff_imported: { category: "administration", icon: "upload", tone: "lime" },
  staff_updated: { category: "administration", icon: "edit", tone: "neutral" },
  staff_deactivated: { category: "administration", icon: "personOff", tone: "danger" },
  staff_reactivated: { category: "administration", icon: "person", tone: "success" },
  roles_changed: { category: "administration", icon: "badge", tone: "warning" },
  facility_updated: { category: "administration", icon: "hospital", tone: "neutral" },
  department_created: { category: "administration", icon: "add", tone: "lime" },
  department_renamed: { category: "administration", icon: "edit", tone: "neutral" },
  department_archived: { category: "administration", icon: "archive", tone: "warning" },
  department_restored: { category: "administration", icon: "undo", tone: "success" },
  department_deleted: { category: "administration", icon: "delete", tone: "danger" },
  maintenance_access_granted: { category: "administration", icon: "maintenance", tone: "warning" },
  maintenance_access_revoked: { category: "administration", icon: "maintenance", tone: "neutral" },
  team_created: { category: "administration", icon: "add", tone: "lime" },
  team_renamed: { category: "administration", icon: "edit", tone: "neutral" },
  team_archived: { category: "administration", icon: "archive", tone: "warning" },
  team_restored: { category: "administration", icon: "undo", tone: "success" },
  team_deleted: { category: "administration", icon: "delete", tone: "danger" },
  leave_approved: { category: "approvals", icon: "leave", tone: "success" },
  leave_rejected: { category: "approvals", icon: "leave", tone: "danger" },
  leave_cancelled: { category: "approvals", icon: "leave", tone: "neutral" },
  leave_shortened: { category: "approvals", icon: "leave", tone: "warning" },
  leave_balance_adjusted: { category: "administration", icon: "leave", tone: "info" },
  worked_hours_corrected: { category: "approvals", icon: "edit", tone: "warning" },
  cover_approved: { category: "approvals", icon: "swap", tone: "success" },
  shift_week_approved: { category: "approvals", icon: "calendar", tone: "success" },
  shift_week_returned: { category: "approvals", icon: "calendar", tone: "warning" },
  announcement_published: { category: "messages", icon: "announcement", tone: "info" },
  announcement_corrected: { category: "messages", icon: "announcement", tone: "neutral" },
  announcement_withdrawn: { category: "messages", icon: "announcement", tone: "warning" },
  message_deleted: { category: "messages", icon: "delete", tone: "danger" },
  report_exported: { category: "exports", icon: "reports", tone: "info" },
  timesheet_exported: { category: "exports", icon: "spreadsheet", tone: "info" },
  personal_data_exported: { category: "exports", icon: "download", tone: "info" },
  privacy_request_created: { category: "privacy", icon: "privacy", tone: "violet" },
  privacy_request_withdrawn: { category: "privacy", icon: "privacy", tone: "neutral" },
  privacy_request_completed: { category: "privacy", icon: "privacy", tone: "success" },
};
