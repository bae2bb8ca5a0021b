import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useSessionState } from "@/providers/session-provider";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** A screen stays mounted under another screen, behind the lock and in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useSessionState((state) => state.lockReason !== null);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return isFocused && !isLocked && appState === "active";
}
