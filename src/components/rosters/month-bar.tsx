import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { submitMonth } from "@/api/generated/api";
import { WeekStatusChip } from "@/components/shifts/shift-chips";
import { SubmitButton } from "@/components/shifts/submit-button";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useWeeksWrite } from "@/hooks/shifts/use-weeks-write";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { addLocalMonths, getYear } from "@/lib/dates/local-date";
import { getMonthStatus, type RosterMonth } from "@/lib/rosters/month";
import { canDecideWeek, canSubmitWeek, needsFilling } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";

interface MonthBarProps {
  monthStart: string;
  /** Undefined while it loads. */
  month: RosterMonth | undefined;
  onChangeMonth: (monthStart: string) => void;
  onAssign: (shiftId: string) => void;
}

function NextStep({
  month,
  onAssign,
}: Pick<MonthBarProps, "onAssign"> & { month: RosterMonth }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const { formatMonth } = useShiftFormatters();
  const writeWeeks = useWeeksWrite(month.weeks);
  const key = { departmentId: month.departmentId, monthStart: month.monthStart };
  const editableWeeks = month.weeks.filter(canSubmitWeek);

  if (needsFilling(editableWeeks)) {
    return (
      <Button
        size="small"
        label={t("rosters.month.fill")}
        onPress={() => navigation.navigate("Autofill", key)}
      />
    );
  }
  if (editableWeeks.length > 0) {
    return (
      <SubmitButton
        weeks={editableWeeks}
        plan={month}
        periodLabel={formatMonth(key.monthStart)}
        onSubmit={() => writeWeeks(() => submitMonth(key))}
        onAssign={({ id }) => onAssign(id)}
      />
    );
  }
  if (!month.weeks.some((week) => canDecideWeek(week, currentStaff.id))) return null;
  return (
    <Button
      size="small"
      label={t("shifts.review.action")}
      onPress={() => navigation.navigate("MonthReview", key)}
    />
  );
}

/** The month's name, its status and its next step. */
export function MonthBar({
  monthStart,
  month,
  onChangeMonth,
  onAssign,
}: MonthBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCurrentYear = getYear(monthStart) === getYear(useToday());
  const status = month && getMonthStatus(month);

  return (
    <View className="-mb-2 -ms-3.5 -mt-1 min-h-12 flex-row items-center">
      <IconButton
        icon="back"
        variant="plain"
        label={t("common.previousMonth")}
        onPress={() => onChangeMonth(addLocalMonths(monthStart, -1))}
      />
      <IconButton
        icon="chevronRight"
        variant="plain"
        label={t("common.nextMonth")}
        onPress={() => onChangeMonth(addLocalMonths(monthStart, 1))}
      />
      <View className="me-1 flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <Text role="heading" aria-live="polite" variant="section" maxFontSizeMultiplier={1.1}>
          {formatDate(monthStart, isCurrentYear ? "LLLL" : "LLL yyyy")}
        </Text>
        {status && <WeekStatusChip status={status} />}
      </View>
      {month && <NextStep month={month} onAssign={onAssign} />}
    </View>
  );
}
