import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectSheet } from "@/components/ui/select-sheet";
import type { SheetVisibility } from "@/components/ui/sheet";
import { useTechnicianOptions } from "@/hooks/maintenance/use-technician-options";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

export function TechnicianSheet({
  ticket,
  ...visibility
}: SheetVisibility & { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { setTechnician } = useTicketActions(ticket);
  const options = useTechnicianOptions();
  const hasTechnicians = options.some(({ value }) => value !== null);

  return (
    <SelectSheet
      {...visibility}
      title={t("maintenance.technician")}
      subtitle={hasTechnicians ? ticket.asset : t("maintenance.noTechniciansMessage")}
      options={options}
      value={ticket.technicianId}
      onChange={(technicianId) => {
        if (technicianId !== ticket.technicianId) void setTechnician(technicianId);
      }}
    />
  );
}
