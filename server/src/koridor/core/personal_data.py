"""The terms in which a domain declares what it stores about people, for export and erasure."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Delete, Select, Update, Uuid, bindparam, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

# The person who is erased, and their facility.
STAFF_ID = bindparam("subject_id", type_=Uuid)
FACILITY_ID = bindparam("subject_facility_id", type_=Uuid)

TextColumn = InstrumentedAttribute[Any]


@dataclass(frozen=True)
class Section:
    """The rows in which `staff_column` is the person."""

    staff_column: InstrumentedAttribute[UUID | None]
    # Empty selects every column. A row that also describes someone else, or that the person may no
    # longer read, lists only the columns that describe the person's own part.
    column_names: tuple[str, ...] = ()
    # True where row security hides the rows from admins.
    is_private: bool = False


@dataclass(frozen=True)
class TextSource:
    """Free-text columns of one table. A deletion redacts them in every row of the facility."""

    # The rows that the person may have typed, where even a name that others share is replaced.
    # In terms of STAFF_ID, or of FACILITY_ID where no author is recorded.
    condition: ColumnElement[bool]
    columns: Sequence[TextColumn]


@dataclass(frozen=True, kw_only=True)
class PersonalData:
    # The personal data file has a section for each column that references a person.
    sections: Mapping[str, Section] = field(default_factory=dict)
    # Run on the rows whose `staff_id` is the person. One for each table: they share a statement.
    erasures: Sequence[Delete | Update] = ()
    text_sources: Sequence[TextSource] = ()
    # Text columns that cannot identify a person, such as a currency or a MIME type.
    impersonal_columns: Sequence[TextColumn] = ()


def match_author_or_ids(
    author_column: InstrumentedAttribute[Any], edited_ids: Select[UUID]
) -> ColumnElement[bool]:
    """A union uses the index of each half, whereas OR with a subquery scans the whole table."""
    id_column: InstrumentedAttribute[UUID] = author_column.parent.class_.id
    authored_ids = select(id_column).where(author_column == STAFF_ID).correlate(None)
    return id_column.in_(union_all(authored_ids, edited_ids))
