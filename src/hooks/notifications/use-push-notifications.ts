import { useEffect, useEffectEvent } from "react";

import type { Push } from "@/api/generated/api.schemas";
import { useCloseAllSheets } from "@/components/ui/sheet-stack";
import type { NotificationTarget } from "@/device/adapters";
import { useFocusedPath } from "@/hooks/notifications/use-focused-path";
import { useMarkReadOnOpen } from "@/hooks/notifications/use-mark-read-on-open";
import { useOpenNotification } from "@/hooks/notifications/use-open-notification";
import { useIsForeground } from "@/hooks/use-is-foreground";
import { i18n } from "@/locales/i18n";
import { showAlert } from "@/offline/notifications/alerts";
import { updateReminderSchedule } from "@/offline/notifications/reminders";
import { useDevice } from "@/providers/device-provider";
import { useSessionState, useSessionStore } from "@/providers/session-provider";
import { useUserSession } from "@/providers/user-session-provider";
import { useSettingsStore } from "@/stores/settings-store";

function useSystemSetup(isForeground: boolean): void {
  const session = useUserSession();
  const { pushGateway } = useDevice();
  const language = useSettingsStore((state) => state.language);

  useEffect(() => {
    const names = i18n.t("notifications.categories", { lng: language, returnObjects: true });
    // Android shows its permission dialog only once a channel exists.
    void pushGateway.defineChannels(names).then(async () => {
      if ((await pushGateway.getPermission()) === "undetermined")
        await pushGateway.requestPermission();
    });
  }, [pushGateway, language]);

  // iOS rejects reminders without the permission, which is granted outside the app.
  useEffect(() => {
    if (isForeground) void updateReminderSchedule(session);
  }, [session, isForeground]);
}

/** Shows each push, except for the record at `visiblePath`, whose notifications it dismisses. */
function useIncomingPushes(visiblePath: string | null): void {
  const session = useUserSession();
  const { pushGateway } = useDevice();
  const store = useSessionStore();
  const { socket, staffId } = session;

  const showPush = useEffectEvent((push: Push) => {
    if (push.path === visiblePath) return;
    // The idle time may have run out while the app was in the background.
    store.getState().actions.lockIfIdle();
    void showAlert(session, push, { isLocked: store.getState().lockReason !== null });
  });

  useEffect(() => {
    const listener = (push: Push): void => showPush(push);
    socket.on("push:send", listener);
    return () => void socket.off("push:send", listener);
  }, [socket]);

  useEffect(() => {
    if (visiblePath === null) return;
    // On a shared phone, this also removes what a locked previous user left.
    void pushGateway.dismissNotifications(
      (target) => target.path === visiblePath || target.staffId !== staffId,
    );
  }, [pushGateway, staffId, visiblePath]);
}

/** While `canNavigate` is false the gateway keeps the last tap, so it opens after unlocking. */
function useNotificationTaps(canNavigate: boolean): void {
  const { staffId } = useUserSession();
  const { pushGateway } = useDevice();
  const closeAllSheets = useCloseAllSheets();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((target: NotificationTarget) => {
    if (target.staffId !== staffId) return;
    closeAllSheets();
    openNotification(target);
  });

  useEffect(() => {
    if (canNavigate) return pushGateway.subscribeToTaps((target) => handleTap(target));
  }, [pushGateway, canNavigate]);
}

export function usePushNotifications(): void {
  const isLocked = useSessionState((state) => state.lockReason !== null);
  const isForeground = useIsForeground();
  const focusedPath = useFocusedPath();
  const visiblePath = isForeground && !isLocked ? focusedPath : null;

  useSystemSetup(isForeground);
  useIncomingPushes(visiblePath);
  useMarkReadOnOpen(visiblePath);
  useNotificationTaps(focusedPath !== null && !isLocked);
}
