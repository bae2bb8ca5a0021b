import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { exportReport } from "@/api/generated/api";
import { IconButton } from "@/components/ui/icon-button";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import type { ReportScope } from "@/lib/reports/report-filter";
import { useSettingsStore } from "@/stores/settings-store";

export function ExportButton({ scope }: { scope: ReportScope }): ReactElement {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  const shareExport = useShareExport();

  return (
    <IconButton
      icon="share"
      label={t("reports.export")}
      isDisabled={shareExport.isRunning}
      onPress={() =>
        shareExport.runAction(`koridor-${scope.startDate}-${scope.endDate}.csv`, (options) =>
          exportReport({ ...scope, language }, options),
        )
      }
    />
  );
}
