import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { TicketCreate } from "@/api/generated/api.schemas";
import { TicketEditorGate } from "@/components/maintenance/ticket-editor-gate";
import { TicketFields } from "@/components/maintenance/ticket-fields";
import { Banner } from "@/components/ui/banner";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { useTicketFormActions } from "@/hooks/maintenance/use-ticket-actions";
import { useTicketFieldTexts } from "@/hooks/maintenance/use-ticket-field-texts";
import { useEditConflict } from "@/hooks/use-edit-conflict";
import { pickChangedFields } from "@/lib/collections";
import { pickTicketDetails, ticketFormSchema } from "@/lib/maintenance/ticket-forms";
import { listManagedTicketDepartments, type Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

function EditTicketForm({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const isTechnician = ticket.technicianId === directory.currentStaff.id;
  const { updateTicket } = useTicketFormActions(ticket);
  const conflict = useEditConflict(
    pickTicketDetails(ticket),
    ticket.version,
    useTicketFieldTexts(),
  );
  const form = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: {
      ...conflict.initialValues,
      photoFileIds: [],
      assetId: null,
      isAssetOutOfUse: false,
    },
  });

  async function submitForm(values: TicketCreate): Promise<boolean> {
    const edited = pickTicketDetails(values);
    if (!(await conflict.confirmOverwrite(edited))) return false;
    await updateTicket(pickChangedFields(conflict.initialValues, edited), conflict.seenVersion);
    navigation.goBack();
    return true;
  }

  return (
    <FormScreen title={t("maintenance.edit")} form={form} onSubmit={submitForm}>
      {conflict.warning && <Banner tone="warning" message={conflict.warning} />}
      <FormTextField control={form.control} name="asset" label={t("maintenance.asset")} />
      <TicketFields
        control={form.control}
        departments={isTechnician ? directory.departments : listManagedTicketDepartments(directory)}
      />
    </FormScreen>
  );
}

export function EditTicketScreen({ route }: StaticScreenProps<{ ticketId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <TicketEditorGate title={t("maintenance.edit")} ticketId={route.params.ticketId}>
      {(ticket) => <EditTicketForm ticket={ticket} />}
    </TicketEditorGate>
  );
}
