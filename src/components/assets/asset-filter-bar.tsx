import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetStatus, MaintenanceCategory } from "@/api/generated/api.schemas";
import { DepartmentPill } from "@/components/maintenance/department-pill";
import { FilterBar, SelectPill } from "@/components/ui/filter-pill";
import type { AssetFilter } from "@/lib/assets/asset-rules";

interface AssetFilterBarProps {
  filter: AssetFilter;
  onChange: (filter: AssetFilter) => void;
}

export function AssetFilterBar({ filter, onChange }: AssetFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterBar>
      <DepartmentPill
        value={filter.departmentId ?? undefined}
        onChange={(departmentId) => onChange({ ...filter, departmentId })}
      />
      <SelectPill<AssetFilter["status"]>
        title={t("common.status")}
        options={[
          { value: undefined, label: t("assets.allButRetired") },
          ...Object.values(AssetStatus).map((value) => ({
            value,
            label: t(`assets.statuses.${value}`),
          })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <SelectPill<AssetFilter["category"]>
        title={t("maintenance.category")}
        options={[
          { value: undefined, label: t("assets.allCategories") },
          ...Object.values(MaintenanceCategory).map((value) => ({
            value,
            label: t(`maintenance.categories.${value}`),
          })),
        ]}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
    </FilterBar>
  );
}
