import type {
  AssetStatus,
  CalibrationResult,
  MaintenanceCategory,
  TicketStatus,
  TicketUrgency,
} from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { HistoryEntryType } from "@/lib/maintenance/ticket-history";
import type { OccurrenceState } from "@/lib/plans/plan-rules";

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_STYLES: Record<MaintenanceCategory, IconStyle> = {
  medical_device: { icon: "medicalDevice", tone: "violet" },
  electrical: { icon: "electrical", tone: "warning" },
  plumbing: { icon: "plumbing", tone: "info" },
  hvac: { icon: "hvac", tone: "success" },
  it: { icon: "computer", tone: "info" },
  building: { icon: "building", tone: "lime" },
  other: { icon: "maintenance", tone: "neutral" },
};

export const TICKET_URGENCY_TONES: Record<TicketUrgency, Tone> = {
  critical: "danger",
  high: "warning",
  normal: "info",
  low: "neutral",
};

export const TICKET_STATUS_TONES: Record<TicketStatus, Tone> = {
  reported: "violet",
  assigned: "neutral",
  in_progress: "info",
  on_hold: "warning",
  resolved: "success",
  closed: "neutral",
};

export const TICKET_EVENT_ICONS: Record<HistoryEntryType, IconName> = {
  create: "fault",
  planned: "repeat",
  edit: "edit",
  claim: "person",
  assign: "assignPerson",
  unassign: "personOff",
  in_progress: "play",
  resume: "play",
  on_hold: "pause",
  resolved: "check",
  closed: "lock",
  reopen: "undo",
  labour_cost: "money",
  material_add: "add",
  material_edit: "edit",
  material_remove: "remove",
  photo_add: "camera",
  photo_remove: "delete",
};

export const OCCURRENCE_TONES: Record<OccurrenceState, Tone> = {
  planned: "neutral",
  open: "violet",
  done: "success",
};

export const ASSET_STATUS_TONES: Record<AssetStatus, Tone> = {
  in_use: "success",
  out_of_use: "danger",
  retired: "neutral",
};

export const CALIBRATION_TONES: Record<CalibrationResult, Tone> = {
  passed: "success",
  restricted: "warning",
  failed: "danger",
};
