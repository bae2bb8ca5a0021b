import { useTranslation } from "react-i18next";

import { exportTimesheet } from "@/api/generated/api";
import type { DepartmentRead } from "@/api/generated/api.schemas";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import type { Action } from "@/hooks/use-action";
import { getYear } from "@/lib/dates/local-date";
import { getTimesheetFileName } from "@/lib/timesheets/timesheet-month";
import { useSettingsStore } from "@/stores/settings-store";

export function useTimesheetExport(): Action<[department: DepartmentRead, monthStart: string]> {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  const shareExport = useShareExport();

  return {
    isRunning: shareExport.isRunning,
    runAction(department, monthStart) {
      const params = {
        departmentId: department.id,
        year: getYear(monthStart),
        month: Number(monthStart.slice(5, 7)),
        language,
      };
      const fileName = getTimesheetFileName(t("timesheets.title"), department.name, monthStart);
      return shareExport.runAction(fileName, (options) => exportTimesheet(params, options));
    },
  };
}
