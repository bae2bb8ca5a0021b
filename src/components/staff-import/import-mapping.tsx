import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FileRead, StaffImportResult } from "@/api/generated/api.schemas";
import { ColumnMappingForm } from "@/components/spreadsheets/column-mapping-form";
import { FilePlaceholder } from "@/components/spreadsheets/file-placeholder";
import { ImportReview } from "@/components/staff-import/import-review";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { getVisibleData } from "@/components/ui/query-state";
import { getLayoutQuery } from "@/hooks/staff-import/use-import-preview";
import type { ColumnMapping } from "@/lib/spreadsheets/column-mapping";
import { listMappingFields } from "@/lib/staff-import/import-rows";

interface ImportMappingProps {
  file: FileRead;
  onChooseFile: () => void;
  onImported: (result: StaffImportResult) => void;
}

/** The column step, and then the preview of the chosen columns. */
export function ImportMapping(props: ImportMappingProps): ReactElement {
  const { file, onChooseFile } = props;
  const { t } = useTranslation();
  const query = useQuery(getLayoutQuery(file.id));
  const [choice, setChoice] = useState<{ mapping: ColumnMapping; isConfirmed: boolean }>();
  const layout = getVisibleData(query);

  if (!layout) return <FilePlaceholder file={file} query={query} onChooseFile={onChooseFile} />;
  if (choice?.isConfirmed) {
    return (
      <ImportReview
        {...props}
        mapping={choice.mapping}
        onChangeColumns={() => setChoice({ ...choice, isConfirmed: false })}
      />
    );
  }
  return (
    <ColumnMappingForm
      layout={{ ...layout, mapping: choice?.mapping ?? layout.mapping }}
      fields={listMappingFields(t)}
      onSubmit={(mapping) => setChoice({ mapping, isConfirmed: true })}
    >
      <Card isPadded={false}>
        <ListRow
          icon="spreadsheet"
          tone="success"
          title={file.name}
          description={t("staffImport.chooseAnotherFile")}
          onPress={onChooseFile}
        />
      </Card>
    </ColumnMappingForm>
  );
}
