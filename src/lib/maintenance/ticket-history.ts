import type { TicketStatus } from "@/api/generated/api.schemas";
import type { TicketEvent } from "@/lib/maintenance/pending-ticket-events";

/** What an event means to a reader. One event kind of the API can mean several things. */
export type HistoryEntryType =
  | Exclude<TicketEvent["kind"], "status">
  | Exclude<TicketStatus, "reported" | "assigned">
  | "planned"
  | "claim"
  | "unassign"
  | "resume"
  | "reopen";

export function findLastStatusEvent(events: readonly TicketEvent[]): TicketEvent | undefined {
  return events.filter(({ kind }) => kind === "status").at(-1);
}

function classifyStatusEvent(
  event: TicketEvent,
  history: readonly TicketEvent[],
): HistoryEntryType {
  const { status } = event.payload;
  if (status === "on_hold" || status === "resolved" || status === "closed") return status;
  const previousEvent = findLastStatusEvent(history.slice(0, history.indexOf(event)));
  if (previousEvent?.payload.status === "on_hold") return "resume";
  return previousEvent?.payload.status === "resolved" ? "reopen" : "in_progress";
}

/** `history` is the ticket's events, oldest first, and includes `event`. */
export function classifyEvent(
  event: TicketEvent,
  history: readonly TicketEvent[],
): HistoryEntryType {
  const { kind, actorId, payload } = event;
  if (kind === "status") return classifyStatusEvent(event, history);
  if (kind === "create" && actorId === null) return "planned";
  if (kind === "assign" && !payload.technicianId) return "unassign";
  if (kind === "assign" && payload.technicianId === actorId) return "claim";
  return kind;
}
