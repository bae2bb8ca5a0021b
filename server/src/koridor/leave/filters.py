"""SQL conditions that the leave and absence statements share."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.directory.staff_readers import require_self_or_manager
from koridor.employment.models import EmploymentPeriod
from koridor.leave.models import ACTIVE_LEAVE_STATUSES, Absence, LeaveRequest
from koridor.leave.schemas import StaffPeriodQuery


def build_active_overlap_condition(start_date: date, end_date: date) -> ColumnElement[bool]:
    """Match pending and approved leave that shares a day with the period."""
    return and_(
        LeaveRequest.status.in_(ACTIVE_LEAVE_STATUSES),
        LeaveRequest.start_date <= end_date,
        LeaveRequest.end_date >= start_date,
    )


def build_department_condition(
    model: type[LeaveRequest | Absence], department_id: UUID
) -> ColumnElement[bool]:
    """Match the records that start on a day when their person was in the department."""
    start_date = LeaveRequest.start_date if model is LeaveRequest else Absence.date
    member_ids = select(EmploymentPeriod.staff_id).filter_by(department_id=department_id)
    department_on_start_date = (
        select(EmploymentPeriod.department_id)
        .where(
            EmploymentPeriod.staff_id == model.staff_id, EmploymentPeriod.valid_from <= start_date
        )
        .order_by(EmploymentPeriod.valid_from.desc())
        .limit(1)
        .scalar_subquery()
    )
    # The second condition implies the first, which selects an index.
    return model.staff_id.in_(member_ids) & (department_on_start_date == department_id)


async def build_staff_conditions(
    session: Session, model: type[LeaveRequest | Absence], *, actor: Actor, query: StaffPeriodQuery
) -> list[ColumnElement[bool]]:
    """Raise 403 for a staff or department filter whose rows row security would hide."""
    conditions = [model.facility_id == actor.facility_id]
    if not actor.is_admin and not actor.managed_department_ids:
        # Row security implies this condition, which spares a scan of the facility's rows.
        conditions.append(model.staff_id == actor.id)
    if query.staff_id is not None:
        await require_self_or_manager(session, actor=actor, staff_id=query.staff_id)
        conditions.append(model.staff_id == query.staff_id)
    if query.department_id is not None:
        actor.require_manager_of(query.department_id)
        conditions.append(build_department_condition(model, query.department_id))
    return conditions
