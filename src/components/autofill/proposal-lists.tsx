import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AutofillWorkload } from "@/api/generated/api.schemas";
import { ProposedShiftCard } from "@/components/autofill/proposed-shift-card";
import { WorkloadRow } from "@/components/shifts/workload-row";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ProposedShift } from "@/lib/autofill/proposal-preview";
import { compareNames } from "@/lib/text";

export function ProposedShiftList({ shifts }: { shifts: ProposedShift[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {shifts.length === 0 && (
        <EmptyState icon="checkCircle" tone="success" title={t("autofill.allFilled")} />
      )}
      {shifts.map((shift) => (
        <ProposedShiftCard key={shift.id} shift={shift} />
      ))}
    </>
  );
}

export function ProposedWorkloadList({
  workloads,
}: {
  workloads: AutofillWorkload[];
}): ReactElement {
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
