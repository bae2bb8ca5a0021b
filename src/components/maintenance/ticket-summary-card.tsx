import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TicketStatus } from "@/api/generated/api.schemas";
import { AssetHeader } from "@/components/maintenance/asset-header";
import { UrgencyChip } from "@/components/maintenance/ticket-chips";
import { TicketPeople } from "@/components/maintenance/ticket-people";
import { Banner } from "@/components/ui/banner";
import { Card, Divider } from "@/components/ui/card";
import { PendingChip } from "@/components/ui/chip";
import { StatusStepper } from "@/components/ui/status-stepper";
import { Text } from "@/components/ui/text";
import { TICKET_STATUS_TONES } from "@/constants/maintenance";
import type { TicketEvent } from "@/lib/maintenance/pending-ticket-events";
import { findLastStatusEvent } from "@/lib/maintenance/ticket-history";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

function TicketStepper({ ticket: { status, number } }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const isUnsentReport = number === null && status === "reported";
  const steps: TicketStatus[] = [
    "reported",
    "assigned",
    status === "on_hold" ? "on_hold" : "in_progress",
    status === "closed" ? "closed" : "resolved",
  ];
  return (
    <StatusStepper
      labels={steps.map((step) =>
        t(
          isUnsentReport && step === status
            ? "maintenance.unsent.step"
            : `maintenance.statuses.${step}`,
        ),
      )}
      currentIndex={steps.indexOf(status)}
      currentColor={isUnsentReport || status === "on_hold" ? "warning" : undefined}
    />
  );
}

interface TicketSummaryCardProps {
  ticket: Ticket;
  events: TicketEvent[] | undefined;
}

export function TicketSummaryCard({ ticket, events }: TicketSummaryCardProps): ReactElement {
  const lastStatusEvent = findLastStatusEvent(events ?? []);
  const holdReason = ticket.status === "on_hold" ? lastStatusEvent?.payload.text : undefined;

  return (
    <Card className="gap-3">
      <AssetHeader record={ticket} isHeading trailing={<UrgencyChip urgency={ticket.urgency} />} />
      {ticket.description !== "" && <Text selectable>{ticket.description}</Text>}
      <TicketStepper ticket={ticket} />
      {!!holdReason && (
        <Banner message={holdReason} icon="pause" tone={TICKET_STATUS_TONES.on_hold} />
      )}
      {!!ticket.resolution && (
        <Banner message={ticket.resolution} icon="check" tone={TICKET_STATUS_TONES.resolved} />
      )}
      {ticket.isPending && ticket.number !== null && (
        <View className="flex-row">
          <PendingChip />
        </View>
      )}
      <Divider />
      <TicketPeople ticket={ticket} />
    </Card>
  );
}
