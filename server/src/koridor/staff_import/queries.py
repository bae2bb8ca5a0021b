from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Text, func, literal, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.directory.former_identifiers import compute_identifier_digest
from koridor.directory.models import Department, DepartmentManager
from koridor.directory.staff_models import (
    FormerIdentifier,
    Staff,
    StaffContact,
    StaffEntitlement,
    StaffRole,
)
from koridor.leave.models import AdjustmentKind, LeaveAdjustment, LeaveEntitlement
from koridor.staff_import.parser import ParsedRow
from koridor.staff_import.schemas import StaffImportValues


@dataclass(frozen=True)
class ExistingStaff:
    id: UUID
    is_active: bool
    manages_departments: bool
    values: StaffImportValues


@dataclass(frozen=True)
class DirectorySnapshot:
    staff_by_email: dict[str, ExistingStaff]
    department_names: list[str]
    archived_department_names: set[str]
    other_facility_emails: set[str]
    # The rows' addresses and staff number keys that are no longer in use; None after a deletion.
    former_owner_ids: dict[str, UUID | None]


async def load_directory_snapshot(
    session: Session, *, actor: Actor, rows: list[ParsedRow]
) -> DirectorySnapshot:
    """Load the facility's staff, and what else is known of the identifiers in `rows`."""
    emails = [row.email for row in rows if row.email is not None]
    number_keys = [row.staff_number_key for row in rows if row.staff_number_key is not None]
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
        former_owner_ids=await load_former_owner_ids(session, actor, emails + number_keys),
    )


async def load_former_owner_ids(
    session: Session, actor: Actor, identifiers: list[str]
) -> dict[str, UUID | None]:
    owner_ids = {
        row.digest: row.staff_id for row in await session.scalars(select(FormerIdentifier))
    }
    digests = {
        identifier: compute_identifier_digest(session, actor.facility_id, identifier)
        for identifier in identifiers
    }
    return {key: owner_ids[digest] for key, digest in digests.items() if digest in owner_ids}


async def load_opening_days(session: Session) -> dict[UUID, float]:
    differences = await session.execute(
        select(LeaveAdjustment.staff_id, func.sum(LeaveAdjustment.days))
        .filter_by(kind=AdjustmentKind.OPENING)
        .group_by(LeaveAdjustment.staff_id)
    )
    # The first year's row comes last, so it is the one that stays.
    first_entitlements = await load_rows_by_id(
        session,
        select(LeaveEntitlement.staff_id, LeaveEntitlement.days).order_by(
            LeaveEntitlement.year.desc()
        ),
    )
    return {
        staff_id: first_entitlements[staff_id].days + float(days) for staff_id, days in differences
    }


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
    entitlement_rows = await load_rows_by_id(session, select(StaffEntitlement.__table__))
    contact_rows = await load_rows_by_id(
        session, select(StaffContact.staff_id, StaffContact.email, StaffContact.phone)
    )
    opening_days = await load_opening_days(session)
    manager_ids = set(await session.scalars(select(DepartmentManager.staff_id)))
    staff_by_email = {}
    # An anonymized person has no contact row.
    for staff_id in staff_rows.keys() & contact_rows.keys():
        staff, contact = staff_rows[staff_id], contact_rows[staff_id]
        entitlement = entitlement_rows[staff_id]
        values = StaffImportValues(
            full_name=staff.full_name,
            email=contact.email,
            title=staff.title,
            department=department_names.get(staff.department_id),
            phone=contact.phone,
            roles=sorted(role_rows[staff_id].roles),
            annual_leave_days=entitlement.annual_leave_days,
            weekly_hours=entitlement.weekly_hours,
            staff_number=entitlement.staff_number,
            employment_type=entitlement.employment_type,
            start_date=entitlement.start_date,
            opening_leave_days=opening_days.get(staff_id),
        )
        staff_by_email[contact.email] = ExistingStaff(
            staff_id, staff.is_active, staff_id in manager_ids, values
        )
    return staff_by_email


async def load_rows_by_id(session: Session, statement: Executable) -> dict[UUID, Any]:
    """Key each row by its first column."""
    return {row[0]: row for row in await session.execute(statement)}
