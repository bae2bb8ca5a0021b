import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AnnouncementStatusChip,
  AudienceChip,
  UrgentChip,
} from "@/components/announcements/announcement-chips";
import { AttachmentRow } from "@/components/announcements/attachment-row";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { type Announcement, needsConfirmation } from "@/lib/announcements/announcement-rules";
import { joinDetails } from "@/lib/text";

export function AnnouncementContent({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const { authorId, attachments, correctedAt, confirmedRevision } = announcement;

  return (
    <>
      {announcement.withdrawnAt && (
        <Banner tone="warning" message={t("announcements.withdrawnNotice")} />
      )}
      {!!confirmedRevision && needsConfirmation(announcement, now) && (
        <Banner tone="warning" icon="edit" message={t("announcements.correctedNotice")} />
      )}
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-1.5">
          {announcement.isUrgent && <UrgentChip />}
          <AudienceChip announcement={announcement} />
          <AnnouncementStatusChip announcement={announcement} />
        </View>
        <Text variant="heading" role="heading">
          {announcement.title}
        </Text>
        <Text selectable>{announcement.body}</Text>
        <View className="flex-row items-center gap-2.5">
          <Avatar staffId={authorId} size={32} />
          <View className="flex-1">
            <Text variant="caption" color="content-secondary">
              {joinDetails(getStaffName(authorId), formatDateTime(announcement.createdAt, now))}
            </Text>
            <Text variant="caption" color="content-secondary">
              {joinDetails(
                t("announcements.endsOn", { date: formatDate(announcement.endDate) }),
                correctedAt &&
                  t("announcements.correctedAt", { time: formatDateTime(correctedAt, now) }),
              )}
            </Text>
          </View>
        </View>
      </Card>
      {attachments.length > 0 && (
        <Card isPadded={false}>
          {attachments.map((file) => (
            <AttachmentRow key={file.id} file={file} />
          ))}
        </Card>
      )}
    </>
  );
}
