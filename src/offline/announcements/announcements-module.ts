import { mergeAnnouncement } from "@/lib/announcements/announcement-rules";
import { i18n } from "@/locales/i18n";
import { activeAnnouncementsQuery } from "@/offline/announcements/announcement-queries";
import type { OfflineModule } from "@/offline/offline-module";

export const announcementsModule: OfflineModule = {
  persistedKeys: [activeAnnouncementsQuery.queryKey],
  prefetchQueries: ({ queryClient }) => queryClient.fetchQuery(activeAnnouncementsQuery),

  storeRecord({ queryClient }, record) {
    if (record.recordType !== "announcement") return;
    queryClient.setQueryData(activeAnnouncementsQuery.queryKey, (announcements) =>
      announcements?.map((cached) =>
        cached.id === record.id ? mergeAnnouncement(cached, record) : cached,
      ),
    );
  },

  describeEntry({ queryClient }, { item }) {
    if (item.kind !== "announcement.confirm") return undefined;
    const subject = queryClient
      .getQueryData(activeAnnouncementsQuery.queryKey)
      ?.find(({ id }) => id === item.recordId)?.title;
    return { icon: "announcement", action: i18n.t("announcements.confirm"), subject };
  },
};
