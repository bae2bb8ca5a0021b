import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DepartmentCheckRate } from "@/api/generated/api.schemas";
import { BarList } from "@/components/reports/bar-list";
import { ReportCard } from "@/components/reports/report-card";
import { useRatioFormatters } from "@/hooks/reports/use-ratio-formatters";
import { computeRate } from "@/lib/reports/report";
import { useDirectory } from "@/providers/directory-provider";

export function CheckRateCard({ rates }: { rates: DepartmentCheckRate[] }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatRate } = useRatioFormatters();
  const bars = rates
    .map(({ departmentId, onTime }) => ({
      id: departmentId,
      label: getDepartment(departmentId)?.name ?? "",
      value: formatRate(onTime),
      detail: t("checks.doneCount", { ...onTime }),
      ratio: computeRate(onTime) ?? 0,
    }))
    .sort((first, second) => first.ratio - second.ratio);

  return (
    <ReportCard title={t("checks.reportTitle")} description={t("checks.reportDescription")}>
      <BarList
        title={t("checks.reportTitle")}
        emptyMessage={t("checks.emptyLogTitle")}
        bars={bars}
      />
    </ReportCard>
  );
}
