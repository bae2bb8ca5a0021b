import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { adjustLeaveBalance } from "@/api/generated/api";
import type { LeaveBalance } from "@/api/generated/api.schemas";
import { StaffSummaryRow } from "@/components/staff/staff-summary-row";
import { Card } from "@/components/ui/card";
import { FormSegmentedField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { useToday } from "@/hooks/use-now";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { getYear } from "@/lib/dates/local-date";
import { adjustmentSchema } from "@/lib/leave/leave-forms";
import { getLeaveLedgerQuery } from "@/offline/leave/leave-queries";
import { useDirectory } from "@/providers/directory-provider";

interface AdjustmentFormProps {
  staffId: string;
  balances: LeaveBalance[];
}

function AdjustmentForm({ staffId, balances }: AdjustmentFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(randomUUID);
  const saveAdjustment = useServerMutation(adjustLeaveBalance, ["leave"]);
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { year: getYear(useToday()), sign: 1, days: "", note: "" },
  });

  async function submitForm({
    sign,
    days,
    ...values
  }: z.output<typeof adjustmentSchema>): Promise<void> {
    await saveAdjustment({ ...values, id, staffId, days: sign * days });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("leave.adjustment.title")}
      form={form}
      onSubmit={submitForm}
      needsConnection
    >
      <Card isPadded={false}>
        <StaffSummaryRow staffId={staffId} />
      </Card>
      <FormSelectField
        control={form.control}
        name="year"
        label={t("leave.balance.year")}
        options={balances.map(({ year, remainingDays }) => ({
          value: year,
          label: String(year),
          description: `${t("leave.ledger.left")}: ${t("leave.days", { count: remainingDays })}`,
        }))}
      />
      <FormSegmentedField
        control={form.control}
        name="sign"
        label={t("leave.adjustment.direction")}
        options={[
          { value: 1, label: t("leave.adjustment.add") },
          { value: -1, label: t("leave.adjustment.subtract") },
        ]}
      />
      <FormTextField
        control={form.control}
        name="days"
        label={t("leave.ledger.dayCount")}
        inputMode="decimal"
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("leave.absences.reason")}
        hint={t("leave.adjustment.noteHint")}
        multiline
      />
    </FormScreen>
  );
}

export function LeaveAdjustmentScreen({
  route,
}: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const { isAdmin } = useDirectory();
  const query = useQuery({ ...getLeaveLedgerQuery(staffId), enabled: isAdmin });

  if (!isAdmin) return <NoAccessScreen title={t("leave.adjustment.title")} />;
  return (
    <QueryScreen title={t("leave.adjustment.title")} query={query}>
      {({ balances }) => <AdjustmentForm staffId={staffId} balances={balances} />}
    </QueryScreen>
  );
}
