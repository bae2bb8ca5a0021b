from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import and_, select

from koridor.auth.models import AuthSession
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.notifications.gateway import PushDevice
from koridor.notifications.models import NotificationPreference
from koridor.staff.models import Staff


@dataclass(frozen=True)
class Recipient:
    id: UUID
    facility_id: UUID
    language: Language
    disabled_categories: Collection[str]
    devices: list[PushDevice] = field(default_factory=list)


async def load_active_recipients(session: Session, staff_ids: Collection[UUID]) -> list[Recipient]:
    is_registered_session = and_(
        AuthSession.staff_id == Staff.id,
        AuthSession.push_token.is_not(None),
        ~AuthSession.is_revoked,
    )
    rows = await session.execute(
        select(
            Staff.id,
            Staff.facility_id,
            Staff.language,
            NotificationPreference.disabled_categories,
            AuthSession.id.label("auth_session_id"),
            AuthSession.push_token,
        )
        .outerjoin(NotificationPreference, NotificationPreference.staff_id == Staff.id)
        .outerjoin(AuthSession, is_registered_session)
        .where(Staff.id.in_(staff_ids), Staff.is_active)
    )
    recipients: dict[UUID, Recipient] = {}
    for row in rows:
        recipient = recipients.setdefault(
            row.id, Recipient(row.id, row.facility_id, row.language, row.disabled_categories or ())
        )
        if row.push_token is not None:
            recipient.devices.append(PushDevice(row.auth_session_id, row.push_token))
    return list(recipients.values())
