"""Keyset pagination. A cursor holds the sort values of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import date, datetime
from functools import cache
from operator import getitem
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError
from koridor.core.models import Base
from koridor.core.schemas import ApiModel, Date, Text, Timestamp, Token

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]
SortColumns = Sequence[InstrumentedAttribute[Any] | KeyedColumnElement[Any]]

BOUNDED_CURSOR_TYPES: dict[type, object] = {
    str: Text,
    int: Annotated[int, Field(ge=0, lt=2**31)],
    date: Date,
    datetime: Timestamp,
}


class PageQuery(ApiModel):
    cursor: Token | None = None
    limit: int = Field(default=50, ge=1, le=500)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    session: Session,
    statement: Select[Any],
    *,
    query: PageQuery,
    sort_columns: SortColumns,
    descending: bool = False,
) -> tuple[list[Any], str | None]:
    """Return one page of ORM instances and the next cursor. `sort_columns` must be a unique key."""
    statement = limit_to_page(statement, query, sort_columns, descending=descending)
    rows = list(await session.scalars(statement))
    return split_page(rows, query, sort_columns, get_value=getattr)


async def fetch_row_page(
    session: Session,
    statement: AnySelect,
    *,
    query: PageQuery,
    sort_columns: SortColumns,
    descending: bool = False,
) -> tuple[list[Any], str | None]:
    """Like `fetch_page`, with a dict of the selected columns for each row.

    A dict becomes a schema in under half the time of an ORM instance, which long lists need.
    `statement` must also select `sort_columns`.
    """
    statement = limit_to_page(statement, query, sort_columns, descending=descending)
    rows = await session.fetch_rows(statement)
    return split_page(rows, query, sort_columns, get_value=getitem)


@cache
def select_fields(model: type[Base], schema: type[ApiModel]) -> AnySelect:
    """Select the attributes of `model` that are fields of `schema`."""
    table_columns = model.__table__.columns
    # A table's own column is the cheapest to run, but only a label names a column_property.
    columns = [
        table_columns[name] if name in table_columns else getattr(model, name).label(name)
        for name in schema.model_fields
    ]
    return select(*columns).select_from(model)


def limit_to_page(
    statement: AnySelect, query: PageQuery, sort_columns: SortColumns, *, descending: bool
) -> AnySelect:
    """Select one row more than the page holds, which shows whether another page follows."""
    if query.cursor is not None:
        sort_key = tuple_(*sort_columns)
        last_key = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    order = [column.desc() if descending else column.asc() for column in sort_columns]
    return statement.order_by(*order).limit(query.limit + 1)


def split_page(
    rows: list[Any],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    get_value: Callable[[Any, str], object],
) -> tuple[list[Any], str | None]:
    """Return the page's rows, and the next cursor if `rows` holds one more."""
    if len(rows) <= query.limit:
        return rows, None
    last_values = [get_value(rows[query.limit - 1], column.key) for column in sort_columns]
    return rows[: query.limit], urlsafe_b64encode(to_json(last_values)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[object, ...]:
    value_types: list[type] = [column.type.python_type for column in sort_columns]
    adapter = create_cursor_adapter(*value_types)
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT, "cursor is not a nextCursor of this list", field="cursor"
        ) from error


@cache
def create_cursor_adapter(*value_types: type) -> TypeAdapter[tuple[object, ...]]:
    bounded_types = tuple(BOUNDED_CURSOR_TYPES.get(type_, type_) for type_ in value_types)
    return TypeAdapter(tuple[bounded_types])  # type: ignore[valid-type]
