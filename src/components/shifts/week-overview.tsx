import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { ShiftSheet } from "@/components/shifts/shift-sheet";
import { WarningsBanner } from "@/components/shifts/warnings-banner";
import { WeekGrid } from "@/components/shifts/week-grid";
import { WorkloadRow } from "@/components/shifts/workload-row";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/section-header";
import { useSchedules } from "@/hooks/shifts/use-schedules";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { findPlanConflicts, groupWarnings } from "@/lib/shifts/conflicts";
import { getWorkload } from "@/lib/shifts/schedule";
import { useDirectory } from "@/providers/directory-provider";

/** A read-only week: its warnings, its grid and each person's workload. */
export function WeekOverview({ week }: { week: ShiftWeekRead }): ReactElement {
  const { t } = useTranslation();
  const { facility } = useDirectory();
  const sheet = useShiftSheet(week.shifts);
  const schedules = useSchedules(week);
  const conflicts = findPlanConflicts(week, facility.timeZone);

  if (week.shifts.length === 0)
    return <EmptyState icon="calendarBusy" tone="neutral" title={t("shifts.week.emptyTitle")} />;
  return (
    <>
      <WarningsBanner warnings={groupWarnings(conflicts)} />
      <WeekGrid week={week} onPressShift={sheet.openShift} />
      <SectionHeader title={t("shifts.workload.title")} />
      <Card isPadded={false}>
        {schedules.map((schedule) => (
          <WorkloadRow key={schedule.staffId} workload={getWorkload(schedule, week.weekStart)} />
        ))}
      </Card>
      {sheet.props && <ShiftSheet {...sheet.props} conflicts={conflicts} />}
    </>
  );
}
