import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DepartmentRead } from "@/api/generated/api.schemas";
import { DateRangeSheet } from "@/components/reports/date-range-sheet";
import { FilterBar, FilterPill, SelectPill } from "@/components/ui/filter-pill";
import { SelectSheet } from "@/components/ui/select-sheet";
import {
  buildNameOptions,
  useArchivedDepartmentOptions,
  useDepartmentFilterOptions,
} from "@/hooks/directory/use-options";
import { useFormatters } from "@/hooks/use-formatters";
import { useSheet } from "@/hooks/use-sheet";
import { RANGE_PRESETS, type RangePreset, type ReportFilter } from "@/lib/reports/report-filter";
import { useDirectory } from "@/providers/directory-provider";

interface ReportFilterBarProps {
  filter: ReportFilter;
  /** The managed departments by default. */
  departments?: DepartmentRead[];
  onChange: (changes: Partial<ReportFilter>) => void;
}

export function ReportFilterBar({
  filter,
  departments,
  onChange,
}: ReportFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRangeWithYear } = useFormatters();
  const presetSheet = useSheet();
  const dateSheet = useSheet();
  const directory = useDirectory();
  const managedDepartments = departments ?? directory.managedDepartments;
  const archivedOptions = useArchivedDepartmentOptions();
  const departmentOptions = [...useDepartmentFilterOptions(managedDepartments), ...archivedOptions];
  const onlyDepartment =
    managedDepartments.length === 1 && archivedOptions.length === 0
      ? managedDepartments[0]
      : undefined;

  function selectPreset(preset: RangePreset | undefined): void {
    if (preset) onChange({ preset, startDate: undefined, endDate: undefined });
    else dateSheet.open();
  }

  return (
    <FilterBar>
      <FilterPill
        label={
          filter.preset
            ? t(`reports.presets.${filter.preset}`)
            : formatDateRangeWithYear(filter.startDate, filter.endDate)
        }
        isSelected
        hasMenu
        onPress={presetSheet.open}
      />
      <SelectPill
        title={t(onlyDepartment ? "common.department" : "common.allDepartments")}
        options={onlyDepartment ? buildNameOptions([onlyDepartment]) : departmentOptions}
        value={filter.departmentId ?? onlyDepartment?.id}
        onChange={(departmentId) => onChange({ departmentId })}
      />
      <SelectSheet
        {...presetSheet.props}
        title={t("reports.period")}
        options={[
          ...RANGE_PRESETS.map((value) => ({ value, label: t(`reports.presets.${value}`) })),
          { value: undefined, label: t("reports.pickDates") },
        ]}
        value={filter.preset}
        onChange={selectPreset}
      />
      <DateRangeSheet
        {...dateSheet.props}
        range={filter}
        onSubmit={(range) => onChange({ ...range, preset: undefined })}
      />
    </FilterBar>
  );
}
