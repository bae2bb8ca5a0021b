import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useToday } from "@/hooks/use-now";
import { getMonthEnd, getWeekStart, listLocalDates } from "@/lib/dates/local-date";
import type { LeavePeriod } from "@/lib/leave/leave-charge";
import { includesDate } from "@/lib/leave/leave-rules";
import { useThemeColors } from "@/providers/theme-provider";

interface MonthTimelineProps {
  monthStart: string;
  period: LeavePeriod;
  tone: Tone;
}

/** A cell per day, grouped by week, so that overlapping periods line up. Today's cell is taller. */
export function MonthTimeline({ monthStart, period, tone }: MonthTimelineProps): ReactElement {
  const colors = useThemeColors();
  const today = useToday();
  return (
    <View aria-hidden className="mx-4 mb-2.5 h-4 flex-row items-center gap-0.5">
      {listLocalDates(monthStart, getMonthEnd(monthStart)).map((date) => (
        <View
          key={date}
          className="flex-1 rounded-sm"
          style={{
            height: date === today ? 16 : 8,
            marginStart: date !== monthStart && date === getWeekStart(date) ? 4 : 0,
            backgroundColor: colors[includesDate(period, date) ? tone : "surface-inset"],
          }}
        />
      ))}
    </View>
  );
}
