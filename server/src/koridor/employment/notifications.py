"""Who is told when an admin changes a facility setting that sets people's hours or leave."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import get_local_date
from koridor.directory.models import (
    CarryOverPolicy,
    CarryOverRule,
    DepartmentManager,
    EmploymentType,
    LeaveCounting,
)
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.employment.history import EmploymentHistory
from koridor.employment.notification_kinds import EmploymentNotification
from koridor.employment.queries import SELECT_PERIODS, group_periods
from koridor.notifications.service import send_notification


@dataclass(frozen=True)
class EffectiveTerms:
    """What applies to one person after their own values have overridden the facility's."""

    employment_type: EmploymentType
    weekly_hours: int
    # None for a civil servant, whose leave days are counted by law.
    leave_counting: LeaveCounting | None
    # Into this year and into the next, which are the years that a new rule can begin in.
    carry_over_policies: tuple[CarryOverPolicy, ...]


async def watch_facility_terms(session: Session, *, actor: Actor) -> None:
    """Notify everyone whose effective terms the rest of this transaction changes."""
    previous_terms = await load_effective_terms(session, actor)

    async def notify_of_changes() -> None:
        await session.flush()
        for staff_id, terms in (await load_effective_terms(session, actor)).items():
            if kind := choose_notification(previous_terms.get(staff_id, terms), terms):
                send_notification(
                    session,
                    kind=kind,
                    actor_id=actor.id,
                    record_id=staff_id,
                    recipient_ids=[staff_id],
                    details={"hours": terms.weekly_hours},
                )

    session.run_before_commit(notify_of_changes)


async def notify_min_rest_change(session: Session, *, actor: Actor, hours: int) -> None:
    """Notify the managers, whose rosters the rule checks."""
    manager_ids = await session.scalars(
        select(DepartmentManager.staff_id).filter_by(facility_id=actor.facility_id)
    )
    send_notification(
        session,
        kind=EmploymentNotification.MIN_REST_CHANGED,
        actor_id=actor.id,
        record_id=actor.facility_id,
        recipient_ids=manager_ids,
        details={"hours": hours},
    )


def choose_notification(old: EffectiveTerms, new: EffectiveTerms) -> EmploymentNotification | None:
    """Return the kind of the change that matters most."""
    if new.employment_type != old.employment_type:
        return EmploymentNotification.DEFAULT_TYPE_CHANGED
    if new.weekly_hours != old.weekly_hours:
        return EmploymentNotification.DEFAULT_WEEKLY_HOURS_CHANGED
    if new.leave_counting != old.leave_counting:
        return EmploymentNotification.LEAVE_COUNTING_CHANGED
    if new.carry_over_policies != old.carry_over_policies:
        return EmploymentNotification.CARRY_OVER_CHANGED
    return None


async def load_effective_terms(session: Session, actor: Actor) -> dict[UUID, EffectiveTerms]:
    """Return the terms of the active staff who have signed in."""
    facility = await get_facility(session, actor=actor)
    year = get_local_date(facility.zone_info).year
    rules = (await session.scalars(select(CarryOverRule).order_by(CarryOverRule.from_year))).all()
    staff_ids = await session.scalars(
        select(Staff.id).where(
            Staff.facility_id == facility.id, Staff.is_active, Staff.joined_at.is_not(None)
        )
    )
    rows = await session.execute(SELECT_PERIODS, {"staff_ids": staff_ids.all()})
    effective_terms = {}
    for staff_id, history in group_periods(rows, {}).items():
        terms = history.periods[-1]
        is_worker = terms.employment_type == EmploymentType.WORKER
        effective_terms[staff_id] = EffectiveTerms(
            terms.employment_type,
            terms.weekly_hours,
            facility.leave_counting if is_worker else None,
            (get_policy(rules, history, year), get_policy(rules, history, year + 1)),
        )
    return effective_terms


def get_policy(
    rules: Sequence[CarryOverRule], history: EmploymentHistory, year: int
) -> CarryOverPolicy:
    """Return what carries into `year`. `rules` are in order of `from_year`."""
    employment_type = history.get_terms(date(year, 1, 1)).employment_type
    policies = (
        rule.policy
        for rule in reversed(rules)
        if rule.from_year <= year and rule.employment_type == employment_type
    )
    return next(policies, CarryOverPolicy.NONE)
