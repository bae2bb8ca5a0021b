import { StackActions, useLinkBuilder, useNavigation } from "@react-navigation/native";

import type { NotificationTarget } from "@/device/adapters";
import { useFocusedPath } from "@/hooks/notifications/use-focused-path";
import { enqueueInboxReadMark } from "@/offline/notifications/inbox";
import { useUserSession } from "@/providers/user-session-provider";

/** Returns a function that opens a notification's record and marks its inbox entry read. */
export function useOpenNotification(): (target: Omit<NotificationTarget, "staffId">) => void {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  const focusedPath = useFocusedPath();
  const session = useUserSession();

  return ({ path, notificationId }) => {
    if (notificationId) enqueueInboxReadMark(session, notificationId);
    if (path === focusedPath) return;
    const action = buildAction(`/${path}`);
    // NAVIGATE would reuse a focused screen of the same name, with its state, for another record.
    if (action.type === "NAVIGATE" && action.payload.name !== "Tabs") {
      navigation.dispatch(StackActions.push(action.payload.name, action.payload.params));
    } else {
      navigation.dispatch(action);
    }
  };
}
