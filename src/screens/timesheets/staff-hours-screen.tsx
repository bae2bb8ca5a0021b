import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { WorkedShiftRead } from "@/api/generated/api.schemas";
import { StaffSummaryRow } from "@/components/staff/staff-summary-row";
import { CorrectionSheet } from "@/components/timesheets/correction-sheet";
import { MonthFiguresCard } from "@/components/timesheets/month-figures-card";
import { WorkedShiftCard } from "@/components/timesheets/worked-shift-card";
import { EmptyState } from "@/components/ui/empty-state";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { useNow, useToday } from "@/hooks/use-now";
import { canDecideLeave } from "@/lib/leave/leave-permissions";
import { parseMonthStart } from "@/lib/timesheets/timesheet-month";
import {
  getStaffMonthQuery,
  TIMESHEET_QUERY_OPTIONS,
} from "@/offline/timesheets/timesheet-queries";
import { useDirectory } from "@/providers/directory-provider";

export function StaffHoursScreen({
  route,
}: StaticScreenProps<{ staffId: string; monthStart?: string }>): ReactElement {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const directory = useDirectory();
  const now = useNow();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(parseMonthStart(route.params.monthStart, today));
  const [correctedShift, setCorrectedShift] = useState<WorkedShiftRead>();
  const query = useQuery({
    ...getStaffMonthQuery(staffId, monthStart),
    ...TIMESHEET_QUERY_OPTIONS,
  });
  const isOwn = staffId === directory.currentStaff.id;
  const hasStarted = (shift: WorkedShiftRead): boolean => Date.parse(shift.startAt) <= now;

  function canCorrect(shift: WorkedShiftRead): boolean {
    if (isOwn && !canDecideLeave(directory, staffId)) return false;
    return hasStarted(shift) && directory.isManagerOf(shift.departmentId);
  }

  return (
    <Screen
      title={t("timesheets.hours.title")}
      toolbar={<MonthNavigator monthStart={monthStart} onChange={setMonthStart} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryState query={query}>
          {(month) => (
            <>
              {!isOwn && <StaffSummaryRow staffId={staffId} isPadded={false} />}
              <MonthFiguresCard month={month} />
              {month.shifts.length === 0 ? (
                <EmptyState icon="calendar" title={t("timesheets.hours.noShifts")} />
              ) : (
                <SectionHeader
                  title={t("timesheets.hours.shifts")}
                  detail={
                    month.shifts.every(hasStarted) ? "" : t("timesheets.hours.plannedIncluded")
                  }
                />
              )}
              {month.shifts.map((shift) => (
                <WorkedShiftCard
                  key={shift.shiftId}
                  shift={shift}
                  corrections={month.corrections.filter(({ shiftId }) => shiftId === shift.shiftId)}
                  showsDepartment={shift.departmentId !== directory.getStaff(staffId)?.departmentId}
                  onCorrect={canCorrect(shift) ? () => setCorrectedShift(shift) : undefined}
                />
              ))}
            </>
          )}
        </QueryState>
      </ScrollContent>
      {correctedShift && (
        <CorrectionSheet
          staffId={staffId}
          shift={correctedShift}
          onClose={() => setCorrectedShift(undefined)}
        />
      )}
    </Screen>
  );
}
