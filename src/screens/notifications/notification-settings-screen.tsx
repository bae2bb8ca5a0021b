import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotificationCategory } from "@/api/generated/api.schemas";
import { PermissionCard } from "@/components/notifications/permission-card";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { NOTIFICATION_APPEARANCES } from "@/constants/notifications";
import { useCategoryToggles } from "@/hooks/notifications/use-category-toggles";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { disabledCategories, isMailEnabled, setEnabled } = useCategoryToggles();
  const permission = useNotificationPermission();

  return (
    <Screen title={t("notifications.settings.title")}>
      <ScrollContent>
        {permission.status !== "granted" && <PermissionCard {...permission} />}
        <Card isPadded={false}>
          {Object.values(NotificationCategory).map((category) => (
            <SwitchRow
              key={category}
              {...NOTIFICATION_APPEARANCES[category]}
              title={t(`notifications.categories.${category}`)}
              description={t(`notifications.settings.descriptions.${category}`)}
              value={!disabledCategories.includes(category)}
              onChange={(isEnabled) => setEnabled(category, isEnabled)}
            />
          ))}
        </Card>
        <Text variant="caption" color="content-secondary" className="px-1">
          {t("notifications.settings.inboxNote")}
        </Text>
        <Card isPadded={false}>
          <SwitchRow
            icon="mail"
            tone="info"
            title={t("notifications.settings.mail")}
            description={t("notifications.settings.mailDescription")}
            value={isMailEnabled}
            onChange={(isEnabled) => setEnabled("mail", isEnabled)}
          />
        </Card>
        <Text variant="caption" color="content-secondary" className="px-1">
          {t("notifications.settings.mailNote")}
        </Text>
        <Text variant="caption" color="content-secondary" className="px-1">
          {t("notifications.settings.deliveryNote")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
