import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import { ActionSheet } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useWeekMutations } from "@/hooks/shifts/use-week-mutations";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useSheet } from "@/hooks/use-sheet";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { countFilledSlots, listLeaderlessShifts } from "@/lib/shifts/week-rules";
import { useConfirmation } from "@/providers/sheet-provider";
import { useIsOnline } from "@/stores/connection-store";

interface SubmitWeekButtonProps {
  week: ShiftWeek;
  onAssign: (shiftIds: string[]) => void;
}

export function SubmitWeekButton({ week, onAssign }: SubmitWeekButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const { formatShift, formatWeek } = useShiftFormatters();
  const { submitWeek } = useWeekMutations(week);
  const leaderlessSheet = useSheet();
  const leaderlessShifts = listLeaderlessShifts(week.shifts);

  // Only a facility's sole admin meets this error, and an admin can appoint a manager.
  async function offerSecondManager(error: unknown): Promise<void> {
    if (convertToAppError(error).code !== "shift_week_no_approver") throw error;
    const isAccepted = await requestConfirmation({
      title: t("shifts.submit.noApprover"),
      message: t("errors.shift_week_no_approver"),
      confirmLabel: t("shifts.submit.chooseManager"),
    });
    if (isAccepted) navigation.navigate("DepartmentForm", { departmentId: week.departmentId });
  }

  const submit = useConfirmedAction(() => submitWeek().catch(offerSecondManager), {
    title: t("shifts.submit.title", { week: formatWeek(week.weekStart) }),
    message: t("shifts.submit.message", {
      fill: t("shifts.filled", countFilledSlots(week.shifts)),
    }),
    confirmLabel: t("shifts.submit.confirm"),
  });

  return (
    <>
      <Button
        size="small"
        label={t("shifts.submit.action")}
        isDisabled={submit.isRunning || (isOnline && week.isPending)}
        onPress={leaderlessShifts.length > 0 ? leaderlessSheet.open : submit.runAction}
      />
      <ActionSheet
        {...leaderlessSheet.props}
        title={t("shifts.submit.leaderless", { count: leaderlessShifts.length })}
        subtitle={t("shifts.submit.leaderlessMessage")}
        actions={leaderlessShifts.map((shift) => ({
          title: formatShift(shift),
          description: shift.location,
          icon: "star",
          tone: "danger",
          onPress: () => onAssign([shift.id]),
        }))}
      />
    </>
  );
}
