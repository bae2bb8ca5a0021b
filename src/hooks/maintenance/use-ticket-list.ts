import { useQuery } from "@tanstack/react-query";

import { listTickets } from "@/api/generated/api";
import type { ListTicketsParams, TicketRead } from "@/api/generated/api.schemas";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import { useRefresh } from "@/hooks/use-refresh";
import { applyPendingTicketItems } from "@/lib/maintenance/pending-ticket-edits";
import { sortTickets } from "@/lib/maintenance/sort-tickets";
import {
  buildTicketParams,
  matchesTicketFilter,
  matchesTicketSearch,
  type TicketFilter,
} from "@/lib/maintenance/ticket-filter";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { upsertRecords } from "@/lib/versions";
import { offlineTicketsQuery, TICKET_PAGES_KEY } from "@/offline/maintenance/ticket-queries";
import { useDirectory } from "@/providers/directory-provider";

export interface TicketList extends PagedResult<Ticket> {
  /** True if `data` holds every matching ticket, so that it can be counted and summed. */
  isComplete: boolean;
  /** Why the list may lack tickets: the server did not answer, or cannot search all departments. */
  limitation: "offline" | "searchScope" | undefined;
}

/** With `params` null the query is disabled. */
export function useTicketPages(params: ListTicketsParams | null): PagedResult<TicketRead> {
  return usePagedQuery(
    [...TICKET_PAGES_KEY, params],
    params && ((cursor) => listTickets({ ...params, cursor })),
  );
}

export function useTicketList(filter: TicketFilter, search: string): TicketList {
  const directory = useDirectory();
  const pendingItems = usePendingItems();
  const refreshTickets = useRefresh("tickets");
  const offlineSet = useQuery(offlineTicketsQuery);
  const params = buildTicketParams(filter, useDebouncedValue(search), directory);
  const pages = useTicketPages(params);
  const source = params ? pages : offlineSet;

  const tickets = applyPendingTicketItems(
    upsertRecords(offlineSet.data, pages.data ?? []),
    pendingItems,
    directory.currentStaff.id,
  ).filter(
    (ticket) =>
      matchesTicketFilter(ticket, filter, directory) && matchesTicketSearch(ticket, search),
  );

  function getLimitation(): TicketList["limitation"] {
    if (pages.error) return tickets.length > 0 ? "offline" : undefined;
    return search && !params?.search && pages.hasNextPage ? "searchScope" : undefined;
  }

  return {
    ...pages,
    data: source.data || tickets.length > 0 ? sortTickets(tickets, filter) : undefined,
    error: source.error,
    refetch: refreshTickets,
    isComplete: source.data !== undefined && !pages.hasNextPage,
    limitation: getLimitation(),
  };
}
