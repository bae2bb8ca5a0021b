import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { OwnMonth, ShiftChangeKind } from "@/api/generated/api.schemas";
import { OwnShiftActions, OwnShiftSheet } from "@/components/shifts/own-shift-sheet";
import { ChangeChip, RoleChip } from "@/components/shifts/shift-chips";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCellDescription } from "@/hooks/rosters/use-cell-description";
import { type OwnShift, useDescribeOwnShift } from "@/hooks/shifts/use-own-shifts";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useSheet } from "@/hooks/use-sheet";
import { useStaffName } from "@/hooks/use-staff-name";
import { groupByStartDate } from "@/lib/rosters/grid";
import { findTimeOff } from "@/lib/rosters/totals";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const NAMED_COLLEAGUE_COUNT = 2;

function ShiftDetails({
  shift,
  changeKind,
}: {
  shift: OwnShift;
  changeKind?: ShiftChangeKind;
}): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { formatTimeRange } = useShiftFormatters();
  const sheet = useSheet();
  const names = shift.colleagueIds.slice(0, NAMED_COLLEAGUE_COUNT).map(getStaffName).join(", ");
  const count = Math.max(shift.colleagueIds.length - NAMED_COLLEAGUE_COUNT, 0);
  const details = joinDetails(
    shift.location,
    names !== "" && t("rosters.own.colleagues", { names, count }),
  );

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="heading" className="grow">
          {formatTimeRange(shift)}
        </Text>
        {changeKind && <ChangeChip kind={changeKind} />}
        {shift.role !== "participant" && <RoleChip role={shift.role} />}
      </View>
      {details !== "" && (
        <Pressable
          role="button"
          onPress={sheet.open}
          className="-mt-1.5 min-h-11 flex-row items-center gap-2 active:opacity-60"
        >
          <Text variant="caption" color="content-secondary" className="flex-1">
            {details}
          </Text>
          <Icon name="chevronRight" size={18} color="content-secondary" />
        </Pressable>
      )}
      <OwnShiftActions shift={shift} />
      <OwnShiftSheet {...sheet.props} shift={shift} />
    </View>
  );
}

/** The day that is selected in the calendar. */
export function OwnDayCard({ month, date }: { month: OwnMonth; date: string }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatLongDay } = useFormatters();
  const { formatTimeRange } = useShiftFormatters();
  const { describeTimeOff } = useCellDescription();
  const describeShift = useDescribeOwnShift();
  const shifts = groupByStartDate(month.shifts, timeZone).get(date) ?? [];
  const changes = groupByStartDate(month.changes, timeZone).get(date) ?? [];
  const timeOff = findTimeOff(month.person, date);

  return (
    <Card testID="own-day-card" className="gap-1">
      <Text variant="caption" color="content-secondary">
        {joinDetails(
          formatLongDay(date),
          month.holidays.some((holiday) => holiday.date === date) && t("rosters.holiday"),
          month.dayOffRequests.dates.includes(date) && t("shifts.conflicts.day_off_request"),
        )}
      </Text>
      {timeOff && <Text variant="section">{describeTimeOff(timeOff)}</Text>}
      {!timeOff && shifts.length === 0 && <Text variant="section">{t("rosters.noShift")}</Text>}
      {shifts.map((shift) => (
        <ShiftDetails
          key={shift.id}
          shift={describeShift(shift)}
          changeKind={changes.find(({ shiftId }) => shiftId === shift.id)?.kind}
        />
      ))}
      {changes
        .filter(({ kind }) => kind === "deleted")
        .map((change) => (
          <View key={change.shiftId} className="flex-row items-center justify-between gap-2">
            <Text color="content-secondary" className="line-through">
              {formatTimeRange(change)}
            </Text>
            <ChangeChip kind="deleted" />
          </View>
        ))}
    </Card>
  );
}
