import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ResolveAssetSheet } from "@/components/maintenance/resolve-asset-sheet";
import { StatusNoteSheet } from "@/components/maintenance/status-note-sheet";
import { TechnicianSheet } from "@/components/maintenance/technician-sheet";
import type { ButtonProps } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { StepButton } from "@/components/ui/step-button";
import { useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { useSheet } from "@/hooks/use-sheet";
import type { NextSteps, Ticket, TicketStep } from "@/lib/maintenance/ticket-rules";
import { useConfirmation } from "@/providers/sheet-provider";

interface TicketFooterProps {
  ticket: Ticket;
  steps: NextSteps;
}

export function TicketFooter({ ticket, steps }: TicketFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const requestConfirmation = useConfirmation();
  const { claimTicket, setStatus } = useTicketActions(ticket);
  const navigation = useNavigation();
  const assetStatus = useAssetLabel(ticket.assetId).data?.status;
  const needsCalibration = ticket.isCalibration && assetStatus !== "retired";
  const openCalibration = (): void => navigation.navigate("Calibration", { ticketId: ticket.id });
  const technicianSheet = useSheet();
  const holdSheet = useSheet();
  const resolveSheet = useSheet();
  const reopenSheet = useSheet();

  async function closeTicket(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("maintenance.closeTitle"),
      message: t("maintenance.closeMessage", { total: formatMoney(ticket.totalCost) }),
      confirmLabel: t("maintenance.closeConfirm"),
    });
    if (isConfirmed) await setStatus("closed");
  }

  const buttons: Record<TicketStep, Pick<ButtonProps, "icon" | "onPress">> = {
    claim: { icon: "assignPerson", onPress: claimTicket },
    assign: { icon: "assignPerson", onPress: technicianSheet.open },
    start: { icon: "play", onPress: () => setStatus("in_progress") },
    resume: { icon: "play", onPress: () => setStatus("in_progress") },
    hold: { onPress: holdSheet.open },
    resolve: { icon: "check", onPress: needsCalibration ? openCalibration : resolveSheet.open },
    reopen: { onPress: reopenSheet.open },
    close: { icon: "lock", onPress: closeTicket },
  };

  return (
    <Footer>
      {steps.secondary && (
        <StepButton
          label={t(`maintenance.actions.${steps.secondary}`)}
          variant="secondary"
          className="grow"
          onPress={buttons[steps.secondary].onPress}
        />
      )}
      <StepButton
        label={t(`maintenance.actions.${steps.primary}`)}
        className="grow-[9]"
        {...buttons[steps.primary]}
      />
      <TechnicianSheet {...technicianSheet.props} ticket={ticket} />
      <StatusNoteSheet {...holdSheet.props} ticket={ticket} step="hold" />
      {assetStatus === "out_of_use" ? (
        <ResolveAssetSheet {...resolveSheet.props} ticket={ticket} />
      ) : (
        <StatusNoteSheet {...resolveSheet.props} ticket={ticket} step="resolve" />
      )}
      <StatusNoteSheet {...reopenSheet.props} ticket={ticket} step="reopen" />
    </Footer>
  );
}
