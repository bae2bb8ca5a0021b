import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WeekStatusChip } from "@/components/shifts/shift-chips";
import { SubmitWeekButton } from "@/components/shifts/submit-week-button";
import { Button } from "@/components/ui/button";
import { PeriodNavigator } from "@/components/ui/period-navigator";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { addLocalDays } from "@/lib/dates/local-date";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { canDecideWeek, canSubmitWeek } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";

interface WeekBarProps {
  weekStart: string;
  /** Undefined while it loads. */
  week: ShiftWeek | undefined;
  onChangeWeek: (weekStart: string) => void;
  onAssign: (shiftIds: string[]) => void;
}

/** The week's dates, its status and its next step. */
export function WeekBar({ weekStart, week, onChangeWeek, onAssign }: WeekBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const { formatWeek } = useShiftFormatters();

  return (
    <View className="-mb-2 -mt-1 flex-row items-center gap-1.5">
      <PeriodNavigator
        // On a small phone a range across two months wraps, which it must do at the dash.
        label={formatWeek(weekStart).replace(/(\d) /g, "$1\u00a0")}
        previousLabel={t("shifts.week.previous")}
        nextLabel={t("shifts.week.next")}
        onPrevious={() => onChangeWeek(addLocalDays(weekStart, -7))}
        onNext={() => onChangeWeek(addLocalDays(weekStart, 7))}
        className="-me-2.5 -ms-3.5 shrink"
      />
      <View className="grow flex-row">{week && <WeekStatusChip status={week.status} />}</View>
      {week && canSubmitWeek(week) && <SubmitWeekButton week={week} onAssign={onAssign} />}
      {week && canDecideWeek(week, currentStaff.id) && (
        <Button
          size="small"
          label={t("shifts.review.action")}
          onPress={() => navigation.navigate("ShiftWeek", { weekId: week.id })}
        />
      )}
    </View>
  );
}
