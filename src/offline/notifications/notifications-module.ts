import { matchQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { KNOWN_ENTRIES_KEY, recordVisibleEntries } from "@/offline/notifications/alerts";
import {
  INBOX_KEY,
  prefetchInbox,
  storeReadMarks,
  unreadCountQuery,
} from "@/offline/notifications/inbox";
import {
  PREFERENCES_KEY,
  synchronizePreferences,
  UNSENT_TOGGLES_KEY,
} from "@/offline/notifications/preferences";
import { eraseReminders, updateReminderSchedule } from "@/offline/notifications/reminders";
import { maintainUnsentNotice, replaceUnsentNotice } from "@/offline/notifications/unsent-notice";
import type { OfflineModule } from "@/offline/offline-module";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

const TOKEN_KEY = "push-token";

/** The token names the installation, so the next user's registration ends this user's. */
async function registerDevice(session: UserSession): Promise<void> {
  const { secureStore, pushGateway } = session.adapters;
  let token = await secureStore.getItem(TOKEN_KEY);
  if (token === null) {
    token = randomUUID();
    await secureStore.setItem(TOKEN_KEY, token);
  }
  if (session.isOpen) await pushGateway.register(token);
}

export const notificationsModule: OfflineModule = {
  persistedKeys: [INBOX_KEY, KNOWN_ENTRIES_KEY, PREFERENCES_KEY, unreadCountQuery.queryKey],
  localDataKeys: [UNSENT_TOGGLES_KEY],
  prefetchQueries: (session) =>
    Promise.all([
      // In this order, the first push already has the phone's language and toggles.
      synchronizePreferences(session).then(() => registerDevice(session)),
      prefetchInbox(session),
    ]),
  subscribeToEvents(session) {
    const unsubscribeFromSettings = useSettingsStore.subscribe(
      ({ language, deviceType }, previous) => {
        if (deviceType !== previous.deviceType) void updateReminderSchedule(session);
        if (language !== previous.language) void synchronizePreferences(session);
      },
    );
    const unsubscribeFromCache = session.queryClient
      .getQueryCache()
      .subscribe(({ type, query }) => {
        if (type !== "updated") return;
        if (matchQuery({ queryKey: PREFERENCES_KEY }, query)) void updateReminderSchedule(session);
        if (matchQuery({ queryKey: INBOX_KEY }, query)) recordVisibleEntries(session);
      });
    const stopUnsentNotice = maintainUnsentNotice(session);
    return () => {
      stopUnsentNotice();
      unsubscribeFromSettings();
      unsubscribeFromCache();
    };
  },
  storeRecord(session, record) {
    if (record.recordType === "unread_notification_count") storeReadMarks(session, record);
  },
  async eraseDeviceData(session) {
    await eraseReminders(session);
    await replaceUnsentNotice(session, null);
    await session.adapters.pushGateway.dismissNotifications(() => true);
  },
};
