import type { TicketChange } from "@/api/generated/api.schemas";
import { getAssetRecordKey, offlineAssetsQuery } from "@/offline/assets/asset-queries";
import type { OfflineModule } from "@/offline/offline-module";

export const assetsModule: OfflineModule = {
  persistedKeys: [offlineAssetsQuery.queryKey],
  prefetchQueries: ({ queryClient }) => queryClient.fetchQuery(offlineAssetsQuery),
  subscribeToEvents(session) {
    session.socket.on("ticket:update", ({ ticket }: TicketChange) => {
      if (ticket.assetId) session.scheduleInvalidation(getAssetRecordKey(ticket.assetId));
    });
  },
};
