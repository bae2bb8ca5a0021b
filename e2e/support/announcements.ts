import { randomUUID } from "node:crypto";

import type { AnnouncementRead } from "@/api/generated/api.schemas";
import { addLocalDays } from "@/lib/dates/local-date";

import type { Hospital } from "./hospital";

export function publishAnnouncement({ manager, departmentId }: Hospital) {
  return manager.callApi<AnnouncementRead>("POST", "/announcements", {
    id: randomUUID(),
    title: "Oxygen line work",
    body: "Use cylinders on Thursday.",
    isUrgent: false,
    endDate: addLocalDays(new Date().toISOString().slice(0, 10), 7),
    fileIds: [],
    departmentIds: [departmentId],
    roles: [],
  });
}
