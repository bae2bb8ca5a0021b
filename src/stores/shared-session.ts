/**
 * One session store for the screens and the background task, which can run at the same time.
 * Two stores would hold two token managers, and reusing a refresh token revokes the session.
 */
import type { StoreApi } from "zustand";

import { apiStore } from "@/api/client";
import type { DeviceAdapters } from "@/device/adapters";
import { watchNetwork } from "@/device/network";
import { clockStore } from "@/lib/clock";
import { i18n } from "@/locales/i18n";
import { useConnectionStore } from "@/stores/connection-store";
import { useDismissalStore } from "@/stores/dismissal-store";
import { createSessionStore, type SessionState } from "@/stores/session-store";
import { useSettingsStore } from "@/stores/settings-store";

interface SharedSession {
  store: StoreApi<SessionState>;
  restoration: Promise<void>;
  holderCount: number;
  stopWatchingNetwork: () => void;
}

export interface SessionLease {
  /** Resolves once the stored account, if there is one, is open. */
  restoredStore: Promise<StoreApi<SessionState>>;
  /** The last holder's release closes the session. */
  release: () => Promise<void>;
}

const sessionsByAdapters = new WeakMap<DeviceAdapters, SharedSession>();
const closingsByAdapters = new WeakMap<DeviceAdapters, Promise<void>>();

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

function openSharedSession(apiUrl: string | undefined, adapters: DeviceAdapters): SharedSession {
  const store = createSessionStore(adapters);

  async function restoreSession(): Promise<void> {
    await Promise.all([
      closingsByAdapters.get(adapters),
      ...[useSettingsStore, useDismissalStore, clockStore].map(({ persist }) =>
        persist.rehydrate(),
      ),
    ]);
    const baseUrl = apiUrl ?? useSettingsStore.getState().serverUrl ?? "";
    apiStore.setState({ baseUrl, isBaseUrlFixed: apiUrl !== undefined });
    if (baseUrl) await store.getState().actions.restoreSession();
  }

  return {
    store,
    holderCount: 0,
    stopWatchingNetwork: watchNetwork(),
    restoration: restoreSession(),
  };
}

async function closeSharedSession(shared: SharedSession): Promise<void> {
  shared.stopWatchingNetwork();
  if (!shared.store.getState().userSession) await shared.restoration;
  const { userSession } = shared.store.getState();
  await userSession?.close();
  // The next store must read the tokens that a running refresh saves.
  await userSession?.tokenManager.waitForRefresh();
}

/** Without screens there is no socket, whose connect would fetch the whole offline set. */
export function acquireSession(
  apiUrl: string | undefined,
  adapters: DeviceAdapters,
  holder: "screens" | "background_task",
): SessionLease {
  const existing = sessionsByAdapters.get(adapters);
  if (holder === "screens" || !existing) {
    useConnectionStore.setState({ isSocketEnabled: holder === "screens" });
  }
  const shared = existing ?? openSharedSession(apiUrl, adapters);
  sessionsByAdapters.set(adapters, shared);
  shared.holderCount++;

  return {
    restoredStore: shared.restoration.then(() => shared.store),
    async release() {
      if (--shared.holderCount > 0) return;
      sessionsByAdapters.delete(adapters);
      // A failed restoration is reported through `restoredStore`.
      const closing = closeSharedSession(shared).catch(() => undefined);
      closingsByAdapters.set(adapters, closing);
      await closing;
    },
  };
}
