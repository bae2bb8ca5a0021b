import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  AnnouncementStatusChip,
  AudienceChip,
  UrgentChip,
} from "@/components/announcements/announcement-chips";
import { AnnouncementText } from "@/components/announcements/announcement-text";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { type Announcement, needsConfirmation } from "@/lib/announcements/announcement-rules";

export function AnnouncementContent({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateTime } = useFormatters();
  const now = useNow();
  const { id, correctedAt, confirmedRevision, earlierRevisionCount } = announcement;
  const isUnconfirmed = needsConfirmation(announcement, now);
  const hasRevisions = earlierRevisionCount > 0;
  const showRevisions = (): void =>
    navigation.navigate("AnnouncementRevisions", { announcementId: id });

  return (
    <>
      {announcement.withdrawnAt && (
        <Banner tone="warning" message={t("announcements.withdrawnNotice")} />
      )}
      {!!confirmedRevision && isUnconfirmed && (
        <Banner tone="warning" icon="edit" message={t("announcements.correctedNotice")} />
      )}
      <AnnouncementText
        text={announcement}
        detail={t("announcements.endsOn", { date: formatDate(announcement.endDate) })}
        chips={
          <>
            {announcement.isUrgent && <UrgentChip />}
            <AudienceChip announcement={announcement} />
            {!isUnconfirmed && <AnnouncementStatusChip announcement={announcement} />}
          </>
        }
      />
      {correctedAt && (
        <Card isPadded={false}>
          <ListRow
            icon="history"
            title={t("announcements.correctedAt", { time: formatDateTime(correctedAt, now) })}
            description={
              hasRevisions
                ? t("announcements.revisions.show", { count: earlierRevisionCount })
                : undefined
            }
            onPress={hasRevisions ? showRevisions : undefined}
          />
        </Card>
      )}
    </>
  );
}
