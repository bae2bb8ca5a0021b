from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from koridor.administration.errors import AdministrationErrorCode
from koridor.administration.schemas import FacilityCreate, FacilityUpdate
from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.auth.schemas import SessionTokens
from koridor.auth.session_service import can_create_facility, start_auth_session
from koridor.core.actor import Actor, Role
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError, ForbiddenError
from koridor.core.local_time import get_local_date
from koridor.core.records import acquire_advisory_lock
from koridor.core.tokens import FACILITY_CREATION_TOKEN, decode_token
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.models import CarryOverRule, EmploymentType, Facility
from koridor.directory.queries import get_facility
from koridor.directory.schemas import FacilityRead
from koridor.directory.staff_errors import convert_constraint_error
from koridor.directory.staff_models import Staff, StaffContact
from koridor.employment.hours import STATUTORY_WEEKLY_HOURS
from koridor.employment.notifications import notify_min_rest_change, watch_facility_terms
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_facility_room
from koridor.realtime.schemas import QueryTopic
from koridor.staff.invite_service import insert_staff
from koridor.staff.schemas import StaffInvite


async def create_facility(context: AppContext, *, values: FacilityCreate) -> SessionTokens:
    claims = decode_token(context.settings, FACILITY_CREATION_TOKEN, values.facility_creation_token)
    async with begin_owner_transaction(context) as session:
        await acquire_advisory_lock(session, "facility-creation")
        # A request that is repeated after a lost response signs in to the first one's facility.
        if admin := await find_active_member(session, facility_id=values.id, email=claims["sub"]):
            return await start_auth_session(session, staff=admin, phone_key=values.phone_key)
        if not await can_create_facility(session, email=claims["sub"]):
            raise ForbiddenError(
                AdministrationErrorCode.FACILITY_CREATION_CLOSED,
                "address is not FIRST_ADMIN_EMAIL, or ALLOW_MULTIPLE_FACILITIES is false",
            )
        facility = Facility(
            id=values.id,
            name=values.name,
            leave_counting=values.leave_counting,
            employment_type=values.employment_type,
            weekly_hours=STATUTORY_WEEKLY_HOURS[values.employment_type],
        )
        session.add(facility)
        await session.flush()
        policies = {
            EmploymentType.CIVIL_SERVANT: values.civil_servant_carry_over,
            EmploymentType.WORKER: values.worker_carry_over,
        }
        year = get_local_date(facility.zone_info).year
        session.add_all(
            CarryOverRule(
                facility_id=facility.id, employment_type=kind, from_year=year, policy=policy
            )
            for kind, policy in policies.items()
        )
        invite = StaffInvite(
            id=uuid4(),
            email=claims["sub"],
            full_name=values.admin_full_name,
            roles={Role.ADMIN},
            language=values.language,
        )
        admin = await insert_staff(session, facility_id=facility.id, invite=invite)
        return await start_auth_session(session, staff=admin, phone_key=values.phone_key)


async def find_active_member(session: Session, *, facility_id: UUID, email: str) -> Staff | None:
    return await session.scalar(
        select(Staff)
        .join(StaffContact, StaffContact.staff_id == Staff.id)
        .where(Staff.facility_id == facility_id, Staff.is_active, StaffContact.email == email)
    )


async def update_facility(
    session: Session, *, actor: Actor, values: FacilityUpdate
) -> FacilityRead:
    await lock_staff_administration(session, actor=actor)
    facility = await get_facility(session, actor=actor)
    changes = {field: value for field, value in values if getattr(facility, field) != value}
    if "weekly_hours" in changes or "leave_counting" in changes:
        await watch_facility_terms(session, actor=actor)
    if "min_rest_hours" in changes:
        await notify_min_rest_change(session, actor=actor, hours=values.min_rest_hours)
    for field, value in changes.items():
        setattr(facility, field, value)
    time_zone_error = ConflictError(
        AdministrationErrorCode.TIME_ZONE_IN_USE,
        f"timeZone ({values.time_zone}) would re-date stored shifts, tasks or tickets",
        field="timeZone",
    )
    with convert_constraint_error("time_zone_keeps_dates", time_zone_error):
        await session.flush()
    if changes:
        record_audit_event(
            session,
            actor=actor,
            action=AuditAction.FACILITY_UPDATED,
            details={"changedFields": [to_camel(field) for field in changes]},
        )
        await publish_directory_change(session, facility_id=facility.id)
        # The time zone, the currency and the working-time rules affect every domain.
        invalidate_queries(session, *QueryTopic, rooms=[get_facility_room(facility.id)])
    return FacilityRead.model_validate(facility)
