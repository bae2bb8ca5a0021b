import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnnouncementCard } from "@/components/announcements/announcement-card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useAnnouncementList } from "@/hooks/announcements/use-announcements";
import { useDirectory } from "@/providers/directory-provider";

export function AnnouncementListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, managedDepartments } = useDirectory();
  const canPublish = isAdmin || managedDepartments.length > 0;
  const query = useAnnouncementList();
  const newAction = {
    icon: "add",
    label: t("announcements.new"),
    onPress: () => navigation.navigate("NewAnnouncement"),
  } as const;

  return (
    <Screen
      title={t("announcements.title")}
      actions={canPublish && <IconButton {...newAction} variant="primary" />}
    >
      <List
        query={query}
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} isDetailed />}
        estimatedItemSize={150}
        emptyState={
          <EmptyState
            icon="announcement"
            title={t("announcements.emptyTitle")}
            message={t(canPublish ? "announcements.emptyAuthor" : "announcements.emptyReader")}
            action={canPublish ? newAction : undefined}
          />
        }
      />
    </Screen>
  );
}
