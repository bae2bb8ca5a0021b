"""Text search over generated columns that hold the result of `normalize_search_text`."""

import re
import unicodedata
from functools import cache

from sqlalchemy import ColumnElement, Function, SQLColumnExpression, Text, func, select, true
from sqlalchemy.orm import aliased

from koridor.core.conditions import UUID_ARRAY, match_any_id
from koridor.core.database import Session
from koridor.core.models import FacilityRecord, SearchableRecord

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
# A trigram index serves only a text with three letters or digits in a row.
TRIGRAM_PATTERN = re.compile(r"[^\W_]{3}")
# A text with more matches fills a page sooner by a scan in the list's order.
MAX_CANDIDATE_COUNT = 1000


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


async def build_candidate_condition(
    session: Session, model: type[FacilityRecord], *, function_name: str, search: str
) -> ColumnElement[bool]:
    """Narrow a search to the ids that the SQL function `function_name` finds by trigram index.

    The function finds nothing unless the actor reads the whole facility's rows of `model`. The
    condition only saves time: the caller still adds `build_search_condition`.
    """
    if not TRIGRAM_PATTERN.search(search):
        return true()
    find_ids = Function(function_name, search, MAX_CANDIDATE_COUNT + 1, type_=UUID_ARRAY)
    ids = (await session.scalars(select(find_ids))).one()
    return true() if len(ids) > MAX_CANDIDATE_COUNT else match_any_id(model.id, ids)
