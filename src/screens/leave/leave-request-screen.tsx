import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LeaveActivity } from "@/components/leave/leave-activity";
import { LeaveFooter } from "@/components/leave/leave-footer";
import { LeaveImpact } from "@/components/leave/leave-impact";
import { LeaveSummaryCard } from "@/components/leave/leave-summary-card";
import { RequestBalanceCard } from "@/components/leave/request-balance-card";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useLeaveDetail } from "@/hooks/leave/use-leave";
import { ACTIVE_LEAVE_STATUSES } from "@/lib/leave/leave-rules";

export function LeaveRequestScreen({
  route,
}: StaticScreenProps<{ requestId: string }>): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useLeaveDetail(requestId);

  return (
    <QueryScreen title={t("leave.request")} query={query}>
      {(detail) => (
        <Screen key={requestId} title={t("leave.request")}>
          <ScrollContent onRefresh={query.refetch}>
            <LeaveSummaryCard request={detail.request} />
            <RequestBalanceCard request={detail.request} balances={detail.balances} />
            {detail.canDecide && ACTIVE_LEAVE_STATUSES.includes(detail.request.status) && (
              <LeaveImpact detail={detail} />
            )}
            <LeaveActivity request={detail.request} events={detail.events} />
          </ScrollContent>
          <LeaveFooter {...detail} />
        </Screen>
      )}
    </QueryScreen>
  );
}
