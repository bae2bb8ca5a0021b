import { useQuery } from "@tanstack/react-query";

import type { TaskGrouping, TaskPerformance } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import type { Report } from "@/lib/reports/report";
import type { ReportScope } from "@/lib/reports/report-filter";
import { getReportQuery, getTaskPerformanceQuery } from "@/offline/reports/report-queries";

// No live event invalidates a report, so it is fetched each time it is shown.
const STALE_TIME_MS = 0;

export function useReport(scope: ReportScope): QueryResult<Report> {
  return useQuery({ ...getReportQuery(scope), staleTime: STALE_TIME_MS });
}

export function useTaskPerformance(
  scope: ReportScope,
  grouping: TaskGrouping,
): QueryResult<TaskPerformance[]> {
  return useQuery({ ...getTaskPerformanceQuery(scope, grouping), staleTime: STALE_TIME_MS });
}
