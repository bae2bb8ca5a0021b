import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AssetHeader } from "@/components/maintenance/asset-header";
import { TicketStatusChip, UrgencyChip } from "@/components/maintenance/ticket-chips";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip, PendingChip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { getCostTime } from "@/lib/maintenance/ticket-filter";
import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";
import { findMissedDeadline } from "@/lib/maintenance/ticket-times";

function TicketCardChips({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  if (ticket.number === null) {
    return <Chip label={t("maintenance.unsent.chip")} tone="warning" icon="clock" />;
  }
  return (
    <>
      {isTicketOpen(ticket) && ticket.urgency !== "normal" && (
        <UrgencyChip urgency={ticket.urgency} />
      )}
      <TicketStatusChip status={ticket.status} />
      {ticket.planId !== null && (
        <Chip
          label={t(ticket.isCalibration ? "assets.calibration.title" : "maintenance.planned")}
          tone="lime"
          icon="repeat"
        />
      )}
      {ticket.isPending && <PendingChip />}
    </>
  );
}

function TicketCardTime({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDay, formatDuration } = useFormatters();
  const now = useNow();
  const missedDeadline = findMissedDeadline(ticket, now);

  if (missedDeadline) {
    const duration = formatDuration(now - Date.parse(missedDeadline.dueAt));
    return (
      <Text variant="label" color="danger" className="grow text-right">
        {t("maintenance.times.lateBy", { duration })}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="content-secondary" className="grow text-right">
      {ticket.dueDate && isTicketOpen(ticket)
        ? formatDay(ticket.dueDate, now)
        : formatDateTime(getCostTime(ticket), now)}
    </Text>
  );
}

interface TicketCardProps {
  ticket: Ticket;
  /** Shows the total cost instead of the technician. */
  showsCost?: boolean;
}

export const TicketCard = memo(function TicketCard({
  ticket,
  showsCost,
}: TicketCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();

  return (
    <Card
      testID="ticket-card"
      className="gap-2.5"
      onPress={() => navigation.navigate("TicketDetail", { ticketId: ticket.id })}
    >
      <AssetHeader
        record={ticket}
        detail={ticket.number === null ? undefined : `#${ticket.number}`}
        trailing={
          showsCost ? (
            <Text variant="strong">{formatMoney(ticket.totalCost)}</Text>
          ) : (
            ticket.technicianId !== null && <Avatar staffId={ticket.technicianId} size={30} />
          )
        }
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <TicketCardChips ticket={ticket} />
        <TicketCardTime ticket={ticket} />
      </View>
    </Card>
  );
});
