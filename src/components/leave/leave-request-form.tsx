import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type LeaveRequestCreate, LeaveType } from "@/api/generated/api.schemas";
import { LeaveBalanceCard } from "@/components/leave/leave-balance-card";
import { LeaveChargeCard } from "@/components/leave/leave-charge-card";
import { LeavePeriodFields } from "@/components/leave/leave-period-fields";
import { FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { LEAVE_TYPE_STYLES } from "@/constants/leave";
import { createLeaveRequestSchema } from "@/lib/leave/leave-forms";
import { findPeriodError } from "@/lib/leave/leave-rules";
import type { OwnLeave } from "@/lib/leave/pending-leave-edits";
import { useUserSession } from "@/providers/user-session-provider";

interface LeaveRequestFormProps {
  ownLeave: OwnLeave;
  initialValues?: LeaveRequestCreate;
  onSubmit: (request: LeaveRequestCreate) => Promise<void>;
}

export function LeaveRequestForm({
  ownLeave,
  initialValues,
  onSubmit,
}: LeaveRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const { staffId } = useUserSession();
  const form = useForm({
    resolver: zodResolver(createLeaveRequestSchema(ownLeave)),
    defaultValues: {
      type: LeaveType.annual,
      startDate: "",
      endDate: "",
      note: "",
      ...initialValues,
    },
  });
  const { control, trigger } = form;
  const [type, startDate, endDate] = useWatch({ control, name: ["type", "startDate", "endDate"] });
  const hasValidPeriod = !findPeriodError({ startDate, endDate }, ownLeave.calendar);

  return (
    <FormScreen
      title={t("leave.new")}
      form={form}
      submitLabel={t("leave.send")}
      onSubmit={onSubmit}
    >
      <FormSelectField
        control={control}
        name="type"
        label={t("leave.type")}
        options={Object.values(LeaveType).map((value) => ({
          value,
          label: t(`leave.types.${value}`),
          ...LEAVE_TYPE_STYLES[value],
        }))}
        // The balance error, which is shown at endDate, applies to annual leave only.
        onValueChange={() => hasValidPeriod && trigger("endDate")}
      />
      <FormProvider {...form}>
        <LeavePeriodFields />
      </FormProvider>
      {hasValidPeriod && (
        <LeaveChargeCard request={{ type, startDate, endDate }} ownLeave={ownLeave} />
      )}
      {!hasValidPeriod && type === "annual" && <LeaveBalanceCard staffId={staffId} />}
      <FormTextField
        control={control}
        name="note"
        label={t("leave.optionalNote")}
        hint={t("leave.noteHint")}
        multiline
      />
    </FormScreen>
  );
}
