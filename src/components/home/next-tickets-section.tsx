import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TicketCard } from "@/components/maintenance/ticket-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useTicketList } from "@/hooks/maintenance/use-ticket-list";
import type { TicketFilter } from "@/lib/maintenance/ticket-filter";
import { useDirectory } from "@/providers/directory-provider";

const OWN_TICKETS_FILTER: TicketFilter = { status: "open", isMine: true };
const MAX_TICKET_COUNT = 3;

/** The open tickets that are assigned to the user as their technician. */
export function NextTicketsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { openTicketList } = useOpenList();
  const { currentStaff } = useDirectory();
  const tickets = useTicketList(OWN_TICKETS_FILTER, "").data?.filter(
    ({ technicianId }) => technicianId === currentStaff.id,
  );

  if (!tickets?.length) return null;
  return (
    <>
      <SectionHeader
        title={t("home.nextTickets")}
        action={{ label: t("home.seeAll"), onPress: () => openTicketList(OWN_TICKETS_FILTER) }}
      />
      {tickets.slice(0, MAX_TICKET_COUNT).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </>
  );
}
