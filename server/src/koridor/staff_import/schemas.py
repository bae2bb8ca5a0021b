from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from koridor.core.actor import Role
from koridor.core.schemas import ApiModel, Language, Token
from koridor.directory.models import EmploymentType
from koridor.spreadsheets.errors import MAX_ROW_COUNT
from koridor.spreadsheets.schemas import ColumnIndex


class StaffImportColumn(StrEnum):
    FULL_NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    EMAIL = auto()
    TITLE = auto()
    DEPARTMENT = auto()
    PHONE = auto()
    ROLES = auto()
    STAFF_NUMBER = auto()
    EMPLOYMENT_TYPE = auto()
    START_DATE = auto()
    ANNUAL_LEAVE_DAYS = auto()
    OPENING_LEAVE_DAYS = auto()
    WEEKLY_HOURS = auto()


class StaffImportCauseCode(StrEnum):
    ADMIN_ROLE_NOT_ALLOWED = auto()
    AMBIGUOUS_DATE = auto()
    DEPARTMENT_ARCHIVED = auto()
    DUPLICATE_EMAIL = auto()
    DUPLICATE_PERSON = auto()
    EMAIL_TAKEN = auto()
    EXTRA_CELLS = auto()
    FORMULA_ERROR = auto()
    INVALID_DATE = auto()
    INVALID_DECIMAL = auto()
    INVALID_EMAIL = auto()
    INVALID_NUMBER = auto()
    INVALID_PHONE = auto()
    MISSING_VALUE = auto()
    PHONE_TRUNCATED = auto()
    STAFF_DEACTIVATED = auto()
    STAFF_NUMBER_CONFLICT = auto()
    TOO_LONG = auto()
    UNKNOWN_DEPARTMENT = auto()
    UNKNOWN_EMPLOYMENT_TYPE = auto()
    UNKNOWN_ROLE = auto()
    UNREADABLE_CHARACTERS = auto()


class StaffImportFlag(StrEnum):
    """Why a valid row is skipped unless the admin includes it."""

    ADDRESS_DIFFERS = auto()
    DELETED = auto()
    FORMER_ADDRESS = auto()
    MANAGER_MOVED = auto()
    SAME_NAME = auto()


class StaffImportCause(ApiModel):
    code: StaffImportCauseCode
    column: StaffImportColumn | None
    params: dict[str, str | int]


class StaffImportValues(ApiModel):
    """The fields of a person that an import can set."""

    full_name: str
    email: str
    title: str = ""
    department: str | None = None
    phone: str | None = None
    roles: list[Role]
    annual_leave_days: int | None = Field(default=None, description="Null means the default.")
    weekly_hours: int | None = Field(default=None, description="Null means the facility's.")
    staff_number: str | None = None
    employment_type: EmploymentType | None = None
    start_date: date | None = None
    opening_leave_days: float | None = None


class StaffImportCreatedRow(ApiModel):
    row_number: int
    values: StaffImportValues


class StaffImportUpdatedRow(ApiModel):
    row_number: int
    staff_id: UUID
    values: StaffImportValues
    previous_values: StaffImportValues
    changed_columns: list[StaffImportColumn]
    has_opening_cell: bool = Field(exclude=True)


class StaffImportInvalidRow(ApiModel):
    row_number: int
    full_name: str | None
    email: str | None
    causes: list[StaffImportCause]


class StaffImportFlaggedRow(ApiModel):
    row_number: int
    full_name: str
    email: str
    flag: StaffImportFlag
    staff_id: UUID | None = Field(description="The existing person whom the flag concerns.")
    is_included: bool = Field(description="If true, the row is also in `created` or `updated`.")


class StaffImportUnknownDepartment(ApiModel):
    name: str
    row_count: int


class StaffImportPreview(ApiModel):
    created: list[StaffImportCreatedRow]
    updated: list[StaffImportUpdatedRow]
    rejected: list[StaffImportInvalidRow] = Field(alias="refused")
    flagged: list[StaffImportFlaggedRow]
    unchanged_count: int
    unknown_departments: list[StaffImportUnknownDepartment] = Field(
        description="Created if `createDepartments` is true; otherwise their rows are invalid."
    )
    ignored_headers: list[str]
    digest: str


class StaffImportFile(ApiModel):
    file_id: UUID


class StaffImportOptions(StaffImportFile):
    create_departments: bool
    mapping: dict[StaffImportColumn, ColumnIndex] | None = Field(
        default=None, max_length=len(StaffImportColumn), description="Null selects the guesses."
    )
    included_row_numbers: set[Annotated[int, Field(ge=1, le=2**21)]] = Field(
        default=set(), max_length=MAX_ROW_COUNT, description="The flagged rows to import."
    )


class StaffImportConfirmation(StaffImportOptions):
    digest: Token
    invite_language: Language


class StaffImportResult(ApiModel):
    created_count: int
    updated_count: int
    rejected_count: int = Field(alias="refusedCount")
    skipped_count: int
    unchanged_count: int
    created_department_count: int
