import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { OwnMonth } from "@/api/generated/api.schemas";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { CATEGORY_COLORS, type CellColors, LEAVE_COLORS } from "@/constants/rosters";
import { useCellDescription } from "@/hooks/rosters/use-cell-description";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { getMonthEnd, getWeekStart, listLocalDates } from "@/lib/dates/local-date";
import { groupByStartDate } from "@/lib/rosters/grid";
import { isInMonth } from "@/lib/rosters/month";
import { findTimeOff } from "@/lib/rosters/totals";
import { getDurationHours, getShiftTimes, listWeekDates } from "@/lib/shifts/periods";
import { formatShortTimes } from "@/lib/shifts/shift-formatters";
import { getShiftCategory } from "@/lib/shifts/week-grid";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";
import { useThemeColors } from "@/providers/theme-provider";

interface MonthCalendarProps {
  month: OwnMonth;
  dayOffDates: string[];
  selectedDate?: string;
  /** Days are checkboxes while day-off requests are being chosen. */
  isChoosing?: boolean;
  onPressDay: (date: string) => void;
}

const PLAIN_COLORS: CellColors = { background: "surface-raised", text: "content" };
const CHOSEN_COLORS: CellColors = { background: "danger-tint", text: "danger" };

function CalendarDay({
  date,
  month,
  dayOffDates,
  selectedDate,
  isChoosing,
  onPressDay,
}: MonthCalendarProps & { date: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { timeZone } = useDirectory().facility;
  const { formatDate } = useFormatters();
  const { formatHours, formatTimeRange } = useShiftFormatters();
  const { describeTimeOff } = useCellDescription();
  const today = useToday();
  const shifts = groupByStartDate(month.shifts, timeZone).get(date) ?? [];
  const [shift] = shifts;
  const timeOff = findTimeOff(month.person, date);
  const isOff = timeOff?.isPending === false;
  const hasRequest = dayOffDates.includes(date);
  const isHoliday = month.holidays.some((holiday) => holiday.date === date);
  const hasChanged = date >= today && groupByStartDate(month.changes, timeZone).has(date);

  function getContent(): [CellColors, ReactNode] {
    if (isChoosing && hasRequest) return [CHOSEN_COLORS, undefined];
    if (isOff)
      return [LEAVE_COLORS, t(timeOff.leaveType ? "rosters.own.leave" : "rosters.own.absent")];
    if (!shift) return [isHoliday ? { ...PLAIN_COLORS, text: "danger" } : PLAIN_COLORS, undefined];
    const category = getShiftCategory(shift, timeZone);
    const times = formatShortTimes(getShiftTimes(shift, timeZone));
    const isShort = shifts.length === 1 && category !== "fullDay" && !times.includes(":");
    return [CATEGORY_COLORS[category], isShort ? times : formatHours(getDurationHours(...shifts))];
  }
  const [{ background, text: color }, caption] = getContent();

  return (
    <Pressable
      role={isChoosing ? "checkbox" : "button"}
      aria-checked={isChoosing ? hasRequest : undefined}
      aria-selected={isChoosing ? undefined : date === selectedDate}
      aria-label={joinDetails(
        formatDate(date, "d MMMM EEEE"),
        ...shifts.map(formatTimeRange),
        timeOff && describeTimeOff(timeOff),
        isHoliday && t("rosters.holiday"),
        hasRequest && t("shifts.conflicts.day_off_request"),
        hasChanged && t("shifts.own.changes.edited"),
      )}
      onPress={() => onPressDay(date)}
      className="min-h-12 flex-1 items-center rounded-tile border-2 pt-1 active:opacity-60"
      style={{
        backgroundColor: colors[background],
        borderColor: colors[date === selectedDate ? "indicator" : background],
      }}
    >
      <Text
        variant="label"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={1.3}
        className={date === today ? "underline" : undefined}
      >
        {Number(date.slice(8))}
      </Text>
      {caption ? (
        <Text
          variant="tiny"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={{ fontSize: 10 }}
        >
          {caption}
        </Text>
      ) : (
        hasRequest && (
          <Icon name="heart" size={13} color={isChoosing ? "danger" : "content-secondary"} />
        )
      )}
      {hasChanged && <View className="absolute end-0 top-0 size-2 rounded-full bg-warning" />}
    </Pressable>
  );
}

/** A person's own month: shifts, leave, holidays and day-off requests. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { formatDate } = useFormatters();
  const { monthStart } = props.month;
  const weekStarts = new Set(listLocalDates(monthStart, getMonthEnd(monthStart)).map(getWeekStart));

  return (
    <View className="gap-[3px]">
      <View aria-hidden className="flex-row gap-[3px]">
        {listWeekDates(getWeekStart(monthStart)).map((date) => (
          <Text
            key={date}
            variant="small"
            weight="regular"
            color="content-secondary"
            className="flex-1 text-center"
          >
            {formatDate(date, "EEEEEE")}
          </Text>
        ))}
      </View>
      {Array.from(weekStarts, (weekStart) => (
        <View key={weekStart} className="flex-row gap-[3px]">
          {listWeekDates(weekStart).map((date) => (
            <View key={date} className="flex-1 flex-row">
              {isInMonth(date, monthStart) && <CalendarDay {...props} date={date} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
