import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { TicketCreate } from "@/api/generated/api.schemas";
import { TicketEditorGate } from "@/components/maintenance/ticket-editor-gate";
import { TicketFields } from "@/components/maintenance/ticket-fields";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { useTicketFormActions } from "@/hooks/maintenance/use-ticket-actions";
import { pickChangedFields } from "@/lib/collections";
import { pickTicketDetails, ticketFormSchema } from "@/lib/maintenance/ticket-forms";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

function EditTicketForm({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff, departments, managedDepartments } = useDirectory();
  const { updateTicket } = useTicketFormActions(ticket);
  const [initialDetails] = useState(() => pickTicketDetails(ticket));
  const form = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: { ...initialDetails, photoFileIds: [] },
  });

  async function submitForm(values: TicketCreate): Promise<void> {
    await updateTicket(pickChangedFields(initialDetails, pickTicketDetails(values)));
    navigation.goBack();
  }

  return (
    <FormScreen title={t("maintenance.edit")} form={form} onSubmit={submitForm}>
      <FormTextField control={form.control} name="asset" label={t("maintenance.asset")} />
      <TicketFields
        control={form.control}
        departments={ticket.technicianId === currentStaff.id ? departments : managedDepartments}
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
