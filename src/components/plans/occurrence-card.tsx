import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MaintenanceOccurrence } from "@/api/generated/api.schemas";
import { AssetHeader } from "@/components/maintenance/asset-header";
import { TicketStatusChip } from "@/components/maintenance/ticket-chips";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { OCCURRENCE_TONES } from "@/constants/maintenance";

/** Opens the occurrence's ticket, or its plan while the ticket is still to come. */
export function OccurrenceCard({
  occurrence,
}: {
  occurrence: MaintenanceOccurrence;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ticket, planId } = occurrence;

  if (!ticket) {
    return (
      <Card onPress={() => navigation.navigate("PlanDetail", { planId })}>
        <AssetHeader
          record={occurrence}
          trailing={<Chip label={t("plans.states.planned")} tone={OCCURRENCE_TONES.planned} />}
        />
      </Card>
    );
  }
  return (
    <Card onPress={() => navigation.navigate("TicketDetail", { ticketId: ticket.id })}>
      <AssetHeader
        record={occurrence}
        detail={`#${ticket.number}`}
        trailing={<TicketStatusChip status={ticket.status} />}
      />
    </Card>
  );
}
