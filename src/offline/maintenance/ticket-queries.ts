import {
  getTicket,
  listAssetSuggestions,
  listOfflineTickets,
  listTicketEvents,
} from "@/api/generated/api";
import type { AssetSuggestion } from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { groupBy } from "@/lib/collections";
import { defineQuery, type QueryDefinition } from "@/offline/queries";
import { defineRecordQueries } from "@/offline/record-queries";

export const ticketQueries = defineRecordQueries("tickets", {
  fetchOfflineSet: () => fetchAllPages(listOfflineTickets),
  fetchRecord: getTicket,
  async fetchEventsByRecordId(ticketIds) {
    const events = await fetchAllPages((page) => listTicketEvents({ ...page, ticketIds }));
    return groupBy(events, ({ ticketId }) => ticketId);
  },
});

export function getAssetSuggestionsQuery(
  departmentId: string,
  search: string,
): QueryDefinition<AssetSuggestion[]> {
  return defineQuery(["tickets", "asset-suggestions", departmentId, search], () =>
    listAssetSuggestions({ departmentId, search }),
  );
}
