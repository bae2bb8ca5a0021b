import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnDutyButton } from "@/components/duty/on-duty-button";
import { MonthBar } from "@/components/rosters/month-bar";
import { MonthEditor } from "@/components/rosters/month-editor";
import { MonthMenu } from "@/components/rosters/month-menu";
import { RosterGridSkeleton } from "@/components/rosters/roster-grid";
import { AssignSheet, type AssignTarget } from "@/components/shifts/assign-sheet";
import {
  DepartmentSwitch,
  type ShiftViewProps,
  ViewSwitch,
} from "@/components/shifts/shift-view-controls";
import { ReturnNoteBanner } from "@/components/shifts/week-notices";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { getVisibleData, QueryPlaceholder } from "@/components/ui/query-state";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useRosterMonth } from "@/hooks/rosters/use-roster-month";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { findShiftWeek } from "@/lib/rosters/month";

/** A manager's side of the Shifts tab: one department's month, a row per person. */
export function MonthPlanner({
  departmentId,
  ...viewProps
}: ShiftViewProps & { departmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { monthStart } = viewProps.params;
  const query = useRosterMonth({ departmentId, monthStart });
  const month = getVisibleData(query);
  const assignSheet = useValueSheet<AssignTarget>();
  const assignedWeek = month?.weeks.find(({ id }) => id === assignSheet.value?.week.id);
  const returnedWeek = month?.weeks.find(({ note }) => note);

  function openAssignSheet(shiftId: string): void {
    const week = month && findShiftWeek(month, shiftId);
    if (week) assignSheet.open({ week, shifts: week.shifts.filter(({ id }) => id === shiftId) });
  }

  return (
    <TabScreen
      title={t("common.tabs.Shifts")}
      subtitle={<DepartmentSwitch {...viewProps} />}
      actions={
        month && (
          <>
            <OnDutyButton />
            <MonthMenu month={month} />
            <IconButton
              icon="autoFill"
              label={t("autofill.title")}
              onPress={() => navigation.navigate("Autofill", { departmentId, monthStart })}
            />
          </>
        )
      }
      toolbar={
        <>
          <ViewSwitch {...viewProps} />
          <MonthBar
            monthStart={monthStart}
            month={month}
            onChangeMonth={(newStart) => viewProps.onChange({ monthStart: newStart })}
            onAssign={openAssignSheet}
          />
          {returnedWeek && <ReturnNoteBanner week={returnedWeek} />}
        </>
      }
    >
      {month?.people.length ? (
        <MonthEditor key={departmentId + monthStart} month={month} onAssign={openAssignSheet} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {month ? (
            <EmptyState
              icon="people"
              title={t("rosters.month.emptyTitle")}
              message={t("rosters.month.emptyMessage")}
            />
          ) : (
            <QueryPlaceholder query={query} skeleton={<RosterGridSkeleton />} />
          )}
        </ScrollContent>
      )}
      {assignedWeek && assignSheet.value && (
        <AssignSheet {...assignSheet.props} week={assignedWeek} target={assignSheet.value} />
      )}
    </TabScreen>
  );
}
