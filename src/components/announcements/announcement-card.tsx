import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AnnouncementStatusChip, UrgentChip } from "@/components/announcements/announcement-chips";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { type Announcement, isActiveAnnouncement } from "@/lib/announcements/announcement-rules";
import { joinDetails } from "@/lib/text";

interface AnnouncementCardProps {
  announcement: Announcement;
  showsExcerpt?: boolean;
}

export function AnnouncementCard({
  announcement,
  showsExcerpt,
}: AnnouncementCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const { id, title, body, isUrgent, authorId, createdAt } = announcement;
  const isActive = isActiveAnnouncement(announcement, now);
  const activeTone = isUrgent ? "danger" : "violet";

  return (
    <Card
      className="gap-2.5"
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
      {showsExcerpt && isActive && (
        <Text color="content-secondary" numberOfLines={2}>
          {body}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {isUrgent && isActive && <UrgentChip />}
        <AnnouncementStatusChip announcement={announcement} />
      </View>
    </Card>
  );
}
