import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type {
  AssetColumn,
  AssetImportCause,
  AssetImportChange,
  AssetImportResult,
  AssetImportRow,
  AssetStatus,
  FileRead,
  MaintenanceCategory,
} from "@/api/generated/api.schemas";
import { FilePlaceholder } from "@/components/spreadsheets/file-placeholder";
import { ImportCountsRow } from "@/components/spreadsheets/import-counts-row";
import { ImportRowCard } from "@/components/spreadsheets/import-row-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { getVisibleData } from "@/components/ui/query-state";
import { Footer } from "@/components/ui/screen";
import { useAssetImportPreview } from "@/hooks/assets/use-asset-import";
import { useAction } from "@/hooks/use-action";
import { useFormatters } from "@/hooks/use-formatters";
import type { ColumnMapping } from "@/lib/spreadsheets/column-mapping";
import { useDirectory } from "@/providers/directory-provider";

// A new row's card has these as its title and subtitle.
const HEADING_COLUMNS: AssetColumn[] = ["name", "asset_number"];

function RowCard({ row }: { row: AssetImportRow }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getDepartment } = useDirectory();
  const { rowNumber, outcome, name, assetNumber, changes, causes } = row;

  function formatValue(column: AssetColumn, value: string): string {
    if (value === "") return t("staffImport.emptyValue");
    if (column === "department") return getDepartment(value)?.name ?? "";
    if (column === "category") return t(`maintenance.categories.${value as MaintenanceCategory}`);
    if (column === "status") return t(`assets.statuses.${value as AssetStatus}`);
    return column === "warranty_end_date" ? formatDate(value) : value;
  }

  function describeChange({ column, previousValue, newValue }: AssetImportChange): string {
    const values = outcome === "created" ? [newValue] : [previousValue, newValue];
    const text = values.map((value) => formatValue(column, value)).join(" → ");
    return `${t(`assetImport.columns.${column}`)}: ${text}`;
  }

  function describeCause({ code, column, params }: AssetImportCause): string {
    const text = t(`assetImport.causes.${code}`, { replace: params });
    return column ? `${t(`assetImport.columns.${column}`)}: ${text}` : text;
  }

  return (
    <ImportRowCard
      rowNumber={rowNumber}
      outcome={outcome}
      title={name || t("staffImport.noName")}
      subtitle={assetNumber}
      lines={[
        ...causes.map(describeCause),
        ...changes
          .filter(({ column }) => outcome !== "created" || !HEADING_COLUMNS.includes(column))
          .map(describeChange),
      ]}
    />
  );
}

interface AssetImportReviewProps {
  file: FileRead;
  mapping: ColumnMapping;
  onChooseFile: () => void;
  onChangeColumns: () => void;
  onImported: (result: AssetImportResult) => void;
}

export function AssetImportReview({
  file,
  mapping,
  onChooseFile,
  onChangeColumns,
  onImported,
}: AssetImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const query = useAssetImportPreview({ fileId: file.id, mapping });
  const preview = getVisibleData(query);
  const confirmation = useAction((digest: string) => query.confirmImport(digest).then(onImported));

  if (!preview) return <FilePlaceholder file={file} query={query} onChooseFile={onChooseFile} />;
  const count = preview.createdCount + preview.updatedCount;
  const rows = preview.rows.map((row) => ({ ...row, id: String(row.rowNumber) }));
  const unlistedCount = count + preview.rejectedCount - rows.length;
  return (
    <>
      <List
        query={{ ...query, data: rows }}
        renderItem={(row) => <RowCard row={row} />}
        estimatedItemSize={130}
        header={
          <>
            <Card isPadded={false}>
              <ListRow
                icon="spreadsheet"
                tone="success"
                title={file.name}
                description={t("staffImport.mapping.change")}
                onPress={onChangeColumns}
              />
              <ImportCountsRow counts={preview} />
            </Card>
            {unlistedCount > 0 && (
              <Banner
                tone="neutral"
                message={t("assetImport.unlisted", { count: unlistedCount })}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="checkCircle"
            tone="success"
            title={t("staffImport.noChanges")}
            message={t("assetImport.noChangesMessage")}
          />
        }
      />
      <Footer>
        {count > 0 ? (
          <Button
            label={t("assetImport.confirm", { count })}
            className="flex-1"
            isLoading={confirmation.isRunning}
            onPress={() => confirmation.runAction(preview.digest)}
          />
        ) : (
          <Button
            label={t("staffImport.chooseAnotherFile")}
            className="flex-1"
            onPress={onChooseFile}
          />
        )}
      </Footer>
    </>
  );
}
