import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { AbsenceCreate } from "@/api/generated/api.schemas";
import { StaffSummaryRow } from "@/components/staff/staff-summary-row";
import { Card } from "@/components/ui/card";
import { FormDateTimeField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { showToast } from "@/components/ui/toast";
import { useSaveAbsence } from "@/hooks/leave/use-absence-actions";
import { useSupervisedStaffOptions } from "@/hooks/leave/use-supervised-staff-options";
import { absenceSchema } from "@/lib/leave/leave-forms";

interface AbsenceFormProps {
  /** The absence to correct; without it the form records a new one. */
  absenceId?: string;
  initialValues: AbsenceCreate;
}

export function AbsenceForm({ absenceId, initialValues }: AbsenceFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffOptions = useSupervisedStaffOptions();
  const form = useForm({ resolver: zodResolver(absenceSchema), defaultValues: initialValues });
  const { control } = form;
  const saveAbsence = useSaveAbsence(absenceId);

  async function submitForm(values: AbsenceCreate): Promise<void> {
    await saveAbsence(values);
    showToast({ message: t("leave.absences.saved") });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(absenceId ? "leave.absences.edit" : "leave.absences.new")}
      form={form}
      onSubmit={submitForm}
      needsConnection
    >
      {absenceId ? (
        <Card isPadded={false}>
          <StaffSummaryRow staffId={initialValues.staffId} />
        </Card>
      ) : (
        <FormSelectField
          control={control}
          name="staffId"
          label={t("leave.person")}
          options={staffOptions}
        />
      )}
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t("leave.absences.date")}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t("leave.absences.reason")}
        hint={t("leave.managerNoteHint")}
        multiline
      />
    </FormScreen>
  );
}
