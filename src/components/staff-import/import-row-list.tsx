import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StaffImportPreview } from "@/api/generated/api.schemas";
import { StaffRowCard } from "@/components/staff-import/staff-row-card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import {
  getVisibleOutcome,
  LISTED_OUTCOMES,
  type ListedOutcome,
  listRows,
} from "@/lib/staff-import/import-rows";

interface ImportRowListProps {
  preview: StaffImportPreview;
  summary: ReactElement;
  includedRowNumbers: number[];
  onToggleRow: (rowNumber: number) => void;
  onRefresh: () => Promise<unknown>;
}

export function ImportRowList({
  preview,
  summary,
  includedRowNumbers,
  onToggleRow,
  onRefresh,
}: ImportRowListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedOutcome, setSelectedOutcome] = useState<ListedOutcome>();
  const outcome = getVisibleOutcome(preview, selectedOutcome);
  const items = outcome
    ? listRows(preview, outcome).map((row) => ({ id: `${outcome}-${row.rowNumber}`, row, outcome }))
    : [];
  const options = LISTED_OUTCOMES.filter((value) => listRows(preview, value).length > 0).map(
    (value) => ({
      value,
      label: t(`staffImport.outcomes.${value}`),
    }),
  );

  return (
    <List
      query={{ data: items, error: null, refetch: onRefresh }}
      renderItem={(item) => (
        <StaffRowCard
          row={item.row}
          outcome={item.outcome}
          isIncluded={includedRowNumbers.includes(item.row.rowNumber)}
          onToggle={() => onToggleRow(item.row.rowNumber)}
        />
      )}
      estimatedItemSize={110}
      header={
        <>
          {summary}
          {options.length > 1 && (
            <SegmentedControl options={options} value={outcome} onChange={setSelectedOutcome} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="checkCircle"
          tone="success"
          title={t("staffImport.noChanges")}
          message={t("staffImport.noChangesMessage")}
        />
      }
    />
  );
}
