import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useResendInvite, useSetStaffActive } from "@/hooks/staff/use-staff-mutations";
import { getStaffStatus, type ProfilePermissions } from "@/lib/staff/staff-rules";

interface ProfileFooterProps {
  staff: StaffRead;
  permissions: ProfilePermissions;
}

function useMainAction({ staff, permissions }: ProfileFooterProps): ButtonProps | null {
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat();
  const resendInvite = useResendInvite(staff.id);
  const setActive = useSetStaffActive(staff);
  const status = getStaffStatus(staff);

  if (permissions.canAdminister && status === "invited") {
    return {
      label: t("staff.resendInvite"),
      icon: "mail",
      isLoading: resendInvite.isRunning,
      onPress: resendInvite.runAction,
    };
  }
  if (permissions.canAdminister && status === "deactivated") {
    return {
      label: t("staff.reactivate"),
      icon: "undo",
      isLoading: setActive.isRunning,
      onPress: () => setActive.runAction(true),
    };
  }
  if (permissions.isSelf || status === "deactivated") return null;
  return {
    label: t("staff.sendMessage"),
    icon: "chat",
    isLoading: openDirectChat.isRunning,
    onPress: () => openDirectChat.runAction(staff.id),
  };
}

export function ProfileFooter(props: ProfileFooterProps): ReactElement | null {
  const mainAction = useMainAction(props);
  return (
    mainAction && (
      <Footer>
        <Button {...mainAction} className="flex-1" />
      </Footer>
    )
  );
}
