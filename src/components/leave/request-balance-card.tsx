import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestDetail } from "@/api/generated/api.schemas";
import { BalanceChangeRows } from "@/components/leave/balance-change-rows";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { findExceededBalance } from "@/lib/leave/leave-charge";

/** What approving would do to the balance. Only pending annual leave has this card. */
export function RequestBalanceCard({
  request,
  balances,
}: Pick<LeaveRequestDetail, "request" | "balances">): ReactElement | null {
  const { t } = useTranslation();
  if (request.type !== "annual" || request.status !== "pending") return null;
  return (
    <Card className="gap-3">
      <BalanceChangeRows charge={request} balances={balances} />
      {findExceededBalance(request, balances) && (
        <Banner tone="danger" icon="error" message={t("leave.charge.exceeded")} />
      )}
    </Card>
  );
}
