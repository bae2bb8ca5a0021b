import type { ApprovalCounts, PendingApproval } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export type ApprovalKind = PendingApproval["kind"];

export const APPROVAL_KINDS: { kind: ApprovalKind; countField: keyof ApprovalCounts }[] = [
  { kind: "shift_week", countField: "shiftWeeks" },
  { kind: "leave_request", countField: "leaveRequests" },
  { kind: "cover_request", countField: "coverRequests" },
  { kind: "privacy_request", countField: "privacyRequests" },
];

export const APPROVAL_STYLES: Record<ApprovalKind, { icon: IconName; tone: Tone }> = {
  shift_week: { icon: "calendar", tone: "info" },
  leave_request: { icon: "leave", tone: "success" },
  cover_request: { icon: "swap", tone: "warning" },
  privacy_request: { icon: "privacy", tone: "violet" },
};
