"""Text search over generated columns that hold the result of `normalize_search_text`."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func

from koridor.core.errors import CoreErrorCode, InvalidInputError


def build_search_condition(column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match `search` anywhere in `column`, ignoring case and Turkish diacritics."""
    return func.strpos(column, func.normalize_search_text(search)) > 0


def require_search_scope(**scope_filters: object) -> None:
    """No index serves a search, so one of `scope_filters` must bound the rows that it scans."""
    if not any(scope_filters.values()):
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT,
            f"search of this list requires one of {', '.join(scope_filters)}",
            field="search",
        )
