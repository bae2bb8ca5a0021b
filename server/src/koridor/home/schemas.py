from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel
from koridor.reports.schemas import Ratio


class HomeMonth(ApiModel):
    """The current month up to today, in the facility's time zone."""

    start_at: datetime = Field(description="The `completedSince` of the list of done tasks.")
    start_date: date
    end_date: date


class HomeTaskCounts(ApiModel):
    assignee_id: UUID | None = Field(
        description="The `assigneeId` of the task lists that these counts open. Null for all tasks."
    )
    active_count: int
    overdue_count: int
    done_count: int


class DepartmentTile(ApiModel):
    department_id: UUID
    completion: Ratio
    maintenance_cost: Decimal


class SetupChecklist(ApiModel):
    has_departments: bool
    has_invited_staff: bool
    has_department_managers: bool
    has_tasks: bool
    has_shifts: bool


class HomeSummary(ApiModel):
    generated_at: datetime
    month: HomeMonth
    tasks: HomeTaskCounts
    open_ticket_count: int
    departments: list[DepartmentTile]
    setup: SetupChecklist | None = Field(description="For an admin, until every step is done.")
