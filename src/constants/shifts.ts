import type { ShiftRole, ShiftWeekStatus } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export const SHIFT_ROLE_STYLES: Record<ShiftRole, { icon: IconName; tone: Tone }> = {
  leader: { icon: "star", tone: "lime" },
  participant: { icon: "person", tone: "neutral" },
  supervisor: { icon: "badge", tone: "violet" },
};

export const WEEK_STATUS_TONES: Record<ShiftWeekStatus, Tone> = {
  draft: "neutral",
  submitted: "info",
  published: "success",
  returned: "danger",
};
