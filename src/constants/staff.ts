import type { Role } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export const ROLE_STYLES: Record<Role, { icon: IconName; tone: Tone }> = {
  admin: { icon: "privacy", tone: "violet" },
  manager: { icon: "manager", tone: "info" },
  staff: { icon: "person", tone: "neutral" },
  technician: { icon: "maintenance", tone: "success" },
};

export const STAFF_STATUS_TONES = {
  invited: "warning",
  deactivated: "danger",
} satisfies Record<string, Tone>;

export const IMPORT_OUTCOME_STYLES = {
  created: { icon: "assignPerson", tone: "success" },
  updated: { icon: "edit", tone: "info" },
  flagged: { icon: "error", tone: "warning" },
  rejected: { icon: "cancel", tone: "danger" },
  unchanged: { icon: "check", tone: "neutral" },
} satisfies Record<string, { icon: IconName; tone: Tone }>;
