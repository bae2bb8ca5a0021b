import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { SelectSheet } from "@/components/ui/select-sheet";
import type { SheetVisibility } from "@/components/ui/sheet";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import { useStaffOptions } from "@/hooks/organization/use-options";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

export function TechnicianSheet({
  ticket,
  ...visibility
}: SheetVisibility & { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { activeStaff } = useDirectory();
  const { setTechnician } = useTicketActions(ticket);
  const options = useStaffOptions(activeStaff.filter(({ roles }) => roles.includes("technician")));

  return (
    <SelectSheet
      {...visibility}
      title={t("maintenance.technician")}
      subtitle={options.length === 0 ? t("maintenance.noTechniciansMessage") : ticket.asset}
      options={[
        ...options,
        { value: null, label: t("maintenance.noTechnician"), leading: <Avatar staffId={null} /> },
      ]}
      value={ticket.technicianId}
      onChange={(technicianId) => {
        if (technicianId !== ticket.technicianId) void setTechnician(technicianId);
      }}
    />
  );
}
