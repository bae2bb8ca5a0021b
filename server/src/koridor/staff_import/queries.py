from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select

from koridor.core.database import Session
from koridor.facilities.models import Department
from koridor.leave.models import StaffEntitlement
from koridor.staff.models import Staff, StaffContact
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
    other_facility_emails: set[str]


async def load_directory_snapshot(session: Session, *, emails: list[str]) -> DirectorySnapshot:
    """Load what the database holds for `emails`, in three statements."""
    email_array = literal(emails, ARRAY(Text))
    staff_rows = await session.execute(
        select(
            Staff.id,
            Staff.is_active,
            Staff.full_name,
            Staff.title,
            Staff.roles.label("roles"),
            Department.name.label("department"),
            StaffContact.email,
            StaffContact.phone,
            StaffEntitlement.annual_leave_days,
            StaffEntitlement.weekly_hours,
        )
        .join(StaffContact, StaffContact.staff_id == Staff.id)
        .join(StaffEntitlement, StaffEntitlement.staff_id == Staff.id)
        .outerjoin(Department, Department.id == Staff.department_id)
        .where(StaffContact.email.in_(select(func.unnest(email_array))))
    )
    department_names = await session.scalars(select(Department.name))
    other_facility_emails = await session.scalars(
        select(func.list_emails_of_other_facilities(email_array))
    )
    return DirectorySnapshot(
        staff_by_email={
            row.email: ExistingStaff(row.id, row.is_active, StaffImportValues.model_validate(row))
            for row in staff_rows
        },
        department_names=list(department_names),
        other_facility_emails=set(other_facility_emails),
    )
