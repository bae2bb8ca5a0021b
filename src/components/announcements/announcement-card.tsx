import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AnnouncementStatusChip, UrgentChip } from "@/components/announcements/announcement-chips";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { type Announcement, isActiveAnnouncement } from "@/lib/announcements/announcement-rules";
import { joinDetails } from "@/lib/text";

interface AnnouncementCardProps {
  announcement: Announcement;
  /** Adds an excerpt, and a link to the earlier revisions. */
  isDetailed?: boolean;
}

function RevisionsLink({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="px-4">
      <Divider />
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
        onPress={() =>
          navigation.navigate("AnnouncementRevisions", { announcementId: announcement.id })
        }
      >
        <Icon name="history" color="content-secondary" size={18} />
        <Text variant="label" color="content-secondary" className="flex-1">
          {t("announcements.revisions.show", { count: announcement.earlierRevisionCount })}
        </Text>
        <Icon name="chevronRight" color="content-secondary" size={20} />
      </Pressable>
    </View>
  );
}

export function AnnouncementCard({
  announcement,
  isDetailed,
}: AnnouncementCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const { id, title, body, isUrgent, authorId, createdAt } = announcement;
  const isActive = isActiveAnnouncement(announcement, now);
  const activeTone = isUrgent ? "danger" : "violet";

  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        className="gap-2.5 px-4 py-3 active:opacity-70"
        onPress={() => navigation.navigate("Announcement", { announcementId: id })}
      >
        <View className="flex-row items-center gap-3">
          <IconTile icon="announcement" tone={isActive ? activeTone : "neutral"} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color="content-secondary">
              {joinDetails(getStaffName(authorId), formatRecentTime(createdAt, now))}
            </Text>
          </View>
        </View>
        {isDetailed && isActive && (
          <Text color="content-secondary" numberOfLines={2}>
            {body}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-1.5">
          {isUrgent && isActive && <UrgentChip />}
          <AnnouncementStatusChip announcement={announcement} />
        </View>
      </Pressable>
      {isDetailed && announcement.earlierRevisionCount > 0 && (
        <RevisionsLink announcement={announcement} />
      )}
    </Card>
  );
}
