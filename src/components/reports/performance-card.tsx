import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TaskGrouping, type TaskPerformance } from "@/api/generated/api.schemas";
import { type Bar, BarList } from "@/components/reports/bar-list";
import { ReportCard } from "@/components/reports/report-card";
import { QueryState } from "@/components/ui/query-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useRatioFormatters } from "@/hooks/reports/use-ratio-formatters";
import { useTaskPerformance } from "@/hooks/reports/use-report";
import { useStaffName } from "@/hooks/use-staff-name";
import { computeRate } from "@/lib/reports/report";
import type { ReportScope } from "@/lib/reports/report-filter";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface PerformanceCardProps {
  scope: ReportScope;
  isSingleDepartment: boolean;
}

export function PerformanceCard({ scope, isSingleDepartment }: PerformanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDepartment, getTeam } = useDirectory();
  const { formatRate, describeRatio } = useRatioFormatters();
  const getStaffName = useStaffName();
  const [grouping, setGrouping] = useState<TaskGrouping>(
    isSingleDepartment ? "team" : "department",
  );
  const performance = useTaskPerformance(scope, grouping);
  const groupings = Object.values(TaskGrouping).filter(
    (value) => !isSingleDepartment || value !== "department",
  );

  function getGroupName(groupId: string | null): string {
    if (grouping === "department") return getDepartment(groupId)?.name ?? "";
    if (grouping === "assignee") return groupId ? getStaffName(groupId) : t("tasks.unassigned");
    const team = getTeam(groupId);
    if (!team) return t("reports.performance.noTeam");
    return joinDetails(team.name, !isSingleDepartment && getDepartment(team.departmentId)?.name);
  }

  function buildBar({ groupId, rates: { completion, onTime } }: TaskPerformance): Bar {
    return {
      id: String(groupId),
      label: getGroupName(groupId),
      value: formatRate(completion),
      ratio: computeRate(completion) ?? 0,
      detail: joinDetails(
        describeRatio("completion", completion),
        onTime.total > 0 && t("reports.ratios.onTime", { fraction: formatRate(onTime) }),
      ),
    };
  }

  return (
    <ReportCard
      title={t("reports.performance.title")}
      description={t("reports.performance.description")}
    >
      <SegmentedControl
        options={groupings.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
      <QueryState
        query={performance}
        skeleton={
          <Skeleton>
            {[0, 1, 2, 3].map((index) => (
              <SkeletonBlock key={index} className="h-14" />
            ))}
          </Skeleton>
        }
      >
        {(groups) => (
          <BarList
            title={t("reports.performance.title")}
            emptyMessage={t("reports.performance.empty")}
            bars={groups.map(buildBar)}
          />
        )}
      </QueryState>
    </ReportCard>
  );
}
