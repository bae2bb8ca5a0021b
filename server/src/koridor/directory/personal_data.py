from sqlalchemy import delete, null, update

from koridor.core.personal_data import (
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
)
from koridor.directory.models import Department, DepartmentManager, Facility, Team, TeamMember
from koridor.directory.staff_models import (
    FormerIdentifier,
    Staff,
    StaffContact,
    StaffEntitlement,
    StaffRole,
)

PERSONAL_DATA = PersonalData(
    sections={
        "profile": Section(Staff.id),
        "contactDetails": Section(StaffContact.staff_id),
        "roles": Section(StaffRole.staff_id),
        "managedDepartments": Section(DepartmentManager.staff_id),
        "teams": Section(TeamMember.staff_id),
        "formerAddresses": Section(FormerIdentifier.staff_id),
        "entitlements": Section(StaffEntitlement.staff_id),
    },
    erasures=[
        *map(delete, (DepartmentManager, StaffContact, StaffRole, TeamMember)),
        update(StaffEntitlement).values(staff_number=null()),
        update(FormerIdentifier).values(staff_id=null()),
    ],
    text_sources=[
        TextSource(StaffEntitlement.staff_id == STAFF_ID, [StaffEntitlement.staff_number])
    ],
    impersonal_columns=[
        Facility.name,
        Facility.time_zone,
        Facility.currency,
        Department.name,
        Team.name,
        FormerIdentifier.digest,
    ],
)
