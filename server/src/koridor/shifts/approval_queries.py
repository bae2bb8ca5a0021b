from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.local_time import get_month_start
from koridor.core.rows import parse_rows
from koridor.directory.staff_queries import list_active_manager_ids, list_active_staff_ids
from koridor.shifts.models import Shift, ShiftAssignment, ShiftWeek, ShiftWeekStatus
from koridor.shifts.schemas import ShiftWeekSummary


async def list_approvable_weeks(session: Session, *, actor: Actor) -> list[ShiftWeekSummary]:
    """List what others submitted in the actor's departments, earliest first."""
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
    submissions = defaultdict(list)
    for week in parse_rows(ShiftWeekSummary, rows):
        submissions[week.department_id, week.submitted_at].append(week)
    return [merge_summaries(weeks) for weeks in submissions.values()]


def merge_summaries(weeks: Sequence[ShiftWeekSummary]) -> ShiftWeekSummary:
    if len(weeks) == 1:
        return weeks[0]
    return weeks[0].model_copy(
        update={
            "month_start": get_month_start(weeks[-1].week_start),
            "shift_count": sum(week.shift_count for week in weeks),
            "assignment_count": sum(week.assignment_count for week in weeks),
            "total_headcount": sum(week.total_headcount for week in weeks),
        }
    )


async def list_approver_ids(
    session: Session, *, submitter: Actor, department_id: UUID
) -> set[UUID]:
    facility_id = submitter.facility_id
    admin_ids = await list_active_staff_ids(session, facility_id=facility_id, role=Role.ADMIN)
    manager_ids = await list_active_manager_ids(session, department_id=department_id)
    return (admin_ids | manager_ids) - {submitter.id}
