import {
  EditAnnouncementScreen,
  NewAnnouncementScreen,
} from "@/screens/announcements/announcement-form-screen";
import { AnnouncementListScreen } from "@/screens/announcements/announcement-list-screen";
import { AnnouncementRevisionsScreen } from "@/screens/announcements/announcement-revisions-screen";
import { AnnouncementScreen } from "@/screens/announcements/announcement-screen";

export const announcementRoutes = {
  Announcements: { screen: AnnouncementListScreen, linking: "announcements" },
  NewAnnouncement: { screen: NewAnnouncementScreen, linking: "announcements/new" },
  Announcement: { screen: AnnouncementScreen, linking: "announcements/:announcementId" },
  AnnouncementRevisions: {
    screen: AnnouncementRevisionsScreen,
    linking: "announcements/:announcementId/revisions",
  },
  EditAnnouncement: {
    screen: EditAnnouncementScreen,
    linking: "announcements/:announcementId/edit",
  },
};
