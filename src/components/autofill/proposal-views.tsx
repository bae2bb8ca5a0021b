import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AutofillWorkload } from "@/api/generated/api.schemas";
import { ProposedShiftCard } from "@/components/autofill/proposed-shift-card";
import { ShiftSheet } from "@/components/shifts/shift-sheet";
import { WeekGrid } from "@/components/shifts/week-grid";
import { WorkloadRow } from "@/components/shifts/workload-row";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/section-header";
import type { Proposal } from "@/hooks/autofill/use-autofill";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ProposedShift } from "@/lib/autofill/proposal-preview";
import { compareNames } from "@/lib/text";

export function ProposedWeek({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const sheet = useShiftSheet(proposal.filledWeek.shifts);
  const changedShifts = proposal.shifts.filter((shift) => shift.proposedAssignments.length > 0);

  return (
    <>
      <WeekGrid week={proposal.filledWeek} onPressShift={sheet.openShift} />
      {changedShifts.length > 0 && (
        <SectionHeader
          title={t("autofill.changes")}
          detail={t("shifts.shiftCount", { count: changedShifts.length })}
        />
      )}
      {changedShifts.map((shift) => (
        <ProposedShiftCard key={shift.id} shift={shift} />
      ))}
      {sheet.props && <ShiftSheet {...sheet.props} />}
    </>
  );
}

export function UnfilledShifts({ shifts }: { shifts: ProposedShift[] }): ReactNode {
  const { t } = useTranslation();
  const unfilledShifts = shifts.filter(({ shortage }) => shortage);
  if (unfilledShifts.length === 0) {
    return <EmptyState icon="checkCircle" tone="success" title={t("autofill.allFilled")} />;
  }
  return unfilledShifts.map((shift) => <ProposedShiftCard key={shift.id} shift={shift} />);
}

export function ProposedWorkloads({ workloads }: { workloads: AutofillWorkload[] }): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const sortedWorkloads = [...workloads].sort((first, second) =>
    compareNames(getStaffName(first.staffId), getStaffName(second.staffId)),
  );

  if (workloads.length === 0) {
    return <EmptyState icon="people" tone="neutral" title={t("autofill.noOtherStaff")} />;
  }
  return (
    <Card isPadded={false}>
      {sortedWorkloads.map(({ addedShiftCount, ...workload }) => (
        <WorkloadRow
          key={workload.staffId}
          workload={workload}
          detail={
            addedShiftCount > 0 ? t("autofill.addedShifts", { count: addedShiftCount }) : undefined
          }
        />
      ))}
    </Card>
  );
}
