import { useTranslation } from "react-i18next";

import type { MenuAction } from "@/components/ui/action-menu";
import { useLeaveGroup } from "@/hooks/chat/use-group-mutations";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";

interface GroupActionCallbacks {
  onRename: () => void;
  onLeft?: () => void;
}

export function useGroupActions(
  groupId: string,
  { onRename, onLeft }: GroupActionCallbacks,
): MenuAction[] {
  const { t } = useTranslation();
  const leaveGroup = useLeaveGroup(groupId);
  const leave = useConfirmedAction(() => leaveGroup().then(() => onLeft?.()), {
    title: t("chat.leave.title"),
    message: t("chat.leave.message"),
    confirmLabel: t("chat.leave.confirm"),
    isDestructive: true,
  });

  return [
    { title: t("chat.group.rename"), icon: "edit", onPress: onRename },
    { title: t("chat.leave.action"), icon: "signOut", tone: "danger", onPress: leave.runAction },
  ];
}
