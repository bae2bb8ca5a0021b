import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FileRead, StaffImportPreview } from "@/api/generated/api.schemas";
import { ImportCountsRow } from "@/components/spreadsheets/import-counts-row";
import { Banner } from "@/components/ui/banner";
import { Card, Divider } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { listEmptiedTeams } from "@/lib/staff/vacancies";
import { countOutcomes, listMovedStaffIds } from "@/lib/staff-import/import-rows";
import { useDirectory } from "@/providers/directory-provider";

interface ImportSummaryProps {
  file: FileRead;
  preview: StaffImportPreview;
  createDepartments: boolean;
  onCreateDepartmentsChange: (createDepartments: boolean) => void;
  onChangeColumns: () => void;
}

const MAX_LISTED_NAMES = 40;

function listNames(names: string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAMES;
  return names.slice(0, MAX_LISTED_NAMES).join(", ") + (hiddenCount > 0 ? ` +${hiddenCount}` : "");
}

export function ImportSummary({
  file,
  preview,
  createDepartments,
  onCreateDepartmentsChange,
  onChangeColumns,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { unknownDepartments, ignoredHeaders } = preview;
  const emptiedTeams = listEmptiedTeams(listMovedStaffIds(preview), useDirectory());
  return (
    <>
      <Card isPadded={false}>
        <ListRow
          icon="spreadsheet"
          tone="success"
          title={file.name}
          description={t("staffImport.mapping.change")}
          onPress={onChangeColumns}
        />
        {ignoredHeaders.length > 0 && (
          <Text variant="caption" color="content-secondary" className="px-4 pb-2">
            {t("staffImport.ignoredHeaders", { headers: listNames(ignoredHeaders) })}
          </Text>
        )}
        <Divider />
        <ImportCountsRow counts={countOutcomes(preview)} />
      </Card>
      {emptiedTeams.length > 0 && (
        <Banner
          tone="warning"
          icon="team"
          message={t("staffImport.emptiedTeams", {
            count: emptiedTeams.length,
            names: listNames(emptiedTeams.map(({ name }) => name)),
          })}
        />
      )}
      {unknownDepartments.length > 0 && (
        <Card isPadded={false}>
          <SwitchRow
            title={t("staffImport.createDepartments", { count: unknownDepartments.length })}
            description={listNames(
              unknownDepartments.map(({ name, rowCount }) => `${name} (${rowCount})`),
            )}
            value={createDepartments}
            onChange={onCreateDepartmentsChange}
          />
        </Card>
      )}
    </>
  );
}
