"""A person's work restrictions and qualifications, which their manager keeps."""

from uuid import UUID

from sqlalchemy import delete, func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError, require_permission
from koridor.core.records import acquire_advisory_lock, find_record, get_record
from koridor.directory.staff_models import Staff
from koridor.directory.staff_readers import list_self_and_manager_rooms
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic
from koridor.rosters.errors import RosterErrorCode
from koridor.rosters.notification_kinds import RosterNotification
from koridor.rosters.staff_rule_schemas import QualificationWrite, RestrictionWrite, StaffRules
from koridor.shifts.qualifications import match_qualification_name
from koridor.shifts.rule_models import Qualification, WorkRestriction

MAX_RULES_PER_KIND = 50
RuleModel = type[WorkRestriction | Qualification]


async def get_staff_rules(session: Session, *, actor: Actor, staff_id: UUID) -> StaffRules:
    staff = await get_record(session, Staff, staff_id)
    if staff.id != actor.id:
        actor.require_manager_of(staff.department_id)
    restrictions = await session.scalars(
        select(WorkRestriction).filter_by(staff_id=staff_id).order_by(WorkRestriction.start_date)
    )
    qualifications = await session.scalars(
        select(Qualification).filter_by(staff_id=staff_id).order_by(Qualification.name)
    )
    return StaffRules(restrictions=list(restrictions), qualifications=list(qualifications))


async def save_restriction(
    session: Session, *, actor: Actor, staff_id: UUID, rule_id: UUID, values: RestrictionWrite
) -> StaffRules:
    staff = await lock_staff_rules(session, actor, staff_id)
    if await save_rule(session, staff, WorkRestriction, rule_id, dict(values)):
        notify_about_restrictions(session, actor, staff)
    return await get_staff_rules(session, actor=actor, staff_id=staff_id)


async def save_qualification(
    session: Session, *, actor: Actor, staff_id: UUID, rule_id: UUID, values: QualificationWrite
) -> StaffRules:
    staff = await lock_staff_rules(session, actor, staff_id)
    name = await match_qualification_name(session, actor=actor, name=values.name)
    await save_rule(session, staff, Qualification, rule_id, dict(values) | {"name": name})
    return await get_staff_rules(session, actor=actor, staff_id=staff_id)


async def delete_rule(
    session: Session, *, actor: Actor, staff_id: UUID, model: RuleModel, rule_id: UUID
) -> StaffRules:
    staff = await lock_staff_rules(session, actor, staff_id)
    deleted_id = await session.scalar(
        delete(model).filter_by(id=rule_id, staff_id=staff_id).returning(model.id)
    )
    if deleted_id and model is WorkRestriction:
        notify_about_restrictions(session, actor, staff)
    return await get_staff_rules(session, actor=actor, staff_id=staff_id)


async def lock_staff_rules(session: Session, actor: Actor, staff_id: UUID) -> Staff:
    """Begin an edit, after which the phones that show the person's rules fetch them again."""
    staff = await get_record(session, Staff, staff_id)
    actor.require_manager_of(staff.department_id)
    await acquire_advisory_lock(session, f"staff-rules:{staff_id}")
    invalidate_queries(session, QueryTopic.SHIFTS, rooms=list_self_and_manager_rooms(staff))
    return staff


async def save_rule(
    session: Session, staff: Staff, model: RuleModel, rule_id: UUID, values: dict[str, object]
) -> bool:
    """Create or replace the rule, and return whether anything changed."""
    rule: WorkRestriction | Qualification | None = await find_record(session, model, rule_id)
    if rule is None:
        counts = await session.scalars(select(func.count()).where(model.staff_id == staff.id))
        if (rule_count := counts.one()) >= MAX_RULES_PER_KIND:
            raise InvalidInputError(
                RosterErrorCode.STAFF_RULE_LIMIT_EXCEEDED,
                f"staff {staff.id} already has {rule_count} rows in {model.__tablename__}",
                limit=MAX_RULES_PER_KIND,
            )
        rule = model(id=rule_id, facility_id=staff.facility_id, staff_id=staff.id)
        session.add(rule)
    require_permission(rule.staff_id == staff.id, f"rule {rule_id} is not of staff {staff.id}")
    for field, value in values.items():
        setattr(rule, field, value)
    has_changed = session.is_modified(rule)
    await session.flush()
    return has_changed


def notify_about_restrictions(session: Session, actor: Actor, staff: Staff) -> None:
    send_notification(
        session,
        kind=RosterNotification.WORK_RESTRICTIONS_CHANGED,
        actor_id=actor.id,
        record_id=staff.id,
        recipient_ids=[staff.id],
    )
