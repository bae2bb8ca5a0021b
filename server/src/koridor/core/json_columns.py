"""Child rows as a JSON column of their parent, so that one statement loads a whole record."""

from itertools import chain
from typing import Any

from sqlalchemy import JSON, ColumnElement, Select, SQLColumnExpression, func, select


def select_json_object(**columns: SQLColumnExpression[Any]) -> Select[Any]:
    return select(func.json_build_object(*chain.from_iterable(columns.items())))


def build_json_array(statement: Select[Any]) -> ColumnElement[Any]:
    """Collect the rows of a `select_json_object` statement, in its order."""
    return func.to_json(func.array(statement.scalar_subquery()), type_=JSON)
