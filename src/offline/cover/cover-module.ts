import { coverRequestsQuery } from "@/offline/cover/cover-queries";
import type { OfflineModule } from "@/offline/offline-module";

export const coverModule: OfflineModule = {
  persistedKeys: [coverRequestsQuery.queryKey],
  prefetchQueries: ({ queryClient }) => queryClient.fetchQuery(coverRequestsQuery),
};
