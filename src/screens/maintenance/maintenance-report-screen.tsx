import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { exportAuditWorkbook } from "@/api/generated/api";
import { CostliestAssetsCard, TargetsCard } from "@/components/maintenance/performance-cards";
import { CostCard } from "@/components/reports/cost-card";
import { ReportFilterBar } from "@/components/reports/report-filter-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { QueryState } from "@/components/ui/query-state";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import { useToday } from "@/hooks/use-now";
import { canSetTargets, listManagedTicketDepartments } from "@/lib/maintenance/ticket-rules";
import { parseReportFilter, type ReportFilter } from "@/lib/reports/report-filter";
import { getMaintenanceReportQuery } from "@/offline/maintenance/report-queries";
import { useDirectory } from "@/providers/directory-provider";
import { useSettingsStore } from "@/stores/settings-store";

function FilteredReport({ filter }: { filter: ReportFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const language = useSettingsStore((state) => state.language);
  const shareExport = useShareExport();
  const { startDate, endDate, departmentId } = filter;
  const scope = { startDate, endDate, departmentId };
  const query = useQuery({ ...getMaintenanceReportQuery(scope), staleTime: 0 });
  const departments = listManagedTicketDepartments(directory);
  const fileName = `${t("maintenanceReport.fileName")}-${startDate}-${endDate}.xlsx`;

  return (
    <Screen
      title={t("maintenanceReport.title")}
      actions={
        canSetTargets(directory) && (
          <IconButton
            icon="settings"
            label={t("maintenanceReport.targets.title")}
            onPress={() => navigation.navigate("TicketTargets")}
          />
        )
      }
      toolbar={
        <ReportFilterBar
          filter={filter}
          departments={departments}
          onChange={(changes) => navigation.dispatch(CommonActions.setParams(changes))}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryState query={query}>
          {(report) => (
            <>
              <TargetsCard report={report} />
              <CostliestAssetsCard report={report} />
              <CostCard
                key={departmentId}
                report={report.costs}
                isSingleDepartment={!!departmentId || departments.length === 1}
              />
            </>
          )}
        </QueryState>
      </ScrollContent>
      <Footer>
        <Button
          label={t("maintenanceReport.workbook")}
          icon="spreadsheet"
          className="flex-1"
          isLoading={shareExport.isRunning}
          onPress={() =>
            shareExport.runAction(fileName, (options) =>
              exportAuditWorkbook({ ...scope, language }, options),
            )
          }
        />
      </Footer>
    </Screen>
  );
}

export function MaintenanceReportScreen({
  route,
}: StaticScreenProps<Partial<ReportFilter> | undefined>): ReactElement {
  const { t } = useTranslation();
  const { isManagerOrAdmin } = useDirectory();
  const today = useToday();

  if (!isManagerOrAdmin) return <NoAccessScreen title={t("maintenanceReport.title")} />;
  return <FilteredReport filter={parseReportFilter(route.params, today)} />;
}
