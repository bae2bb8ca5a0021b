import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoGrid } from "@/components/maintenance/photo-grid";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/section-header";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useTaskEvents } from "@/hooks/tasks/use-task";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { MAX_PHOTO_COUNT } from "@/lib/maintenance/ticket-rules";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { listTaskPhotos } from "@/lib/tasks/task-photos";
import { useDirectory } from "@/providers/directory-provider";

/** Stands in for the empty grid, which would push the task's history off the screen. */
function AddFirstPhotoButton({ onAdd }: { onAdd: (fileIds: string[]) => unknown }): ReactElement {
  const { t } = useTranslation();
  const picker = useFilePicker({
    sources: ["camera", "library"],
    maxCount: MAX_PHOTO_COUNT,
    onPick: (files) => onAdd(files.map(({ id }) => id)),
  });
  return (
    <>
      <Button
        label={t("maintenance.photos.add")}
        icon="cameraAdd"
        variant="secondary"
        isLoading={picker.isBusy}
        onPress={picker.open}
      />
      {picker.sheet}
    </>
  );
}

export function TaskPhotos({
  task,
  canWork,
}: {
  task: Task;
  canWork: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff, isManagerOf } = useDirectory();
  const { addPhoto, removePhoto } = useTaskActions(task);
  const photos = listTaskPhotos(useTaskEvents(task).data ?? []);
  const removablePhotos = photos.filter(
    ({ addedBy }) => canWork && (addedBy === currentStaff.id || isManagerOf(task.departmentId)),
  );
  const removal = useConfirmedAction(removePhoto, {
    title: t("maintenance.photos.removeTitle"),
    message: t("tasks.removePhotoMessage"),
    confirmLabel: t("maintenance.removeConfirm"),
    isDestructive: true,
  });

  async function addPhotos(fileIds: string[]): Promise<void> {
    for (const fileId of fileIds) await addPhoto(fileId);
  }

  if (photos.length === 0) return canWork ? <AddFirstPhotoButton onAdd={addPhotos} /> : null;
  return (
    <>
      <SectionHeader title={t("maintenance.photos.title")} />
      <PhotoGrid
        fileIds={photos.map(({ fileId }) => fileId)}
        removableFileIds={removablePhotos.map(({ fileId }) => fileId)}
        canAdd={canWork}
        onAdd={addPhotos}
        onRemove={removal.runAction}
      />
    </>
  );
}
