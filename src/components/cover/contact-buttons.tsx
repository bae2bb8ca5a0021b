import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { showToast } from "@/components/ui/toast";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useStaffName } from "@/hooks/use-staff-name";
import { useDirectory } from "@/providers/directory-provider";

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();

  function startCall(): void {
    openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
      showToast({ tone: "warning", message: t("cover.cannotCall", { phone }) }),
    );
  }

  return <IconButton icon="phone" label={t("cover.call", { name })} onPress={startCall} />;
}

export function MessageButton({ staffId }: { staffId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff, getStaff } = useDirectory();
  const getStaffName = useStaffName();
  const openDirectChat = useOpenDirectChat();
  if (staffId === currentStaff.id || !getStaff(staffId)?.isActive) return null;
  return (
    <IconButton
      icon="chat"
      label={t("cover.message", { name: getStaffName(staffId) })}
      onPress={() => openDirectChat.runAction(staffId)}
    />
  );
}
