"""Compares a spreadsheet with the register. It has no I/O, so it runs in another process."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from hashlib import sha256
from typing import NamedTuple, TypeVar
from uuid import UUID

from koridor.assets.import_schemas import (
    AssetImportCause,
    AssetImportCauseCode,
    AssetImportChange,
    AssetImportOutcome,
    AssetImportPreview,
    AssetImportRow,
)
from koridor.assets.vocabulary import (
    CATEGORY_NAMES,
    OTHER_CATEGORY_NAMES,
    OTHER_STATUS_NAMES,
    STATUS_NAMES,
    AssetColumn,
)
from koridor.core.translation import Translation
from koridor.spreadsheets.cells import (
    SCIENTIFIC_NOTATION_PATTERN,
    CellError,
    CellErrorCode,
    fold_text,
    parse_date,
    parse_text,
)
from koridor.spreadsheets.headers import get_lookup_key
from koridor.spreadsheets.table import TableRow

MemberT = TypeVar("MemberT", bound=StrEnum)

MAX_LISTED_ROW_COUNT = 300
MAX_NUMBER_LENGTH = 60
REQUIRED_COLUMNS = (AssetColumn.ASSET_NUMBER, AssetColumn.NAME, AssetColumn.DEPARTMENT)
CODE_COLUMNS = (AssetColumn.ASSET_NUMBER, AssetColumn.SERIAL_NUMBER)

# Each value is in the form of AssetImportChange. An empty cell has no entry.
Values = dict[AssetColumn, str]


class SavedAsset(NamedTuple):
    id: UUID
    values: Values


class SavedDepartment(NamedTuple):
    id: UUID
    name: str
    is_editable: bool


@dataclass(frozen=True)
class Register:
    """`assets` are those that the actor edits; `hidden_numbers` belong to the others."""

    assets: Sequence[SavedAsset]
    hidden_numbers: Sequence[str]
    departments: Sequence[SavedDepartment]


@dataclass(frozen=True)
class ImportPlan:
    preview: AssetImportPreview
    created: list[Values]
    # Each holds only the changed values.
    updated: list[SavedAsset]


def index_names(
    names: Mapping[MemberT, Translation], other_names: Mapping[MemberT, list[str]]
) -> dict[str, str]:
    return {
        get_lookup_key(text): member.value
        for member, name in names.items()
        for text in (name.turkish, name.english, member.value, *other_names.get(member, ()))
    }


CATEGORIES_BY_KEY = index_names(CATEGORY_NAMES, OTHER_CATEGORY_NAMES)
STATUSES_BY_KEY = index_names(STATUS_NAMES, OTHER_STATUS_NAMES)


class RowComparer:
    def __init__(self, register: Register) -> None:
        self._departments = {fold_text(entry.name): entry for entry in register.departments}
        self._hidden_keys = set(map(fold_text, register.hidden_numbers))
        self._assets = {
            fold_text(asset.values[AssetColumn.ASSET_NUMBER]): asset for asset in register.assets
        }
        self._padded_numbers = {key.lstrip("0"): key for key in self._assets if key.isdigit()}
        self._row_numbers: dict[str, int] = {}
        editable_ids = [str(entry.id) for entry in register.departments if entry.is_editable]
        self._default_values = (
            {AssetColumn.DEPARTMENT: editable_ids[0]} if len(editable_ids) == 1 else {}
        )

    def compare_row(self, row: TableRow[AssetColumn]) -> tuple[AssetImportRow, SavedAsset | None]:
        number = row.texts.get(AssetColumn.ASSET_NUMBER, "")
        saved = self._assets.get(fold_text(number))
        saved_values = saved.values if saved else {}
        values, causes = self._parse_row(row, saved_values)
        if saved is None:
            values = self._default_values | values
        else:
            # The number is the key, so its saved spelling stays.
            values.pop(AssetColumn.ASSET_NUMBER, None)
        causes += [
            build_cause(CellError(CellErrorCode.MISSING_VALUE), column, "")
            for column in REQUIRED_COLUMNS
            if not (row.texts.get(column) or column in values or saved)
        ]
        changes = [
            AssetImportChange(
                column=column, previous_value=saved_values.get(column, ""), new_value=value
            )
            for column, value in values.items()
            if value != saved_values.get(column) and not causes
        ]
        name = row.texts.get(AssetColumn.NAME) or saved_values.get(AssetColumn.NAME, "")
        return AssetImportRow(
            row_number=row.row_number,
            outcome=classify_row(changes, causes, saved),
            name=name[:120],
            asset_number=number[:MAX_NUMBER_LENGTH],
            changes=changes,
            causes=causes,
        ), saved

    def _parse_row(
        self, row: TableRow[AssetColumn], saved_values: Values
    ) -> tuple[Values, list[AssetImportCause]]:
        values, causes = {}, []
        if row.has_extra_cells:
            causes.append(build_cause(CellError(AssetImportCauseCode.EXTRA_CELLS), None, ""))
        for column in filter(row.texts.get, AssetColumn):
            text = row.texts[column]
            try:
                if column == AssetColumn.ASSET_NUMBER:
                    self._require_free_number(text, row.row_number)
                # A saved text is never rejected, so an export can always be imported again.
                if text != saved_values.get(column):
                    values[column] = self._parse_cell(column, text, saved_values.get(column, ""))
            except CellError as error:
                causes.append(build_cause(error, column, text))
        return values, causes

    def _require_free_number(self, text: str, row_number: int) -> None:
        key = fold_text(text)
        first_row_number = self._row_numbers.setdefault(key, row_number)
        if first_row_number != row_number:
            raise CellError(AssetImportCauseCode.DUPLICATE_NUMBER, otherRowNumber=first_row_number)
        if key in self._hidden_keys:
            raise CellError(AssetImportCauseCode.NUMBER_TAKEN)
        if key not in self._assets:
            reject_lost_zeros(text, self._padded_numbers.get(key, ""))

    def _parse_cell(self, column: AssetColumn, text: str, saved_text: str) -> str:
        is_number = column == AssetColumn.ASSET_NUMBER
        text = parse_text(text, max_length=MAX_NUMBER_LENGTH) if is_number else parse_text(text)
        if column in CODE_COLUMNS:
            reject_lost_zeros(text, saved_text)
            # A serial number such as 12E4 has no "+", which Excel always writes.
            if "+" in text and SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
                raise CellError(AssetImportCauseCode.NUMBER_TRUNCATED)
        match column:
            case AssetColumn.CATEGORY:
                return find_member(CATEGORIES_BY_KEY, text, AssetImportCauseCode.UNKNOWN_CATEGORY)
            case AssetColumn.STATUS:
                return find_member(STATUSES_BY_KEY, text, AssetImportCauseCode.UNKNOWN_STATUS)
            case AssetColumn.WARRANTY_END_DATE:
                return parse_date(text).isoformat()
            case AssetColumn.DEPARTMENT:
                return self._find_department(text, saved_text)
        return text

    def _find_department(self, text: str, saved_id: str) -> str:
        department = self._departments.get(fold_text(text))
        if department is None:
            raise CellError(AssetImportCauseCode.UNKNOWN_DEPARTMENT)
        if not department.is_editable and str(department.id) != saved_id:
            raise CellError(AssetImportCauseCode.DEPARTMENT_NOT_EDITABLE)
        return str(department.id)


def reject_lost_zeros(text: str, saved_text: str) -> None:
    """Excel opens 00412 in a CSV file as the number 412."""
    if text != saved_text and text.isdigit() and text == saved_text.lstrip("0"):
        raise CellError(AssetImportCauseCode.LEADING_ZEROS_LOST, savedValue=saved_text)


def find_member(members_by_key: Mapping[str, str], text: str, code: AssetImportCauseCode) -> str:
    if (member := members_by_key.get(get_lookup_key(text))) is None:
        raise CellError(code)
    return member


def build_cause(error: CellError, column: AssetColumn | None, text: str) -> AssetImportCause:
    params = {"value": text[:120], **error.params}
    return AssetImportCause(code=AssetImportCauseCode(error.code), column=column, params=params)


def classify_row(
    changes: list[AssetImportChange], causes: list[AssetImportCause], saved: SavedAsset | None
) -> AssetImportOutcome:
    if causes:
        return AssetImportOutcome.REJECTED
    if saved is None:
        return AssetImportOutcome.CREATED
    return AssetImportOutcome.UPDATED if changes else AssetImportOutcome.UNCHANGED


def build_plan(table_rows: Sequence[TableRow[AssetColumn]], register: Register) -> ImportPlan:
    comparer, digest = RowComparer(register), sha256()
    rows: dict[AssetImportOutcome, list[AssetImportRow]] = {key: [] for key in AssetImportOutcome}
    created, updated = [], []
    for row, saved in map(comparer.compare_row, table_rows):
        rows[row.outcome].append(row)
        digest.update(row.model_dump_json().encode())
        values = {change.column: change.new_value for change in row.changes}
        if values and saved:
            updated.append(SavedAsset(saved.id, values))
        elif values:
            created.append(values)
    unchanged_rows = rows.pop(AssetImportOutcome.UNCHANGED)
    preview = AssetImportPreview(
        created_count=len(created),
        updated_count=len(updated),
        rejected_count=len(rows[AssetImportOutcome.REJECTED]),
        unchanged_count=len(unchanged_rows),
        rows=[row for group in rows.values() for row in group[:MAX_LISTED_ROW_COUNT]],
        digest=digest.hexdigest(),
    )
    return ImportPlan(preview, created, updated)
