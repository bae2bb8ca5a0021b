import type { IconName } from "@/constants/icons";
import type { ColorToken, Tone } from "@/constants/theme";
import type { DeliveryStatus } from "@/lib/chat/conversation-rules";

export const CONVERSATION_STYLES: Record<"department" | "group", { icon: IconName; tone: Tone }> = {
  department: { icon: "channel", tone: "lime" },
  group: { icon: "people", tone: "violet" },
};

export const DELIVERY_STYLES: Record<DeliveryStatus, { name: IconName; color: ColorToken }> = {
  sending: { name: "clock", color: "content-secondary" },
  failed: { name: "error", color: "danger" },
  sent: { name: "check", color: "content-secondary" },
  readBySome: { name: "checkAll", color: "content-secondary" },
  readByAll: { name: "checkAll", color: "info" },
};
