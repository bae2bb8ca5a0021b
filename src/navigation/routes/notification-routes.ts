import { InboxScreen } from "@/screens/notifications/inbox-screen";
import { NotificationSettingsScreen } from "@/screens/notifications/notification-settings-screen";

export const notificationRoutes = {
  Notifications: { screen: InboxScreen, linking: "notifications" },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: "settings/notifications" },
};
