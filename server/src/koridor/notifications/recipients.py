from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import and_, select

from koridor.auth.models import AuthSession
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.prepared_query import PreparedQuery
from koridor.core.push import PushDevice, PushPlatform
from koridor.core.schemas import Language
from koridor.directory.staff_models import Staff
from koridor.notifications.models import NotificationPreference

SELECT_RECIPIENTS = PreparedQuery(
    select(
        Staff.id,
        Staff.language,
        NotificationPreference.disabled_categories,
        AuthSession.id.label("auth_session_id"),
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


@dataclass(slots=True)
class Recipient:
    id: UUID
    language: Language
    disabled_categories: Collection[str]
    devices: list[PushDevice] = field(default_factory=list)


async def load_active_recipients(
    session: Session, staff_ids: Collection[UUID]
) -> dict[UUID, Recipient]:
    recipients: dict[UUID, Recipient] = {}
    for row in await session.fetch_rows(SELECT_RECIPIENTS, staff_ids=list(staff_ids)):
        staff_id = row["id"]
        if staff_id not in recipients:
            language = Language(row["language"])
            recipients[staff_id] = Recipient(staff_id, language, row["disabled_categories"] or ())
        if row["push_token"] is not None:
            platform = row["push_platform"] and PushPlatform(row["push_platform"])
            device = PushDevice(staff_id, row["auth_session_id"], row["push_token"], platform)
            recipients[staff_id].devices.append(device)
    return recipients
