from koridor.auth.schemas import SessionTokens
from koridor.auth.session_service import can_create_facility, start_auth_session
from koridor.auth.tokens import FACILITY_CREATION_TOKEN, decode_token
from koridor.core.actor import Role
from koridor.core.context import AppContext
from koridor.core.errors import ForbiddenError
from koridor.core.records import acquire_advisory_lock
from koridor.core.transactions import begin_owner_transaction
from koridor.facilities.errors import FacilityErrorCode
from koridor.facilities.models import Facility
from koridor.facilities.schemas import FacilityCreate
from koridor.staff.invite_service import insert_staff
from koridor.staff.schemas import StaffInvite


async def create_facility(context: AppContext, *, values: FacilityCreate) -> SessionTokens:
    claims = decode_token(context.settings, FACILITY_CREATION_TOKEN, values.facility_creation_token)
    async with begin_owner_transaction(context) as session:
        await acquire_advisory_lock(session, "facility-creation")
        if not await can_create_facility(session):
            raise ForbiddenError(
                FacilityErrorCode.FACILITY_CREATION_CLOSED,
                "a facility exists and ALLOW_MULTIPLE_FACILITIES is false",
            )
        facility = Facility(name=values.name, leave_counting=values.leave_counting)
        session.add(facility)
        await session.flush()
        invite = StaffInvite(
            email=claims["sub"],
            full_name=values.admin_full_name,
            roles={Role.ADMIN},
            language=values.language,
        )
        admin = await insert_staff(session, facility_id=facility.id, invite=invite)
        return await start_auth_session(session, staff=admin)
