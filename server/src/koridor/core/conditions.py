"""SQL conditions that any domain may use."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal

UUID_ARRAY = ARRAY(Uuid, dimensions=1)


def match_any_id(
    column: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None], ids: Iterable[UUID]
) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, which would prepare and plan a statement for each count of `ids`."""
    return column == any_(literal(list(ids), UUID_ARRAY))
