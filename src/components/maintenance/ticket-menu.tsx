import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetPickerSheet } from "@/components/assets/asset-picker-sheet";
import { TechnicianSheet } from "@/components/maintenance/technician-sheet";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useHasAssets } from "@/hooks/assets/use-asset-labels";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import { useSheet } from "@/hooks/use-sheet";
import { canLinkAsset, type Ticket, type TicketPermissions } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

interface TicketMenuProps {
  ticket: Ticket;
  permissions: TicketPermissions;
}

export function TicketMenu({ ticket, permissions }: TicketMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const hasRegister = useHasAssets();
  const { linkAsset } = useTicketActions(ticket);
  const technicianSheet = useSheet();
  const assetSheet = useSheet();
  const actions: MenuAction[] = [];

  if (permissions.canEdit) {
    actions.push({
      title: t("maintenance.edit"),
      icon: "edit",
      onPress: () => navigation.navigate("EditTicket", { ticketId: ticket.id }),
    });
  }
  if (permissions.canAssign) {
    actions.push({
      title: t(ticket.technicianId ? "maintenance.actions.reassign" : "maintenance.actions.assign"),
      icon: "assignPerson",
      onPress: technicianSheet.open,
    });
  }
  if (canLinkAsset(ticket, directory) && ticket.assetId) {
    actions.push({ title: t("assets.link.remove"), icon: "link", onPress: () => linkAsset(null) });
  } else if (canLinkAsset(ticket, directory) && hasRegister) {
    actions.push({ title: t("assets.link.add"), icon: "link", onPress: assetSheet.open });
  }

  if (actions.length === 0) return null;
  return (
    <>
      <ActionMenu title={ticket.asset} actions={actions} />
      <TechnicianSheet {...technicianSheet.props} ticket={ticket} />
      <AssetPickerSheet
        {...assetSheet.props}
        departmentId={ticket.departmentId}
        onSelect={({ id }) => linkAsset(id)}
      />
    </>
  );
}
