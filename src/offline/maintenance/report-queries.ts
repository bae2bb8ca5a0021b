import {
  getMaintenanceCostReport,
  getMaintenancePerformanceReport,
  getTicketTargets,
} from "@/api/generated/api";
import type {
  MaintenanceCostReport,
  MaintenancePerformanceReport,
} from "@/api/generated/api.schemas";
import type { ReportScope } from "@/lib/reports/report-filter";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export interface MaintenanceReport extends MaintenancePerformanceReport {
  costs: MaintenanceCostReport;
}

/** Has Home's topic, so that it follows ticket changes as Home's other figures do. */
export function getCostQuery(scope: ReportScope): QueryDefinition<MaintenanceCostReport> {
  return defineQuery(["home", "maintenance-cost", scope], () => getMaintenanceCostReport(scope));
}

export function getMaintenanceReportQuery(scope: ReportScope): QueryDefinition<MaintenanceReport> {
  return defineQuery(["reports", "maintenance", scope], async () => {
    const [performance, costs] = await Promise.all([
      getMaintenancePerformanceReport(scope),
      getMaintenanceCostReport(scope),
    ]);
    return { ...performance, costs };
  });
}

export const ticketTargetsQuery = defineQuery(["plans", "targets"], () => getTicketTargets());
