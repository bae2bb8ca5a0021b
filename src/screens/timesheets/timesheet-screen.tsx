import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TimesheetExportFooter } from "@/components/timesheets/timesheet-export-footer";
import { TimesheetRow } from "@/components/timesheets/timesheet-row";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { SelectPill } from "@/components/ui/filter-pill";
import { List } from "@/components/ui/list";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { buildNameOptions, useArchivedDepartmentOptions } from "@/hooks/directory/use-options";
import { useToday } from "@/hooks/use-now";
import { getMonthEnd } from "@/lib/dates/local-date";
import { getDefaultMonthStart, parseMonthStart } from "@/lib/timesheets/timesheet-month";
import {
  getTimesheetRowsQuery,
  TIMESHEET_QUERY_OPTIONS,
} from "@/offline/timesheets/timesheet-queries";
import { useDirectory } from "@/providers/directory-provider";

export function TimesheetScreen({
  route,
}: StaticScreenProps<{ departmentId: string; monthStart?: string }>): ReactElement {
  const { t } = useTranslation();
  const { managedDepartments, getDepartment, isManagerOf } = useDirectory();
  const archivedOptions = useArchivedDepartmentOptions();
  const today = useToday();
  const [departmentId, setDepartmentId] = useState(route.params.departmentId);
  const [monthStart, setMonthStart] = useState(
    parseMonthStart(route.params.monthStart, getDefaultMonthStart(today)),
  );
  const department = isManagerOf(departmentId) && getDepartment(departmentId);
  const query = useQuery({
    ...getTimesheetRowsQuery(departmentId, monthStart),
    ...TIMESHEET_QUERY_OPTIONS,
    enabled: !!department,
  });

  if (!department) return <NoAccessScreen title={t("timesheets.title")} />;
  return (
    <Screen
      title={t("timesheets.title")}
      toolbar={
        <View className="flex-row flex-wrap items-center justify-between">
          <MonthNavigator monthStart={monthStart} onChange={setMonthStart} />
          <SelectPill
            title={t("common.department")}
            options={[...buildNameOptions(managedDepartments), ...archivedOptions]}
            value={departmentId}
            onChange={setDepartmentId}
          />
        </View>
      }
    >
      <List
        query={query}
        header={
          getMonthEnd(monthStart) >= today ? (
            <Banner message={t("timesheets.unfinishedMonth")} />
          ) : undefined
        }
        footer={
          <Text variant="caption" color="content-secondary">
            {t("timesheets.auditNotice")}
          </Text>
        }
        renderItem={(row) => <TimesheetRow row={row} monthStart={monthStart} />}
        estimatedItemSize={64}
        gap={8}
        emptyState={
          <EmptyState
            icon="people"
            title={t("timesheets.emptyTitle")}
            message={t("timesheets.emptyMessage")}
          />
        }
      />
      <TimesheetExportFooter department={department} monthStart={monthStart} />
    </Screen>
  );
}
