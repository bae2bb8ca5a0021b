import { useTranslation } from "react-i18next";

import { exportTimesheet } from "@/api/generated/api";
import type { DepartmentRead } from "@/api/generated/api.schemas";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import type { Action } from "@/hooks/use-action";
import { getMonthParams, getTimesheetFileName } from "@/lib/timesheets/timesheet-month";
import { useSettingsStore } from "@/stores/settings-store";

/** Without a department, exports all of them. */
export function useTimesheetExport(): Action<
  [department: DepartmentRead | undefined, monthStart: string]
> {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  const shareExport = useShareExport();

  return {
    isRunning: shareExport.isRunning,
    runAction(department, monthStart) {
      const params = { departmentId: department?.id, ...getMonthParams(monthStart), language };
      const fileName = getTimesheetFileName(
        t("timesheets.title"),
        department?.name ?? "",
        monthStart,
      );
      return shareExport.runAction(fileName, (options) => exportTimesheet(params, options));
    },
  };
}
