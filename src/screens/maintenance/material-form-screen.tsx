import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MaterialForm } from "@/components/maintenance/material-form";
import { TicketEditorGate } from "@/components/maintenance/ticket-editor-gate";
import { NotFoundScreen } from "@/components/ui/query-screen";
import { useTicketFormActions } from "@/hooks/maintenance/use-ticket-actions";
import { pickChangedFields } from "@/lib/collections";
import type { MaterialFormValues } from "@/lib/maintenance/ticket-forms";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

interface FormProps {
  title: string;
  ticket: Ticket;
}

function NewMaterialForm({ title, ticket }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { addMaterial } = useTicketFormActions(ticket);
  const unit = t("maintenance.costs.defaultUnit");
  return (
    <MaterialForm
      title={title}
      material={{ name: "", quantity: "1", unit, unitCost: "" }}
      onSubmit={addMaterial}
    />
  );
}

function EditMaterialForm({
  title,
  ticket,
  materialId,
}: FormProps & { materialId: string }): ReactElement {
  const { updateMaterial } = useTicketFormActions(ticket);
  const [initialMaterial] = useState<MaterialFormValues | undefined>(() =>
    ticket.materials.find(({ id }) => id === materialId),
  );

  if (!initialMaterial) return <NotFoundScreen />;
  return (
    <MaterialForm
      title={title}
      material={initialMaterial}
      onSubmit={(edited) => updateMaterial(materialId, pickChangedFields(initialMaterial, edited))}
    />
  );
}

/** Edits the line `materialId`, or adds a line if there is no such parameter. */
export function MaterialFormScreen({
  route,
}: StaticScreenProps<{ ticketId: string; materialId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { ticketId, materialId } = route.params;
  const title = t(materialId ? "maintenance.costs.editMaterial" : "maintenance.costs.addMaterial");
  return (
    <TicketEditorGate title={title} ticketId={ticketId}>
      {(ticket) =>
        materialId ? (
          <EditMaterialForm title={title} ticket={ticket} materialId={materialId} />
        ) : (
          <NewMaterialForm title={title} ticket={ticket} />
        )
      }
    </TicketEditorGate>
  );
}
