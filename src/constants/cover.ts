import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { CoverState } from "@/lib/cover/cover-rules";

export const COVER_STATE_STYLES: Record<CoverState, { icon: IconName; tone: Tone }> = {
  open: { icon: "swap", tone: "violet" },
  awaiting_approval: { icon: "clock", tone: "warning" },
  filled: { icon: "check", tone: "success" },
  superseded: { icon: "history", tone: "warning" },
  cancelled: { icon: "close", tone: "neutral" },
  declined: { icon: "close", tone: "neutral" },
  outdated: { icon: "history", tone: "neutral" },
  expired: { icon: "history", tone: "neutral" },
};
