"""Phones on which a member has signed in, as OWASP's device cookies are for browsers.

The app generates one secret key for each installation and sends it with every sign-in request.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from koridor.auth.models import TrustedPhone
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.settings import Settings
from koridor.core.tokens import compute_digest

TRUST_LIFETIME = timedelta(days=180)
# Each phone has its own budget of guesses, so their number must be bounded.
MAX_TRUSTED_PHONE_COUNT = 10


def compute_phone_digest(settings: Settings, phone_key: UUID | None) -> str | None:
    return None if phone_key is None else compute_digest(settings, f"phone:{phone_key}")


async def trust_phone(session: Session, *, staff_id: UUID, phone_key: UUID | None) -> None:
    phone_digest = compute_phone_digest(session.context.settings, phone_key)
    if phone_digest is None:
        return
    now = get_current_time()
    await session.execute(
        insert(TrustedPhone)
        .values(staff_id=staff_id, phone_digest=phone_digest, last_used_at=now)
        .on_conflict_do_update(constraint="trusted_phones_pkey", set_={"last_used_at": now})
    )
    surplus_digests = (
        select(TrustedPhone.phone_digest)
        .filter_by(staff_id=staff_id)
        .order_by(TrustedPhone.last_used_at.desc())
        .offset(MAX_TRUSTED_PHONE_COUNT)
    )
    await session.execute(
        delete(TrustedPhone).where(
            TrustedPhone.staff_id == staff_id, TrustedPhone.phone_digest.in_(surplus_digests)
        ),
        execution_options={"synchronize_session": False},
    )


async def is_phone_trusted(session: Session, *, staff_id: UUID, phone_digest: str) -> bool:
    is_trusted = exists().where(
        TrustedPhone.staff_id == staff_id,
        TrustedPhone.phone_digest == phone_digest,
        TrustedPhone.last_used_at > get_current_time() - TRUST_LIFETIME,
    )
    return bool(await session.scalar(select(is_trusted)))
