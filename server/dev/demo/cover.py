"""A shared roster, and one open cover request with two offers that the demo nurse could take."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo.hospital import DemoHospital
from koridor.core.database import Session
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.cover.schedules import load_published_schedules
from koridor.duty.models import DepartmentPhone, DutySettings
from koridor.shifts.models import PublishedAssignment, PublishedShift

OFFER_AGES = (timedelta(minutes=95), timedelta(minutes=40))
MAX_REQUEST_LEAD_TIME = timedelta(days=4)


async def seed_cover(session: Session, hospital: DemoHospital) -> None:
    seed_duty_settings(session, hospital)
    nurse_id = hospital.staff["Zeynep Aydın"].id
    member_ids = [member.id for member in hospital.list_members("Yoğun Bakım")[1:]]
    requests = await list_possible_requests(session, hospital, excluded_id=nurse_id)
    if not requests:
        return
    schedules = await load_published_schedules(session, requests, member_ids)
    offer_ids = {
        request: [
            key
            for key in member_ids
            if key != nurse_id and schedules.is_feasible(request, key, None)
        ]
        for request in requests
    }
    request = max(
        requests,
        key=lambda request: (
            len(offer_ids[request]) >= len(OFFER_AGES),
            schedules.is_feasible(request, nurse_id, None),
            any(schedules.find_return_shifts(request, nurse_id)),
        ),
    )
    request.created_at = hospital.now - timedelta(hours=3)
    session.add(request)
    await session.flush()
    session.add_all(
        CoverOffer(
            request_id=request.id,
            staff_id=staff_id,
            facility_id=request.facility_id,
            created_at=hospital.now - age,
        )
        for staff_id, age in zip(offer_ids[request], OFFER_AGES, strict=False)
    )


def seed_duty_settings(session: Session, hospital: DemoHospital) -> None:
    departments = list(hospital.departments.values())
    facility_id = departments[0].facility_id
    session.add(DutySettings(facility_id=facility_id, is_roster_shared=True))
    session.add_all(
        DepartmentPhone(
            department_id=department.id, facility_id=facility_id, phone=f"0312 555 01 {10 + index}"
        )
        for index, department in enumerate(departments)
    )


async def list_possible_requests(
    session: Session, hospital: DemoHospital, *, excluded_id: UUID
) -> list[CoverRequest]:
    rows = await session.execute(
        select(PublishedShift, PublishedAssignment.staff_id, PublishedAssignment.role)
        .join(PublishedAssignment, PublishedAssignment.shift_id == PublishedShift.id)
        .where(
            PublishedShift.department_id == hospital.departments["Yoğun Bakım"].id,
            # On a Sunday evening that ends a month, the last published shift has already started.
            PublishedShift.end_at > hospital.now,
            PublishedShift.start_at < hospital.now + MAX_REQUEST_LEAD_TIME,
            PublishedAssignment.staff_id != excluded_id,
        )
        .order_by(PublishedShift.start_at.desc())
    )
    return [
        CoverRequest.from_shift(
            shift, role=role, id=uuid4(), staff_id=staff_id, created_by=staff_id
        )
        for shift, staff_id, role in rows
    ]
