from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from koridor.assets.models import MaintenanceCategory
from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, Date, LongText, Name
from koridor.maintenance.schemas import TicketSummary

IntervalDays = Annotated[int, Field(ge=1, le=365)]
IntervalMonths = Annotated[int, Field(ge=1, le=60)]
LeadDays = Annotated[int, Field(ge=0, le=90)]


class MaintenancePlanCreate(ApiModel):
    """Has either `intervalDays` or `intervalMonths`. With `assetId` it is in that department."""

    id: UUID = Field(default_factory=uuid4, description="Repeating it returns the first plan.")
    department_id: UUID
    asset: Name
    asset_id: UUID | None = None
    is_calibration: bool = False
    category: MaintenanceCategory
    description: LongText
    interval_days: IntervalDays | None
    interval_months: IntervalMonths | None = None
    lead_days: LeadDays = Field(default=0, description="The ticket opens this long before.")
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
    asset_id: UUID | None = None
    is_calibration: bool | SkipJsonSchema[None] = None
    interval_days: IntervalDays | None = None
    interval_months: IntervalMonths | None = None
    lead_days: LeadDays | SkipJsonSchema[None] = None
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
