from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import and_, select

from koridor.auth.models import AuthSession
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.push import PushDevice
from koridor.core.schemas import Language
from koridor.directory.staff_models import Staff
from koridor.notifications.models import NotificationPreference

SELECT_RECIPIENTS = (
    select(
        Staff.id,
        Staff.language,
        NotificationPreference.disabled_categories,
        AuthSession.id,
        AuthSession.push_token,
        AuthSession.push_platform,
    )
    .outerjoin(NotificationPreference, NotificationPreference.staff_id == Staff.id)
    .outerjoin(
        AuthSession,
        and_(
            AuthSession.staff_id == Staff.id,
            AuthSession.push_token.is_not(None),
            ~AuthSession.is_revoked,
        ),
    )
    .where(match_id_parameter(Staff.id, "staff_ids"), Staff.is_active)
)


@dataclass(frozen=True)
class Recipient:
    id: UUID
    language: Language
    disabled_categories: Collection[str]
    devices: list[PushDevice] = field(default_factory=list)


async def load_active_recipients(
    session: Session, staff_ids: Collection[UUID]
) -> dict[UUID, Recipient]:
    rows = await session.execute(SELECT_RECIPIENTS, {"staff_ids": list(staff_ids)})
    recipients: dict[UUID, Recipient] = {}
    for staff_id, language, disabled_categories, auth_session_id, push_token, platform in rows:
        recipient = recipients.setdefault(
            staff_id, Recipient(staff_id, language, disabled_categories or ())
        )
        if push_token is not None:
            recipient.devices.append(PushDevice(staff_id, auth_session_id, push_token, platform))
    return recipients
