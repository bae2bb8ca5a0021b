import { approvalsQuery } from "@/offline/approvals/approvals-query";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import type { OfflineModule } from "@/offline/offline-module";

export const approvalsModule: OfflineModule = {
  persistedKeys: [approvalsQuery.queryKey],
  async prefetchQueries(session) {
    if (getCachedDirectory(session)?.isManagerOrAdmin) {
      await session.queryClient.fetchQuery(approvalsQuery);
    } else {
      // A former manager's phone must not keep their staff's requests.
      session.queryClient.removeQueries({ queryKey: approvalsQuery.queryKey });
    }
  },
};
