import type { TicketUrgency } from "@/api/generated/api.schemas";
import { getCostTime, isHistoryFilter, type TicketFilter } from "@/lib/maintenance/ticket-filter";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

const URGENCY_RANKS: Record<TicketUrgency, number> = { critical: 0, high: 1, normal: 2, low: 3 };

function compareByUrgency(first: Ticket, second: Ticket): number {
  return (
    URGENCY_RANKS[first.urgency] - URGENCY_RANKS[second.urgency] ||
    Date.parse(first.reportedAt) - Date.parse(second.reportedAt)
  );
}

export function compareByRecency(first: Ticket, second: Ticket): number {
  return Date.parse(getCostTime(second)) - Date.parse(getCostTime(first));
}

/**
 * Unsent reports come first, so that the user notices them. The others follow in the server's
 * order: open tickets by urgency and then oldest first, a history newest first.
 */
export function sortTickets(tickets: readonly Ticket[], filter: TicketFilter): Ticket[] {
  const compareTickets = isHistoryFilter(filter) ? compareByRecency : compareByUrgency;
  return [
    ...tickets.filter(({ number }) => number === null),
    ...tickets.filter(({ number }) => number !== null).sort(compareTickets),
  ];
}
