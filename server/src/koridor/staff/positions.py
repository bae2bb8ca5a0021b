"""A snapshot of where people work and on which terms, to compare before and after an edit."""

from collections.abc import Collection, Sequence, Set
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from koridor.core.conditions import UUID_ARRAY, match_id_parameter
from koridor.core.database import Session
from koridor.directory.models import DepartmentManager, TeamMember
from koridor.directory.staff_models import Staff, StaffEntitlement


@dataclass(frozen=True)
class Position:
    staff_id: UUID
    is_active: bool = True
    has_joined: bool = False
    department_id: UUID | None = None
    roles: Set[str] = frozenset()
    managed_department_ids: Set[UUID] = frozenset()
    team_ids: Set[UUID] = frozenset()
    # Values that are only compared: the name, the title and the working terms.
    profile_values: tuple[object, ...] = ()


def collect_ids(statement: Select[UUID]) -> ColumnElement[Sequence[UUID]]:
    return func.array(statement.correlate(Staff).scalar_subquery(), type_=UUID_ARRAY)


SELECT_POSITIONS = (
    select(
        Staff.id,
        Staff.is_active,
        Staff.joined_at.is_not(None),
        Staff.department_id,
        Staff.roles,
        collect_ids(select(DepartmentManager.department_id).filter_by(staff_id=Staff.id)),
        collect_ids(select(TeamMember.team_id).filter_by(staff_id=Staff.id)),
        Staff.full_name,
        Staff.title,
        StaffEntitlement.employment_type,
        StaffEntitlement.annual_leave_days,
        StaffEntitlement.weekly_hours,
        StaffEntitlement.start_date,
    )
    .outerjoin(StaffEntitlement, StaffEntitlement.staff_id == Staff.id)
    .where(match_id_parameter(Staff.id, "staff_ids"))
)


async def load_positions(session: Session, staff_ids: Collection[UUID]) -> dict[UUID, Position]:
    rows = await session.execute(SELECT_POSITIONS, {"staff_ids": list(staff_ids)})
    return {
        staff_id: Position(
            staff_id,
            is_active,
            has_joined,
            department_id,
            set(roles),
            set(managed_ids),
            set(team_ids),
            tuple(profile_values),
        )
        for (
            staff_id,
            is_active,
            has_joined,
            department_id,
            roles,
            managed_ids,
            team_ids,
            *profile_values,
        ) in rows
    }
