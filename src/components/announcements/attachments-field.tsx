import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AttachmentRow } from "@/components/announcements/attachment-row";
import type { AnnouncementControl } from "@/components/announcements/audience-fields";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { ANNOUNCEMENT_LIMITS } from "@/lib/announcements/announcement-form";

export function AttachmentsField({ control }: { control: AnnouncementControl }): ReactElement {
  const { t } = useTranslation();
  const { value: files, onChange } = useController({ control, name: "attachments" }).field;
  const remainingCount = ANNOUNCEMENT_LIMITS.fileIds.maxItems - files.length;
  const picker = useFilePicker({
    sources: ["camera", "library", "documents"],
    maxCount: remainingCount,
    onPick: (pickedFiles) => onChange([...files, ...pickedFiles]),
  });

  return (
    <>
      {files.length > 0 && (
        <Card isPadded={false}>
          {files.map((file) => (
            <AttachmentRow
              key={file.id}
              file={file}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t("chat.removeFile", { name: file.name })}
                  onPress={() => onChange(files.filter(({ id }) => id !== file.id))}
                />
              }
            />
          ))}
        </Card>
      )}
      {remainingCount > 0 && (
        <Button
          variant="secondary"
          icon="add"
          label={t("files.attach")}
          isLoading={picker.isBusy}
          onPress={picker.open}
        />
      )}
      {picker.sheet}
    </>
  );
}
