from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from koridor.assets.vocabulary import AssetColumn
from koridor.core.schemas import ApiModel, Token
from koridor.spreadsheets.schemas import ColumnIndex


class AssetImportCauseCode(StrEnum):
    AMBIGUOUS_DATE = auto()
    DEPARTMENT_NOT_EDITABLE = auto()
    DUPLICATE_NUMBER = auto()
    EXTRA_CELLS = auto()
    FORMULA_ERROR = auto()
    INVALID_DATE = auto()
    LEADING_ZEROS_LOST = auto()
    MISSING_VALUE = auto()
    NUMBER_TAKEN = auto()
    NUMBER_TRUNCATED = auto()
    TOO_LONG = auto()
    UNKNOWN_CATEGORY = auto()
    UNKNOWN_DEPARTMENT = auto()
    UNKNOWN_STATUS = auto()
    UNREADABLE_CHARACTERS = auto()


class AssetImportCause(ApiModel):
    code: AssetImportCauseCode
    column: AssetColumn | None
    params: dict[str, str | int]


class AssetImportChange(ApiModel):
    """A department is its id, a category or a status its code, and a date in ISO format."""

    column: AssetColumn
    previous_value: str
    new_value: str


class AssetImportOutcome(StrEnum):
    REJECTED = auto()
    UPDATED = auto()
    CREATED = auto()
    UNCHANGED = auto()


class AssetImportRow(ApiModel):
    row_number: int
    outcome: AssetImportOutcome
    name: str
    asset_number: str
    changes: list[AssetImportChange]
    causes: list[AssetImportCause]


class AssetImportResult(ApiModel):
    created_count: int
    updated_count: int
    rejected_count: int
    unchanged_count: int


class AssetImportPreview(AssetImportResult):
    rows: list[AssetImportRow] = Field(description="The first of each outcome, except unchanged.")
    digest: str


class AssetImportFile(ApiModel):
    file_id: UUID


class AssetImportOptions(AssetImportFile):
    mapping: dict[AssetColumn, ColumnIndex] | None = Field(
        default=None,
        max_length=len(AssetColumn),
        description="Without it, the columns are guessed from their headers.",
    )


class AssetImportConfirmation(AssetImportOptions):
    digest: Token
