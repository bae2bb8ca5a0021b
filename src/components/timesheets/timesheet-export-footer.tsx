import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DepartmentRead } from "@/api/generated/api.schemas";
import { ActionSheet } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { useTimesheetExport } from "@/hooks/timesheets/use-timesheet-export";
import { useSheet } from "@/hooks/use-sheet";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

interface TimesheetExportFooterProps {
  department: DepartmentRead;
  monthStart: string;
}

/** An admin chooses between this department and all of them. */
export function TimesheetExportFooter({
  department,
  monthStart,
}: TimesheetExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const { runAction, isRunning } = useTimesheetExport();

  return (
    <Footer>
      <Button
        label={t(isOnline ? "timesheets.export" : "timesheets.needsConnection")}
        icon="share"
        className="flex-1"
        isDisabled={!isOnline}
        isLoading={isRunning}
        onPress={isAdmin ? sheet.open : () => runAction(department, monthStart)}
      />
      <ActionSheet
        {...sheet.props}
        title={t("timesheets.export")}
        actions={[
          {
            title: department.name,
            description: t("timesheets.format"),
            icon: "building",
            onPress: () => runAction(department, monthStart),
          },
          {
            title: t("common.allDepartments"),
            description: t("timesheets.allDepartmentsFormat"),
            icon: "hospital",
            onPress: () => runAction(undefined, monthStart),
          },
        ]}
      />
    </Footer>
  );
}
