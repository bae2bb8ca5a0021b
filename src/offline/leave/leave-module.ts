import type { LeaveChange } from "@/api/generated/api.schemas";
import { upsertRecords } from "@/lib/versions";
import { describeLeaveEntry } from "@/offline/leave/describe-leave-entry";
import { offlineLeaveQuery } from "@/offline/leave/leave-queries";
import type { OfflineModule } from "@/offline/offline-module";
import type { UserSession } from "@/offline/user-session";

/** A manager also receives their staff's changes, which the `leave` topic refetches. */
function storeLeaveChange({ queryClient, staffId }: UserSession, { request }: LeaveChange): void {
  if (request.staffId !== staffId) return;
  queryClient.setQueryData(
    offlineLeaveQuery.queryKey,
    (cached) => cached && { ...cached, requests: upsertRecords(cached.requests, [request]) },
  );
}

export const leaveModule: OfflineModule = {
  persistedKeys: [offlineLeaveQuery.queryKey],
  prefetchQueries: ({ queryClient }) => queryClient.fetchQuery(offlineLeaveQuery),
  describeEntry: describeLeaveEntry,
  subscribeToEvents(session) {
    session.socket.on("leave:update", (change: LeaveChange) => storeLeaveChange(session, change));
  },
  storeRecord(session, record) {
    if (record.recordType === "leave") storeLeaveChange(session, record);
  },
};
