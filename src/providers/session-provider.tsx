import { hideAsync } from "expo-splash-screen";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { type StoreApi, useStore } from "zustand";

import { useRequiredContext } from "@/hooks/use-required-context";
import { useDevice } from "@/providers/device-provider";
import { loadFonts } from "@/providers/load-fonts";
import type { SessionActions, SessionState } from "@/stores/session-store";
import { acquireSession } from "@/stores/shared-session";

const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function useSessionStore(): StoreApi<SessionState> {
  return useRequiredContext(SessionContext, "SessionProvider");
}

export function useSessionState<T>(selector: (state: SessionState) => T): T {
  return useStore(useSessionStore(), selector);
}

export function useSessionActions(): SessionActions {
  return useSessionState((state) => state.actions);
}

export function SessionProvider({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl?: string }>): ReactElement | null {
  const adapters = useDevice();
  const [start, setStart] = useState<{ store?: StoreApi<SessionState>; error?: unknown }>({});

  useEffect(() => {
    const lease = acquireSession(apiUrl, adapters, "screens");
    Promise.all([lease.restoredStore, loadFonts()])
      .then(([store]) => setStart({ store }))
      .catch((error: unknown) => setStart({ error }))
      .finally(hideAsync);
    return () => void lease.release();
  }, [apiUrl, adapters]);

  if (start.error) throw start.error;
  return start.store ? <SessionContext value={start.store}>{children}</SessionContext> : null;
}
