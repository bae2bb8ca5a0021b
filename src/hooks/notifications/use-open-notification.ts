import { StackActions, useLinkBuilder, useNavigation } from "@react-navigation/native";

import type { NotificationTarget } from "@/device/adapters";
import { useFocusedPath } from "@/hooks/notifications/use-focused-path";
import { useQueueEdit } from "@/hooks/outbox/use-outbox";

/** Returns a function that opens a notification's record and marks its inbox entry read. */
export function useOpenNotification(): (target: Omit<NotificationTarget, "staffId">) => void {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  const focusedPath = useFocusedPath();
  const queueEdit = useQueueEdit();

  return ({ path, notificationId }) => {
    if (notificationId) {
      void queueEdit(
        { kind: "notification.mark_read", recordId: notificationId },
        { isImplicit: true },
      );
    }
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
