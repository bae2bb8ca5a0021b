import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import type { ShiftRead } from "@/api/generated/api.schemas";
import { DayField } from "@/components/shifts/day-field";
import { HeadcountField } from "@/components/shifts/headcount-field";
import { ShiftTimeFields } from "@/components/shifts/shift-time-fields";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { useConflictMessages } from "@/hooks/shifts/use-conflict-messages";
import { useSaveShiftEdit } from "@/hooks/shifts/use-save-shift-edit";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import {
  buildShiftChanges,
  buildShiftDetails,
  findDuplicateShifts,
  type ShiftDetails,
  type ShiftFormOutput,
  shiftFormSchema,
  type ShiftFormValues,
} from "@/lib/shifts/shift-form";
import { useDirectory } from "@/providers/directory-provider";

interface ShiftFormProps {
  week: ShiftWeek;
  initialValues: ShiftFormValues;
  /** The shift to edit. Without it, the form adds a shift on each chosen day. */
  shift?: ShiftRead;
}

export function ShiftForm({ week, initialValues, shift }: ShiftFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useDirectory().facility;
  const { formatWeekday } = useShiftFormatters();
  const { describeError } = useConflictMessages();
  const saveEdit = useSaveShiftEdit(week);
  const [initialShift] = useState(shift);
  const form = useForm({ resolver: zodResolver(shiftFormSchema), defaultValues: initialValues });

  async function saveShifts(details: ShiftDetails[]): Promise<boolean> {
    if (!initialShift || !details[0]) {
      const shifts = details.map((entry) => ({ ...entry, id: randomUUID() }));
      return saveEdit({ kind: "shift.create", payload: { shifts } });
    }
    const changes = buildShiftChanges(initialShift, details[0]);
    if (Object.keys(changes).length === 0) return true;
    return saveEdit({ kind: "shift.update", payload: { ...changes, shiftId: initialShift.id } });
  }

  function showRejection(error: unknown): void {
    if (!convertToAppError(error).isRejection) throw error;
    form.setError("root", { message: describeError(error) });
  }

  async function submitForm(values: ShiftFormOutput): Promise<void> {
    const details = buildShiftDetails(values, timeZone);
    const otherShifts = week.shifts.filter(({ id }) => id !== shift?.id);
    const days = findDuplicateShifts(details, otherShifts).map(formatWeekday).join(", ");
    if (days) return form.setError("dates", { message: t("shifts.form.duplicate", { days }) });
    if (await saveShifts(details).catch(showRejection)) navigation.goBack();
  }

  return (
    <FormScreen
      title={t(shift ? "shifts.form.edit" : "shifts.form.add")}
      form={form}
      onSubmit={submitForm}
    >
      <ShiftTimeFields form={form} week={week} />
      <DayField control={form.control} weekStart={week.weekStart} isMultiple={!shift} />
      <HeadcountField control={form.control} />
      <FormTextField
        control={form.control}
        name="location"
        label={t("shifts.form.location")}
        placeholder={t("shifts.form.locationPlaceholder")}
      />
    </FormScreen>
  );
}
