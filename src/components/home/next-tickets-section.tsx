import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TicketCard } from "@/components/maintenance/ticket-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useTicketList } from "@/hooks/maintenance/use-ticket-list";
import { isFacilityMaintainer } from "@/lib/assets/asset-rules";
import type { TicketFilter } from "@/lib/maintenance/ticket-filter";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const MAX_TICKET_COUNT = 2;

interface TicketPreviewProps {
  title: string;
  filter: TicketFilter;
  tickets: Ticket[];
  /** The cards that another section already shows. */
  shownTickets?: Ticket[];
}

function selectPreview(tickets: Ticket[], shownTickets: Ticket[] = []): Ticket[] {
  const isShown = ({ id }: Ticket): boolean => shownTickets.some((shown) => shown.id === id);
  return tickets.filter((ticket) => !isShown(ticket)).slice(0, MAX_TICKET_COUNT);
}

function TicketPreview({
  title,
  filter,
  tickets,
  shownTickets,
}: TicketPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { openTicketList } = useOpenList();
  const previewTickets = selectPreview(tickets, shownTickets);

  if (previewTickets.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={joinDetails(title, String(tickets.length))}
        action={{ label: t("home.seeAll"), onPress: () => openTicketList(filter) }}
      />
      {previewTickets.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </>
  );
}

function MaintainerTickets(): ReactElement {
  const { t } = useTranslation();
  const staffId = useDirectory().currentStaff.id;
  const filters = {
    unclaimed: { status: "reported" },
    late: { status: "open", isLate: true },
    own: { status: "open", isMine: true },
  } as const;
  const unclaimedTickets = useTicketList(filters.unclaimed, "").data ?? [];
  const lateTickets = useTicketList(filters.late, "").data ?? [];
  const ownTickets = useTicketList(filters.own, "").data ?? [];
  const unclaimedPreview = selectPreview(unclaimedTickets);

  return (
    <>
      <TicketPreview
        title={t("home.unclaimedTickets")}
        filter={filters.unclaimed}
        tickets={unclaimedTickets}
      />
      <TicketPreview
        title={t("maintenance.times.lateTickets")}
        filter={filters.late}
        tickets={lateTickets}
        shownTickets={unclaimedPreview}
      />
      <TicketPreview
        title={t("home.nextTickets")}
        filter={filters.own}
        tickets={ownTickets.filter(({ technicianId }) => technicianId === staffId)}
        shownTickets={selectPreview(lateTickets, unclaimedPreview)}
      />
    </>
  );
}

/** Opens the Home of a technician or a maintenance manager. */
export function NextTicketsSection(): ReactElement | null {
  return isFacilityMaintainer(useDirectory()) ? <MaintainerTickets /> : null;
}
