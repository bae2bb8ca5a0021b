from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic.json_schema import SkipJsonSchema

from koridor.core.actor import Role
from koridor.core.schemas import ApiModel, ClientId, Date, Email, Language, Name, Text
from koridor.directory.models import EmploymentType
from koridor.directory.staff_schemas import StaffRead
from koridor.staff.phone import normalize_phone

MAX_ANNUAL_LEAVE_DAYS = 365
MAX_WEEKLY_HOURS = 168
MAX_STAFF_NUMBER_LENGTH = 32

Title = Annotated[Text, Field(max_length=120)]
Phone = Annotated[Text, Field(max_length=32), AfterValidator(normalize_phone)]
Roles = Annotated[set[Role], Field(min_length=1, max_length=len(Role))]
AnnualLeaveDays = Annotated[int, Field(ge=0, le=MAX_ANNUAL_LEAVE_DAYS)]
StaffNumber = Annotated[Text, Field(min_length=1, max_length=MAX_STAFF_NUMBER_LENGTH)]
StartDate = Annotated[date, Field(ge=date(1950, 1, 1), lt=date(2100, 1, 1))]
WeeklyHours = Annotated[int, Field(ge=1, le=MAX_WEEKLY_HOURS)]


class StaffInvite(ApiModel):
    id: ClientId
    email: Email
    full_name: Name
    title: Title = ""
    department_id: UUID | None = None
    employment_type: EmploymentType | None = None
    roles: Roles
    language: Language


class StaffProfileContact(ApiModel):
    email: str
    phone: str | None


class StaffProfileEntitlement(ApiModel):
    annual_leave_days: int | None = Field(description="Null means the employment type's minimum.")
    weekly_hours: int | None = Field(description="Null means the default.")
    employment_type: EmploymentType | None = Field(description="Null means the facility's.")
    staff_number: str | None
    start_date: date | None


class StaffProfile(ApiModel):
    """`contact` and `entitlement` are null except for the person, their managers and admins."""

    staff: StaffRead
    contact: StaffProfileContact | None
    entitlement: StaffProfileEntitlement | None


class StaffUpdate(ApiModel):
    """An absent field keeps its value."""

    full_name: Name | SkipJsonSchema[None] = None
    title: Title | SkipJsonSchema[None] = None
    department_id: UUID | None = None
    email: Email | SkipJsonSchema[None] = None
    phone: Phone | None = None
    annual_leave_days: AnnualLeaveDays | None = None
    weekly_hours: WeeklyHours | None = None
    employment_type: EmploymentType | None = None
    staff_number: StaffNumber | None = None
    start_date: StartDate | None = None
    managed_department_ids: Annotated[set[UUID], Field(max_length=500)] | SkipJsonSchema[None] = (
        None
    )
    effective_date: Date | SkipJsonSchema[None] = Field(
        default=None,
        description="By default a department applies from today, and terms from the month's start.",
    )


class StaffPhotoUpdate(ApiModel):
    file_id: UUID | None


class StaffRolesUpdate(ApiModel):
    roles: Roles
    managed_department_ids: set[UUID] = Field(
        max_length=500, description="Ignored unless `roles` includes manager."
    )
