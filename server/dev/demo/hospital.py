"""The demo hospital's departments, teams and staff. Every name is invented."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from random import Random
from uuid import uuid4

from dev.demo.roster import DEPARTMENTS, DemoDepartment
from koridor.core.actor import Role
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.directory.models import Department, DepartmentManager, Facility, Team, TeamMember
from koridor.directory.staff_models import Staff, StaffContact
from koridor.staff.invite_service import insert_staff
from koridor.staff.schemas import StaffInvite

EMAIL_CHARACTERS = str.maketrans("İıŞşĞğÜüÖöÇç ", "iissgguuoocc.")


@dataclass
class DemoHospital:
    """What each domain's seed builds on. The dictionaries are keyed by display name."""

    facility: Facility
    now: datetime
    random: Random = field(default_factory=lambda: Random(1))
    departments: dict[str, Department] = field(default_factory=dict)
    staff: dict[str, Staff] = field(default_factory=dict)
    teams_by_member: dict[str, Team] = field(default_factory=dict)

    def list_members(self, department_name: str) -> list[Staff]:
        """Return the department's staff, its manager first."""
        department_id = self.departments[department_name].id
        return [staff for staff in self.staff.values() if staff.department_id == department_id]

    def get_local_time(self, *, day_offset: int, hour: int, minute: int = 0) -> datetime:
        day = self.now.date() + timedelta(days=day_offset)
        return datetime.combine(day, time(hour, minute), self.now.tzinfo)


async def seed_directory(session: Session) -> DemoHospital:
    facility = Facility(name="Çınaraltı Hastanesi")
    session.add(facility)
    await session.flush()
    hospital = DemoHospital(facility, get_current_time().astimezone(facility.zone_info))
    await seed_staff(session, hospital, "Ayşe Yıldırım", "Hastane müdürü", {Role.ADMIN}, None)
    for definition in DEPARTMENTS:
        await seed_department(session, hospital, definition)
    await seed_manager(session, hospital.departments["Acil Servis"], hospital.staff["Elif Kaya"])
    return hospital


async def seed_department(
    session: Session, hospital: DemoHospital, definition: DemoDepartment
) -> None:
    facility_id = hospital.facility.id
    department = Department(facility_id=facility_id, name=definition.name)
    session.add(department)
    await session.flush()
    hospital.departments[definition.name] = department
    manager_roles = {Role.MANAGER, definition.role}
    manager = await seed_staff(session, hospital, *definition.manager, manager_roles, department)
    await seed_manager(session, department, manager)
    for team_name, title, member_names in definition.teams:
        team = Team(facility_id=facility_id, department_id=department.id, name=team_name)
        session.add(team)
        for name in member_names.split(", "):
            member = await seed_staff(session, hospital, name, title, {definition.role}, department)
            session.add(TeamMember(team_id=team.id, staff_id=member.id, facility_id=facility_id))
            hospital.teams_by_member[name] = team


async def seed_manager(session: Session, department: Department, manager: Staff) -> None:
    session.add(
        DepartmentManager(
            department_id=department.id, staff_id=manager.id, facility_id=department.facility_id
        )
    )
    await session.flush()


async def seed_staff(
    session: Session,
    hospital: DemoHospital,
    full_name: str,
    title: str,
    roles: set[Role],
    department: Department | None,
) -> Staff:
    invite = StaffInvite(
        id=uuid4(),
        email=f"{full_name.translate(EMAIL_CHARACTERS)}@example.org",
        full_name=full_name,
        title=title,
        department_id=department.id if department else None,
        roles=roles,
        language=Language.TURKISH,
    )
    staff = await insert_staff(session, facility_id=hospital.facility.id, invite=invite)
    staff.joined_at = hospital.now - timedelta(days=hospital.random.randint(90, 400))
    contact = await session.get_one(StaffContact, staff.id)
    contact.phone = f"+90500555{len(hospital.staff) + 100:04d}"
    hospital.staff[full_name] = staff
    return staff
