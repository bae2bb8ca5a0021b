import type { NotificationCategory } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export const NOTIFICATION_APPEARANCES: Record<
  NotificationCategory,
  { icon: IconName; tone: Tone }
> = {
  tasks: { icon: "tasks", tone: "lime" },
  shifts: { icon: "calendar", tone: "info" },
  maintenance: { icon: "maintenance", tone: "danger" },
  chat: { icon: "chat", tone: "violet" },
  leave: { icon: "leave", tone: "success" },
  approvals: { icon: "approval", tone: "warning" },
  announcements: { icon: "announcement", tone: "violet" },
  account: { icon: "badge", tone: "info" },
};
