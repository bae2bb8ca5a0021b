import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ShiftRead } from "@/api/generated/api.schemas";
import { ShiftSheet } from "@/components/shifts/shift-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { useFormatters } from "@/hooks/use-formatters";
import { useHeaderSearch } from "@/hooks/use-header-search";
import { useToday } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { groupBy } from "@/lib/collections";
import { getMonthStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { joinDetails, matchesSearch } from "@/lib/text";
import { getSharedRosterQuery } from "@/offline/duty/duty-queries";
import { useDirectory } from "@/providers/directory-provider";

interface DayCardProps {
  date: string;
  shifts: ShiftRead[];
  onPressShift: (shiftId: string) => void;
}

function DayCard({ date, shifts, onPressShift }: DayCardProps): ReactElement {
  const { currentStaff } = useDirectory();
  const { formatLongDay } = useFormatters();
  const { formatTimeRange } = useShiftFormatters();
  const getStaffName = useStaffName();
  return (
    <Card className="gap-3">
      <Text role="heading" variant="section">
        {formatLongDay(date)}
      </Text>
      {shifts.map((shift) => (
        <Pressable
          key={shift.id}
          role="button"
          className="gap-1.5 active:opacity-60"
          onPress={() => onPressShift(shift.id)}
        >
          <Text variant="label" color="content-secondary">
            {joinDetails(formatTimeRange(shift), shift.location)}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            {shift.assignments.map(({ staffId, role }) => (
              <Chip
                key={staffId}
                label={getStaffName(staffId)}
                icon={role === "leader" ? "star" : undefined}
                tone={staffId === currentStaff.id ? "violet" : "neutral"}
              />
            ))}
          </View>
        </Pressable>
      ))}
    </Card>
  );
}

function SharedMonth({ departmentId }: { departmentId: string }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const getStaffName = useStaffName();
  const today = useToday();
  const search = useHeaderSearch(t("duty.roster.search"));
  const [month, setMonth] = useState(getMonthStart(today));
  const [isPastShown, setIsPastShown] = useState(false);
  const { data, error, refetch } = useQuery(getSharedRosterQuery(departmentId, month));
  const shiftSheet = useShiftSheet(data ?? []);
  const matchingShifts = (data ?? []).filter(({ assignments }) =>
    matchesSearch(search.text, ...assignments.map(({ staffId }) => getStaffName(staffId))),
  );
  const days = Array.from(
    groupBy(matchingShifts, ({ startAt }) => getLocalDate(startAt, timeZone)),
    ([id, shifts]) => ({ id, shifts }),
  );
  const upcomingDays = days.filter(({ id }) => id >= today);
  const shownDays = isPastShown || upcomingDays.length === 0 ? days : upcomingDays;

  return (
    <Screen
      title={t("duty.roster.title")}
      actions={search.button}
      toolbar={
        <>
          {search.field}
          <MonthNavigator monthStart={month} onChange={setMonth} />
        </>
      }
    >
      <List
        key={month}
        query={{ data: data && shownDays, error, refetch }}
        estimatedItemSize={240}
        header={
          shownDays.length < days.length ? (
            <Button
              label={t("duty.roster.showPast")}
              variant="secondary"
              size="small"
              onPress={() => setIsPastShown(true)}
            />
          ) : undefined
        }
        renderItem={({ id, shifts }) => (
          <DayCard date={id} shifts={shifts} onPressShift={shiftSheet.openShift} />
        )}
        emptyState={
          data?.length ? (
            <NoMatchesState onClear={search.clear} />
          ) : (
            <EmptyState
              icon="calendar"
              title={t("duty.roster.emptyTitle")}
              message={t("duty.roster.emptyMessage")}
            />
          )
        }
      />
      {shiftSheet.props && <ShiftSheet {...shiftSheet.props} />}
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
