import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, PendingChip } from "@/components/ui/chip";
import { useNow } from "@/hooks/use-now";
import {
  type Announcement,
  isActiveAnnouncement,
  needsConfirmation,
} from "@/lib/announcements/announcement-rules";
import { useDirectory } from "@/providers/directory-provider";

const MAX_NAME_COUNT = 2;

export function UrgentChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip tone="danger" icon="announcement" label={t("announcements.urgent")} />;
}

export function AudienceChip({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { departmentIds, roles } = announcement;
  const departmentNames =
    departmentIds.length > MAX_NAME_COUNT
      ? [t("announcements.departmentCount", { count: departmentIds.length })]
      : departmentIds.map((id) => getDepartment(id)?.name);
  const names = [...departmentNames, ...roles.map((role) => t(`common.roles.${role}`))];
  return <Chip label={names.filter(Boolean).join(", ") || t("announcements.audiences.everyone")} />;
}

/** Where the announcement stands for its reader. */
export function AnnouncementStatusChip({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();

  if (announcement.withdrawnAt) return <Chip tone="warning" label={t("announcements.withdrawn")} />;
  if (announcement.isPending) return <PendingChip />;
  if (needsConfirmation(announcement, now))
    return <Chip tone="lime" label={t("announcements.unconfirmed")} />;
  return (
    <>
      {announcement.confirmedRevision === announcement.revision && (
        <Chip tone="success" icon="check" label={t("announcements.confirmedByMe")} />
      )}
      {!isActiveAnnouncement(announcement, now) && <Chip label={t("announcements.ended")} />}
    </>
  );
}
