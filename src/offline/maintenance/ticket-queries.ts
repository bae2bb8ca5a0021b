import {
  getTicket,
  listAssetSuggestions,
  listOfflineTickets,
  listTicketEvents,
} from "@/api/generated/api";
import type { AssetSuggestion, TicketEventRead, TicketRead } from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { mergeEvents } from "@/lib/versions";
import {
  defineQuery,
  defineRecordListQuery,
  defineRecordQuery,
  type QueryDefinition,
} from "@/offline/queries";

export const TICKET_EVENTS_KEY = ["tickets", "events"] as const;
export const TICKET_PAGES_KEY = ["tickets", "pages"] as const;

export const offlineTicketsQuery = defineRecordListQuery(["tickets", "offline-set"], () =>
  fetchAllPages(listOfflineTickets),
);

/** For a ticket outside the offline set. */
export function getTicketQuery(ticketId: string): QueryDefinition<TicketRead> {
  return defineRecordQuery(["tickets", "detail", ticketId], () => getTicket(ticketId));
}

export function fetchTicketEvents(ticketIds: string[]): Promise<TicketEventRead[]> {
  return fetchAllPages((page) => listTicketEvents({ ...page, ticketIds }));
}

export function getTicketEventsQuery(ticketId: string): QueryDefinition<TicketEventRead[]> {
  return defineQuery([...TICKET_EVENTS_KEY, ticketId], async ({ client, queryKey }) => {
    const events = await fetchTicketEvents([ticketId]);
    return mergeEvents(client.getQueryData<TicketEventRead[]>(queryKey), events);
  });
}

export function getAssetSuggestionsQuery(
  departmentId: string,
  search: string,
): QueryDefinition<AssetSuggestion[]> {
  return defineQuery(["tickets", "asset-suggestions", departmentId, search], () =>
    listAssetSuggestions({ departmentId, search }),
  );
}
