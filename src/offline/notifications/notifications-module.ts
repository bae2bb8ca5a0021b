import { matchQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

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
  persistedKeys: [INBOX_KEY, PREFERENCES_KEY, unreadCountQuery.queryKey],
  localDataKeys: [UNSENT_TOGGLES_KEY],
  prefetchQueries: (session) =>
    Promise.all([
      // In this order, the first push already has the phone's language and toggles.
      synchronizePreferences(session).then(() => registerDevice(session)),
      prefetchInbox(session),
    ]),
  subscribeToEvents(session) {
    const unsubscribeFromSettings = useSettingsStore.subscribe(({ language }, previous) => {
      if (language !== previous.language) void synchronizePreferences(session);
    });
    const unsubscribeFromCache = session.queryClient
      .getQueryCache()
      .subscribe(({ type, query }) => {
        if (type === "updated" && matchQuery({ queryKey: PREFERENCES_KEY }, query)) {
          void updateReminderSchedule(session);
        }
      });
    return () => {
      unsubscribeFromSettings();
      unsubscribeFromCache();
    };
  },
  storeRecord(session, record) {
    if (record.recordType === "unread_notification_count") storeReadMarks(session, record);
  },
  async eraseDeviceData(session) {
    await eraseReminders(session);
    await session.adapters.pushGateway.dismissNotifications(() => true);
  },
};
