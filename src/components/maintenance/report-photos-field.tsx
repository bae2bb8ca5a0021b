import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PhotoGrid } from "@/components/maintenance/photo-grid";
import type { TicketFormControl } from "@/components/maintenance/ticket-fields";
import { Field } from "@/components/ui/field";

export function ReportPhotosField({ control }: { control: TicketFormControl }): ReactElement {
  const { t } = useTranslation();
  const { value: fileIds, onChange } = useController({ control, name: "photoFileIds" }).field;
  return (
    <Field label={t("maintenance.photos.title")}>
      <PhotoGrid
        fileIds={fileIds}
        removableFileIds={fileIds}
        canAdd
        onAdd={(addedIds) => onChange([...fileIds, ...addedIds])}
        onRemove={(removedId) => onChange(fileIds.filter((fileId) => fileId !== removedId))}
      />
    </Field>
  );
}
