import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import type { FileRead, StaffImportResult } from "@/api/generated/api.schemas";
import { ImportFooter } from "@/components/staff-import/import-footer";
import { ImportRowList } from "@/components/staff-import/import-row-list";
import { ImportSummary } from "@/components/staff-import/import-summary";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { getVisibleData, QueryPlaceholder, type QueryResult } from "@/components/ui/query-state";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useFileErrorMessage } from "@/hooks/staff-import/use-file-error-message";
import { useImportPreview } from "@/hooks/staff-import/use-import-preview";

interface FileProps {
  file: FileRead;
  onChooseFile: () => void;
}

function PreviewPlaceholder({
  file,
  query,
  onChooseFile,
}: FileProps & { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useFileErrorMessage();
  const error = query.error ? convertToAppError(query.error) : null;
  return (
    <ScrollContent>
      {!error && (
        <Banner icon="spreadsheet" message={t("staffImport.reading", { name: file.name })} />
      )}
      {error?.isRejection ? (
        <EmptyState
          icon="error"
          tone="danger"
          title={t("staffImport.fileRejected", { name: file.name })}
          message={getErrorMessage(error)}
          action={{ label: t("staffImport.chooseAnotherFile"), onPress: onChooseFile }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollContent>
  );
}

export function ImportReview({
  onImported,
  ...fileProps
}: FileProps & { onImported: (result: StaffImportResult) => void }): ReactElement {
  const [createDepartments, setCreateDepartments] = useState(false);
  const query = useImportPreview({ fileId: fileProps.file.id, createDepartments });
  const preview = getVisibleData(query);

  if (!preview) return <PreviewPlaceholder {...fileProps} query={query} />;
  return (
    <>
      <ImportRowList
        preview={preview}
        onRefresh={query.refetch}
        summary={
          <ImportSummary
            {...fileProps}
            preview={preview}
            createDepartments={createDepartments}
            onCreateDepartmentsChange={setCreateDepartments}
          />
        }
      />
      <ImportFooter
        preview={preview}
        isOutdated={query.isOutdated}
        onConfirm={(approval) => query.confirmImport(approval).then(onImported)}
      />
    </>
  );
}
