import { getAnnouncement, listActiveAnnouncements } from "@/api/generated/api";
import type { AnnouncementRead } from "@/api/generated/api.schemas";
import { mergeAnnouncement } from "@/lib/announcements/announcement-rules";
import { indexById } from "@/lib/collections";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

const ACTIVE_KEY = ["announcements", "active"] as const;

export const activeAnnouncementsQuery = defineQuery<AnnouncementRead[]>(
  ACTIVE_KEY,
  async ({ client }) => {
    const announcements = await listActiveAnnouncements();
    const cachedById = indexById(client.getQueryData<AnnouncementRead[]>(ACTIVE_KEY) ?? []);
    return announcements.map((received) =>
      mergeAnnouncement(cachedById.get(received.id), received),
    );
  },
);

export function getAnnouncementQuery(announcementId: string): QueryDefinition<AnnouncementRead> {
  return defineQuery(["announcements", "detail", announcementId], () =>
    getAnnouncement(announcementId),
  );
}
