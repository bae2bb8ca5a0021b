from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from koridor.assets.models import MaintenanceCategory
from koridor.core.schemas import ApiModel, Date, Language


class ReportQuery(ApiModel):
    """Both dates are in the facility's time zone, and both are included."""

    start_date: Date
    end_date: Date
    department_id: UUID | None = None


class ReportExportQuery(ReportQuery):
    language: Language


class TaskGrouping(StrEnum):
    DEPARTMENT = auto()
    TEAM = auto()
    ASSIGNEE = auto()


class TaskPerformanceQuery(ReportQuery):
    group_by: TaskGrouping


class ReportInterval(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    QUARTER = auto()


class ReportPeriod(ApiModel):
    """One bar of a chart. The report's range clips its first and last period."""

    start_date: date
    end_date: date


class Ratio(ApiModel):
    """`count` of `total`. With a `total` of 0 the rate is undefined, not 0%."""

    count: int = 0
    total: int = 0

    def __add__(self, other: "Ratio") -> "Ratio":
        return Ratio(count=self.count + other.count, total=self.total + other.total)


class TaskRates(ApiModel):
    completion: Ratio = Ratio()
    on_time: Ratio = Ratio()


class TaskReportPeriod(ReportPeriod):
    rates: TaskRates


class DepartmentCheckRate(ApiModel):
    department_id: UUID
    on_time: Ratio


class TaskReport(ApiModel):
    checks: list[DepartmentCheckRate]
    rates: TaskRates
    interval: ReportInterval
    periods: list[TaskReportPeriod]


class TaskPerformance(ApiModel):
    group_id: UUID | None = Field(description="Null for the tasks with no team or no assignee.")
    rates: TaskRates


class ShiftFillPeriod(ReportPeriod):
    fill: Ratio


class DepartmentShiftFill(ApiModel):
    department_id: UUID
    fill: Ratio


class ShiftFillReport(ApiModel):
    fill: Ratio
    interval: ReportInterval
    periods: list[ShiftFillPeriod]
    departments: list[DepartmentShiftFill]


class CostSummary(ApiModel):
    ticket_count: int = 0
    labour_cost: Decimal = Decimal("0.00")
    materials_cost: Decimal = Decimal("0.00")
    total_cost: Decimal = Decimal("0.00")


class DepartmentCost(ApiModel):
    department_id: UUID
    cost: CostSummary


class CategoryCost(ApiModel):
    category: MaintenanceCategory
    cost: CostSummary


class MaintenanceCostReport(ApiModel):
    """Both lists hold the groups that have tickets in the range, from the highest cost."""

    cost: CostSummary
    departments: list[DepartmentCost]
    categories: list[CategoryCost]


class MedianDuration(ApiModel):
    record_count: int
    median_seconds: int | None


class EfficiencyReport(ApiModel):
    task_completion: MedianDuration
    ticket_resolution: MedianDuration
