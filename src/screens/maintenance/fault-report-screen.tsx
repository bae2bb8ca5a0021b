import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { TicketCreate } from "@/api/generated/api.schemas";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { AssetField } from "@/components/maintenance/asset-field";
import { ReportPhotosField } from "@/components/maintenance/report-photos-field";
import { TicketFields } from "@/components/maintenance/ticket-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { QueryPlaceholder } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useReportFault } from "@/hooks/maintenance/use-ticket-actions";
import { useOutboxItem } from "@/hooks/outbox/use-outbox";
import { ticketFormSchema, type TicketFormValues } from "@/lib/maintenance/ticket-forms";
import { useDirectory } from "@/providers/directory-provider";

/** Prefills the form. An asset also gives its name, category and department. */
type FaultReportParams = {
  assetId?: string;
  asset?: string;
  description?: string;
  departmentId?: string;
  /** The outbox entry of a rejected report, to edit it and send it again. */
  entrySequence?: number;
};

interface FaultReportFormProps {
  defaultValues: TicketFormValues;
  entrySequence?: number;
}

function FaultReportForm({ defaultValues, entrySequence }: FaultReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departments } = useDirectory();
  const reportFault = useReportFault(entrySequence);
  const form = useForm({ resolver: zodResolver(ticketFormSchema), defaultValues });

  async function submitForm(report: TicketCreate): Promise<void> {
    const ticketId = await reportFault(report);
    navigation.dispatch(StackActions.replace("TicketDetail", { ticketId }));
  }

  return (
    <FormScreen
      title={t("maintenance.report")}
      submitLabel={t("maintenance.sendReport")}
      form={form}
      onSubmit={submitForm}
    >
      <AssetField form={form} />
      <TicketFields control={form.control} departments={departments}>
        <ReportPhotosField control={form.control} />
      </TicketFields>
    </FormScreen>
  );
}

export function FaultReportScreen({
  route: { params = {} },
}: StaticScreenProps<FaultReportParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const { currentStaff, departments, getDepartment } = useDirectory();
  const assetQuery = useAssetLabel(params.assetId);
  const rejectedItem = useOutboxItem(params.entrySequence, "ticket.create");
  const asset = assetQuery.data;
  const department = getDepartment(asset?.departmentId ?? params.departmentId);

  // An asset that cannot be loaded leaves the report to free text.
  const isAssetLoading = !!params.assetId && !asset && !assetQuery.error;
  if (departments.length === 0 || isAssetLoading) {
    return (
      <Screen title={t("maintenance.report")}>
        <ScrollContent>
          {isAssetLoading ? <QueryPlaceholder query={assetQuery} /> : <NoDepartmentsState />}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FaultReportForm
      defaultValues={{
        assetId: asset?.id ?? null,
        isAssetOutOfUse: false,
        asset: asset?.name ?? params.asset ?? "",
        departmentId: department?.id ?? currentStaff.departmentId ?? "",
        category: asset?.category ?? "",
        urgency: "normal",
        description: params.description ?? "",
        photoFileIds: [],
        ...rejectedItem?.payload,
      }}
      entrySequence={params.entrySequence}
    />
  );
}
