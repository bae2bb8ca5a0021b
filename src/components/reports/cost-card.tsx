import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MaintenanceCostReport } from "@/api/generated/api.schemas";
import { BarList } from "@/components/reports/bar-list";
import { ReportCard } from "@/components/reports/report-card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useFormatters } from "@/hooks/use-formatters";
import { useDirectory } from "@/providers/directory-provider";

const GROUPINGS = ["department", "category"] as const;

interface CostCardProps {
  report: MaintenanceCostReport;
  isSingleDepartment: boolean;
}

export function CostCard({ report, isSingleDepartment }: CostCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatMoney } = useFormatters();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>(
    isSingleDepartment ? "category" : "department",
  );

  const groups =
    grouping === "department"
      ? report.departments.map(({ departmentId, cost }) => ({
          id: departmentId,
          label: getDepartment(departmentId)?.name ?? "",
          cost,
        }))
      : report.categories.map(({ category, cost }) => ({
          id: category,
          label: t(`maintenance.categories.${category}`),
          cost,
        }));
  const maxCost = Math.max(...groups.map(({ cost }) => Number(cost.totalCost)));

  return (
    <ReportCard
      title={t("reports.cost.title")}
      total={formatMoney(report.cost.totalCost)}
      description={t("reports.cost.split", {
        labour: formatMoney(report.cost.labourCost),
        materials: formatMoney(report.cost.materialsCost),
      })}
    >
      <SegmentedControl
        options={GROUPINGS.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
      <BarList
        title={t("reports.cost.title")}
        emptyMessage={t("reports.cost.empty")}
        bars={groups.map(({ id, label, cost }) => ({
          id,
          label,
          value: formatMoney(cost.totalCost),
          detail: t("reports.ticketCount", { count: cost.ticketCount }),
          ratio: maxCost > 0 ? Number(cost.totalCost) / maxCost : 0,
        }))}
      />
    </ReportCard>
  );
}
