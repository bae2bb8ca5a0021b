import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShiftForm } from "@/components/shifts/shift-form";
import { NotFoundScreen, QueryScreen } from "@/components/ui/query-screen";
import { useShiftWeek } from "@/hooks/shifts/use-shift-week";
import type { ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { buildNewShiftValues, buildShiftFormValues } from "@/lib/shifts/shift-form";
import { useDirectory } from "@/providers/directory-provider";

export function NewShiftScreen({
  route: { params },
}: StaticScreenProps<ShiftWeekKey & { date?: string; templateId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  return (
    <QueryScreen title={t("shifts.form.add")} query={useShiftWeek(params)}>
      {(week) => (
        <ShiftForm week={week} initialValues={buildNewShiftValues(week, params, timeZone)} />
      )}
    </QueryScreen>
  );
}

export function EditShiftScreen({
  route: { params },
}: StaticScreenProps<ShiftWeekKey & { shiftId: string }>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  return (
    <QueryScreen title={t("shifts.form.edit")} query={useShiftWeek(params)}>
      {(week) => {
        const shift = week.shifts.find(({ id }) => id === params.shiftId);
        if (!shift) return <NotFoundScreen />;
        return (
          <ShiftForm
            week={week}
            shift={shift}
            initialValues={buildShiftFormValues(shift, timeZone)}
          />
        );
      }}
    </QueryScreen>
  );
}
