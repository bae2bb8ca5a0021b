import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { WorkloadRow } from "@/components/shifts/workload-row";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import type { QueryResult } from "@/components/ui/query-state";
import { Text } from "@/components/ui/text";
import { CONFLICT_TONES, SHIFT_TYPE_TONES } from "@/constants/shifts";
import { useSchedules } from "@/hooks/shifts/use-schedules";
import { useFormatters } from "@/hooks/use-formatters";
import { getLocalDate } from "@/lib/dates/time-zone";
import { getShiftTimes, listWeekDates } from "@/lib/shifts/periods";
import { getWorkload, isOnLeave, listWorkedPeriods, type Schedule } from "@/lib/shifts/schedule";
import { formatShortTimes } from "@/lib/shifts/shift-formatters";
import { getShiftType } from "@/lib/shifts/week-grid";
import { useThemeColors } from "@/providers/theme-provider";

function ScheduleDay({ schedule, date }: { schedule: Schedule; date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const colors = useThemeColors();
  const { timeZone } = schedule;
  const periods = listWorkedPeriods(schedule).filter(
    ({ startAt }) => getLocalDate(startAt, timeZone) === date,
  );
  const times = periods.map((period) => formatShortTimes(getShiftTimes(period, timeZone)));
  const hasLeave = isOnLeave(schedule, date);
  const shiftTone = periods[0] && SHIFT_TYPE_TONES[getShiftType(periods[0], timeZone)];
  const tone = hasLeave ? CONFLICT_TONES.leave : shiftTone;
  const textProps = {
    variant: "tiny",
    color: tone ?? "content-secondary",
    maxFontSizeMultiplier: 1.3,
    className: "text-center",
  } as const;

  return (
    <View
      accessible
      className="flex-1 rounded-lg py-1.5"
      style={{ backgroundColor: colors[tone ? (`${tone}-tint` as const) : "surface"] }}
    >
      <Text {...textProps} weight="regular">
        {formatDate(date, "EEE")}
      </Text>
      <Text {...textProps} weight={tone ? "semibold" : "regular"}>
        {times.join("\n") || t(hasLeave ? "shifts.workload.leave" : "shifts.workload.dayOff")}
      </Text>
    </View>
  );
}

function ScheduleCard({ schedule }: { schedule: Schedule }): ReactElement {
  return (
    <Card testID="workload-card" isPadded={false}>
      <WorkloadRow workload={getWorkload(schedule)} />
      <View className="flex-row gap-1 px-3 pb-2">
        {listWeekDates(schedule.weekStart).map((date) => (
          <ScheduleDay key={date} schedule={schedule} date={date} />
        ))}
      </View>
    </Card>
  );
}

/** Each person's week, including their shifts in other departments. */
export function WorkloadList({ query }: { query: QueryResult<ShiftWeekRead> }): ReactElement {
  const { t } = useTranslation();
  const rows = useSchedules(query.data).map((schedule) => ({ id: schedule.staffId, schedule }));

  return (
    <View className="flex-1 pt-1">
      <List
        query={{ ...query, data: query.data && rows }}
        renderItem={({ schedule }) => <ScheduleCard schedule={schedule} />}
        estimatedItemSize={112}
        emptyState={
          <EmptyState
            icon="people"
            title={t("shifts.workload.emptyTitle")}
            message={t("shifts.workload.emptyMessage")}
          />
        }
      />
    </View>
  );
}
