"""Loading and conflict resolution shared by every domain."""

from collections.abc import Mapping
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, ForbiddenError, NotFoundError
from koridor.core.models import FacilityRecord, VersionedRecord

RecordT = TypeVar("RecordT", bound=FacilityRecord)


async def get_record(
    session: Session, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Return the record; raise 403 if row security hides it, 404 if the facility has none.

    With `for_update`, the row is locked and must also pass the table's UPDATE policy.
    """
    record = await session.get(
        model, record_id, with_for_update=for_update or None, populate_existing=for_update
    )
    if record is not None:
        return record
    description = f"{model.__tablename__} row {record_id}"
    if await session.scalar(select(func.has_record(model.__tablename__, record_id))):
        raise ForbiddenError(CoreErrorCode.FORBIDDEN, f"access to {description} is denied")
    raise NotFoundError(CoreErrorCode.NOT_FOUND, f"{description} does not exist")


async def acquire_advisory_lock(session: Session, key: str) -> None:
    """Serialise transactions that use the same `key`, until this transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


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
