from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from koridor.core.actor import Role
from koridor.core.schemas import ApiModel, Language, Token


class StaffImportColumn(StrEnum):
    FULL_NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    EMAIL = auto()
    TITLE = auto()
    DEPARTMENT = auto()
    PHONE = auto()
    ROLES = auto()
    ANNUAL_LEAVE_DAYS = auto()
    WEEKLY_HOURS = auto()


class StaffImportCauseCode(StrEnum):
    ADMIN_ROLE_NOT_ALLOWED = auto()
    DEPARTMENT_ARCHIVED = auto()
    DUPLICATE_EMAIL = auto()
    EMAIL_TAKEN = auto()
    EXTRA_CELLS = auto()
    FORMULA_ERROR = auto()
    INVALID_EMAIL = auto()
    INVALID_NUMBER = auto()
    INVALID_PHONE = auto()
    MISSING_VALUE = auto()
    PHONE_TRUNCATED = auto()
    STAFF_DEACTIVATED = auto()
    TOO_LONG = auto()
    UNKNOWN_DEPARTMENT = auto()
    UNKNOWN_ROLE = auto()
    UNREADABLE_CHARACTERS = auto()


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


class StaffImportCreatedRow(ApiModel):
    row_number: int
    values: StaffImportValues


class StaffImportUpdatedRow(ApiModel):
    row_number: int
    staff_id: UUID
    values: StaffImportValues
    previous_values: StaffImportValues
    changed_columns: list[StaffImportColumn]


class StaffImportInvalidRow(ApiModel):
    row_number: int
    full_name: str | None
    email: str | None
    causes: list[StaffImportCause]


class StaffImportUnknownDepartment(ApiModel):
    name: str
    row_count: int


class StaffImportPreview(ApiModel):
    created: list[StaffImportCreatedRow]
    updated: list[StaffImportUpdatedRow]
    refused: list[StaffImportInvalidRow]
    unchanged_count: int
    unknown_departments: list[StaffImportUnknownDepartment] = Field(
        description="Created if `createDepartments` is true; otherwise their rows are invalid."
    )
    ignored_headers: list[str]
    digest: str


class StaffImportOptions(ApiModel):
    file_id: UUID
    create_departments: bool


class StaffImportConfirmation(StaffImportOptions):
    digest: Token
    invite_language: Language


class StaffImportResult(ApiModel):
    created_count: int
    updated_count: int
    refused_count: int
    unchanged_count: int
    created_department_count: int
