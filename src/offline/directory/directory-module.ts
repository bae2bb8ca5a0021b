import { matchQuery } from "@tanstack/react-query";

import type { DirectoryUpdate, StaffRead } from "@/api/generated/api.schemas";
import { applyDirectoryUpdate } from "@/lib/directory/directory-data";
import { getFacilityJitterMs } from "@/lib/jitter";
import {
  directoryQuery,
  getCachedDirectoryData,
  subscribeToDirectory,
} from "@/offline/directory/directory-query";
import type { OfflineModule } from "@/offline/offline-module";
import { eraseStoredUser, listStoredUserIds } from "@/offline/stored-users";
import type { UserSession } from "@/offline/user-session";

/** Erases what the deactivated people among `staff` left on this phone as its earlier users. */
async function eraseDeactivatedUsers(session: UserSession, staff: StaffRead[]): Promise<void> {
  const storedIds = await listStoredUserIds();
  const deactivatedStaff = staff.filter(
    ({ id, isActive }) => !isActive && id !== session.staffId && storedIds.includes(id),
  );
  // A failed erasure is repeated after the next request.
  await Promise.allSettled(deactivatedStaff.map(({ id }) => eraseStoredUser(id, session.adapters)));
}

function subscribeToUpdates(session: UserSession): void {
  // Chosen once: the earliest of many random delays would no longer spread the requests.
  let refetchDelayMs: number | undefined;

  session.socket.on("directory:update", (update: DirectoryUpdate) => {
    const cached = getCachedDirectoryData(session);
    if (!cached) return;
    const data = applyDirectoryUpdate(cached, update);
    session.queryClient.setQueryData(directoryQuery.queryKey, data);
    session.scheduleInvalidation(["staff"]);
    const appliedStaff = update.staff.filter((staff) => data.staff.includes(staff));
    void eraseDeactivatedUsers(session, appliedStaff);
    if (data.version < update.version) {
      refetchDelayMs ??= getFacilityJitterMs(data.staff.length);
      session.scheduleInvalidation(directoryQuery.queryKey, refetchDelayMs);
    }
  });
}

// The directory holds no free text, and chat drops its own messages together with their files.
const KEPT_TOPICS: unknown[] = ["directory", "files", "chat"];

/** After a deletion's redaction, drops what no screen shows and fetches the rest again. */
function dropRedactedData(session: UserSession): void {
  session.queryClient.removeQueries({
    predicate: (query) =>
      query.getObserversCount() === 0 &&
      !KEPT_TOPICS.includes(query.queryKey[0]) &&
      !session.persister.isLocalData(query.queryKey),
  });
  session.scheduleOfflineSetRefetch();
}

export const directoryModule: OfflineModule = {
  persistedKeys: [directoryQuery.queryKey],
  subscribeToEvents(session) {
    subscribeToUpdates(session);
    const unsubscribeFromErasures = subscribeToDirectory(session, (data, previousData) => {
      if (data.facility.erasureCount !== previousData.facility.erasureCount)
        dropRedactedData(session);
    });
    const unsubscribeFromResponses = session.queryClient.getQueryCache().subscribe((event) => {
      // Only a response counts: the stored directory may predate a reactivation.
      if (event.type !== "updated" || event.action.type !== "success" || event.action.manual)
        return;
      if (!matchQuery({ queryKey: directoryQuery.queryKey }, event.query)) return;
      void eraseDeactivatedUsers(session, getCachedDirectoryData(session)?.staff ?? []);
    });
    return () => {
      unsubscribeFromErasures();
      unsubscribeFromResponses();
    };
  },
};
