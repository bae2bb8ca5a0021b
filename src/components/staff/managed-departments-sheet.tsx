import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { toggleValue } from "@/lib/collections";
import { proposeManagedDepartmentIds } from "@/lib/staff/staff-rules";
import { useDirectory } from "@/providers/directory-provider";

interface ManagedDepartmentsSheetProps {
  staff: StaffRead;
  newDepartmentId: string | null;
  /** Receives undefined if the sheet is dismissed. */
  onAnswer: (departmentIds: string[] | undefined) => void;
}

/** Asks which departments a manager manages after a move. */
export function ManagedDepartmentsSheet({
  staff,
  newDepartmentId,
  onAnswer,
}: ManagedDepartmentsSheetProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [departmentIds, setDepartmentIds] = useState(() =>
    proposeManagedDepartmentIds(staff, newDepartmentId, directory),
  );

  return (
    <OptionSheet
      isOpen
      onClose={() => onAnswer(undefined)}
      title={t("staff.form.managerMoveTitle")}
      subtitle={t("staff.form.managerMoveMessage", { name: staff.fullName })}
      role="checkbox"
      options={buildNameOptions(directory.departments)}
      selectedValues={departmentIds}
      onSelect={(id) => setDepartmentIds(toggleValue(departmentIds, id))}
      footer={
        <Button
          label={t("staff.form.managerMoveConfirm")}
          onPress={() => onAnswer(departmentIds)}
        />
      }
    />
  );
}
