import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { submitMonth } from "@/api/generated/api";
import { ExportSheet } from "@/components/rosters/export-sheet";
import { SubmitButton } from "@/components/shifts/submit-button";
import { Button } from "@/components/ui/button";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useWeeksWrite } from "@/hooks/shifts/use-weeks-write";
import { useSheet } from "@/hooks/use-sheet";
import { getMonthStatus, type RosterMonth } from "@/lib/rosters/month";
import { canDecideWeek, canSubmitWeek, needsFilling } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";

interface NextStepButtonProps {
  month: RosterMonth;
  onAssign: (shiftId: string) => void;
}

/** Fill, submit, review or print, as the month stands. */
export function NextStepButton({ month, onAssign }: NextStepButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const { formatMonth } = useShiftFormatters();
  const writeWeeks = useWeeksWrite(month.weeks);
  const exportSheet = useSheet();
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
  if (month.weeks.some((week) => canDecideWeek(week, currentStaff.id))) {
    return (
      <Button
        size="small"
        label={t("shifts.review.action")}
        onPress={() => navigation.navigate("MonthReview", key)}
      />
    );
  }
  if (getMonthStatus(month) !== "published") return null;
  return (
    <>
      <Button size="small" label={t("rosters.export.action")} onPress={exportSheet.open} />
      <ExportSheet {...exportSheet.props} month={month} />
    </>
  );
}
