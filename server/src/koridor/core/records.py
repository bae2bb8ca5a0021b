"""Loading and conflict resolution shared by every domain."""

from collections.abc import Mapping
from datetime import datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, bindparam, func, insert, select, text

from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, ForbiddenError, NotFoundError
from koridor.core.models import Base, FacilityRecord, VersionedRecord
from koridor.core.prepared_query import PreparedQuery

RecordT = TypeVar("RecordT", bound=FacilityRecord)

ACQUIRE_LOCKS = PreparedQuery(
    text("""
    SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest(CAST(:keys AS text[])) key
""")
)


@cache
def select_record(model: type[FacilityRecord], *, for_update: bool) -> Select[Any]:
    """`Session.get` builds this statement on each call, which takes as long as running it."""
    statement = select(model).where(model.id == bindparam("record_id"))
    if for_update:
        return statement.with_for_update().execution_options(populate_existing=True)
    return statement


async def find_record(
    session: Session, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT | None:
    """With `for_update`, the row is locked and must also pass the table's UPDATE policy."""
    statement: Select[RecordT] = select_record(model, for_update=for_update)
    return await session.scalar(statement, {"record_id": record_id})


async def get_record(
    session: Session, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Like `find_record`; raise 403 if row security hides it, 404 if the facility has none."""
    record = await find_record(session, model, record_id, for_update=for_update)
    if record is not None:
        return record
    description = f"{model.__tablename__} row {record_id}"
    if await session.scalar(select(func.has_record(model.__tablename__, record_id))):
        raise ForbiddenError(CoreErrorCode.FORBIDDEN, f"access to {description} is denied")
    raise NotFoundError(CoreErrorCode.NOT_FOUND, f"{description} does not exist")


@cache
def prepare_insert(model: type[Base], column_names: tuple[str, ...]) -> PreparedQuery:
    return PreparedQuery(insert(model).values({name: bindparam(name) for name in column_names}))


async def insert_row(session: Session, model: type[Base], values: Mapping[str, object]) -> None:
    """Insert without an ORM object, and so without the model's Python-side defaults."""
    await session.fetch_rows(prepare_insert(model, tuple(values)), **values)


async def acquire_advisory_lock(session: Session, *keys: str) -> None:
    """Serialise transactions that share one of `keys`, until this transaction ends."""
    assert not session.is_read_only, "a read session would release the locks at once"
    # Sorted, so that two transactions with overlapping `keys` cannot deadlock.
    await session.fetch_rows(ACQUIRE_LOCKS, keys=sorted(keys))


async def lock_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the record under an advisory lock.

    FOR UPDATE would hide a record that was just claimed or closed, turning a 409 into a 403.
    """
    await acquire_advisory_lock(session, f"{model.__tablename__}:{record_id}")
    return await get_record(session, model, record_id)


def is_superseded(record: VersionedRecord, field: str, edited_at: datetime) -> bool:
    last_edited_at = record.field_updated_at.get(field)
    return last_edited_at is not None and datetime.fromisoformat(last_edited_at) > edited_at


def apply_field_changes(
    record: VersionedRecord, changes: Mapping[str, object], edited_at: datetime
) -> list[str]:
    """Set each field unless a later edit set it. Return the API names of superseded fields."""
    superseded_fields = []
    for field, value in changes.items():
        if not is_superseded(record, field, edited_at):
            setattr(record, field, value)
            record.field_updated_at = {**record.field_updated_at, field: edited_at.isoformat()}
        elif getattr(record, field) != value:
            superseded_fields.append(to_camel(field))
    record.version += 1
    record.updated_at = max(record.updated_at, edited_at)
    return superseded_fields
