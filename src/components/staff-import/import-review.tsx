import { type ReactElement, useState } from "react";

import type { FileRead, StaffImportResult } from "@/api/generated/api.schemas";
import { FilePlaceholder } from "@/components/spreadsheets/file-placeholder";
import { ImportFooter } from "@/components/staff-import/import-footer";
import { ImportRowList } from "@/components/staff-import/import-row-list";
import { ImportSummary } from "@/components/staff-import/import-summary";
import { getVisibleData } from "@/components/ui/query-state";
import { useImportPreview } from "@/hooks/staff-import/use-import-preview";
import { toggleValue } from "@/lib/collections";
import type { ColumnMapping } from "@/lib/spreadsheets/column-mapping";
import { useDirectory } from "@/providers/directory-provider";

interface ImportReviewProps {
  file: FileRead;
  mapping: ColumnMapping;
  onChooseFile: () => void;
  onChangeColumns: () => void;
  onImported: (result: StaffImportResult) => void;
}

export function ImportReview({
  file,
  mapping,
  onChooseFile,
  onChangeColumns,
  onImported,
}: ImportReviewProps): ReactElement {
  // In a facility without departments, an unknown name cannot be a misspelling of one.
  const { departments } = useDirectory();
  const [createDepartments, setCreateDepartments] = useState(departments.length === 0);
  const [includedRowNumbers, setIncludedRowNumbers] = useState<number[]>([]);
  const query = useImportPreview({
    fileId: file.id,
    mapping,
    createDepartments,
    includedRowNumbers,
  });
  const preview = getVisibleData(query);

  if (!preview) return <FilePlaceholder file={file} query={query} onChooseFile={onChooseFile} />;
  return (
    <>
      <ImportRowList
        preview={preview}
        includedRowNumbers={includedRowNumbers}
        onToggleRow={(rowNumber) =>
          setIncludedRowNumbers(toggleValue(includedRowNumbers, rowNumber))
        }
        onRefresh={query.refetch}
        summary={
          <ImportSummary
            file={file}
            preview={preview}
            createDepartments={createDepartments}
            onCreateDepartmentsChange={setCreateDepartments}
            onChangeColumns={onChangeColumns}
          />
        }
      />
      <ImportFooter
        preview={preview}
        isOutdated={query.isOutdated}
        onChooseFile={onChooseFile}
        onConfirm={(approval) => query.confirmImport(approval).then(onImported)}
      />
    </>
  );
}
