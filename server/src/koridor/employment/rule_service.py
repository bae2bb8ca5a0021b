"""The facility's default employment type and its rules for carrying leave over."""

from sqlalchemy import delete, select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.local_time import get_local_date
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.models import CarryOverPolicy, CarryOverRule, EmploymentType, Facility
from koridor.directory.queries import get_facility
from koridor.employment.errors import EmploymentErrorCode
from koridor.employment.hours import STATUTORY_WEEKLY_HOURS
from koridor.employment.notifications import watch_facility_terms
from koridor.employment.schemas import CarryOverSetting, EmploymentRules
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_facility_room
from koridor.realtime.schemas import QueryTopic


async def get_rules(session: Session, *, actor: Actor) -> EmploymentRules:
    """Return the latest rule of each type. Without one, nothing carries over."""
    facility = await get_facility(session, actor=actor)
    current_year = get_local_date(facility.zone_info).year
    default = CarryOverSetting(policy=CarryOverPolicy.NONE, from_year=current_year)
    rules = await session.scalars(select(CarryOverRule).order_by(CarryOverRule.from_year))
    settings = {rule.employment_type: CarryOverSetting.model_validate(rule) for rule in rules}
    return EmploymentRules(
        default_type=facility.employment_type,
        civil_servant=settings.get(EmploymentType.CIVIL_SERVANT, default),
        worker=settings.get(EmploymentType.WORKER, default),
    )


async def update_rules(
    session: Session, *, actor: Actor, values: EmploymentRules
) -> EmploymentRules:
    await lock_staff_administration(session, actor=actor)
    facility = await get_facility(session, actor=actor)
    stored_rules = await get_rules(session, actor=actor)
    if values != stored_rules:
        await watch_facility_terms(session, actor=actor)
    changed_fields = set()
    for employment_type, setting, stored_setting in (
        (EmploymentType.CIVIL_SERVANT, values.civil_servant, stored_rules.civil_servant),
        (EmploymentType.WORKER, values.worker, stored_rules.worker),
    ):
        if setting != stored_setting:
            await replace_carry_over(session, facility, employment_type, setting)
            changed_fields.add("carryOver")
    if values.default_type != facility.employment_type:
        if facility.weekly_hours == STATUTORY_WEEKLY_HOURS[facility.employment_type]:
            facility.weekly_hours = STATUTORY_WEEKLY_HOURS[values.default_type]
        facility.employment_type = values.default_type
        changed_fields.add("employmentType")
        await publish_directory_change(session, facility_id=facility.id)
    if changed_fields:
        record_audit_event(
            session,
            actor=actor,
            action=AuditAction.FACILITY_UPDATED,
            details={"changedFields": sorted(changed_fields)},
        )
        topics = (QueryTopic.LEAVE, QueryTopic.STAFF, QueryTopic.SHIFTS)
        invalidate_queries(session, *topics, rooms=[get_facility_room(facility.id)])
    return values


async def replace_carry_over(
    session: Session, facility: Facility, employment_type: EmploymentType, setting: CarryOverSetting
) -> None:
    """A rule begins this year or next, so no earlier balance changes."""
    current_year = get_local_date(facility.zone_info).year
    if setting.from_year not in (current_year, current_year + 1):
        raise InvalidInputError(
            EmploymentErrorCode.CARRY_OVER_YEAR_OUT_OF_RANGE,
            f"fromYear ({setting.from_year}) must be {current_year} or {current_year + 1}",
        )
    await session.execute(
        delete(CarryOverRule)
        .filter_by(facility_id=facility.id, employment_type=employment_type)
        .where(CarryOverRule.from_year >= setting.from_year)
    )
    session.add(
        CarryOverRule(
            facility_id=facility.id,
            employment_type=employment_type,
            from_year=setting.from_year,
            policy=setting.policy,
        )
    )
