import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import {
  exportAnnouncementRecipients,
  publishAnnouncement,
  remindAnnouncementRecipients,
  updateAnnouncement,
  withdrawAnnouncement,
} from "@/api/generated/api";
import type { AnnouncementRead, AnnouncementUpdate } from "@/api/generated/api.schemas";
import { showToast } from "@/components/ui/toast";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import { useUploadFile } from "@/hooks/files/use-local-file";
import { type Action, useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import type { AnnouncementFormValues } from "@/lib/announcements/announcement-form";
import { useSettingsStore } from "@/stores/settings-store";

/** Publishes the announcement `id`, or updates it if `saved` is its current state. */
export function useSaveAnnouncement(
  id: string,
  saved?: AnnouncementRead,
): (values: AnnouncementFormValues) => Promise<AnnouncementRead> {
  const uploadFile = useUploadFile();
  const editedRevisionRef = useRef(saved?.revision);

  /** Once the user has been told of someone else's correction, saving again replaces it. */
  async function saveCorrection(values: AnnouncementUpdate): Promise<AnnouncementRead> {
    try {
      return await updateAnnouncement(id, { ...values, revision: editedRevisionRef.current });
    } catch (error) {
      const { code, params } = convertToAppError(error);
      if (code === "announcement_changed") editedRevisionRef.current = Number(params.revision);
      throw error;
    }
  }

  return useServerMutation(
    async ({
      attachments,
      audienceKind,
      departmentIds,
      roles,
      ...text
    }: AnnouncementFormValues) => {
      const fileIds = attachments.map((file) => file.id);
      for (const fileId of fileIds) {
        if (!saved?.attachments.some((file) => file.id === fileId)) await uploadFile(fileId);
      }
      if (saved) return saveCorrection({ ...text, fileIds });
      return publishAnnouncement({
        ...text,
        id,
        fileIds,
        departmentIds: audienceKind === "departments" ? departmentIds : [],
        roles: audienceKind === "roles" ? roles : [],
      });
    },
    ["announcements"],
  );
}

export function useRemindRecipients(announcementId: string): Action<[]> {
  const { t } = useTranslation();
  return useAction(async () => {
    await remindAnnouncementRecipients(announcementId);
    showToast({ message: t("announcements.reminded") });
  });
}

export function useWithdrawAnnouncement(announcementId: string): Action<[]> {
  const { t } = useTranslation();
  const withdraw = useServerMutation(() => withdrawAnnouncement(announcementId), ["announcements"]);
  return useConfirmedAction(() => withdraw(), {
    title: t("announcements.withdrawTitle"),
    message: t("announcements.withdrawMessage"),
    confirmLabel: t("announcements.withdrawConfirm"),
    isDestructive: true,
  });
}

export function useExportRecipients({ id, title }: AnnouncementRead): () => Promise<boolean> {
  const language = useSettingsStore((state) => state.language);
  const { runAction } = useShareExport();
  return () =>
    runAction(`${title}.csv`, (options) => exportAnnouncementRecipients(id, { language }, options));
}
