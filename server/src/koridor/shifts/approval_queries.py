from uuid import UUID

from sqlalchemy import func, select

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.rows import parse_rows
from koridor.directory.staff_queries import list_active_manager_ids, list_active_staff_ids
from koridor.shifts.models import Shift, ShiftAssignment, ShiftWeek, ShiftWeekStatus
from koridor.shifts.schemas import ShiftWeekSummary


async def list_approvable_weeks(session: Session, *, actor: Actor) -> list[ShiftWeekSummary]:
    """List the weeks that others submitted in the actor's departments, earliest first."""
    shift_count = select(func.count()).where(Shift.week_id == ShiftWeek.id)
    assignment_count = select(func.count()).where(ShiftAssignment.week_id == ShiftWeek.id)
    total_headcount = select(func.sum(Shift.headcount)).where(Shift.week_id == ShiftWeek.id)
    rows = await session.execute(
        select(
            ShiftWeek.__table__,
            shift_count.scalar_subquery().label("shift_count"),
            assignment_count.scalar_subquery().label("assignment_count"),
            func.coalesce(total_headcount.scalar_subquery(), 0).label("total_headcount"),
        )
        .where(
            ShiftWeek.facility_id == actor.facility_id,
            ShiftWeek.status == ShiftWeekStatus.SUBMITTED,
            ShiftWeek.submitted_by != actor.id,
        )
        .order_by(ShiftWeek.week_start, ShiftWeek.submitted_at)
    )
    return parse_rows(ShiftWeekSummary, rows)


async def list_approver_ids(
    session: Session, *, submitter: Actor, department_id: UUID
) -> set[UUID]:
    facility_id = submitter.facility_id
    admin_ids = await list_active_staff_ids(session, facility_id=facility_id, role=Role.ADMIN)
    manager_ids = await list_active_manager_ids(session, department_id=department_id)
    return (admin_ids | manager_ids) - {submitter.id}
