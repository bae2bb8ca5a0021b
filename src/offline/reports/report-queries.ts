import {
  getEfficiencyReport,
  getMaintenanceCostReport,
  getShiftFillReport,
  getTaskReport,
  listTaskPerformance,
} from "@/api/generated/api";
import type { TaskGrouping, TaskPerformance } from "@/api/generated/api.schemas";
import type { Report } from "@/lib/reports/report";
import type { ReportScope } from "@/lib/reports/report-filter";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export function getReportQuery(scope: ReportScope): QueryDefinition<Report> {
  return defineQuery(["reports", "summary", scope], async () => {
    const [tasks, shifts, maintenance, efficiency] = await Promise.all([
      getTaskReport(scope),
      getShiftFillReport(scope),
      getMaintenanceCostReport(scope),
      getEfficiencyReport(scope),
    ]);
    return { tasks, shifts, maintenance, efficiency };
  });
}

export function getTaskPerformanceQuery(
  scope: ReportScope,
  groupBy: TaskGrouping,
): QueryDefinition<TaskPerformance[]> {
  return defineQuery(["reports", "task-performance", scope, groupBy], () =>
    listTaskPerformance({ ...scope, groupBy }),
  );
}
