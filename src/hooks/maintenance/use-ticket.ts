import type { QueryResult } from "@/components/ui/query-state";
import { useRecord, useRecordHistory } from "@/hooks/use-records";
import { applyPendingTicketItems } from "@/lib/maintenance/pending-ticket-edits";
import {
  appendPendingTicketEvents,
  type TicketEvent,
} from "@/lib/maintenance/pending-ticket-events";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { ticketQueries } from "@/offline/maintenance/ticket-queries";

export function useTicket(ticketId: string): QueryResult<Ticket> {
  return useRecord(ticketQueries, ticketId, applyPendingTicketItems);
}

export function useTicketEvents(ticket: Ticket): QueryResult<TicketEvent[]> {
  return useRecordHistory(ticketQueries, ticket, appendPendingTicketEvents);
}
