from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Text, func, literal, select

from koridor.core.database import Session
from koridor.directory.models import Department
from koridor.directory.staff_models import Staff, StaffContact, StaffEntitlement, StaffRole
from koridor.staff_import.schemas import StaffImportValues


@dataclass(frozen=True)
class ExistingStaff:
    id: UUID
    is_active: bool
    values: StaffImportValues


@dataclass(frozen=True)
class DirectorySnapshot:
    staff_by_email: dict[str, ExistingStaff]
    department_names: list[str]
    archived_department_names: set[str]
    other_facility_emails: set[str]


async def load_directory_snapshot(session: Session, *, emails: list[str]) -> DirectorySnapshot:
    """Load the facility's staff, and those of `emails` that another facility holds."""
    departments = (await session.scalars(select(Department))).all()
    department_names = {department.id: department.name for department in departments}
    other_facility_emails = await session.scalars(
        select(func.list_emails_of_other_facilities(literal(emails, ARRAY(Text))))
    )
    return DirectorySnapshot(
        staff_by_email=await load_staff_by_email(session, department_names),
        department_names=list(department_names.values()),
        archived_department_names={
            department.name for department in departments if department.is_archived
        },
        other_facility_emails=set(other_facility_emails),
    )


async def load_staff_by_email(
    session: Session, department_names: dict[UUID, str]
) -> dict[str, ExistingStaff]:
    # The planner's statistics are stale after an import, and a SQL join then gets a quadratic plan.
    staff_rows = await load_rows_by_id(
        session,
        select(Staff.id, Staff.is_active, Staff.full_name, Staff.title, Staff.department_id),
    )
    role_rows = await load_rows_by_id(
        session,
        select(StaffRole.staff_id, func.array_agg(StaffRole.role).label("roles")).group_by(
            StaffRole.staff_id
        ),
    )
    entitlement_rows = await load_rows_by_id(
        session,
        select(
            StaffEntitlement.staff_id,
            StaffEntitlement.annual_leave_days,
            StaffEntitlement.weekly_hours,
        ),
    )
    contact_rows = await load_rows_by_id(
        session, select(StaffContact.staff_id, StaffContact.email, StaffContact.phone)
    )
    staff_by_email = {}
    # An anonymized person has no contact row.
    for staff_id in staff_rows.keys() & contact_rows.keys():
        staff, contact = staff_rows[staff_id], contact_rows[staff_id]
        values = StaffImportValues(
            full_name=staff.full_name,
            email=contact.email,
            title=staff.title,
            department=department_names.get(staff.department_id),
            phone=contact.phone,
            roles=sorted(role_rows[staff_id].roles),
            annual_leave_days=entitlement_rows[staff_id].annual_leave_days,
            weekly_hours=entitlement_rows[staff_id].weekly_hours,
        )
        staff_by_email[contact.email] = ExistingStaff(staff_id, staff.is_active, values)
    return staff_by_email


async def load_rows_by_id(session: Session, statement: Executable) -> dict[UUID, Any]:
    """Key each row by its first column."""
    return {row[0]: row for row in await session.execute(statement)}
