/** What the app does while it is closed. A run records no activity and marks nothing read. */
import type { DeviceAdapters } from "@/device/adapters";
import { refreshNetworkState } from "@/device/network";
import { offlineLeaveQuery } from "@/offline/leave/leave-queries";
import { alertOfUnreadEntries } from "@/offline/notifications/alerts";
import { prefetchInbox } from "@/offline/notifications/inbox";
import { preferencesQuery } from "@/offline/notifications/preferences";
import { updateReminderSchedule } from "@/offline/notifications/reminders";
import { ownShiftsQuery } from "@/offline/shifts/shift-queries";
import type { UserSession } from "@/offline/user-session";
import { useConnectionStore } from "@/stores/connection-store";
import { acquireSession } from "@/stores/shared-session";

// iOS may end a run after about 30 seconds.
const RUN_TIMEOUT_MS = 25_000;

/** Resolves when no entry is pending, or sending keeps failing, or `signal` aborts. */
function sendOutbox({ outbox, sender }: UserSession, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const subscriptions = [outbox.store.subscribe(checkEnd), sender.store.subscribe(checkEnd)];

    function checkEnd(): void {
      const isPending = outbox.entries.some(({ state }) => state === "pending");
      if (isPending && !signal.aborted && !hasStalled()) return;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve();
    }

    // A stall from before this run says nothing about the present connection.
    const wasStalled = sender.store.getState().isStalled;
    const hasStalled = (): boolean => !wasStalled && sender.store.getState().isStalled;
    signal.addEventListener("abort", checkEnd);
    sender.replayOutbox();
    checkEnd();
  });
}

async function refreshInbox(session: UserSession, isLocked: () => boolean): Promise<void> {
  const { queryClient } = session;
  await queryClient.invalidateQueries({ queryKey: ["notifications"], refetchType: "none" });
  await Promise.all([prefetchInbox(session), queryClient.fetchQuery(preferencesQuery)]);
  if (session.isOpen) await alertOfUnreadEntries(session, { isLocked: isLocked() });
}

/** The shifts module derives the reminders from these two queries. */
async function refreshReminders(session: UserSession): Promise<void> {
  await Promise.allSettled([
    session.queryClient.fetchQuery({ ...ownShiftsQuery, staleTime: 0 }),
    session.queryClient.fetchQuery({ ...offlineLeaveQuery, staleTime: 0 }),
  ]);
  await updateReminderSchedule(session);
}

async function synchronizeSession(session: UserSession, isLocked: () => boolean): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), RUN_TIMEOUT_MS);
  const timeout = new Promise((resolve) => controller.signal.addEventListener("abort", resolve));
  // What fails is repeated by the next run.
  const steps = Promise.allSettled([
    sendOutbox(session, controller.signal),
    refreshInbox(session, isLocked),
    refreshReminders(session),
  ]);
  await Promise.race([steps, timeout]);
  clearTimeout(timer);
  await session.persister.flushChanges();
}

export async function runBackgroundSync(
  apiUrl: string | undefined,
  adapters: DeviceAdapters,
): Promise<void> {
  const lease = acquireSession(apiUrl, adapters, "background_task");
  try {
    const [store] = await Promise.all([lease.restoredStore, refreshNetworkState()]);
    store.getState().actions.lockIfIdle();
    const { userSession, lockReason } = store.getState();
    const canRequest =
      lockReason !== "refresh_rejected" && useConnectionStore.getState().isDeviceOnline;
    if (userSession && canRequest) {
      await synchronizeSession(userSession, () => store.getState().lockReason !== null);
    }
  } finally {
    await lease.release();
  }
}
