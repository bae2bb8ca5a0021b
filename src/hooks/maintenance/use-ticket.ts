import { useQuery } from "@tanstack/react-query";

import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { applyPendingTicketItems } from "@/lib/maintenance/pending-ticket-edits";
import {
  appendPendingTicketEvents,
  type TicketEvent,
} from "@/lib/maintenance/pending-ticket-events";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import {
  getTicketEventsQuery,
  getTicketQuery,
  offlineTicketsQuery,
} from "@/offline/maintenance/ticket-queries";
import { useUserSession } from "@/providers/user-session-provider";

/** Reads the ticket from the offline set or the outbox, and otherwise from the server. */
export function useTicket(ticketId: string): QueryResult<Ticket> {
  const { staffId } = useUserSession();
  const items = usePendingItems().filter(({ recordId }) => recordId === ticketId);
  const { data: offlineTickets = [] } = useQuery({
    ...offlineTicketsQuery,
    select: (tickets) => tickets.filter(({ id }) => id === ticketId),
  });
  const [localTicket] = applyPendingTicketItems(offlineTickets, items, staffId);
  const { data, error, refetch } = useQuery({
    ...getTicketQuery(ticketId),
    enabled: !localTicket,
    staleTime: 0,
  });

  if (localTicket) return { data: localTicket, error: null, refetch };
  return { data: data && applyPendingTicketItems([data], items, staffId)[0], error, refetch };
}

export function useTicketEvents({ id, number }: Ticket): QueryResult<TicketEvent[]> {
  const { staffId } = useUserSession();
  const items = usePendingItems().filter(({ recordId }) => recordId === id);
  const query = useQuery({ ...getTicketEventsQuery(id), enabled: number !== null, staleTime: 0 });
  const events = appendPendingTicketEvents(query.data ?? [], items, staffId);
  return {
    data: events.length > 0 ? events : undefined,
    error: query.error,
    refetch: query.refetch,
  };
}
