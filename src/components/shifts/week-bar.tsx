import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WeekStatusChip } from "@/components/shifts/shift-chips";
import { SubmitButton } from "@/components/shifts/submit-button";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useWeekMutations } from "@/hooks/shifts/use-week-mutations";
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

function SubmitWeekButton({
  week,
  onAssign,
}: Pick<WeekBarProps, "onAssign"> & { week: ShiftWeek }): ReactElement {
  const { formatWeek } = useShiftFormatters();
  const { submitWeek } = useWeekMutations(week);
  return (
    <SubmitButton
      weeks={[week]}
      plan={week}
      periodLabel={formatWeek(week.weekStart)}
      onSubmit={submitWeek}
      onAssign={(shift) => onAssign([shift.id])}
    />
  );
}

/** The week's dates, its status and its next step. */
export function WeekBar({ weekStart, week, onChangeWeek, onAssign }: WeekBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const { formatWeek } = useShiftFormatters();

  return (
    <View className="-mb-2 -ms-3.5 -mt-1 min-h-12 flex-row items-center">
      <IconButton
        icon="back"
        variant="plain"
        label={t("shifts.week.previous")}
        onPress={() => onChangeWeek(addLocalDays(weekStart, -7))}
      />
      <IconButton
        icon="chevronRight"
        variant="plain"
        label={t("shifts.week.next")}
        onPress={() => onChangeWeek(addLocalDays(weekStart, 7))}
      />
      {/* The status moves under a range that is too long to share a line with it. */}
      <View className="me-1 flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <Text role="heading" aria-live="polite" variant="section" maxFontSizeMultiplier={1.1}>
          {formatWeek(weekStart)}
        </Text>
        {week && <WeekStatusChip status={week.status} />}
      </View>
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
