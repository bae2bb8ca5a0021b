import type { LeaveEventKind, LeaveStatus, LeaveType } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export const LEAVE_TYPE_STYLES: Record<LeaveType, { icon: IconName; tone: Tone }> = {
  annual: { icon: "leave", tone: "success" },
  sick: { icon: "hospital", tone: "info" },
  unpaid: { icon: "pause", tone: "violet" },
  compassionate: { icon: "person", tone: "warning" },
  parental: { icon: "team", tone: "lime" },
  time_off_in_lieu: { icon: "clock", tone: "violet" },
  other: { icon: "calendar", tone: "neutral" },
};

export const LEAVE_STATUS_STYLES: Record<LeaveStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: "clock", tone: "warning" },
  approved: { icon: "check", tone: "success" },
  rejected: { icon: "close", tone: "danger" },
  withdrawn: { icon: "undo", tone: "neutral" },
  cancelled: { icon: "close", tone: "neutral" },
};

export const LEAVE_EVENT_ICONS: Record<LeaveEventKind, IconName> = {
  approved: "check",
  rejected: "close",
  cancelled: "close",
  shortened: "calendarBusy",
  sickness_refund: "hospital",
};

export const ABSENCE_STYLE = { icon: "calendarBusy", tone: "danger" } as const;
