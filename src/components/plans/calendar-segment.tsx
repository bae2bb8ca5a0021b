import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MaintenanceMenu } from "@/components/maintenance/maintenance-menu";
import { MaintenanceTabScreen } from "@/components/maintenance/maintenance-tab-screen";
import type { SegmentProps } from "@/components/maintenance/tickets-segment";
import { CalendarLegend, MonthGrid } from "@/components/plans/month-grid";
import { OccurrenceCard } from "@/components/plans/occurrence-card";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { SubtitleSelect } from "@/components/ui/subtitle-select";
import { useDepartmentFilterOptions } from "@/hooks/directory/use-options";
import { useNewPlanAction } from "@/hooks/plans/use-new-plan-action";
import { useOccurrences } from "@/hooks/plans/use-plans";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow, useToday } from "@/hooks/use-now";
import { listReadableDepartments } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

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
  const departmentOptions = useDepartmentFilterOptions(listReadableDepartments(useDirectory()));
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
    <MaintenanceTabScreen
      subtitle={
        <SubtitleSelect
          title={t("common.department")}
          options={departmentOptions}
          value={filter.departmentId}
          onChange={(departmentId) => onFilterChange({ ...filter, departmentId })}
        />
      }
      actions={
        <>
          {selectedDate !== today && (
            <IconButton
              icon="calendar"
              label={t("common.today")}
              onPress={() => setSelectedDate(today)}
            />
          )}
          <MaintenanceMenu filter={{ departmentId: filter.departmentId }} />
          {newPlanAction && <IconButton variant="primary" {...newPlanAction} />}
        </>
      }
      toolbar={segmentedControl}
    >
      <ScrollContent onRefresh={occurrences.refetch}>
        <MonthGrid
          selectedDate={selectedDate}
          occurrences={occurrences.data ?? []}
          onSelect={setSelectedDate}
        />
        <SectionHeader
          title={formatDay(selectedDate, now)}
          action={{
            label: t("plans.all"),
            icon: "repeat",
            onPress: () => navigation.navigate("Plans"),
          }}
        />
        <SectionQueryState query={occurrences}>
          {(data) => {
            const cards = data
              .filter(({ dueDate }) => dueDate === selectedDate)
              .map((occurrence) => (
                <OccurrenceCard key={occurrence.planId} occurrence={occurrence} />
              ));
            return cards.length > 0 ? cards : emptyDay;
          }}
        </SectionQueryState>
        <CalendarLegend />
      </ScrollContent>
    </MaintenanceTabScreen>
  );
}
