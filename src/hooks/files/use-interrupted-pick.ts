import { CommonActions, useNavigation } from "@react-navigation/native";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useFocusedPath } from "@/hooks/notifications/use-focused-path";
import {
  deleteStoredPick,
  INTERRUPTED_PICK_KEY,
  type InterruptedPick,
} from "@/offline/files/interrupted-pick";
import { useUserSession } from "@/providers/user-session-provider";

export function useInterruptedPick(): InterruptedPick | null {
  const { data } = useQuery<InterruptedPick | null>({
    queryKey: INTERRUPTED_PICK_KEY,
    queryFn: skipToken,
  });
  return data ?? null;
}

/** Opens the screen that the system killed behind the camera. Its picker restores the rest. */
export function useInterruptedScreen(): void {
  const navigation = useNavigation();
  const pick = useInterruptedPick();
  const isNavigationReady = useFocusedPath() !== null;
  const session = useUserSession();
  useEffect(() => {
    if (!pick || !isNavigationReady) return;
    void deleteStoredPick(session);
    navigation.dispatch(CommonActions.navigate(pick.routeName, pick.routeParams));
  }, [navigation, session, pick, isNavigationReady]);
}
