import { announcementsModule } from "@/offline/announcements/announcements-module";
import { approvalsModule } from "@/offline/approvals/approvals-module";
import { assetsModule } from "@/offline/assets/assets-module";
import { chatModule } from "@/offline/chat/chat-module";
import { coverModule } from "@/offline/cover/cover-module";
import { directoryModule } from "@/offline/directory/directory-module";
import { dutyModule } from "@/offline/duty/duty-module";
import { filesModule } from "@/offline/files/files-module";
import { homeModule } from "@/offline/home/home-module";
import { leaveModule } from "@/offline/leave/leave-module";
import { maintenanceModule } from "@/offline/maintenance/maintenance-module";
import { notificationsModule } from "@/offline/notifications/notifications-module";
import type { OfflineModule } from "@/offline/offline-module";
import { shiftsModule } from "@/offline/shifts/shifts-module";
import { tasksModule } from "@/offline/tasks/tasks-module";

export const OFFLINE_MODULES: OfflineModule[] = [
  announcementsModule,
  approvalsModule,
  assetsModule,
  chatModule,
  coverModule,
  directoryModule,
  dutyModule,
  filesModule,
  homeModule,
  leaveModule,
  maintenanceModule,
  notificationsModule,
  shiftsModule,
  tasksModule,
];
