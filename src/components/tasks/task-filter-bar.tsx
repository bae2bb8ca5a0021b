import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskStatusFilter } from "@/api/generated/api.schemas";
import { FilterBar, FilterPill, SelectPill } from "@/components/ui/filter-pill";
import { SelectSheet } from "@/components/ui/select-sheet";
import { useDepartmentFilterOptions } from "@/hooks/directory/use-options";
import { useSheet } from "@/hooks/use-sheet";
import type { TaskFilter } from "@/lib/tasks/task-filter";
import { useDirectory } from "@/providers/directory-provider";

interface TaskFilterBarProps {
  filter: TaskFilter;
  onChange: (changes: Partial<TaskFilter>) => void;
}

export function TaskFilterBar({ filter, onChange }: TaskFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { visibleDepartments, getDepartment } = useDirectory();
  const departmentOptions = useDepartmentFilterOptions(visibleDepartments);
  const departmentSheet = useSheet();
  const hasDepartmentMenu = visibleDepartments.length > 1;
  const selectScope = (scope: TaskFilter["scope"], departmentId?: string): void =>
    onChange({ scope, departmentId });
  const statusOptions = Object.values(TaskStatusFilter).map((status) => ({
    value: status,
    label: t(
      status === "done" && filter.completedSince
        ? "tasks.doneThisMonth"
        : `tasks.statuses.${status}`,
    ),
  }));

  return (
    <FilterBar>
      <FilterPill
        label={t("tasks.scopes.mine")}
        isSelected={filter.scope === "mine"}
        onPress={() => selectScope("mine")}
      />
      <FilterPill
        label={t("tasks.scopes.team")}
        isSelected={filter.scope === "team"}
        onPress={() => selectScope("team")}
      />
      <FilterPill
        label={getDepartment(filter.departmentId)?.name ?? t("common.department")}
        isSelected={filter.scope === "department"}
        hasMenu={hasDepartmentMenu}
        onPress={hasDepartmentMenu ? departmentSheet.open : () => selectScope("department")}
      />
      <SelectPill
        title={t("common.status")}
        options={statusOptions}
        value={filter.status}
        defaultValue="active"
        onChange={(status) => onChange({ status, completedSince: undefined })}
      />
      <SelectSheet
        {...departmentSheet.props}
        title={t("common.department")}
        options={departmentOptions}
        value={filter.departmentId}
        onChange={(departmentId) => selectScope("department", departmentId)}
      />
    </FilterBar>
  );
}
