import { InvitesScreen } from "@/screens/invites/invites-screen";
import { InboxScreen } from "@/screens/notifications/inbox-screen";
import { NotificationSettingsScreen } from "@/screens/notifications/notification-settings-screen";

export const notificationRoutes = {
  Invites: { screen: InvitesScreen, linking: "invites" },
  Notifications: { screen: InboxScreen, linking: "notifications" },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: "settings/notifications" },
};
