import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TicketStatus, TicketUrgency } from "@/api/generated/api.schemas";
import { Chip } from "@/components/ui/chip";
import { TICKET_STATUS_TONES, TICKET_URGENCY_TONES } from "@/constants/maintenance";

export function TicketStatusChip({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`maintenance.statuses.${status}`)} tone={TICKET_STATUS_TONES[status]} />;
}

export function UrgencyChip({ urgency }: { urgency: TicketUrgency }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip label={t(`maintenance.urgencies.${urgency}`)} tone={TICKET_URGENCY_TONES[urgency]} />
  );
}
