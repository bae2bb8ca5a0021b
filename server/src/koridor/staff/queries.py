from collections.abc import Set
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Role
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.pagination import Page, PageQuery, fetch_row_page, select_fields
from koridor.core.records import get_record
from koridor.facilities.models import DepartmentManager
from koridor.leave.models import StaffEntitlement
from koridor.staff.errors import StaffErrorCode
from koridor.staff.models import Staff, StaffContact, StaffRole
from koridor.staff.schemas import StaffProfile, StaffRead


async def list_staff(session: Session, *, query: PageQuery) -> Page[StaffRead]:
    statement = select_fields(Staff, StaffRead)
    rows, cursor = await fetch_row_page(session, statement, query=query, sort_columns=[Staff.id])
    return Page[StaffRead](items=rows, next_cursor=cursor)


async def get_staff_profile(session: Session, *, staff_id: UUID) -> StaffProfile:
    """Row security hides the contact and entitlement rows from a colleague."""
    return StaffProfile.model_validate(
        {
            "staff": await get_record(session, Staff, staff_id),
            "contact": await session.get(StaffContact, staff_id),
            "entitlement": await session.get(StaffEntitlement, staff_id),
        }
    )


async def list_active_staff_ids(session: Session, *, facility_id: UUID, role: Role) -> set[UUID]:
    statement = (
        select(Staff.id)
        .join(StaffRole, StaffRole.staff_id == Staff.id)
        .where(StaffRole.facility_id == facility_id, StaffRole.role == role, Staff.is_active)
    )
    return set(await session.scalars(statement))


async def list_active_member_ids(session: Session, *, department_id: UUID) -> set[UUID]:
    statement = select(Staff.id).where(Staff.department_id == department_id, Staff.is_active)
    return set(await session.scalars(statement))


async def list_active_manager_ids(session: Session, *, department_id: UUID | None) -> set[UUID]:
    statement = (
        select(Staff.id)
        .join(DepartmentManager, DepartmentManager.staff_id == Staff.id)
        .where(DepartmentManager.department_id == department_id, Staff.is_active)
    )
    return set(await session.scalars(statement))


async def list_manager_or_admin_ids(
    session: Session, *, facility_id: UUID, department_id: UUID | None, requester_id: UUID
) -> set[UUID]:
    """Return the department's active managers except `requester_id`, or else the admins."""
    manager_ids = await list_active_manager_ids(session, department_id=department_id)
    manager_ids.discard(requester_id)
    if manager_ids:
        return manager_ids
    return await list_active_staff_ids(session, facility_id=facility_id, role=Role.ADMIN)


async def filter_active_staff_ids(session: Session, *, staff_ids: Set[UUID]) -> set[UUID]:
    statement = select(Staff.id).where(match_any_id(Staff.id, staff_ids), Staff.is_active)
    return set(await session.scalars(statement))


async def require_active_staff(session: Session, *, staff_ids: Set[UUID], field: str) -> None:
    if inactive_ids := staff_ids - await filter_active_staff_ids(session, staff_ids=staff_ids):
        raise InvalidInputError(
            StaffErrorCode.STAFF_INACTIVE,
            f"{field}: {min(inactive_ids)} is not an active member of the facility",
            field=field,
        )
