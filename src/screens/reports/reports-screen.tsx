import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ExportButton } from "@/components/reports/export-button";
import { RateTabs } from "@/components/reports/rate-tabs";
import { ReportContent, ReportSkeleton } from "@/components/reports/report-content";
import { ReportFilterBar } from "@/components/reports/report-filter-bar";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useReport } from "@/hooks/reports/use-report";
import { useToday } from "@/hooks/use-now";
import { useRefresh } from "@/hooks/use-refresh";
import type { RateName } from "@/lib/reports/report";
import { parseReportFilter, type ReportFilter } from "@/lib/reports/report-filter";
import { useDirectory } from "@/providers/directory-provider";

function FilteredReportScreen({ filter }: { filter: ReportFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chartedRate, setChartedRate] = useState<RateName>("completion");
  const { startDate, endDate, departmentId } = filter;
  const scope = { startDate, endDate, departmentId };
  const reportQuery = useReport(scope);
  const refreshReport = useRefresh("reports");

  return (
    <Screen
      title={t("reports.title")}
      actions={<ExportButton scope={scope} />}
      toolbar={
        <ReportFilterBar
          filter={filter}
          onChange={(changes) => navigation.dispatch(CommonActions.setParams(changes))}
        />
      }
    >
      <ScrollContent onRefresh={refreshReport}>
        <QueryState query={reportQuery} skeleton={<ReportSkeleton />}>
          {(report) => (
            <>
              <RateTabs report={report} value={chartedRate} onChange={setChartedRate} />
              <ReportContent report={report} scope={scope} chartedRate={chartedRate} />
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

export function ReportsScreen({
  route,
}: StaticScreenProps<Partial<ReportFilter> | undefined>): ReactElement {
  const { t } = useTranslation();
  const { isManagerOrAdmin } = useDirectory();
  const today = useToday();

  if (!isManagerOrAdmin) return <NoAccessScreen title={t("reports.title")} />;
  return <FilteredReportScreen filter={parseReportFilter(route.params, today)} />;
}
