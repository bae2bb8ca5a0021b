import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AwayTodayCard } from "@/components/leave/away-today-card";
import { TimeOffCard } from "@/components/leave/time-off-card";
import { ActionSheet } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SelectPill } from "@/components/ui/filter-pill";
import { List } from "@/components/ui/list";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { Footer } from "@/components/ui/screen";
import { ABSENCE_STYLE, LEAVE_TYPE_STYLES } from "@/constants/leave";
import { useDepartmentFilterOptions } from "@/hooks/directory/use-options";
import { useToday } from "@/hooks/use-now";
import { useSheet } from "@/hooks/use-sheet";
import { getMonthStart } from "@/lib/dates/local-date";
import { listStaffIdsOnTimeOff } from "@/lib/leave/time-off";
import { getTimeOffQuery } from "@/offline/leave/leave-queries";
import { useDirectory } from "@/providers/directory-provider";

function RecordTimeOffFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  return (
    <Footer>
      <Button
        label={t("leave.timeOff.record")}
        icon="add"
        className="flex-1"
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet.props}
        title={t("leave.timeOff.record")}
        actions={[
          {
            ...ABSENCE_STYLE,
            title: t("leave.absences.new"),
            description: t("leave.absences.description"),
            onPress: () => navigation.navigate("NewAbsence"),
          },
          {
            ...LEAVE_TYPE_STYLES.sick,
            title: t("leave.sickLeave.new"),
            description: t("leave.sickLeave.description"),
            onPress: () => navigation.navigate("NewSickLeave"),
          },
        ]}
      />
    </Footer>
  );
}

/** Who is away in a month, for managers and admins. */
export function TimeOffView(): ReactElement {
  const { t } = useTranslation();
  const { managedDepartments } = useDirectory();
  const departmentOptions = useDepartmentFilterOptions(managedDepartments);
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [departmentId, setDepartmentId] = useState<string>();
  const query = useQuery(getTimeOffQuery(monthStart, departmentId));
  const entries = query.data ?? [];
  const showsToday = entries.length > 0 && monthStart === getMonthStart(today);

  return (
    <>
      <View className="w-full max-w-content flex-row flex-wrap items-center justify-between self-center px-5 pb-2">
        <MonthNavigator monthStart={monthStart} onChange={setMonthStart} />
        {managedDepartments.length > 1 && (
          <SelectPill
            title={t("common.department")}
            options={departmentOptions}
            value={departmentId}
            onChange={setDepartmentId}
          />
        )}
      </View>
      <List
        query={query}
        header={
          showsToday ? (
            <AwayTodayCard staffIds={listStaffIdsOnTimeOff(entries, today)} />
          ) : undefined
        }
        renderItem={(entry) => <TimeOffCard entry={entry} monthStart={monthStart} />}
        estimatedItemSize={90}
        gap={8}
        emptyState={
          <EmptyState
            icon="people"
            title={t("leave.timeOff.emptyTitle")}
            message={t("leave.timeOff.emptyMessage")}
          />
        }
      />
      <RecordTimeOffFooter />
    </>
  );
}
