from collections.abc import Set
from uuid import UUID

from sqlalchemy import SelectBase, bindparam, func, select

from koridor.core.actor import Role
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.pagination import Page, PageQuery, fetch_row_page, select_fields
from koridor.core.prepared_query import PreparedQuery
from koridor.directory.models import DepartmentManager, TeamMember
from koridor.directory.staff_errors import StaffErrorCode
from koridor.directory.staff_models import Staff, StaffRole
from koridor.directory.staff_schemas import StaffListEntry, StaffRead

TEAM_IDS = select(TeamMember.team_id).filter_by(staff_id=Staff.id)
SELECT_STAFF = select_fields(Staff, StaffRead).add_columns(
    func.array(TEAM_IDS.scalar_subquery()).label("team_ids")
)
SELECT_ACTIVE_IDS = select(Staff.id).where(Staff.is_active)
SELECT_ACTIVE_IDS_BY_ID = PreparedQuery(
    SELECT_ACTIVE_IDS.where(match_id_parameter(Staff.id, "staff_ids"))
)
SELECT_MEMBER_IDS = PreparedQuery(
    SELECT_ACTIVE_IDS.filter_by(department_id=bindparam("department_id"))
)
SELECT_MANAGER_IDS = PreparedQuery(
    SELECT_ACTIVE_IDS.join(DepartmentManager, DepartmentManager.staff_id == Staff.id).where(
        DepartmentManager.department_id == bindparam("department_id")
    )
)
SELECT_IDS_WITH_ROLE = SELECT_ACTIVE_IDS.join(StaffRole, StaffRole.staff_id == Staff.id).where(
    StaffRole.role == bindparam("role")
)
SELECT_FACILITY_ROLE_HOLDERS = SELECT_IDS_WITH_ROLE.where(
    StaffRole.facility_id == bindparam("facility_id")
)
SELECT_ROLE_HOLDER_BY_ID = SELECT_IDS_WITH_ROLE.where(Staff.id == bindparam("staff_id"))


async def list_staff(session: Session, *, query: PageQuery) -> Page[StaffListEntry]:
    rows, cursor = await fetch_row_page(session, SELECT_STAFF, query=query, sort_columns=[Staff.id])
    return Page[StaffListEntry](items=rows, next_cursor=cursor)


async def fetch_ids(session: Session, query: PreparedQuery, **values: object) -> set[UUID]:
    return {row["id"] for row in await session.fetch_rows(query, **values)}


async def list_active_staff_ids(session: Session, *, facility_id: UUID, role: Role) -> set[UUID]:
    parameters = {"facility_id": facility_id, "role": role}
    return set(await session.scalars(SELECT_FACILITY_ROLE_HOLDERS, parameters))


async def has_active_role(session: Session, *, staff_id: UUID | None, role: Role) -> bool:
    """Row security limits the answer to the actor's facility."""
    parameters = {"staff_id": staff_id, "role": role}
    return await session.scalar(SELECT_ROLE_HOLDER_BY_ID, parameters) is not None


async def list_active_member_ids(session: Session, *, department_id: UUID) -> set[UUID]:
    return await fetch_ids(session, SELECT_MEMBER_IDS, department_id=department_id)


async def list_active_manager_ids(session: Session, *, department_id: UUID | None) -> set[UUID]:
    return await fetch_ids(session, SELECT_MANAGER_IDS, department_id=department_id)


async def list_manager_or_admin_ids(
    session: Session, *, facility_id: UUID, department_id: UUID | None, requester_id: UUID
) -> set[UUID]:
    """Return the department's active managers except `requester_id`, or else the admins."""
    manager_ids = await list_active_manager_ids(session, department_id=department_id)
    manager_ids.discard(requester_id)
    if manager_ids:
        return manager_ids
    return await list_active_staff_ids(session, facility_id=facility_id, role=Role.ADMIN)


async def filter_inactive_staff_ids(session: Session, *, staff_ids: Set[UUID]) -> set[UUID]:
    """An id that the facility does not have counts as inactive."""
    if not staff_ids:
        return set()
    active_ids = await fetch_ids(session, SELECT_ACTIVE_IDS_BY_ID, staff_ids=list(staff_ids))
    return set(staff_ids).difference(active_ids)


async def require_active_staff(session: Session, *, staff_ids: Set[UUID], field: str) -> None:
    if inactive_ids := await filter_inactive_staff_ids(session, staff_ids=staff_ids):
        raise InvalidInputError(
            StaffErrorCode.STAFF_INACTIVE,
            f"{field}: {min(inactive_ids)} is not an active member of the facility",
            field=field,
        )


def select_department_staff(department_id: UUID) -> SelectBase:
    return select(Staff.id).filter_by(department_id=department_id, is_active=True)
