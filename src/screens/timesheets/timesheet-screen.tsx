import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TimesheetContents } from "@/components/timesheets/timesheet-contents";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SelectField } from "@/components/ui/select-field";
import { buildNameOptions, useArchivedDepartmentOptions } from "@/hooks/directory/use-options";
import { useTimesheetExport } from "@/hooks/timesheets/use-timesheet-export";
import { useToday } from "@/hooks/use-now";
import { getMonthEnd } from "@/lib/dates/local-date";
import { getDefaultMonthStart } from "@/lib/timesheets/timesheet-month";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

export function TimesheetScreen({
  route,
}: StaticScreenProps<{ departmentId: string }>): ReactElement {
  const { t } = useTranslation();
  const { managedDepartments, getDepartment, isManagerOf } = useDirectory();
  const archivedOptions = useArchivedDepartmentOptions();
  const today = useToday();
  const isOnline = useIsOnline();
  const timesheetExport = useTimesheetExport();
  const [departmentId, setDepartmentId] = useState(route.params.departmentId);
  const [monthStart, setMonthStart] = useState(getDefaultMonthStart(today));
  const department = isManagerOf(departmentId) && getDepartment(departmentId);

  if (!department) return <NoAccessScreen title={t("timesheets.title")} />;
  return (
    <Screen title={t("timesheets.title")}>
      <ScrollContent>
        {!isOnline && <Banner message={t("timesheets.needsConnection")} />}
        <SelectField
          label={t("common.department")}
          options={[...buildNameOptions(managedDepartments), ...archivedOptions]}
          value={departmentId}
          onChange={setDepartmentId}
        />
        <Field label={t("timesheets.month")}>
          <Card isPadded={false}>
            <MonthNavigator monthStart={monthStart} onChange={setMonthStart} />
          </Card>
        </Field>
        {getMonthEnd(monthStart) >= today && <Banner message={t("timesheets.unfinishedMonth")} />}
        <TimesheetContents />
      </ScrollContent>
      <Footer>
        <Button
          label={t("timesheets.export")}
          icon="share"
          className="flex-1"
          isDisabled={!isOnline}
          isLoading={timesheetExport.isRunning}
          onPress={() => timesheetExport.runAction(department, monthStart)}
        />
      </Footer>
    </Screen>
  );
}
