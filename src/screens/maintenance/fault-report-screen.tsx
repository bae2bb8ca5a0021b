import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { TicketCreate } from "@/api/generated/api.schemas";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { AssetField } from "@/components/maintenance/asset-field";
import { ReportPhotosField } from "@/components/maintenance/report-photos-field";
import { TicketFields } from "@/components/maintenance/ticket-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { Screen } from "@/components/ui/screen";
import { useReportFault } from "@/hooks/maintenance/use-ticket-actions";
import { ticketFormSchema } from "@/lib/maintenance/ticket-forms";
import { useDirectory } from "@/providers/directory-provider";

export function FaultReportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff, departments } = useDirectory();
  const reportFault = useReportFault();
  const form = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: {
      asset: "",
      departmentId: currentStaff.departmentId ?? "",
      category: "",
      urgency: "normal",
      description: "",
      photoFileIds: [],
    },
  });

  async function submitForm(report: TicketCreate): Promise<void> {
    const ticketId = await reportFault(report);
    navigation.dispatch(StackActions.replace("TicketDetail", { ticketId }));
  }

  if (departments.length === 0) {
    return (
      <Screen title={t("maintenance.report")}>
        <NoDepartmentsState />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t("maintenance.report")}
      submitLabel={t("maintenance.sendReport")}
      form={form}
      onSubmit={submitForm}
    >
      <AssetField form={form} />
      <ReportPhotosField control={form.control} />
      <TicketFields control={form.control} departments={departments} />
    </FormScreen>
  );
}
