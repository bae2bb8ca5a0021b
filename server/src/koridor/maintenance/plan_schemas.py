from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, Date, LongText, Name
from koridor.maintenance.models import MaintenanceCategory
from koridor.maintenance.schemas import TicketSummary

IntervalDays = Annotated[int, Field(ge=1, le=365)]


class MaintenancePlanCreate(ApiModel):
    department_id: UUID
    asset: Name
    category: MaintenanceCategory
    description: LongText
    interval_days: IntervalDays
    next_due: Date


class MaintenancePlanRead(MaintenancePlanCreate):
    id: UUID
    is_active: bool


class MaintenancePlanUpdate(ApiModel):
    """Only the changed fields are present, so an open form cannot undo an advance of `nextDue`."""

    department_id: UUID | SkipJsonSchema[None] = None
    asset: Name | SkipJsonSchema[None] = None
    category: MaintenanceCategory | SkipJsonSchema[None] = None
    description: LongText | SkipJsonSchema[None] = None
    interval_days: IntervalDays | SkipJsonSchema[None] = None
    next_due: Date | SkipJsonSchema[None] = None
    is_active: bool | SkipJsonSchema[None] = None


class MaintenancePlanQuery(PageQuery):
    department_id: UUID | None = None


class MaintenanceCalendarQuery(ApiModel):
    from_date: Date
    to_date: Date
    department_id: UUID | None = None


class MaintenanceOccurrence(ApiModel):
    """One due date of a plan. `ticket` is null until the plan has created it."""

    due_date: date
    plan_id: UUID
    department_id: UUID
    asset: str
    category: MaintenanceCategory
    ticket: TicketSummary | None
