import type { MaintenanceOccurrence } from "@/api/generated/api.schemas";
import { isTicketOpen } from "@/lib/maintenance/ticket-rules";

export const OCCURRENCE_STATES = ["planned", "open", "done"] as const;

export type OccurrenceState = (typeof OCCURRENCE_STATES)[number];

export function getOccurrenceState({ ticket }: MaintenanceOccurrence): OccurrenceState {
  if (!ticket) return "planned";
  return isTicketOpen(ticket) ? "open" : "done";
}
