import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import {
  useExportRecipients,
  useWithdrawAnnouncement,
} from "@/hooks/announcements/use-announcement-actions";
import { useNow } from "@/hooks/use-now";
import { type Announcement, isActiveAnnouncement } from "@/lib/announcements/announcement-rules";

export function AnnouncementMenu({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const withdrawal = useWithdrawAnnouncement(announcement.id);
  const exportRecipients = useExportRecipients(announcement);
  const openForm = (): void =>
    navigation.navigate("EditAnnouncement", { announcementId: announcement.id });
  const changeActions: MenuAction[] = [
    { title: t("announcements.edit"), icon: "edit", onPress: openForm },
    {
      title: t("announcements.withdraw"),
      icon: "undo",
      tone: "danger",
      onPress: withdrawal.runAction,
    },
  ];

  return (
    <ActionMenu
      title={announcement.title}
      actions={[
        { title: t("announcements.export"), icon: "spreadsheet", onPress: exportRecipients },
        ...(isActiveAnnouncement(announcement, now) ? changeActions : []),
      ]}
    />
  );
}
