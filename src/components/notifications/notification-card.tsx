import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { NotificationRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { NOTIFICATION_APPEARANCES } from "@/constants/notifications";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";

interface NotificationCardProps {
  notification: NotificationRead;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const { category, title, body, isRead, isAvailable, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_APPEARANCES[category];

  return (
    <Card testID="notification-card" className="flex-row gap-3" onPress={onPress}>
      <IconTile icon={icon} tone={isRead ? "neutral" : tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" weight={isRead ? "medium" : "bold"} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={isRead ? "content-secondary" : "content"}>
          {body}
        </Text>
        {!isAvailable && (
          <View className="mt-1 flex-row items-center gap-1.5">
            <Icon name="info" color="content-secondary" size={14} />
            <Text variant="small" weight="regular" color="content-secondary" className="flex-1">
              {t("notifications.unavailable")}
            </Text>
          </View>
        )}
        <View className="mt-1 min-h-5 flex-row items-center justify-between gap-2">
          <Text variant="small" weight="regular" color="content-secondary">
            {formatDateTime(createdAt, now)}
          </Text>
          {!isRead && (
            <View className="rounded-full bg-brand px-2 py-0.5">
              <Text variant="small" color="on-brand">
                {t("notifications.new")}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
