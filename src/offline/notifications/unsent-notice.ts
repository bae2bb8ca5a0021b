import { AppState } from "react-native";

import type { Reminder } from "@/device/adapters";
import { createSerialQueue } from "@/lib/serial-queue";
import { i18n } from "@/locales/i18n";
import type { UserSession } from "@/offline/user-session";

// Leaves a request that is in flight the time to finish.
const NOTICE_DELAY_MS = 30_000;

const runSerially = createSerialQueue();

function hasUnsentFaultReport({ outbox }: UserSession): boolean {
  return outbox.entries.some(({ item }) => item.kind === "ticket.create");
}

function buildNotice(): Omit<Reminder, "id"> {
  return {
    fireAt: Date.now() + NOTICE_DELAY_MS,
    title: i18n.t("notifications.unsentFault.title"),
    body: i18n.t("notifications.unsentFault.body"),
    path: "outbox",
  };
}

export function replaceUnsentNotice(
  { adapters, staffId }: UserSession,
  notice: Omit<Reminder, "id"> | null,
): Promise<void> {
  // iOS rejects if the permission is denied.
  return runSerially(() => adapters.pushGateway.replaceUnsentNotice(staffId, notice)).catch(
    () => undefined,
  );
}

/** Warns a person who leaves the app with an unsent fault report, until it is sent. */
export function maintainUnsentNotice(session: UserSession): () => void {
  let isUnsent = hasUnsentFaultReport(session);

  function updateNotice(): void {
    const isNeeded = isUnsent && AppState.currentState === "background";
    void replaceUnsentNotice(session, isNeeded ? buildNotice() : null);
  }

  const appStateSubscription = AppState.addEventListener("change", () => {
    if (isUnsent) updateNotice();
  });
  const unsubscribeFromOutbox = session.outbox.store.subscribe(() => {
    if (isUnsent === hasUnsentFaultReport(session)) return;
    isUnsent = !isUnsent;
    updateNotice();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromOutbox();
  };
}
