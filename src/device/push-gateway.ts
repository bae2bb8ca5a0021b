import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { registerPushDevice } from "@/api/generated/api";
import type { NotificationCategory, Push } from "@/api/generated/api.schemas";
import type { NotificationTarget, PushGateway, Reminder } from "@/device/adapters";

const UNSENT_NOTICE_ID = "unsent-fault-report";

// Without a handler, the system shows nothing while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function buildContent(
  { title, body }: Pick<Push, "title" | "body">,
  target: NotificationTarget,
): Notifications.NotificationContentInput {
  // iOS stores `data` as a property list, which has no null.
  const data = Object.fromEntries(Object.entries(target).filter(([, value]) => value !== null));
  return { title, body, sound: true, data };
}

async function scheduleReminder(
  staffId: string,
  reminder: Reminder,
  channelId: NotificationCategory,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: reminder.id,
    content: buildContent(reminder, { staffId, path: reminder.path }),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.fireAt,
      channelId,
    },
  });
}

function readTarget({ request }: Notifications.Notification): NotificationTarget | null {
  const { staffId, path, notificationId } = request.content.data ?? {};
  // Android's own group summary carries no data.
  if (typeof staffId !== "string" || typeof path !== "string") return null;
  return {
    staffId,
    path,
    notificationId: typeof notificationId === "string" ? notificationId : null,
  };
}

/** There is no push vendor: pushes arrive over the socket and become local notifications. */
export const phonePushGateway: PushGateway = {
  async register(token) {
    await registerPushDevice({ token, platform: Platform.OS === "ios" ? "ios" : "android" });
  },

  async send(staffId, push) {
    const { path, notificationId, category } = push;
    await Notifications.scheduleNotificationAsync({
      // A chat push has no inbox entry, and replaces the previous one of its conversation.
      identifier: notificationId ?? path,
      content: buildContent(push, { staffId, path, notificationId }),
      trigger: { channelId: category },
    });
  },

  async replaceReminders(staffId, reminders) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier !== UNSENT_NOTICE_ID) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    for (const reminder of reminders) await scheduleReminder(staffId, reminder, "shifts");
  },

  async replaceUnsentNotice(staffId, notice) {
    await Notifications.cancelScheduledNotificationAsync(UNSENT_NOTICE_ID);
    await Notifications.dismissNotificationAsync(UNSENT_NOTICE_ID);
    if (notice) await scheduleReminder(staffId, { ...notice, id: UNSENT_NOTICE_ID }, "maintenance");
  },

  async dismissNotifications(isMatch) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const target = readTarget(notification);
      if (target && isMatch(target)) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const target = readTarget(notification);
      if (target) listener(target);
    }

    const unreportedResponse = Notifications.getLastNotificationResponse();
    if (unreportedResponse) reportTap(unreportedResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  async defineChannels(names) {
    if (Platform.OS !== "android") return;
    for (const [category, name] of Object.entries(names)) {
      await Notifications.setNotificationChannelAsync(category, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === "granted") return "granted";
    // Android reports "denied" before the first request too, and also if the permission is
    // granted but notifications are switched off in the system settings.
    return canAskAgain && !granted ? "undetermined" : "denied";
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
};
