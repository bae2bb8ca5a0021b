import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TicketActivity } from "@/components/maintenance/ticket-activity";
import { TicketAssetCard } from "@/components/maintenance/ticket-asset-card";
import { TicketCosts } from "@/components/maintenance/ticket-costs";
import { TicketFooter } from "@/components/maintenance/ticket-footer";
import { TicketMenu } from "@/components/maintenance/ticket-menu";
import { TicketPhotos } from "@/components/maintenance/ticket-photos";
import { TicketSummaryCard } from "@/components/maintenance/ticket-summary-card";
import { TicketTimesCard } from "@/components/maintenance/ticket-times-card";
import { Banner } from "@/components/ui/banner";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useTicket, useTicketEvents } from "@/hooks/maintenance/use-ticket";
import { useNow } from "@/hooks/use-now";
import { useRefresh } from "@/hooks/use-refresh";
import { getNextSteps, getTicketPermissions, type Ticket } from "@/lib/maintenance/ticket-rules";
import { isTicketLate } from "@/lib/maintenance/ticket-times";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

function UnsentReportBanner(): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Banner tone="warning" icon="sync" message={t("maintenance.unsent.sending")} />
  ) : (
    <Banner tone="danger" icon="error" message={t("maintenance.unsent.offline")} />
  );
}

function TicketDetail({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const refreshTickets = useRefresh("tickets");
  const events = useTicketEvents(ticket);
  const permissions = getTicketPermissions(ticket, useDirectory());
  const steps = getNextSteps(ticket.status, permissions);
  const isLate = isTicketLate(ticket, useNow());
  const { number } = ticket;

  return (
    <Screen
      title={
        number === null ? t("maintenance.unsent.title") : t("maintenance.ticketNumber", { number })
      }
      actions={<TicketMenu ticket={ticket} permissions={permissions} />}
    >
      <ScrollContent onRefresh={refreshTickets}>
        {number === null && <UnsentReportBanner />}
        {!!ticket.escalatedAt && ticket.status === "reported" && (
          <Banner tone="danger" icon="error" message={t("maintenance.unclaimed")} />
        )}
        <TicketSummaryCard ticket={ticket} events={events.data} />
        {isLate && <TicketTimesCard ticket={ticket} />}
        <TicketAssetCard ticket={ticket} />
        <TicketPhotos ticket={ticket} permissions={permissions} />
        <TicketCosts ticket={ticket} canEdit={permissions.canEdit} />
        {!isLate && <TicketTimesCard ticket={ticket} />}
        <TicketActivity events={events} />
      </ScrollContent>
      {steps && <TicketFooter ticket={ticket} steps={steps} />}
    </Screen>
  );
}

export function TicketDetailScreen({
  route,
}: StaticScreenProps<{ ticketId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  return (
    <QueryScreen title={t("maintenance.ticket")} query={query}>
      {(ticket) => <TicketDetail key={ticket.id} ticket={ticket} />}
    </QueryScreen>
  );
}
