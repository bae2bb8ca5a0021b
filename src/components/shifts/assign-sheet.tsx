import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftMember, ShiftRead } from "@/api/generated/api.schemas";
import { AssignForm } from "@/components/shifts/assign-form";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ListSheet, Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useConflictMessages } from "@/hooks/shifts/use-conflict-messages";
import { useSaveShiftEdit } from "@/hooks/shifts/use-save-shift-edit";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useValueSheet } from "@/hooks/use-value-sheet";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { joinDetails } from "@/lib/text";

/** A snapshot from when the sheet opened, so that an update never reorders rows under a finger. */
export interface AssignTarget {
  week: ShiftWeek;
  shifts: ShiftRead[];
}

interface AssignSheetProps extends SheetVisibility {
  /** The current week, which the assignment is checked against. */
  week: ShiftWeek;
  target: AssignTarget;
  onAssigned?: () => void;
}

export function AssignSheet({
  week,
  target,
  onAssigned,
  ...visibility
}: AssignSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatTimeRange } = useShiftFormatters();
  const { describeError } = useConflictMessages();
  const saveEdit = useSaveShiftEdit(week);
  const errorSheet = useValueSheet<string>();
  const { shifts } = target;
  const weekdays = [...new Set(shifts.map(formatWeekday))];
  const timeRanges = [...new Set(shifts.map(formatTimeRange))];

  async function assignMembers(members: ShiftMember[]): Promise<void> {
    const assignments = shifts.flatMap(({ id }) =>
      members.map((member) => ({ ...member, shiftId: id })),
    );
    const isSaved = await saveEdit({ kind: "shift.assign", payload: { assignments } }).catch(
      (error: unknown) => errorSheet.open(describeError(error)),
    );
    if (!isSaved) return;
    visibility.onClose();
    onAssigned?.();
  }

  return (
    <>
      <ListSheet
        {...visibility}
        title={t("shifts.assign.title")}
        subtitle={joinDetails(
          t("shifts.shiftCount", { count: shifts.length }),
          weekdays.length === 7 ? t("shifts.form.everyDay") : weekdays.join(", "),
          timeRanges.length === 1 && timeRanges[0],
        )}
      >
        <AssignForm {...target} onSubmit={assignMembers} />
      </ListSheet>
      <Sheet {...errorSheet.props} title={t("shifts.assign.rejected")}>
        {errorSheet.value?.split("\n").map((line) => (
          <Banner key={line} tone="danger" icon="error" message={line} />
        ))}
        <Button label={t("shifts.assign.changeSelection")} onPress={errorSheet.props.onClose} />
      </Sheet>
    </>
  );
}
