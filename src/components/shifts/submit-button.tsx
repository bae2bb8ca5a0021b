import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import type { ShiftRead } from "@/api/generated/api.schemas";
import { ActionSheet } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import type { Confirmation } from "@/components/ui/confirm-sheet";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useSheet } from "@/hooks/use-sheet";
import { findPlanConflicts, groupWarnings } from "@/lib/shifts/conflicts";
import { describeWarnings } from "@/lib/shifts/describe-conflicts";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import type { ShiftPlan } from "@/lib/shifts/schedule";
import { countFilledSlots, listLeaderlessShifts } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";
import { useIsOnline } from "@/stores/connection-store";

interface SubmitButtonProps {
  /** The weeks to submit, and the plan that they are part of. */
  weeks: ShiftWeek[];
  plan: ShiftPlan;
  periodLabel: string;
  onSubmit: () => Promise<unknown>;
  onAssign: (shift: ShiftRead) => void;
}

export function SubmitButton({
  weeks,
  plan,
  periodLabel,
  onSubmit,
  onAssign,
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const directory = useDirectory();
  const { formatShift } = useShiftFormatters();
  const shifts = weeks.flatMap((week) => week.shifts);
  const leaderlessSheet = useSheet();
  const leaderlessShifts = listLeaderlessShifts(shifts);

  // Only a facility's sole admin meets this error, and an admin can appoint a manager.
  async function offerSecondManager(error: unknown): Promise<void> {
    if (convertToAppError(error).code !== "shift_week_no_approver") throw error;
    const isAccepted = await requestConfirmation({
      title: t("shifts.submit.noApprover"),
      message: t("errors.shift_week_no_approver"),
      confirmLabel: t("shifts.submit.chooseManager"),
    });
    const departmentId = weeks[0]?.departmentId;
    if (isAccepted && departmentId) navigation.navigate("DepartmentForm", { departmentId });
  }

  function buildConfirmation(): Confirmation {
    const conflicts = findPlanConflicts(plan, directory.facility.timeZone);
    const shiftIds = new Set(shifts.map(({ id }) => id));
    const warnings = groupWarnings(conflicts.filter(({ shiftId }) => shiftIds.has(shiftId)));
    const fill = t("shifts.filled", countFilledSlots(shifts));
    return {
      title: t("shifts.submit.title", { week: periodLabel }),
      message: [t("shifts.submit.message", { fill }), describeWarnings(warnings, directory)]
        .filter(Boolean)
        .join("\n\n"),
      confirmLabel: t("shifts.submit.confirm"),
    };
  }

  const submit = useConfirmedAction(() => onSubmit().catch(offerSecondManager), buildConfirmation);

  return (
    <>
      <Button
        size="small"
        label={t("shifts.submit.action")}
        isDisabled={submit.isRunning || (isOnline && weeks.some(({ isPending }) => isPending))}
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
          onPress: () => onAssign(shift),
        }))}
      />
    </>
  );
}
