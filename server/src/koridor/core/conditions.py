"""SQL conditions that any domain may use."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, bindparam, literal

UUID_ARRAY = ARRAY(Uuid, dimensions=1)


def match_any_id(
    column: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None], ids: Iterable[UUID]
) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, which would prepare and plan a statement for each count of `ids`."""
    return column == any_(literal(list(ids), UUID_ARRAY))


def match_id_parameter(column: SQLColumnExpression[UUID], name: str) -> ColumnElement[bool]:
    """Like `match_any_id`, for a statement that is built once. The parameter `name` is a list."""
    return column == any_(bindparam(name, type_=UUID_ARRAY))
