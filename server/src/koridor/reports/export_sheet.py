"""Lays the reports out as titled tables on one sheet."""

from collections.abc import Iterable, Mapping, Sequence
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from koridor.core.csv_format import CsvRow
from koridor.core.schemas import Language
from koridor.reports.export_labels import LABELS
from koridor.reports.schemas import (
    CostSummary,
    EfficiencyReport,
    MaintenanceCostReport,
    MedianDuration,
    Ratio,
    ShiftFillReport,
    TaskGrouping,
    TaskPerformance,
    TaskRates,
    TaskReport,
)

PERIOD_COLUMNS = ("start_date", "end_date")
TASK_COLUMNS = (
    "due_count",
    "due_and_done_count",
    "completion_rate",
    "done_count",
    "on_time_count",
    "on_time_rate",
)
COST_COLUMNS = ("ticket_count", "labour_cost", "materials_cost", "total")
CHECK_COLUMNS = ("check_count", "done_check_count", "check_rate")
FILL_COLUMNS = ("headcount", "assignment_count", "fill_rate")
SECONDS_PER_HOUR = 3600


class ReportSheet:
    """`names` maps the ids of departments, teams and staff to their display names."""

    def __init__(self, language: Language, names: Mapping[UUID, str]) -> None:
        self._labels = LABELS[language]
        self._names = names
        self.rows: list[CsvRow] = []

    def add_tasks(self, report: TaskReport) -> None:
        rows = [[row.start_date, row.end_date, *format_rates(row.rates)] for row in report.periods]
        rows.append([self._labels["total"], None, *format_rates(report.rates)])
        self._add_table("tasks", PERIOD_COLUMNS + TASK_COLUMNS, rows)
        if report.checks:
            check_rows = [
                [self._names[row.department_id], *format_ratio(row.on_time)]
                for row in report.checks
            ]
            self._add_table("checks_by_department", ["department", *CHECK_COLUMNS], check_rows)

    def add_task_performance(
        self, grouping: TaskGrouping, groups: Sequence[TaskPerformance]
    ) -> None:
        rows = []
        for group in groups:
            name = self._names[group.group_id] if group.group_id else self._labels[f"no_{grouping}"]
            rows.append([name, *format_rates(group.rates)])
        self._add_table(f"tasks_by_{grouping}", [grouping, *TASK_COLUMNS], rows)

    def add_maintenance_cost(self, report: MaintenanceCostReport) -> None:
        department_rows = [
            [self._names[row.department_id], *format_cost(row.cost)] for row in report.departments
        ]
        department_rows.append([self._labels["total"], *format_cost(report.cost)])
        self._add_table("cost_by_department", ["department", *COST_COLUMNS], department_rows)
        category_rows = [
            [self._labels[row.category], *format_cost(row.cost)] for row in report.categories
        ]
        self._add_table("cost_by_category", ["category", *COST_COLUMNS], category_rows)

    def add_shift_fill(self, report: ShiftFillReport) -> None:
        rows = [[row.start_date, row.end_date, *format_ratio(row.fill)] for row in report.periods]
        rows.append([self._labels["total"], None, *format_ratio(report.fill)])
        self._add_table("shift_fill", PERIOD_COLUMNS + FILL_COLUMNS, rows)
        department_rows = [
            [self._names[row.department_id], *format_ratio(row.fill)] for row in report.departments
        ]
        self._add_table("shift_fill_by_department", ["department", *FILL_COLUMNS], department_rows)

    def add_efficiency(self, report: EfficiencyReport) -> None:
        rows = [
            [self._labels["task_completion"], *format_duration(report.task_completion)],
            [self._labels["ticket_resolution"], *format_duration(report.ticket_resolution)],
        ]
        self._add_table("efficiency", ["measure", "record_count", "median_hours"], rows)

    def _add_table(
        self, title_key: str, column_keys: Sequence[str], rows: Iterable[CsvRow]
    ) -> None:
        header = [self._labels[key] for key in column_keys]
        self.rows += [[], [self._labels[title_key]], header, *rows]


def format_ratio(ratio: Ratio) -> CsvRow:
    if ratio.total == 0:
        return [ratio.total, ratio.count, None]
    percentage = Decimal(100 * ratio.count) / ratio.total
    return [ratio.total, ratio.count, percentage.quantize(Decimal("0.1"), ROUND_HALF_UP)]


def format_rates(rates: TaskRates) -> CsvRow:
    return [*format_ratio(rates.completion), *format_ratio(rates.on_time)]


def format_cost(cost: CostSummary) -> CsvRow:
    return [cost.ticket_count, cost.labour_cost, cost.materials_cost, cost.total_cost]


def format_duration(duration: MedianDuration) -> CsvRow:
    if duration.median_seconds is None:
        return [duration.record_count, None]
    hours = Decimal(duration.median_seconds) / SECONDS_PER_HOUR
    return [duration.record_count, hours.quantize(Decimal("0.01"), ROUND_HALF_UP)]
