import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TicketStatusFilter } from "@/api/generated/api.schemas";
import { DepartmentPill } from "@/components/maintenance/department-pill";
import { FilterBar, FilterPill, SelectPill } from "@/components/ui/filter-pill";
import type { TicketFilter } from "@/lib/maintenance/ticket-filter";

interface TicketFilterBarProps {
  filter: TicketFilter;
  onChange: (filter: TicketFilter) => void;
}

export function TicketFilterBar({ filter, onChange }: TicketFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterBar>
      <FilterPill
        label={t("maintenance.mine")}
        isSelected={!!filter.isMine}
        onPress={() => onChange({ ...filter, isMine: !filter.isMine })}
      />
      <FilterPill
        label={t("maintenance.times.lateTickets")}
        isSelected={!!filter.isLate}
        onPress={() => onChange({ ...filter, isLate: !filter.isLate })}
      />
      <DepartmentPill
        value={filter.departmentId}
        onChange={(departmentId) => onChange({ ...filter, departmentId })}
      />
      <SelectPill
        title={t("common.status")}
        options={Object.values(TicketStatusFilter).map((value) => ({
          value,
          label: t(`maintenance.statuses.${value}`),
        }))}
        value={filter.status}
        defaultValue="open"
        onChange={(status) => onChange({ ...filter, status })}
      />
    </FilterBar>
  );
}
