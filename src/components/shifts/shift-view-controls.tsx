import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { SubtitleSelect } from "@/components/ui/subtitle-select";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useUsesMonths } from "@/hooks/shifts/use-shift-types";
import { SHIFT_VIEWS, type ShiftViewParams } from "@/lib/shifts/shift-view";
import { useDirectory } from "@/providers/directory-provider";

export interface ShiftViewProps {
  params: ShiftViewParams;
  onChange: (changes: Partial<ShiftViewParams>) => void;
}

export function ViewSwitch({ params, onChange }: ShiftViewProps): ReactElement {
  const { t } = useTranslation();
  const usesMonths = useUsesMonths(params.departmentId);
  const views = SHIFT_VIEWS.filter(
    (view) => view !== "month" || usesMonths || view === params.view,
  );
  return (
    <SegmentedControl
      options={views.map((view) => ({ value: view, label: t(`shifts.views.${view}`) }))}
      value={params.view}
      onChange={(view) => onChange({ view })}
    />
  );
}

/** The department's name under the title. It opens a menu for someone who manages several. */
export function DepartmentSwitch({ params, onChange }: ShiftViewProps): ReactElement {
  const { t } = useTranslation();
  const { managedDepartments, getDepartment } = useDirectory();
  return (
    <SubtitleSelect
      title={t("common.department")}
      options={buildNameOptions(managedDepartments)}
      value={params.departmentId}
      fallbackLabel={getDepartment(params.departmentId)?.name ?? t("common.choose")}
      onChange={(departmentId) => onChange({ departmentId })}
    />
  );
}
