"""One open cover request with two offers, which the demo nurse could also take if possible."""

from datetime import timedelta

from sqlalchemy import select

from dev.demo.hospital import DemoHospital
from koridor.core.database import Session
from koridor.cover.eligibility import find_cover_conflicts
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.shifts.models import PublishedAssignment, PublishedShift

OFFER_AGES = (timedelta(minutes=95), timedelta(minutes=40))


async def seed_cover(session: Session, hospital: DemoHospital) -> None:
    nurse_id = hospital.staff["Zeynep Aydın"].id
    member_ids = [member.id for member in hospital.list_members("Yoğun Bakım")[1:]]
    rows = await session.execute(
        select(PublishedShift, PublishedAssignment.staff_id, PublishedAssignment.role)
        .join(PublishedAssignment, PublishedAssignment.shift_id == PublishedShift.id)
        .where(
            PublishedShift.department_id == hospital.departments["Yoğun Bakım"].id,
            # On a Sunday evening, the last published shift has already started.
            PublishedShift.end_at > hospital.now,
            PublishedAssignment.staff_id != nurse_id,
        )
        .order_by(PublishedShift.start_at.desc())
    )
    requests = [
        CoverRequest.from_shift(shift, staff_id=staff_id, role=role, created_by=staff_id)
        for shift, staff_id, role in rows
    ]
    if not requests:
        return
    conflicts = await find_cover_conflicts(session, requests=requests, staff_ids=member_ids)
    offer_ids = {
        request: [key for key in member_ids if key != nurse_id and not conflicts[request.id, key]]
        for request in requests
    }
    request = max(
        requests,
        key=lambda request: (
            len(offer_ids[request]) >= len(OFFER_AGES),
            conflicts[request.id, nurse_id] is None,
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
