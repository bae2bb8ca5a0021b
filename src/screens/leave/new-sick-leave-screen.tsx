import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { SickLeaveCreate } from "@/api/generated/api.schemas";
import { LeavePeriodFields } from "@/components/leave/leave-period-fields";
import { Banner } from "@/components/ui/banner";
import { FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { useRecordSickLeave } from "@/hooks/leave/use-leave-actions";
import { useSupervisedStaffOptions } from "@/hooks/leave/use-supervised-staff-options";
import { useToday } from "@/hooks/use-now";
import { sickLeaveSchema } from "@/lib/leave/leave-forms";

export function NewSickLeaveScreen({
  route,
}: StaticScreenProps<{ staffId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const staffOptions = useSupervisedStaffOptions();
  const saveSickLeave = useRecordSickLeave();
  const staffId = route.params?.staffId ?? "";
  const form = useForm({
    resolver: zodResolver(sickLeaveSchema),
    defaultValues: { staffId, startDate: today, endDate: today, note: "" },
  });

  async function submitForm(values: SickLeaveCreate): Promise<void> {
    const request = await saveSickLeave(values);
    navigation.dispatch(StackActions.replace("LeaveRequest", { requestId: request.id }));
  }

  if (staffOptions.length === 0) return <NoAccessScreen title={t("leave.sickLeave.new")} />;
  return (
    <FormScreen title={t("leave.sickLeave.new")} form={form} onSubmit={submitForm} needsConnection>
      <FormSelectField
        control={form.control}
        name="staffId"
        label={t("leave.person")}
        options={staffOptions}
      />
      <FormProvider {...form}>
        <LeavePeriodFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="note"
        label={t("leave.optionalNote")}
        hint={t("leave.managerNoteHint")}
        multiline
      />
      <Banner tone="neutral" message={t("leave.sickLeave.description")} />
    </FormScreen>
  );
}
