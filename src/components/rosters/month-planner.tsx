import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { MonthEditor } from "@/components/rosters/month-editor";
import { MonthMenu } from "@/components/rosters/month-menu";
import { MonthArrows, MonthTitle } from "@/components/rosters/month-title";
import { RosterGridSkeleton } from "@/components/rosters/roster-grid";
import { AssignSheet, type AssignTarget } from "@/components/shifts/assign-sheet";
import { type ShiftViewProps, ViewSwitch } from "@/components/shifts/shift-view-controls";
import { ReturnNoteBanner } from "@/components/shifts/week-notices";
import type { MenuAction } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { getVisibleData, QueryPlaceholder } from "@/components/ui/query-state";
import { ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useRosterMonth } from "@/hooks/rosters/use-roster-month";
import { useBackButton } from "@/hooks/use-back-button";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { findShiftWeek, needsSetup, type RosterMonth } from "@/lib/rosters/month";

// In a shorter window, the menu replaces the view switch, whose row goes to the grid.
const MIN_VIEW_SWITCH_WINDOW_HEIGHT = 700;

function EmptyMonth({ month: { people, departmentId } }: { month: RosterMonth }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return people.length === 0 ? (
    <EmptyState
      icon="people"
      title={t("rosters.month.emptyTitle")}
      message={t("rosters.month.emptyMessage")}
    />
  ) : (
    <EmptyState
      icon="calendar"
      title={t("rosters.month.setUpTitle")}
      message={t("rosters.month.setUpMessage")}
      action={{
        label: t("rosters.month.setUp"),
        icon: "add",
        onPress: () => navigation.navigate("StaffingPattern", { departmentId }),
      }}
    />
  );
}

/** A manager's side of the Shifts tab: one department's month, a row per person. */
export function MonthPlanner({
  departmentId,
  ...viewProps
}: ShiftViewProps & { departmentId: string }): ReactElement {
  const { t } = useTranslation();
  const { monthStart } = viewProps.params;
  const query = useRosterMonth({ departmentId, monthStart });
  const month = getVisibleData(query);
  const assignSheet = useValueSheet<AssignTarget>();
  const assignedWeek = month?.weeks.find(({ id }) => id === assignSheet.value?.week.id);
  const returnedWeek = month?.weeks.find(({ note }) => note);
  const { height } = useWindowDimensions();
  // A month that failed to load has no menu.
  const hasViewSwitch = height >= MIN_VIEW_SWITCH_WINDOW_HEIGHT || (!month && !!query.error);
  const viewActions: MenuAction[] = [
    {
      title: t("shifts.views.mine"),
      icon: "person",
      tone: "info",
      onPress: () => viewProps.onChange({ view: "mine" }),
    },
    {
      title: t("shifts.views.week"),
      icon: "calendar",
      tone: "info",
      onPress: () => viewProps.onChange({ view: "week" }),
    },
  ];
  // While taps assign a shift type, the grid also gets the toolbar's height.
  const [selectedKey, setSelectedKey] = useState<string>();
  const isAssigning = selectedKey !== undefined;
  const stopAssigning = (): void => setSelectedKey(undefined);

  useBackButton(useIsFocused() && isAssigning, stopAssigning);

  function openAssignSheet(shiftId: string): void {
    const week = month && findShiftWeek(month, shiftId);
    if (week) assignSheet.open({ week, shifts: week.shifts.filter(({ id }) => id === shiftId) });
  }

  return (
    <ScreenFrame
      header={
        <>
          <MonthTitle {...viewProps} month={month} />
          {isAssigning ? (
            <Button
              size="small"
              variant="secondary"
              label={t("common.done")}
              onPress={stopAssigning}
            />
          ) : (
            <>
              <MonthArrows {...viewProps} />
              <View className="w-11">
                {month && (
                  <MonthMenu month={month} viewActions={hasViewSwitch ? [] : viewActions} />
                )}
              </View>
            </>
          )}
        </>
      }
      toolbar={
        !isAssigning && (
          <>
            {hasViewSwitch && <ViewSwitch {...viewProps} />}
            {returnedWeek && <ReturnNoteBanner week={returnedWeek} />}
          </>
        )
      }
    >
      {month && month.people.length > 0 && !needsSetup(month) ? (
        <MonthEditor
          key={monthStart}
          month={month}
          selectedKey={selectedKey}
          onSelectKey={setSelectedKey}
          onAssign={openAssignSheet}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {month ? (
            <EmptyMonth month={month} />
          ) : (
            <QueryPlaceholder query={query} skeleton={<RosterGridSkeleton />} />
          )}
        </ScrollContent>
      )}
      {assignedWeek && assignSheet.value && (
        <AssignSheet {...assignSheet.props} week={assignedWeek} target={assignSheet.value} />
      )}
    </ScreenFrame>
  );
}
