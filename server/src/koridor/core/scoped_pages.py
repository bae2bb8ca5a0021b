"""Pages of a large table, read through the index of each scope that a reader may see."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, select, union_all

from koridor.core.database import Session
from koridor.core.models import SearchableRecord
from koridor.core.pagination import AnySelect, PageQuery, SortColumns, fetch_row_page, limit_to_page
from koridor.core.search import build_search_condition, build_search_text


class RecordFilter(NamedTuple):
    """Matches the rows that are in any of `scopes`, meet all `conditions` and hold `search`."""

    model: type[SearchableRecord]
    scopes: Sequence[ColumnElement[bool]]
    conditions: Sequence[ColumnElement[bool]]
    search: str | None


async def fetch_scoped_page(
    session: Session,
    statement: AnySelect,
    record_filter: RecordFilter,
    *,
    query: PageQuery,
    sort_columns: SortColumns,
    descending: bool,
) -> tuple[list[Any], str | None]:
    """Like `fetch_row_page`, for the rows of `statement` that `record_filter` matches."""
    if len(record_filter.scopes) == 1 and record_filter.search is None:
        statement = statement.where(*record_filter.scopes, *record_filter.conditions)
    else:
        page_ids = select_page_ids(record_filter, query, sort_columns, descending=descending)
        statement = statement.where(record_filter.model.id.in_(page_ids))
    return await fetch_row_page(
        session, statement, query=query, sort_columns=sort_columns, descending=descending
    )


def select_page_ids(
    record_filter: RecordFilter, query: PageQuery, sort_columns: SortColumns, *, descending: bool
) -> AnySelect:
    """Merge one ordered index scan per scope. An OR of the scopes would sort all of their rows."""
    model, scopes, conditions, search = record_filter
    sort_keys = select(*sort_columns).where(*conditions)
    if search is not None:
        sort_keys = sort_keys.where(build_search_condition(build_search_text(model), search))
    sort_keys = limit_to_page(sort_keys, query, sort_columns, descending=descending)
    merged_keys = union_all(*(sort_keys.where(scope) for scope in scopes)).subquery().c
    distinct_ids = select(merged_keys.id).group_by(*merged_keys)
    return limit_to_page(distinct_ids, query, list(merged_keys), descending=descending)
