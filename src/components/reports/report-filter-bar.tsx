import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DateRangeSheet } from "@/components/reports/date-range-sheet";
import { FilterBar, FilterPill, SelectPill } from "@/components/ui/filter-pill";
import { SelectSheet } from "@/components/ui/select-sheet";
import { buildNameOptions } from "@/hooks/organization/use-options";
import { useFormatters } from "@/hooks/use-formatters";
import { useSheet } from "@/hooks/use-sheet";
import { formatRangeWithYear } from "@/lib/reports/range-label";
import { RANGE_PRESETS, type RangePreset, type ReportFilter } from "@/lib/reports/report-filter";
import { useDirectory } from "@/providers/directory-provider";

interface ReportFilterBarProps {
  filter: ReportFilter;
  onChange: (changes: Partial<ReportFilter>) => void;
}

export function ReportFilterBar({ filter, onChange }: ReportFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const presetSheet = useSheet();
  const dateSheet = useSheet();
  const departmentOptions = buildNameOptions(useDirectory().managedDepartments);
  const onlyOption = departmentOptions.length === 1 ? departmentOptions[0] : undefined;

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
            : formatRangeWithYear(filter, formatters)
        }
        isSelected
        hasMenu
        onPress={presetSheet.open}
      />
      <SelectPill
        title={t(onlyOption ? "common.department" : "common.allDepartments")}
        options={
          onlyOption
            ? departmentOptions
            : [{ value: undefined, label: t("common.allDepartments") }, ...departmentOptions]
        }
        value={filter.departmentId ?? onlyOption?.value}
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
