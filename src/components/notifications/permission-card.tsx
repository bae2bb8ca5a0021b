import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { NotificationPermission } from "@/hooks/notifications/use-notification-permission";

/** Shown while the phone blocks the app's notifications. */
export function PermissionCard({
  status,
  requestPermission,
}: NotificationPermission): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 pt-2">
      <ListRow
        icon="bellOff"
        tone="warning"
        title={t("notifications.permission.title")}
        description={t("notifications.permission.message")}
        isPadded={false}
      />
      <Button
        size="small"
        label={t(status === "denied" ? "files.openSettings" : "notifications.permission.allow")}
        onPress={requestPermission.runAction}
      />
    </Card>
  );
}
