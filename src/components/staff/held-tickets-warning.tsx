import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffOpenTicket, StaffRead } from "@/api/generated/api.schemas";
import { OpenWorkCard } from "@/components/staff/open-work-card";
import { ReassignAllButton } from "@/components/staff/reassign-all-button";
import { Banner } from "@/components/ui/banner";
import { useOpenWork } from "@/hooks/staff/use-open-work";
import { i18n } from "@/locales/i18n";

export function describeHeldTickets(tickets: StaffOpenTicket[]): string {
  const criticalCount = tickets.filter(({ urgency }) => urgency === "critical").length;
  const total = i18n.t("vacancies.tickets", { count: tickets.length });
  if (criticalCount === 0) return total;
  return `${total} ${i18n.t("vacancies.criticalTickets", { count: criticalCount })}`;
}

/** The open tickets that removing the technician role would unassign. */
export function HeldTicketsWarning({ staff }: { staff: StaffRead }): ReactElement | null {
  const { t } = useTranslation();
  const { data: rows = [], tickets } = useOpenWork(staff.id);
  if (tickets.length === 0) return null;

  return (
    <>
      <Banner
        tone="danger"
        icon="maintenance"
        message={`${describeHeldTickets(tickets)} ${t("vacancies.reassignFirst")}`}
      />
      <ReassignAllButton staff={staff} work="tickets" />
      <OpenWorkCard rows={rows.filter(({ kind }) => kind === "ticket")} />
    </>
  );
}
