import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import type { SelectOption } from "@/components/ui/option-sheet";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SelectSheet } from "@/components/ui/select-sheet";
import { SubtitleSelect } from "@/components/ui/subtitle-select";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useUsesMonths } from "@/hooks/shifts/use-shift-types";
import { useSheet } from "@/hooks/use-sheet";
import { SHIFT_VIEWS, type ShiftViewParams } from "@/lib/shifts/shift-view";
import { useDirectory } from "@/providers/directory-provider";

export interface ShiftViewProps {
  params: ShiftViewParams;
  onChange: (changes: Partial<ShiftViewParams>) => void;
}

function useViewOptions(params: ShiftViewParams): SelectOption<ShiftViewParams["view"]>[] {
  const { t } = useTranslation();
  const usesMonths = useUsesMonths(params.departmentId);
  const views = SHIFT_VIEWS.filter(
    (view) => view !== "month" || usesMonths || view === params.view,
  );
  return views.map((view) => ({ value: view, label: t(`shifts.views.${view}`) }));
}

export function ViewSwitch({ params, onChange }: ShiftViewProps): ReactElement {
  const options = useViewOptions(params);
  return (
    <SegmentedControl
      options={options}
      value={params.view}
      onChange={(view) => onChange({ view })}
    />
  );
}

/** The ViewSwitch as a header button, which needs no row of its own. */
export function ViewMenu({ params, onChange }: ShiftViewProps): ReactElement {
  const { t } = useTranslation();
  const options = useViewOptions(params);
  const sheet = useSheet();
  const title = t("shifts.changeView");
  return (
    <>
      <IconButton icon="views" label={title} onPress={sheet.open} />
      <SelectSheet
        {...sheet.props}
        title={title}
        options={options}
        value={params.view}
        onChange={(view) => onChange({ view })}
      />
    </>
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
