import { listTickets } from "@/api/generated/api";
import type { ListTicketsParams, TicketRead } from "@/api/generated/api.schemas";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useNow } from "@/hooks/use-now";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import { type RecordList, useRecordList } from "@/hooks/use-records";
import { applyPendingTicketItems } from "@/lib/maintenance/pending-ticket-edits";
import { sortTickets } from "@/lib/maintenance/sort-tickets";
import {
  buildTicketParams,
  matchesTicketFilter,
  matchesTicketSearch,
  type TicketFilter,
} from "@/lib/maintenance/ticket-filter";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { isTicketLate } from "@/lib/maintenance/ticket-times";
import { ticketQueries } from "@/offline/maintenance/ticket-queries";
import { useDirectory } from "@/providers/directory-provider";

export type TicketList = RecordList<Ticket>;

/** With `params` null the query is disabled. */
export function useTicketPages(params: ListTicketsParams | null): PagedResult<TicketRead> {
  return usePagedQuery(
    [...ticketQueries.pagesKey, params],
    params && ((cursor) => listTickets({ ...params, cursor })),
  );
}

export function useTicketList(filter: TicketFilter, search: string): TicketList {
  const directory = useDirectory();
  const now = useNow();
  const params = buildTicketParams(filter, useDebouncedValue(search), directory);
  const pages = useTicketPages(params);
  const isMatch = (ticket: Ticket): boolean =>
    matchesTicketFilter(ticket, filter, directory) &&
    matchesTicketSearch(ticket, search) &&
    (!filter.isLate || isTicketLate(ticket, now));

  return useRecordList(ticketQueries, {
    pages: params && pages,
    applyItems: applyPendingTicketItems,
    selectRecords: (tickets) => sortTickets(tickets.filter(isMatch), filter),
  });
}
