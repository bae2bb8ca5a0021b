from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.rosters.schemas import RosterSettingsValues
from koridor.shifts.events import invalidate_department_rosters
from koridor.shifts.rule_models import DEFAULT_MAX_HOURS_IN_7_DAYS, RosterSettings

DEFAULT_SETTINGS = RosterSettingsValues(
    max_hours_in_7_days=DEFAULT_MAX_HOURS_IN_7_DAYS,
    day_off_request_limit=0,
    day_off_deadline_day=20,
)


async def get_roster_settings(
    session: Session, *, department_id: UUID | None
) -> RosterSettingsValues:
    settings = await session.scalar(select(RosterSettings).filter_by(department_id=department_id))
    return RosterSettingsValues.model_validate(settings) if settings else DEFAULT_SETTINGS


async def save_roster_settings(
    session: Session, *, actor: Actor, department_id: UUID, settings: RosterSettingsValues
) -> RosterSettingsValues:
    actor.require_manager_of(department_id)
    await session.execute(
        insert(RosterSettings)
        .values(department_id=department_id, facility_id=actor.facility_id, **dict(settings))
        .on_conflict_do_update(index_elements=[RosterSettings.department_id], set_=dict(settings))
    )
    invalidate_department_rosters(session, actor, department_id)
    return settings
