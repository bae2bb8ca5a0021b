"""What a phone copies to the server: its toggles, its language and its push token."""

from functools import partial

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.push import PushDevice
from koridor.directory.staff_models import Staff
from koridor.notifications.models import NotificationPreference
from koridor.notifications.schemas import (
    NotificationPreferences,
    NotificationPreferencesUpdate,
    PushDeviceRegistration,
)


async def get_preferences(session: Session, *, actor: Actor) -> NotificationPreferences:
    statement = (
        select(Staff.language, NotificationPreference)
        .outerjoin(NotificationPreference, NotificationPreference.staff_id == Staff.id)
        .where(Staff.id == actor.id)
    )
    language, preference = (await session.execute(statement)).one()
    return NotificationPreferences(
        language=language,
        disabled_categories=preference.disabled_categories if preference else [],
        is_mail_enabled=preference.is_mail_enabled if preference else True,
    )


async def set_preferences(
    session: Session, *, actor: Actor, preferences: NotificationPreferencesUpdate
) -> None:
    values: dict[str, object] = {
        "disabled_categories": sorted(set(preferences.disabled_categories))
    }
    if preferences.is_mail_enabled is not None:
        values["is_mail_enabled"] = preferences.is_mail_enabled
    await session.execute(
        insert(NotificationPreference)
        .values(staff_id=actor.id, facility_id=actor.facility_id, **values)
        .on_conflict_do_update(index_elements=["staff_id"], set_=values)
    )
    await session.execute(select(func.set_current_staff_language(preferences.language.value)))


async def register_device(
    session: Session, *, actor: Actor, registration: PushDeviceRegistration
) -> None:
    device = PushDevice(actor.id, actor.auth_session_id, registration.token, registration.platform)
    platform = device.platform and device.platform.value
    await session.execute(
        select(func.set_push_token(actor.auth_session_id, device.token, platform))
    )
    session.start_after_commit(partial(session.context.push_gateway.register, device))
