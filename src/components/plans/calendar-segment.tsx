import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DepartmentPill } from "@/components/maintenance/department-pill";
import type { SegmentProps } from "@/components/maintenance/tickets-segment";
import { MonthGrid } from "@/components/plans/month-grid";
import { OccurrenceCard } from "@/components/plans/occurrence-card";
import { Card } from "@/components/ui/card";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { QueryState } from "@/components/ui/query-state";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useNewPlanAction } from "@/hooks/plans/use-new-plan-action";
import { useOccurrences } from "@/hooks/plans/use-plans";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow, useToday } from "@/hooks/use-now";

export function CalendarSegment({
  segmentedControl,
  filter,
  onFilterChange,
}: SegmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const now = useNow();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const occurrences = useOccurrences(selectedDate, filter.departmentId);
  const nextDate = occurrences.data?.find(({ dueDate }) => dueDate > selectedDate)?.dueDate;
  const newPlanAction = useNewPlanAction({
    departmentId: filter.departmentId,
    nextDue: selectedDate > today ? selectedDate : today,
  });

  const emptyDay = (
    <Card isPadded={false}>
      <ListRow
        icon="calendar"
        title={t("plans.emptyDay")}
        description={nextDate && t("plans.nextJobDay", { day: formatDay(nextDate, now) })}
        onPress={nextDate ? () => setSelectedDate(nextDate) : undefined}
      />
    </Card>
  );

  return (
    <TabScreen
      title={t("common.tabs.Maintenance")}
      subtitle={t("maintenance.plannedJob")}
      actions={newPlanAction && <IconButton variant="primary" {...newPlanAction} />}
      toolbar={segmentedControl}
    >
      <ScrollContent onRefresh={occurrences.refetch}>
        <FilterBar>
          <FilterPill
            label={t("common.today")}
            isSelected={false}
            onPress={() => setSelectedDate(today)}
          />
          <DepartmentPill
            value={filter.departmentId}
            onChange={(departmentId) => onFilterChange({ ...filter, departmentId })}
          />
          <FilterPill
            label={t("plans.all")}
            isSelected={false}
            onPress={() => navigation.navigate("Plans")}
          />
        </FilterBar>
        <MonthGrid
          selectedDate={selectedDate}
          occurrences={occurrences.data ?? []}
          onSelect={setSelectedDate}
        />
        <SectionHeader title={formatDay(selectedDate, now)} />
        <QueryState query={occurrences} skeleton={<ListSkeleton rowCount={1} />}>
          {(data) => {
            const cards = data
              .filter(({ dueDate }) => dueDate === selectedDate)
              .map((occurrence) => (
                <OccurrenceCard key={occurrence.planId} occurrence={occurrence} />
              ));
            return cards.length > 0 ? cards : emptyDay;
          }}
        </QueryState>
      </ScrollContent>
    </TabScreen>
  );
}
