"""Text search over generated columns that hold the result of `normalize_search_text`."""

import re
import unicodedata
from functools import cache

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, select
from sqlalchemy.orm import aliased

from koridor.core.models import SearchableRecord

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")


def normalize_search_text(text: str) -> str:
    """The SQL function of this name, for text that is stored encrypted."""
    decomposed_text = unicodedata.normalize("NFD", text)
    return COMBINING_MARK_PATTERN.sub("", decomposed_text).lower().replace("ı", "i")


@cache
def build_search_text(model: type[SearchableRecord]) -> ColumnElement[str]:
    """The subquery reads the table only for a row whose text is too long for the index."""
    same_row = aliased(model)
    long_text = select(same_row.long_search_text).where(same_row.id == model.id)
    return func.coalesce(model.short_search_text, long_text.scalar_subquery(), type_=Text)


def build_search_condition(column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match `search` anywhere in `column`, ignoring case and diacritics."""
    return func.strpos(column, build_search_term(search)) > 0


def build_search_term(search: str) -> ColumnElement[str]:
    # Without the subquery, a cached plan normalises `search` again for every row.
    return select(func.normalize_search_text(search)).scalar_subquery()
