import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ApprovalItemCard } from "@/components/approvals/approval-item-card";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import { List } from "@/components/ui/list";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import type { ApprovalKind } from "@/constants/approvals";
import { useApprovals } from "@/hooks/approvals/use-approvals";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isManagerOrAdmin } = useDirectory();
  const isOnline = useIsOnline();
  const { kindCounts, totalCount, ...query } = useApprovals();
  const [selectedKind, setSelectedKind] = useState<ApprovalKind>();
  // Deciding the last item of the selected kind returns the list to all kinds.
  const activeKind = kindCounts.find(({ kind }) => kind === selectedKind)?.kind;
  const approvals = query.data?.filter(({ kind }) => !activeKind || kind === activeKind);
  const isTruncated = totalCount > (query.data?.length ?? 0);

  const toolbar = kindCounts.length > 1 && (
    <FilterBar>
      {[{ kind: undefined, count: totalCount }, ...kindCounts].map(({ kind, count }) => (
        <FilterPill
          key={kind ?? "all"}
          label={joinDetails(t(`approvals.filters.${kind ?? "all"}`), String(count))}
          isSelected={kind === activeKind}
          onPress={() => setSelectedKind(kind)}
        />
      ))}
    </FilterBar>
  );

  if (!isManagerOrAdmin) return <NoAccessScreen title={t("approvals.title")} />;
  return (
    <Screen title={t("approvals.title")} toolbar={toolbar}>
      <List
        query={{ ...query, data: approvals }}
        renderItem={(approval) => <ApprovalItemCard approval={approval} />}
        estimatedItemSize={110}
        header={
          !isOnline && totalCount > 0 ? <Banner message={t("approvals.offline")} /> : undefined
        }
        footer={isTruncated ? <Banner message={t("approvals.truncated")} /> : undefined}
        emptyState={
          <EmptyState
            icon="approval"
            title={t("approvals.emptyTitle")}
            message={t("approvals.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
