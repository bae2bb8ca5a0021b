import type { ShiftRole, ShiftWeekStatus } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { Conflict } from "@/lib/shifts/conflicts";
import type { ChangeLine } from "@/lib/shifts/describe-change";
import type { ShiftMark } from "@/lib/shifts/week-grid";

export const SHIFT_ROLE_STYLES: Record<ShiftRole, { icon: IconName; tone: Tone }> = {
  leader: { icon: "star", tone: "lime" },
  participant: { icon: "person", tone: "neutral" },
  supervisor: { icon: "badge", tone: "violet" },
};

export const SHIFT_CHANGE_STYLES: Record<ChangeLine["kind"], { icon: IconName; tone: Tone }> = {
  added: { icon: "add", tone: "success" },
  deleted: { icon: "remove", tone: "danger" },
  edited: { icon: "edit", tone: "info" },
};

export const WEEK_STATUS_TONES: Record<ShiftWeekStatus, Tone> = {
  draft: "neutral",
  submitted: "info",
  published: "success",
  returned: "danger",
};

export const SHIFT_MARK_TONES: Record<ShiftMark["kind"], Tone> = {
  noLeader: "danger",
  deactivated: "danger",
  onLeave: "violet",
  warnings: "danger",
  needs: "warning",
};

export const CONFLICT_TONES: Record<Conflict["kind"], Tone> = {
  overlap: "danger",
  leave: "warning",
  absence: "warning",
  unavailable: "warning",
  restriction: "warning",
  day_off_request: "neutral",
  rest: "warning",
  weekly_hours: "warning",
  consecutive_days: "warning",
};
