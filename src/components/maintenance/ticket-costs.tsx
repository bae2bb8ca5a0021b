import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CostRow, TotalRow } from "@/components/maintenance/cost-row";
import { LabourSheet } from "@/components/maintenance/labour-sheet";
import { MaterialRow } from "@/components/maintenance/material-row";
import { Card, Divider } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { useSheet } from "@/hooks/use-sheet";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

interface TicketCostsProps {
  ticket: Ticket;
  canEdit: boolean;
}

export function TicketCosts({ ticket, canEdit }: TicketCostsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labourSheet = useSheet();
  const hasCosts = ticket.materials.length > 0 || Number(ticket.labourCost) > 0;
  const addAction = {
    label: t("maintenance.costs.addMaterial"),
    icon: "add",
    onPress: () => navigation.navigate("MaterialForm", { ticketId: ticket.id }),
  } as const;

  if (!canEdit && !hasCosts) return null;
  return (
    <>
      <SectionHeader
        title={t("maintenance.costs.title")}
        action={canEdit ? addAction : undefined}
      />
      <Card isPadded={false}>
        {ticket.materials.map((material) => (
          <MaterialRow key={material.id} ticket={ticket} material={material} canEdit={canEdit} />
        ))}
        <CostRow
          title={t("maintenance.costs.labour")}
          amount={ticket.labourCost}
          onPress={canEdit ? labourSheet.open : undefined}
        />
        <View className="px-4">
          <Divider />
        </View>
        <TotalRow
          testID="total-cost"
          title={t("maintenance.costs.total")}
          amount={ticket.totalCost}
        />
      </Card>
      <LabourSheet {...labourSheet.props} ticket={ticket} />
    </>
  );
}
