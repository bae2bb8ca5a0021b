import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { useTechnicianOptions } from "@/hooks/maintenance/use-technician-options";
import { type ReassignableWork, useReassignWork } from "@/hooks/staff/use-reassign-work";
import { useAssigneeOptions } from "@/hooks/tasks/use-assignee-options";
import { useSheet } from "@/hooks/use-sheet";

interface ReassignAllButtonProps {
  staff: StaffRead;
  work: ReassignableWork;
}

export function ReassignAllButton({ staff, work }: ReassignAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const reassignWork = useReassignWork(staff.id, work);
  const optionsByWork = {
    tasks: useAssigneeOptions(staff.departmentId),
    tickets: useTechnicianOptions(),
  };
  const label = t(`staff.reassignment.${work}.action`);

  return (
    <>
      <Button
        label={label}
        icon="swap"
        variant="secondary"
        isLoading={reassignWork.isRunning}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        subtitle={t("staff.reassignment.question")}
        role="radio"
        options={optionsByWork[work].filter(({ value }) => value !== staff.id)}
        selectedValues={[]}
        onSelect={(recipientId) => {
          sheet.close();
          void reassignWork.runAction(recipientId);
        }}
      />
    </>
  );
}
