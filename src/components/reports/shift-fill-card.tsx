import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftFillReport } from "@/api/generated/api.schemas";
import { BarList } from "@/components/reports/bar-list";
import { ReportCard } from "@/components/reports/report-card";
import { useRatioFormatters } from "@/hooks/reports/use-ratio-formatters";
import { computeRate } from "@/lib/reports/report";
import { useDirectory } from "@/providers/directory-provider";

export function ShiftFillCard({ report }: { report: ShiftFillReport }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatRate, describeRatio } = useRatioFormatters();
  const bars = report.departments
    .map(({ departmentId, fill }) => ({
      id: departmentId,
      label: getDepartment(departmentId)?.name ?? "",
      value: formatRate(fill),
      detail: describeRatio("fill", fill),
      ratio: computeRate(fill) ?? 0,
    }))
    .sort((first, second) => first.ratio - second.ratio);

  return (
    <ReportCard title={t("reports.fill.title")} description={t("reports.fill.description")}>
      <BarList title={t("reports.fill.title")} emptyMessage={t("reports.fill.empty")} bars={bars} />
    </ReportCard>
  );
}
