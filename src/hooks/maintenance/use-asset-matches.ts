import { useQuery } from "@tanstack/react-query";

import { API_LIMITS } from "@/api/generated/limits";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import {
  type AssetMatches,
  listLocalAssets,
  matchAssets,
} from "@/lib/maintenance/asset-suggestions";
import { applyPendingTicketItems } from "@/lib/maintenance/pending-ticket-edits";
import { getAssetSuggestionsQuery, ticketQueries } from "@/offline/maintenance/ticket-queries";
import { useUserSession } from "@/providers/user-session-provider";

/** The tickets on the phone answer at once and offline. The server adds older assets. */
export function useAssetMatches(departmentId: string, text: string): AssetMatches {
  const { staffId } = useUserSession();
  const pendingItems = usePendingItems();
  const search = useDebouncedValue(text.trim());
  const { data: offlineTickets = [] } = useQuery(ticketQueries.offlineSet);
  const { data: serverAssets = [] } = useQuery({
    ...getAssetSuggestionsQuery(departmentId, search),
    enabled: departmentId !== "" && search.length <= API_LIMITS.TicketCreate.asset.maxLength,
    staleTime: 0,
    placeholderData: (previousAssets, previousQuery) =>
      previousQuery?.queryKey.includes(departmentId) ? previousAssets : undefined,
  });
  const localTickets = applyPendingTicketItems(offlineTickets, pendingItems, staffId);
  return matchAssets([...listLocalAssets(localTickets, departmentId), ...serverAssets], text);
}
