import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TicketMaterialRead } from "@/api/generated/api.schemas";
import { CostRow } from "@/components/maintenance/cost-row";
import { ActionSheet } from "@/components/ui/action-menu";
import { useMaterialSummary } from "@/hooks/maintenance/use-material-summary";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import { useSheet } from "@/hooks/use-sheet";
import { calculateLineCost } from "@/lib/maintenance/ticket-cost";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { joinDetails } from "@/lib/text";
import { useConfirmation } from "@/providers/sheet-provider";

interface MaterialRowProps {
  ticket: Ticket;
  material: TicketMaterialRead;
  canEdit: boolean;
}

export function MaterialRow({ ticket, material, canEdit }: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { removeMaterial } = useTicketActions(ticket);
  const summary = useMaterialSummary()(material);
  const menu = useSheet();

  function openForm(): void {
    navigation.navigate("MaterialForm", { ticketId: ticket.id, materialId: material.id });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("maintenance.costs.removeTitle"),
      message: joinDetails(material.name, summary),
      confirmLabel: t("maintenance.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await removeMaterial(material.id);
  }

  return (
    <>
      <CostRow
        title={material.name}
        description={summary}
        amount={calculateLineCost(material)}
        onPress={canEdit ? menu.open : undefined}
      />
      <ActionSheet
        {...menu.props}
        title={material.name}
        subtitle={summary}
        actions={[
          { title: t("maintenance.costs.editMaterial"), icon: "edit", onPress: openForm },
          {
            title: t("maintenance.costs.removeMaterial"),
            icon: "delete",
            tone: "danger",
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}
