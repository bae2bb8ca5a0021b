import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import type { FileRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder, type QueryResult } from "@/components/ui/query-state";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useFileErrorMessage } from "@/hooks/spreadsheets/use-file-error-message";

interface FilePlaceholderProps {
  file: FileRead;
  query: QueryResult<unknown>;
  onChooseFile: () => void;
}

/** Shown while the server reads an uploaded spreadsheet, or if it cannot. */
export function FilePlaceholder({ file, query, onChooseFile }: FilePlaceholderProps): ReactElement {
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
