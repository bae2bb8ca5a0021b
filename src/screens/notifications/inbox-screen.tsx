import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { NotificationRead } from "@/api/generated/api.schemas";
import { NotificationCard } from "@/components/notifications/notification-card";
import { PermissionCard } from "@/components/notifications/permission-card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { showToast } from "@/components/ui/toast";
import { useInbox } from "@/hooks/notifications/use-inbox";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useOpenNotification } from "@/hooks/notifications/use-open-notification";
import { useQueueEdit } from "@/hooks/outbox/use-outbox";
import { enqueueInboxReadMark } from "@/offline/notifications/inbox";
import { useUserSession } from "@/providers/user-session-provider";

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox();
  const permission = useNotificationPermission();
  const openNotification = useOpenNotification();
  const queueEdit = useQueueEdit();
  const session = useUserSession();
  const newestId = inbox.data?.[0]?.id;

  function openEntry({ id, path, isRead, isAvailable }: NotificationRead): void {
    if (isAvailable) return openNotification({ path, notificationId: isRead ? null : id });
    if (!isRead) enqueueInboxReadMark(session, id);
    showToast({ tone: "warning", message: t("notifications.unavailable") });
  }

  function markAllRead(recordId: string): void {
    void queueEdit({ kind: "notification.mark_all_read", recordId }, { isImplicit: true });
  }

  return (
    <Screen
      title={t("notifications.title")}
      actions={
        <IconButton
          icon="settings"
          label={t("notifications.settings.title")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      }
      toolbar={
        newestId !== undefined &&
        inbox.unreadCount > 0 && (
          <SectionHeader
            title={t("notifications.unreadCount", { count: inbox.unreadCount })}
            action={{
              icon: "checkAll",
              label: t("notifications.markAllRead"),
              onPress: () => markAllRead(newestId),
            }}
          />
        )
      }
    >
      <List
        query={inbox}
        estimatedItemSize={96}
        header={permission.status === "granted" ? undefined : <PermissionCard {...permission} />}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openEntry(notification)} />
        )}
        emptyState={
          <EmptyState
            icon="bell"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
