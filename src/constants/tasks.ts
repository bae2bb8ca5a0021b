import type { TaskPriority, TaskStatus } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { OccurrencePhase } from "@/lib/tasks/occurrences";

export const TASK_PRIORITY_STYLES: Record<TaskPriority, { icon: IconName; tone: Tone }> = {
  urgent: { icon: "priorityUrgent", tone: "danger" },
  high: { icon: "priorityHigh", tone: "warning" },
  normal: { icon: "priorityNormal", tone: "info" },
  low: { icon: "chevronDown", tone: "neutral" },
};

export const TASK_STATUS_STYLES: Record<TaskStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: "tasks", tone: "neutral" },
  in_progress: { icon: "play", tone: "info" },
  blocked: { icon: "block", tone: "danger" },
  done: { icon: "check", tone: "success" },
  cancelled: { icon: "close", tone: "neutral" },
};

export const OCCURRENCE_PHASE_TONES: Record<OccurrencePhase, Tone> = {
  upcoming: "neutral",
  open: "neutral",
  missed: "danger",
  done: "success",
  cancelled: "neutral",
};
