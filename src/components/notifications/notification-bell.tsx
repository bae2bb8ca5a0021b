import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useInbox } from "@/hooks/notifications/use-inbox";

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount } = useInbox();
  const title = t("notifications.title");

  return (
    <IconButton
      icon="bell"
      label={
        unreadCount > 0
          ? `${title}, ${t("notifications.unreadCount", { count: unreadCount })}`
          : title
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
