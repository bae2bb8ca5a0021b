import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnDutyButton } from "@/components/duty/on-duty-button";
import { AssignSheet, type AssignTarget } from "@/components/shifts/assign-sheet";
import { CopyWeekSheet } from "@/components/shifts/copy-week-sheet";
import { SelectionBar } from "@/components/shifts/selection-bar";
import {
  DepartmentSwitch,
  type ShiftViewProps,
  ViewSwitch,
} from "@/components/shifts/shift-view-controls";
import { WeekBar } from "@/components/shifts/week-bar";
import { WeekBoard } from "@/components/shifts/week-board";
import { WeekGridSkeleton } from "@/components/shifts/week-grid";
import { WeekMenu } from "@/components/shifts/week-menu";
import { IconButton } from "@/components/ui/icon-button";
import { getVisibleData, QueryPlaceholder } from "@/components/ui/query-state";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useShiftSelection } from "@/hooks/shifts/use-shift-selection";
import { useUsesMonths } from "@/hooks/shifts/use-shift-types";
import { useShiftWeek } from "@/hooks/shifts/use-shift-week";
import { useSheet } from "@/hooks/use-sheet";
import { useValueSheet } from "@/hooks/use-value-sheet";

/** A manager's side of the Shifts tab: one department's week. */
export function WeekPlanner({
  departmentId,
  ...viewProps
}: ShiftViewProps & { departmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekStart } = viewProps.params;
  const query = useShiftWeek({ departmentId, weekStart });
  const week = getVisibleData(query);
  const selection = useShiftSelection(week);
  const assignSheet = useValueSheet<AssignTarget>();
  const copySheet = useSheet();

  const changeWeek = (newStart: string): void => viewProps.onChange({ weekStart: newStart });
  const openMonth = useUsesMonths(departmentId)
    ? undefined
    : (): void => viewProps.onChange({ view: "month" });

  function openAssignSheet(shiftIds: string[]): void {
    if (!week) return;
    assignSheet.open({ week, shifts: week.shifts.filter(({ id }) => shiftIds.includes(id)) });
  }

  return (
    <TabScreen
      title={t("common.tabs.Shifts")}
      subtitle={<DepartmentSwitch {...viewProps} />}
      actions={
        week && (
          <>
            <OnDutyButton />
            <WeekMenu
              week={week}
              onCopy={copySheet.open}
              onChangeWeek={changeWeek}
              onOpenMonth={openMonth}
            />
            <IconButton
              icon="add"
              label={t("shifts.form.add")}
              onPress={() => navigation.navigate("NewShift", { departmentId, weekStart })}
            />
          </>
        )
      }
      toolbar={
        <>
          <ViewSwitch {...viewProps} />
          {week && selection.isActive ? (
            <SelectionBar week={week} selection={selection} onAssign={openAssignSheet} />
          ) : (
            <WeekBar
              weekStart={weekStart}
              week={week}
              onChangeWeek={changeWeek}
              onAssign={openAssignSheet}
            />
          )}
        </>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {week ? (
          <WeekBoard
            key={week.id}
            week={week}
            selection={selection}
            onAssign={openAssignSheet}
            onCopy={copySheet.open}
            onOpenMonth={openMonth}
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={<WeekGridSkeleton />} />
        )}
      </ScrollContent>
      {week && <CopyWeekSheet {...copySheet.props} week={week} />}
      {week && assignSheet.value && (
        <AssignSheet
          {...assignSheet.props}
          week={week}
          target={assignSheet.value}
          onAssigned={selection.endSelection}
        />
      )}
    </TabScreen>
  );
}
