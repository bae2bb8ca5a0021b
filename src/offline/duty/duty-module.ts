import { dutyBoardQuery } from "@/offline/duty/duty-queries";
import type { OfflineModule } from "@/offline/offline-module";

export const dutyModule: OfflineModule = {
  persistedKeys: [dutyBoardQuery.queryKey],
  prefetchQueries: ({ queryClient }) => queryClient.fetchQuery(dutyBoardQuery),
};
