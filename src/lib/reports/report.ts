import type {
  EfficiencyReport,
  MaintenanceCostReport,
  Ratio,
  ReportInterval,
  ShiftFillReport,
  TaskReport,
} from "@/api/generated/api.schemas";
import type { DateRange } from "@/lib/reports/report-filter";

export interface Report {
  tasks: TaskReport;
  shifts: ShiftFillReport;
  maintenance: MaintenanceCostReport;
  efficiency: EfficiencyReport;
}

export const RATE_NAMES = ["completion", "onTime", "fill"] as const;

export type RateName = (typeof RATE_NAMES)[number];

export interface RateSeries {
  overall: Ratio;
  interval: ReportInterval;
  periods: (DateRange & { ratio: Ratio })[];
}

/** Returns null for a zero denominator, which is shown as "—" and never as 0%. */
export function computeRate({ count, total }: Ratio): number | null {
  return total === 0 ? null : count / total;
}

export function getRateSeries({ tasks, shifts }: Report, name: RateName): RateSeries {
  if (name === "fill") {
    return {
      overall: shifts.fill,
      interval: shifts.interval,
      periods: shifts.periods.map(({ fill, ...range }) => ({ ...range, ratio: fill })),
    };
  }
  return {
    overall: tasks.rates[name],
    interval: tasks.interval,
    periods: tasks.periods.map(({ rates, ...range }) => ({ ...range, ratio: rates[name] })),
  };
}

export function isReportEmpty(report: Report): boolean {
  return (
    RATE_NAMES.every((name) => getRateSeries(report, name).overall.total === 0) &&
    report.tasks.checks.length === 0 &&
    report.maintenance.cost.ticketCount === 0 &&
    report.efficiency.taskCompletion.recordCount === 0
  );
}

/** Expresses a duration in the unit that keeps its number short. */
export function convertToDisplayUnit(seconds: number): {
  unit: "minutes" | "hours" | "days";
  value: number;
} {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 60) return { unit: "minutes", value: minutes };
  const hours = minutes / 60;
  return hours < 48 ? { unit: "hours", value: hours } : { unit: "days", value: hours / 24 };
}
