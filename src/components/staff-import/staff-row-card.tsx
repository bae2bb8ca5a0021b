import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ImportRowCard } from "@/components/spreadsheets/import-row-card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import {
  describeImportRow,
  type ImportRow,
  type ListedOutcome,
} from "@/lib/staff-import/import-rows";

interface StaffRowCardProps {
  row: ImportRow;
  outcome: ListedOutcome;
  isIncluded: boolean;
  onToggle: () => void;
}

export function StaffRowCard({
  row,
  outcome,
  isIncluded,
  onToggle,
}: StaffRowCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getStaffName = useStaffName();
  const { fullName, email } = "values" in row ? row.values : row;

  return (
    <ImportRowCard
      rowNumber={row.rowNumber}
      outcome={outcome}
      title={fullName || t("staffImport.noName")}
      subtitle={email}
      lines={describeImportRow(row, { t, formatters, getStaffName })}
    >
      {"flag" in row && (
        <SwitchRow
          isPadded={false}
          title={t(`staffImport.flags.${row.flag}.action`)}
          value={isIncluded}
          onChange={onToggle}
        />
      )}
    </ImportRowCard>
  );
}
