import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RevisionCard } from "@/components/announcements/revision-card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useAnnouncementRevisions } from "@/hooks/announcements/use-announcements";

export function AnnouncementRevisionsScreen({
  route,
}: StaticScreenProps<{ announcementId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useAnnouncementRevisions(route.params.announcementId);

  return (
    <Screen title={t("announcements.revisions.title")}>
      <List
        query={query}
        renderItem={(revision) => <RevisionCard revision={revision} />}
        estimatedItemSize={180}
        emptyState={<EmptyState icon="history" title={t("announcements.revisions.empty")} />}
      />
    </Screen>
  );
}
