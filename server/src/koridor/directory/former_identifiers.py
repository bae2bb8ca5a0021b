"""Lets an import recognise an address or staff number that belonged to someone."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from koridor.core.database import Session
from koridor.core.tokens import compute_digest
from koridor.directory.staff_models import FormerIdentifier


def get_staff_number_key(staff_number: str) -> str:
    """A spreadsheet drops the leading zeros of a number. No address equals the result."""
    return f"#{staff_number.lstrip('0').casefold()}"


def compute_identifier_digest(session: Session, facility_id: UUID, identifier: str) -> str:
    return compute_digest(session.context.settings, f"former:{facility_id}:{identifier}")


async def store_former_identifiers(
    session: Session, *, facility_id: UUID, staff_ids: Mapping[str, UUID | None]
) -> None:
    """`staff_ids` maps each identifier to its person, or to None after a deletion."""
    if not staff_ids:
        return
    statement = insert(FormerIdentifier)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[FormerIdentifier.facility_id, FormerIdentifier.digest],
            set_={"staff_id": statement.excluded.staff_id},
        ),
        [
            {
                "facility_id": facility_id,
                "digest": compute_identifier_digest(session, facility_id, identifier),
                "staff_id": staff_id,
            }
            for identifier, staff_id in staff_ids.items()
        ],
    )
