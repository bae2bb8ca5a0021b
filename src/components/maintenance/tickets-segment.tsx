import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CostPeriodCard } from "@/components/maintenance/cost-period-card";
import { MaintenanceMenu } from "@/components/maintenance/maintenance-menu";
import { MaintenanceTabScreen } from "@/components/maintenance/maintenance-tab-screen";
import { TicketCard } from "@/components/maintenance/ticket-card";
import { TicketFilterBar } from "@/components/maintenance/ticket-filter-bar";
import { Banner } from "@/components/ui/banner";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { type TicketList, useTicketList } from "@/hooks/maintenance/use-ticket-list";
import { useHeaderSearch } from "@/hooks/use-header-search";
import type { TicketFilter } from "@/lib/maintenance/ticket-filter";
import { useDirectory } from "@/providers/directory-provider";

export interface SegmentProps {
  segmentedControl: ReactElement;
  filter: TicketFilter;
  onFilterChange: (filter: TicketFilter) => void;
}

function useSubtitle({ data, isComplete }: TicketList, { status }: TicketFilter): string {
  const { t } = useTranslation();
  const { facility } = useDirectory();
  if (!data || !isComplete) return facility.name;
  if (status !== "open") return t("maintenance.ticketCount", { count: data.length });
  return t("maintenance.openCounts", {
    open: data.length,
    critical: data.filter(({ urgency }) => urgency === "critical").length,
  });
}

export function TicketsSegment({
  segmentedControl,
  filter,
  onFilterChange,
}: SegmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useHeaderSearch(t("maintenance.searchPlaceholder"));
  const tickets = useTicketList(filter, search.text);
  const subtitle = useSubtitle(tickets, filter);
  const { status, isMine, isLate, departmentId, costFrom, costTo } = filter;
  const isFiltered =
    status !== "open" || !!(search.text || isMine || isLate || departmentId || costFrom);
  const reportAction = {
    label: t("maintenance.report"),
    icon: "add",
    onPress: () => navigation.navigate("FaultReport"),
  } as const;

  function clearFilters(): void {
    search.clear();
    onFilterChange({ status: "open" });
  }

  function renderHeader(): ReactElement | undefined {
    const banner = tickets.limitation && (
      <Banner message={t(`common.limitations.${tickets.limitation}`)} />
    );
    if (!costFrom || !costTo) return banner;
    return (
      <>
        <CostPeriodCard
          startDate={costFrom}
          endDate={costTo}
          tickets={tickets}
          onClear={clearFilters}
        />
        {banner}
      </>
    );
  }

  return (
    <MaintenanceTabScreen
      subtitle={subtitle}
      actions={
        <>
          {search.button}
          <MaintenanceMenu filter={{ departmentId }} />
          <IconButton variant="primary" {...reportAction} />
        </>
      }
      toolbar={
        <>
          {search.field ?? segmentedControl}
          <TicketFilterBar filter={filter} onChange={onFilterChange} />
        </>
      }
    >
      <List
        query={tickets}
        header={renderHeader()}
        renderItem={(ticket) => <TicketCard ticket={ticket} showsCost={costFrom !== undefined} />}
        estimatedItemSize={108}
        emptyState={
          isFiltered ? (
            <NoMatchesState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="maintenance"
              title={t("maintenance.emptyTitle")}
              message={t("maintenance.emptyMessage")}
              action={reportAction}
            />
          )
        }
      />
    </MaintenanceTabScreen>
  );
}
