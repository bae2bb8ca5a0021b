import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TechnicianSheet } from "@/components/maintenance/technician-sheet";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useSheet } from "@/hooks/use-sheet";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

interface TicketMenuProps {
  ticket: Ticket;
  canAssign: boolean;
}

export function TicketMenu({ ticket, canAssign }: TicketMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const technicianSheet = useSheet();
  const editAction: MenuAction = {
    title: t("maintenance.edit"),
    icon: "edit",
    onPress: () => navigation.navigate("EditTicket", { ticketId: ticket.id }),
  };
  const assignAction: MenuAction = {
    title: t(ticket.technicianId ? "maintenance.actions.reassign" : "maintenance.actions.assign"),
    icon: "assignPerson",
    onPress: technicianSheet.open,
  };

  return (
    <>
      <ActionMenu
        title={ticket.asset}
        actions={canAssign ? [editAction, assignAction] : [editAction]}
      />
      <TechnicianSheet {...technicianSheet.props} ticket={ticket} />
    </>
  );
}
