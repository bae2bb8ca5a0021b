import { hideAsync } from "expo-splash-screen";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { type StoreApi, useStore } from "zustand";

import { watchNetwork } from "@/device/network";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useDevice } from "@/providers/device-provider";
import { startApp } from "@/providers/start-app";
import { createSessionStore, type SessionActions, type SessionState } from "@/stores/session-store";

const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function useSessionState<T>(selector: (state: SessionState) => T): T {
  return useStore(useRequiredContext(SessionContext, "SessionProvider"), selector);
}

export function useSessionActions(): SessionActions {
  return useSessionState((state) => state.actions);
}

export function SessionProvider({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl?: string }>): ReactElement | null {
  const adapters = useDevice();
  const [store] = useState(() => createSessionStore(adapters));
  const [startResult, setStartResult] = useState<{ error?: unknown } | null>(null);

  useEffect(() => watchNetwork(), []);
  useEffect(() => {
    startApp(apiUrl, store.getState().actions)
      .then(() => setStartResult({}))
      .catch((error: unknown) => setStartResult({ error }))
      .finally(hideAsync);
    return () => void store.getState().userSession?.close();
  }, [apiUrl, store]);

  if (startResult?.error) throw startResult.error;
  return startResult && <SessionContext value={store}>{children}</SessionContext>;
}
