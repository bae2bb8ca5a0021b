import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DaySheet } from "@/components/rosters/day-sheet";
import { LegendSheet } from "@/components/rosters/legend-sheet";
import { RosterGrid, RosterGridSkeleton } from "@/components/rosters/roster-grid";
import { ShiftSheet } from "@/components/shifts/shift-sheet";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { useHeaderSearch } from "@/hooks/use-header-search";
import { useToday } from "@/hooks/use-now";
import { useSheet } from "@/hooks/use-sheet";
import { useStaffName } from "@/hooks/use-staff-name";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { getMonthStart } from "@/lib/dates/local-date";
import { buildSharedMonth, filterAssignments } from "@/lib/duty/shared-roster";
import { groupByStartDate } from "@/lib/rosters/grid";
import type { RosterMonth } from "@/lib/rosters/month";
import { isAssigned } from "@/lib/shifts/schedule";
import { matchesSearch } from "@/lib/text";
import { getSharedRosterQuery } from "@/offline/duty/duty-queries";
import { getOwnMonthQuery } from "@/offline/rosters/roster-queries";
import { useDirectory } from "@/providers/directory-provider";

interface SharedGridProps {
  month: RosterMonth;
  search: { text: string; clear: () => void };
}

function SharedGrid({ month, search }: SharedGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { timeZone } = useDirectory().facility;
  const getStaffName = useStaffName();
  const shiftSheet = useShiftSheet(month.shifts);
  const daySheet = useValueSheet<string>();
  const legendSheet = useSheet();
  const shiftsByDate = groupByStartDate(month.shifts, timeZone);
  const matchingShifts = filterAssignments(month.shifts, (staffId) =>
    matchesSearch(search.text, getStaffName(staffId)),
  );

  function openCell(staffId: string, date: string): void {
    const [shift, ...others] = (shiftsByDate.get(date) ?? []).filter((s) => isAssigned(s, staffId));
    if (shift && others.length === 0) shiftSheet.openShift(shift.id);
    else daySheet.open(date);
  }

  if (matchingShifts.length === 0 && search.text) return <NoMatchesState onClear={search.clear} />;
  if (matchingShifts.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={t("duty.roster.emptyTitle")}
        message={t("duty.roster.emptyMessage")}
      />
    );
  }
  return (
    <>
      <View className="flex-1 bg-surface-raised" style={{ paddingBottom: insets.bottom }}>
        <RosterGrid
          month={{ ...month, shifts: matchingShifts }}
          hidesCoverage
          onPressCell={openCell}
          onPressPerson={(staffId) => navigation.navigate("StaffProfile", { staffId })}
          onPressDay={daySheet.open}
          onPressLegend={legendSheet.open}
        />
      </View>
      <LegendSheet {...legendSheet.props} />
      {daySheet.value && (
        <DaySheet
          {...daySheet.props}
          date={daySheet.value}
          coverage={(shiftsByDate.get(daySheet.value) ?? []).map((shift) => ({
            shift,
            openCount: 0,
            missingQualifications: [],
          }))}
          onPressShift={({ id }) => shiftSheet.openShift(id)}
        />
      )}
      {shiftSheet.props && <ShiftSheet {...shiftSheet.props} />}
    </>
  );
}

function SharedMonth({ departmentId }: { departmentId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const search = useHeaderSearch(t("duty.roster.search"));
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const { data, error, refetch } = useQuery(getSharedRosterQuery(departmentId, monthStart));
  const holidays = useQuery(getOwnMonthQuery(monthStart)).data?.holidays ?? [];

  return (
    <Screen
      title={t("duty.roster.title")}
      actions={search.button}
      toolbar={
        <>
          {search.field}
          <MonthNavigator monthStart={monthStart} onChange={setMonthStart} />
        </>
      }
    >
      <QueryState query={{ data, error, refetch }} skeleton={<RosterGridSkeleton />}>
        {(shifts) => (
          <SharedGrid
            key={monthStart}
            month={buildSharedMonth({ departmentId, monthStart, holidays }, shifts)}
            search={search}
          />
        )}
      </QueryState>
    </Screen>
  );
}

/** The published month of the user's own department: names and shifts, and nothing about leave. */
export function SharedRosterScreen(): ReactElement {
  const { t } = useTranslation();
  const { departmentId } = useDirectory().currentStaff;
  if (!departmentId) return <NoAccessScreen title={t("duty.roster.title")} />;
  return <SharedMonth departmentId={departmentId} />;
}
