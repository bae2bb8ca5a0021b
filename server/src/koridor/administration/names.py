from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute

from koridor.administration.errors import AdministrationErrorCode
from koridor.core.database import Session
from koridor.core.errors import ConflictError


async def require_unique_name(
    session: Session, column: InstrumentedAttribute[str], name: str, *scope: ColumnElement[bool]
) -> None:
    """Reject `name` if a row in `scope` has it, ignoring case and diacritics."""
    has_same_name = func.normalize_search_text(column) == func.normalize_search_text(name)
    if await session.scalar(select(exists().where(has_same_name, *scope))):
        raise ConflictError(
            AdministrationErrorCode.NAME_TAKEN, f"{column} {name!r} already exists", field="name"
        )
