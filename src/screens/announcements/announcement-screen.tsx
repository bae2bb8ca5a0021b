import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnnouncementContent } from "@/components/announcements/announcement-content";
import { AnnouncementMenu } from "@/components/announcements/announcement-menu";
import { ConfirmFooter } from "@/components/announcements/confirm-footer";
import { RecipientList } from "@/components/announcements/recipient-list";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useAnnouncement } from "@/hooks/announcements/use-announcements";
import { useNow } from "@/hooks/use-now";
import { needsConfirmation } from "@/lib/announcements/announcement-rules";
import { useDirectory } from "@/providers/directory-provider";

export function AnnouncementScreen({
  route,
}: StaticScreenProps<{ announcementId: string }>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, currentStaff } = useDirectory();
  const now = useNow();
  const query = useAnnouncement(route.params.announcementId);
  const title = t("announcements.announcement");

  return (
    <QueryScreen title={title} query={query}>
      {(announcement) =>
        isAdmin || announcement.authorId === currentStaff.id ? (
          <Screen
            key={announcement.id}
            title={title}
            actions={<AnnouncementMenu announcement={announcement} />}
          >
            <RecipientList announcement={announcement} />
          </Screen>
        ) : (
          <Screen key={announcement.id} title={title}>
            <ScrollContent onRefresh={query.refetch}>
              <AnnouncementContent announcement={announcement} />
            </ScrollContent>
            {needsConfirmation(announcement, now) && <ConfirmFooter announcement={announcement} />}
          </Screen>
        )
      }
    </QueryScreen>
  );
}
