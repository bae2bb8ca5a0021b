import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityRow } from "@/components/ui/activity-row";
import { ActivitySection } from "@/components/ui/activity-section";
import { type QueryResult } from "@/components/ui/query-state";
import { TICKET_EVENT_ICONS } from "@/constants/maintenance";
import { useMaterialSummary } from "@/hooks/maintenance/use-material-summary";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import type { TicketEvent } from "@/lib/maintenance/pending-ticket-events";
import { classifyEvent } from "@/lib/maintenance/ticket-history";
import { joinDetails } from "@/lib/text";

interface TicketEventRowProps {
  event: TicketEvent;
  history: TicketEvent[];
}

function TicketEventRow({ event, history }: TicketEventRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getStaffName = useStaffName();
  const summarizeMaterial = useMaterialSummary();
  const { text, technicianId, labourCost, material } = event.payload;
  const type = classifyEvent(event, history);
  const summary = t(`maintenance.events.${type}`, {
    name: getStaffName(event.actorId),
    technician: getStaffName(technicianId),
    amount: formatMoney(labourCost ?? "0"),
  });

  return (
    <ActivityRow
      icon={TICKET_EVENT_ICONS[type]}
      summary={joinDetails(summary, material?.name, material && summarizeMaterial(material))}
      note={text}
      at={event.at}
      isPending={event.isPending}
    />
  );
}

export function TicketActivity({ events }: { events: QueryResult<TicketEvent[]> }): ReactElement {
  return (
    <ActivitySection
      query={events}
      renderEvent={(event, history) => (
        <TicketEventRow key={event.id} event={event} history={history} />
      )}
    />
  );
}
