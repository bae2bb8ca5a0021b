import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnnouncementCard } from "@/components/announcements/announcement-card";
import { Banner } from "@/components/ui/banner";
import { useUnconfirmedAnnouncements } from "@/hooks/announcements/use-announcements";

const MAX_CARD_COUNT = 3;

/** Home's announcements, each of which stays until the user confirms it. */
export function UnconfirmedAnnouncements(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announcements = useUnconfirmedAnnouncements();
  const hiddenCount = announcements.length - MAX_CARD_COUNT;

  return (
    <>
      {announcements.slice(0, MAX_CARD_COUNT).map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
      {hiddenCount > 0 && (
        <Banner
          icon="announcement"
          message={t("announcements.moreUnconfirmed", { count: hiddenCount })}
          onPress={() => navigation.navigate("Announcements")}
        />
      )}
    </>
  );
}
