import { useIsFocused } from "@react-navigation/native";

import { useIsForeground } from "@/hooks/use-is-foreground";
import { useSessionState } from "@/providers/session-provider";

/** A screen stays mounted under another screen, behind the lock and in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useSessionState((state) => state.lockReason !== null);
  const isForeground = useIsForeground();
  return isFocused && !isLocked && isForeground;
}
