import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TicketCard } from "@/components/maintenance/ticket-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useTicketList } from "@/hooks/maintenance/use-ticket-list";
import type { TicketFilter } from "@/lib/maintenance/ticket-filter";
import { useDirectory } from "@/providers/directory-provider";

const MAX_TICKET_COUNT = 3;

interface TicketPreviewProps {
  title: string;
  filter: TicketFilter;
  technicianId: string | null;
}

function TicketPreview({ title, filter, technicianId }: TicketPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { openTicketList } = useOpenList();
  const tickets = useTicketList(filter, "").data?.filter(
    (ticket) => ticket.technicianId === technicianId,
  );

  if (!tickets?.length) return null;
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: t("home.seeAll"), onPress: () => openTicketList(filter) }}
      />
      {tickets.slice(0, MAX_TICKET_COUNT).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </>
  );
}

/** A technician's open tickets, then those that they can claim. */
export function NextTicketsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff, isTechnician } = useDirectory();

  if (!isTechnician) return null;
  return (
    <>
      <TicketPreview
        title={t("home.nextTickets")}
        filter={{ status: "open", isMine: true }}
        technicianId={currentStaff.id}
      />
      <TicketPreview
        title={t("home.unclaimedTickets")}
        filter={{ status: "reported" }}
        technicianId={null}
      />
    </>
  );
}
