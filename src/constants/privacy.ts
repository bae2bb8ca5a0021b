import type { PrivacyRequestKind, PrivacyRequestStatus } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export const PRIVACY_KIND_STYLES: Record<PrivacyRequestKind, { icon: IconName; tone: Tone }> = {
  data: { icon: "download", tone: "info" },
  deletion: { icon: "personOff", tone: "danger" },
};

export const PRIVACY_STATUS_TONES: Record<PrivacyRequestStatus, Tone> = {
  pending: "warning",
  completed: "success",
  withdrawn: "neutral",
};
