import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LeaveBalanceCard } from "@/components/leave/leave-balance-card";
import { LeaveRequestCard } from "@/components/leave/leave-request-card";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { getVisibleData } from "@/components/ui/query-state";
import { SectionHeader } from "@/components/ui/section-header";
import { useLeaveHistory } from "@/hooks/leave/use-leave";

/** One person's balance above their requests. */
export function LeaveHistoryList({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLeaveHistory(staffId);
  const requests = getVisibleData(query);
  const header = requests && (
    <>
      <LeaveBalanceCard staffId={staffId} />
      <Card isPadded={false}>
        <ListRow
          icon="document"
          title={t("leave.ledger.title")}
          onPress={() => navigation.navigate("LeaveLedger", { staffId })}
        />
      </Card>
      {requests.length > 0 && <SectionHeader title={t("leave.requests")} />}
    </>
  );
  return (
    <List
      query={query}
      header={header}
      renderItem={(request) => <LeaveRequestCard request={request} />}
      estimatedItemSize={64}
      gap={8}
      emptyState={
        <EmptyState icon="leave" title={t("leave.emptyTitle")} message={t("leave.emptyMessage")} />
      }
    />
  );
}
