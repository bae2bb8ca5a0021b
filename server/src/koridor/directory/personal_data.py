from sqlalchemy import delete

from koridor.core.personal_data import (
    PersonalData,
    Section,
)
from koridor.directory.models import Department, DepartmentManager, Facility, Team, TeamMember
from koridor.directory.staff_models import Staff, StaffContact, StaffEntitlement, StaffRole

PERSONAL_DATA = PersonalData(
    sections={
        "profile": Section(Staff.id),
        "contactDetails": Section(StaffContact.staff_id),
        "roles": Section(StaffRole.staff_id),
        "managedDepartments": Section(DepartmentManager.staff_id),
        "teams": Section(TeamMember.staff_id),
        "entitlements": Section(StaffEntitlement.staff_id),
    },
    erasures=[*map(delete, (DepartmentManager, StaffContact, StaffRole, TeamMember))],
    impersonal_columns=[
        Facility.name,
        Facility.time_zone,
        Facility.currency,
        Department.name,
        Team.name,
    ],
)
