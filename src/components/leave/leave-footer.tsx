import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestDetail } from "@/api/generated/api.schemas";
import { LeaveDecisionSheet } from "@/components/leave/leave-decision-sheet";
import { ShortenLeaveSheet } from "@/components/leave/shorten-leave-sheet";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { type LeaveDecisionKind, useWithdrawLeave } from "@/hooks/leave/use-leave-actions";
import { useSheet } from "@/hooks/use-sheet";
import { findExceededBalance } from "@/lib/leave/leave-charge";
import { useUserSession } from "@/providers/user-session-provider";

export function LeaveFooter({
  request,
  canDecide,
  affectedShifts,
  balances,
}: Pick<
  LeaveRequestDetail,
  "request" | "canDecide" | "affectedShifts" | "balances"
>): ReactElement {
  const { t } = useTranslation();
  const isOwn = useUserSession().staffId === request.staffId;
  const withdrawLeave = useWithdrawLeave(request.id);
  const [decisionKind, setDecisionKind] = useState<LeaveDecisionKind>("approve");
  const sheet = useSheet();
  const shorteningSheet = useSheet();

  function buildDecisionButton(kind: LeaveDecisionKind): ButtonProps {
    return {
      label: t(`leave.decisions.${kind}.action`),
      onPress() {
        setDecisionKind(kind);
        sheet.open();
      },
    };
  }

  function listButtons(): ButtonProps[] {
    if (request.status === "approved" && canDecide) {
      const shortenButton = { label: t("leave.shortening.action"), onPress: shorteningSheet.open };
      const isOneDay = request.startDate === request.endDate;
      return [buildDecisionButton("cancel"), ...(isOneDay ? [] : [shortenButton])];
    }
    if (request.status !== "pending") return [];
    const withdrawButton = { label: t("leave.withdrawal.action"), onPress: withdrawLeave };
    if (!canDecide) return isOwn ? [withdrawButton] : [];
    // The cached balance may be stale, so the button stays enabled and the server decides.
    const isOverBalance = request.type === "annual" && findExceededBalance(request, balances);
    return [
      isOwn ? withdrawButton : buildDecisionButton("reject"),
      {
        ...buildDecisionButton("approve"),
        variant: isOverBalance ? "secondary" : "primary",
        icon: "check",
      },
    ];
  }
  const buttons = listButtons();

  return (
    <>
      {buttons.length > 0 && (
        <Footer>
          {buttons.map((button) => (
            <Button key={button.label} variant="secondary" className="shrink grow" {...button} />
          ))}
        </Footer>
      )}
      <ShortenLeaveSheet {...shorteningSheet.props} request={request} />
      <LeaveDecisionSheet
        {...sheet.props}
        request={request}
        affectedShifts={affectedShifts}
        kind={decisionKind}
      />
    </>
  );
}
