import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MaintenanceReportLink } from "@/components/maintenance/performance-cards";
import { CheckRateCard } from "@/components/reports/check-rate-card";
import { CostCard } from "@/components/reports/cost-card";
import { EfficiencyCard } from "@/components/reports/efficiency-card";
import { FormulasButton } from "@/components/reports/formulas-button";
import { PerformanceCard } from "@/components/reports/performance-card";
import { RateChartCard } from "@/components/reports/rate-chart-card";
import { ShiftFillCard } from "@/components/reports/shift-fill-card";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { getRateSeries, isReportEmpty, type RateName, type Report } from "@/lib/reports/report";
import type { ReportScope } from "@/lib/reports/report-filter";
import { useDirectory } from "@/providers/directory-provider";

interface ReportContentProps {
  report: Report;
  scope: ReportScope;
  chartedRate: RateName;
}

export function ReportContent({ report, scope, chartedRate }: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const { managedDepartments, archivedDepartments, isAdmin } = useDirectory();
  const departmentCount = managedDepartments.length + (isAdmin ? archivedDepartments.length : 0);
  const isSingleDepartment = !!scope.departmentId || departmentCount === 1;

  if (isReportEmpty(report)) {
    return (
      <EmptyState
        icon="reports"
        tone="violet"
        title={t("reports.emptyTitle")}
        message={t("reports.emptyMessage")}
      />
    );
  }
  return (
    // A selected column or grouping may not exist in another scope.
    <Fragment key={JSON.stringify(scope)}>
      <RateChartCard name={chartedRate} series={getRateSeries(report, chartedRate)} />
      <CostCard
        report={report.maintenance}
        isSingleDepartment={isSingleDepartment && report.maintenance.departments.length < 2}
      />
      <MaintenanceReportLink scope={scope} />
      <PerformanceCard scope={scope} isSingleDepartment={isSingleDepartment} />
      {report.tasks.checks.length > 0 && <CheckRateCard rates={report.tasks.checks} />}
      <EfficiencyCard report={report.efficiency} />
      {!isSingleDepartment && <ShiftFillCard report={report.shifts} />}
      <FormulasButton />
    </Fragment>
  );
}

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-row gap-2">
        {[0, 1, 2].map((index) => (
          <Card key={index} className="flex-1 gap-2">
            <SkeletonBlock className="h-3" />
            <SkeletonBlock className="h-9 w-4/5" />
          </Card>
        ))}
      </View>
      <Card className="gap-4">
        <SkeletonBlock className="h-4 w-3/5" />
        <View className="flex-row gap-2">
          {[0, 1, 2, 3, 4, 5].map((index) => (
            <SkeletonBlock key={index} className="h-40 flex-1" />
          ))}
        </View>
        <SkeletonBlock className="h-12" />
      </Card>
    </Skeleton>
  );
}
