import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftWeekCopyResult } from "@/api/generated/api.schemas";
import { CopyResultSheet } from "@/components/shifts/copy-result-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SelectField } from "@/components/ui/select-field";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useConfirmRevision } from "@/hooks/shifts/use-save-shift-edit";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useWeekMutations } from "@/hooks/shifts/use-week-mutations";
import { useAction } from "@/hooks/use-action";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { addLocalDays } from "@/lib/dates/local-date";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { useIsOnline } from "@/stores/connection-store";

const WEEK_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 8];

export function CopyWeekSheet({
  week,
  ...visibility
}: SheetVisibility & { week: ShiftWeek }): ReactElement {
  const { t } = useTranslation();
  const { formatWeek } = useShiftFormatters();
  const isOnline = useIsOnline();
  const confirmRevision = useConfirmRevision();
  const { copyWeek } = useWeekMutations(week);
  const resultSheet = useValueSheet<ShiftWeekCopyResult>();
  const [weekOffset, setWeekOffset] = useState(1);
  const [includeStaff, setIncludeStaff] = useState(true);
  const getSourceStart = (offset: number): string => addLocalDays(week.weekStart, -7 * offset);

  const copy = useAction(async () => {
    if (!(await confirmRevision(week))) return false;
    const result = await copyWeek({ sourceWeekStart: getSourceStart(weekOffset), includeStaff });
    visibility.onClose();
    resultSheet.open(result);
  });

  return (
    <>
      <Sheet
        {...visibility}
        title={t("shifts.copy.title")}
        subtitle={t("shifts.copy.target", { week: formatWeek(week.weekStart) })}
      >
        {!isOnline && <Banner message={t("common.states.needsConnection")} />}
        <SelectField
          label={t("shifts.copy.source")}
          options={WEEK_OFFSETS.map((value) => ({
            value,
            label: formatWeek(getSourceStart(value)),
          }))}
          value={weekOffset}
          onChange={setWeekOffset}
        />
        <SwitchRow
          isPadded={false}
          title={t("shifts.copy.includeStaff")}
          description={t("shifts.copy.includeStaffHint")}
          value={includeStaff}
          onChange={setIncludeStaff}
        />
        <Button
          label={t("shifts.copy.submit")}
          isLoading={copy.isRunning || (isOnline && week.isPending)}
          onPress={copy.runAction}
        />
      </Sheet>
      {resultSheet.value && <CopyResultSheet {...resultSheet.props} result={resultSheet.value} />}
    </>
  );
}
