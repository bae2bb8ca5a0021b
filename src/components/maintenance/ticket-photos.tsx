import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoGrid } from "@/components/maintenance/photo-grid";
import { SectionHeader } from "@/components/ui/section-header";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import {
  MAX_PHOTO_COUNT,
  type Ticket,
  type TicketPermissions,
} from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

interface TicketPhotosProps {
  ticket: Ticket;
  permissions: TicketPermissions;
}

export function TicketPhotos({ ticket, permissions }: TicketPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  const requestConfirmation = useConfirmation();
  const { addPhoto, removePhoto } = useTicketActions(ticket);
  const { canEdit, canAddPhotos } = permissions;
  const removablePhotos = ticket.photos.filter(
    ({ addedBy }) => canEdit || (canAddPhotos && addedBy === currentStaff.id),
  );

  async function addPhotos(fileIds: string[]): Promise<void> {
    for (const fileId of fileIds) await addPhoto(fileId);
  }

  async function confirmRemoval(fileId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("maintenance.photos.removeTitle"),
      message: t("maintenance.photos.removeMessage"),
      confirmLabel: t("maintenance.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await removePhoto(fileId);
  }

  if (!canAddPhotos && ticket.photos.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("maintenance.photos.title")}
        detail={t("maintenance.photos.count", {
          count: ticket.photos.length,
          maxCount: MAX_PHOTO_COUNT,
        })}
      />
      <PhotoGrid
        fileIds={ticket.photos.map(({ fileId }) => fileId)}
        removableFileIds={removablePhotos.map(({ fileId }) => fileId)}
        canAdd={canAddPhotos}
        onAdd={addPhotos}
        onRemove={confirmRemoval}
      />
    </>
  );
}
