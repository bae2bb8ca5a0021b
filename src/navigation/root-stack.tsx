import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { NotFoundScreen } from "@/components/ui/query-screen";
import { RootLayout } from "@/navigation/root-layout";
import { announcementRoutes } from "@/navigation/routes/announcement-routes";
import { chatRoutes, chatTab } from "@/navigation/routes/chat-routes";
import { coverRoutes } from "@/navigation/routes/cover-routes";
import { directoryRoutes } from "@/navigation/routes/directory-routes";
import { fileRoutes } from "@/navigation/routes/file-routes";
import { homeTab } from "@/navigation/routes/home-routes";
import { leaveRoutes } from "@/navigation/routes/leave-routes";
import { maintenanceRoutes, maintenanceTab } from "@/navigation/routes/maintenance-routes";
import { notificationRoutes } from "@/navigation/routes/notification-routes";
import { privacyRoutes } from "@/navigation/routes/privacy-routes";
import { reportRoutes } from "@/navigation/routes/report-routes";
import { rosteringRoutes } from "@/navigation/routes/rostering-routes";
import { shiftRoutes, shiftTab } from "@/navigation/routes/shift-routes";
import { staffRoutes } from "@/navigation/routes/staff-routes";
import { taskRoutes, taskTab } from "@/navigation/routes/task-routes";
import { overrideStackRouter } from "@/navigation/stack-router";
import { TabBar } from "@/navigation/tab-bar";
import { OutboxScreen } from "@/screens/outbox/outbox-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: { ...homeTab, ...taskTab, ...shiftTab, ...maintenanceTab, ...chatTab },
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  UNSTABLE_router: overrideStackRouter,
  screens: {
    Tabs: { screen: Tabs },
    ...announcementRoutes,
    ...chatRoutes,
    ...fileRoutes,
    ...leaveRoutes,
    ...maintenanceRoutes,
    ...notificationRoutes,
    ...directoryRoutes,
    ...privacyRoutes,
    ...reportRoutes,
    ...rosteringRoutes,
    ...coverRoutes,
    ...shiftRoutes,
    ...staffRoutes,
    ...taskRoutes,
    Settings: { screen: SettingsScreen, linking: "settings" },
    Outbox: { screen: OutboxScreen, linking: "outbox" },
    NotFound: { screen: NotFoundScreen, linking: "*" },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface RootNavigator extends RootStackType {}
}
