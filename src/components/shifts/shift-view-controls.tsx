import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SelectSheet } from "@/components/ui/select-sheet";
import { Text } from "@/components/ui/text";
import { buildNameOptions } from "@/hooks/organization/use-options";
import { useSheet } from "@/hooks/use-sheet";
import { SHIFT_VIEWS, type ShiftViewParams } from "@/lib/shifts/shift-view";
import { useDirectory } from "@/providers/directory-provider";

export interface ShiftViewProps {
  params: ShiftViewParams;
  onChange: (changes: Partial<ShiftViewParams>) => void;
}

export function ViewSwitch({ params, onChange }: ShiftViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={SHIFT_VIEWS.map((view) => ({ value: view, label: t(`shifts.views.${view}`) }))}
      value={params.view}
      onChange={(view) => onChange({ view })}
    />
  );
}

/** The department's name under the title. It opens a menu for someone who manages several. */
export function DepartmentSwitch({ params, onChange }: ShiftViewProps): ReactElement {
  const { t } = useTranslation();
  const { managedDepartments, getDepartment } = useDirectory();
  const sheet = useSheet();
  const name = getDepartment(params.departmentId)?.name ?? t("common.choose");
  const hasMenu = managedDepartments.some(({ id }) => id !== params.departmentId);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t("common.department")}: ${name}`}
        disabled={!hasMenu}
        onPress={sheet.open}
        className="-mt-[26px] max-w-full flex-row items-center self-start pt-[26px] active:opacity-60"
      >
        <Text variant="caption" color="content-secondary" numberOfLines={1} className="shrink">
          {name}
        </Text>
        {hasMenu && <Icon name="chevronDown" size={18} color="content-secondary" />}
      </Pressable>
      <SelectSheet
        {...sheet.props}
        title={t("common.department")}
        options={buildNameOptions(managedDepartments)}
        value={params.departmentId}
        onChange={(departmentId) => onChange({ departmentId })}
      />
    </>
  );
}
