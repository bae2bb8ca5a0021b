from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi import FastAPI
from sqlalchemy import text

from koridor.auth.session_service import start_auth_session
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.models import Department, DepartmentManager, Facility, Team, TeamMember
from koridor.staff.invite_service import insert_staff
from koridor.staff.schemas import StaffInvite
from tests.support.users import User, execute_sql

# A test user has been a member since 2020, whatever today's date is.
BACKDATE_STAFF = text("""
    WITH entitlement AS (UPDATE leave_entitlements SET year = 2020 WHERE staff_id = :id),
        terms AS (UPDATE staff_entitlements SET added_on = '2020-01-01' WHERE staff_id = :id)
    UPDATE employment_periods SET valid_from = '2020-01-01' WHERE staff_id = :id AND is_active
""")


@dataclass
class Hospital:
    """A facility with two departments. Its factories write as the owner; ids are strings."""

    app: FastAPI
    id: str
    department_id: str
    other_department_id: str

    async def insert_rows(self, *rows):
        async with begin_owner_transaction(self.app.state.context) as session:
            for row in rows:
                session.add(row)
                await session.flush()

    async def execute_owner_sql(self, statement, **parameters):
        engine = self.app.state.context.database.owner_engine
        return await execute_sql(engine, statement, parameters)

    async def create_user(self, *, department_id, roles=("staff",), **overrides):
        defaults = {
            "email": f"{uuid4().hex}@example.org",
            "full_name": "Deniz Ak",
            "language": "en",
        }
        invite = StaffInvite(department_id=department_id, roles=roles, **defaults | overrides)
        async with begin_owner_transaction(self.app.state.context) as session:
            staff = await insert_staff(session, facility_id=UUID(self.id), invite=invite)
            await session.execute(BACKDATE_STAFF, {"id": staff.id})
            return User(self.app, invite.email, await start_auth_session(session, staff=staff))

    async def create_manager(self, department_id, **overrides):
        user = await self.create_user(department_id=department_id, roles=["manager"], **overrides)
        await self.insert_rows(
            DepartmentManager(department_id=department_id, staff_id=user.id, facility_id=self.id)
        )
        return user

    async def create_team(self, *members):
        team_id = str(uuid4())
        await self.insert_rows(
            Team(id=team_id, facility_id=self.id, department_id=self.department_id, name=team_id),
            *(
                TeamMember(team_id=team_id, staff_id=user.id, facility_id=self.id)
                for user in members
            ),
        )
        return team_id

    async def deactivate_user(self, user):
        await self.execute_owner_sql(
            "UPDATE staff SET is_active = false WHERE id = :id", id=user.id
        )


async def create_test_hospital(app):
    hospital = Hospital(app, str(uuid4()), str(uuid4()), str(uuid4()))
    await hospital.insert_rows(
        Facility(id=hospital.id, name="Test Hospital"),
        Department(id=hospital.department_id, facility_id=hospital.id, name="Intensive Care"),
        Department(id=hospital.other_department_id, facility_id=hospital.id, name="Radiology"),
    )
    return hospital
