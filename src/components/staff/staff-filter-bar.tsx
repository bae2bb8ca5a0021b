import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterBar, SelectPill } from "@/components/ui/filter-pill";
import { useOptionalDepartmentOptions, useRoleOptions } from "@/hooks/directory/use-options";
import type { StaffFilter } from "@/lib/staff/directory-rows";
import { STAFF_STATUSES } from "@/lib/staff/staff-rules";
import { useDirectory } from "@/providers/directory-provider";

interface StaffFilterBarProps {
  filter: StaffFilter;
  onChange: (filter: StaffFilter) => void;
}

export function StaffFilterBar({ filter, onChange }: StaffFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  const departmentOptions = useOptionalDepartmentOptions();
  const roleOptions = useRoleOptions().map(({ value, label }) => ({ value, label }));

  return (
    <FilterBar>
      <SelectPill
        title={t("common.department")}
        options={[{ value: undefined, label: t("common.allDepartments") }, ...departmentOptions]}
        value={filter.departmentId}
        onChange={(departmentId) => onChange({ ...filter, departmentId })}
      />
      <SelectPill
        title={t("staff.role")}
        options={[{ value: undefined, label: t("staff.allRoles") }, ...roleOptions]}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
      {isAdmin && (
        <SelectPill
          title={t("common.status")}
          options={STAFF_STATUSES.map((value) => ({ value, label: t(`staff.statuses.${value}`) }))}
          value={filter.status}
          defaultValue="active"
          onChange={(status) => onChange({ ...filter, status })}
        />
      )}
    </FilterBar>
  );
}
