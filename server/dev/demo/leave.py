"""Entitlements, leave around the current week, the past year's vacations, and absences."""

from datetime import date, datetime, time, timedelta
from uuid import uuid4

from sqlalchemy import update

from dev.demo.employment import get_employment_type, seed_employment
from dev.demo.hospital import DemoHospital
from dev.demo.leave_texts import DEMO_ABSENCES, DEMO_LEAVE, DemoLeave
from koridor.core.database import Session
from koridor.core.local_time import list_dates
from koridor.directory.staff_models import Staff, StaffEntitlement
from koridor.leave.charges import calculate_days_by_year, choose_charge_rule
from koridor.leave.models import (
    Absence,
    LeaveEvent,
    LeaveEventKind,
    LeaveRequest,
    LeaveStatus,
    LeaveType,
)


async def seed_leave(session: Session, hospital: DemoHospital) -> None:
    random = hospital.random
    described_names = {demo.member_name for demo in DEMO_LEAVE}
    entitlements = [
        {
            "staff_id": member.id,
            "annual_leave_days": 20 if name in described_names else random.choice([14, 14, 20, 26]),
        }
        for name, member in hospital.staff.items()
    ]
    await session.execute(update(StaffEntitlement), entitlements)
    await seed_employment(session, hospital)
    past_vacations = [
        DemoLeave(name, -7 * random.randint(5, 40), random.randint(5, 10))
        for name in hospital.staff
        if name not in described_names
    ]
    requests = [build_request(session, hospital, demo) for demo in DEMO_LEAVE + past_vacations]
    session.add_all(requests)
    await session.flush()
    session.add_all(build_decision(request) for request in requests if request.decided_by)
    session.add_all(build_absence(session, hospital, *values) for values in DEMO_ABSENCES)


def get_supervisor(hospital: DemoHospital, member: Staff) -> Staff:
    """Return the manager of the member's department, or the admin for a manager."""
    manager = next(s for s in hospital.staff.values() if s.department_id == member.department_id)
    return hospital.staff["Ayşe Yıldırım"] if manager is member else manager


def get_date_from_monday(hospital: DemoHospital, day_offset: int) -> date:
    return hospital.now.date() + timedelta(days=day_offset - hospital.now.weekday())


def build_request(session: Session, hospital: DemoHospital, demo: DemoLeave) -> LeaveRequest:
    member = hospital.staff[demo.member_name]
    start_date = get_date_from_monday(hospital, demo.day_offset)
    end_date = start_date + timedelta(days=demo.day_count - 1)
    rule = choose_charge_rule(
        demo.type, get_employment_type(member), hospital.facility.leave_counting
    )
    days_by_year = calculate_days_by_year(list_dates(start_date, end_date), rule)
    request = LeaveRequest(
        id=uuid4(),
        facility_id=member.facility_id,
        staff_id=member.id,
        type=demo.type,
        start_date=start_date,
        end_date=end_date,
        start_year_days=days_by_year[start_date.year],
        next_year_days=days_by_year.get(start_date.year + 1, 0),
        charge_rule=rule,
        status=demo.status,
        encrypted_note=session.context.cipher.encrypt_optional_text(demo.note),
        created_by=member.id,
        created_at=choose_creation_time(hospital, demo, start_date),
    )
    if demo.status not in (LeaveStatus.PENDING, LeaveStatus.WITHDRAWN):
        request.decided_by = get_supervisor(hospital, member).id
        request.decided_at = request.created_at + timedelta(hours=5, minutes=12)
        request.encrypted_decision_note = session.context.cipher.encrypt_optional_text(
            demo.decision_note
        )
    return request


def build_decision(request: LeaveRequest) -> LeaveEvent:
    return LeaveEvent(
        facility_id=request.facility_id,
        request_id=request.id,
        staff_id=request.staff_id,
        kind=LeaveEventKind(request.status),
        actor_id=request.decided_by,
        at=request.decided_at,
        encrypted_note=request.encrypted_decision_note,
    )


def choose_creation_time(hospital: DemoHospital, demo: DemoLeave, start_date: date) -> datetime:
    random = hospital.random
    if demo.status == LeaveStatus.PENDING:
        return hospital.now - timedelta(minutes=random.randint(90, 1800))
    notice_period = timedelta(days=0 if demo.type == LeaveType.SICK else random.randint(3, 14))
    created_date = min(start_date, hospital.now.date()) - notice_period
    return datetime.combine(created_date, time(9, random.randint(0, 59)), hospital.now.tzinfo)


def build_absence(
    session: Session, hospital: DemoHospital, member_name: str, day_offset: int, reason: str
) -> Absence:
    member = hospital.staff[member_name]
    day = get_date_from_monday(hospital, day_offset)
    return Absence(
        facility_id=member.facility_id,
        staff_id=member.id,
        date=day,
        encrypted_reason=session.context.cipher.encrypt_optional_text(reason),
        recorded_by=get_supervisor(hospital, member).id,
        recorded_at=datetime.combine(day, time(10, 30), hospital.now.tzinfo),
    )
