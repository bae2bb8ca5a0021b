import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { exportRosterPdf, exportRosterWorkbook } from "@/api/generated/api";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { getMonthStatus, type RosterMonth } from "@/lib/rosters/month";
import { normalizeSearchText } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";
import { useSettingsStore } from "@/stores/settings-store";

function ExportForm({ month }: { month: RosterMonth }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const language = useSettingsStore((state) => state.language);
  const pdfExport = useShareExport();
  const workbookExport = useShareExport();
  const [showsLeaveTypes, setShowsLeaveTypes] = useState(false);
  const { departmentId, monthStart } = month;
  const params = { departmentId, monthStart, language, showsLeaveTypes };
  const title = `${t("rosters.export.fileName")} ${getDepartment(departmentId)?.name ?? ""}`;
  const fileName = [
    ...(normalizeSearchText(title).match(/[a-z0-9]+/g) ?? []),
    monthStart.slice(0, 7),
  ].join("-");
  const isPending = month.weeks.some((week) => week.isPending);

  return (
    <>
      {isPending && <Banner tone="warning" message={t("rosters.export.pending")} />}
      {getMonthStatus(month) !== "published" && <Banner message={t("rosters.export.draft")} />}
      <SwitchRow
        isPadded={false}
        title={t("rosters.export.leaveTypes")}
        description={t("rosters.export.leaveTypesHint")}
        value={showsLeaveTypes}
        onChange={setShowsLeaveTypes}
      />
      <Button
        label={t("rosters.export.pdf")}
        icon="print"
        isDisabled={isPending}
        isLoading={pdfExport.isRunning}
        onPress={() =>
          pdfExport.runAction(`${fileName}.pdf`, (options) => exportRosterPdf(params, options))
        }
      />
      <Button
        label={t("rosters.export.workbook")}
        icon="spreadsheet"
        variant="secondary"
        isDisabled={isPending}
        isLoading={workbookExport.isRunning}
        onPress={() =>
          workbookExport.runAction(`${fileName}.xlsx`, (options) =>
            exportRosterWorkbook(params, options),
          )
        }
      />
    </>
  );
}

export function ExportSheet({
  month,
  ...visibility
}: SheetVisibility & { month: RosterMonth }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useShiftFormatters();
  return (
    <Sheet
      {...visibility}
      title={t("rosters.export.title")}
      subtitle={formatMonth(month.monthStart)}
    >
      <ExportForm month={month} />
    </Sheet>
  );
}
