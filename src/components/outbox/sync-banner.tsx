import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useUnreadableEntryCount, useVisibleOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useUserSession } from "@/providers/user-session-provider";
import { useConnectionStore, useIsOnline } from "@/stores/connection-store";

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const isCertificateUntrusted = useConnectionStore((state) => state.isCertificateUntrusted);
  const { sender } = useUserSession();
  const isStalled = useStore(sender.store, (state) => state.isStalled);
  const entries = useVisibleOutboxEntries();
  const unreadableCount = useUnreadableEntryCount();
  const pendingCount = entries.filter((entry) => entry.state === "pending").length;
  const unsavedCount = entries.length - pendingCount;
  const openOutbox = route.name === "Outbox" ? undefined : () => navigation.navigate("Outbox");

  if (unreadableCount > 0 && openOutbox) {
    const message = t("outbox.unreadableChanges", { count: unreadableCount });
    return <Banner isFixed tone="danger" icon="error" message={message} onPress={openOutbox} />;
  }
  if (isCertificateUntrusted) {
    const message = t("errors.certificate_untrusted");
    return <Banner isFixed tone="danger" icon="lock" message={message} onPress={openOutbox} />;
  }
  if (!isOnline) {
    const message =
      pendingCount > 0
        ? t("outbox.offlineWithChanges", { count: pendingCount })
        : t("outbox.offline");
    return <Banner isFixed tone="warning" icon="offline" message={message} onPress={openOutbox} />;
  }
  if (isStalled && pendingCount > 0) {
    return (
      <Banner
        isFixed
        tone="warning"
        icon="error"
        message={t("outbox.stalledChanges", { count: pendingCount })}
        onPress={openOutbox}
        action={{ label: t("common.retry"), onPress: () => sender.retryQueues() }}
      />
    );
  }
  if (unsavedCount === 0 || !openOutbox) return null;
  return (
    <Banner
      isFixed
      tone="danger"
      icon="error"
      message={t("outbox.unsavedChanges", { count: unsavedCount })}
      onPress={openOutbox}
    />
  );
}
