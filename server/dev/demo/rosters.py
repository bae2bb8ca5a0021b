"""Intensive Care's rules about people, so that next month is ready to be planned."""

from datetime import timedelta

from sqlalchemy import update

from dev.demo.hospital import DemoHospital
from koridor.core.database import Session
from koridor.core.local_time import get_month_start
from koridor.shifts.models import ShiftType
from koridor.shifts.rule_models import (
    DEFAULT_MAX_HOURS_IN_7_DAYS,
    DayOffRequest,
    Qualification,
    RestrictionKind,
    RosterSettings,
    WorkRestriction,
)

DEPARTMENT_NAME = "Yoğun Bakım"
CERTIFICATE_NAME = "Yoğun bakım hemşireliği"
# By name, the days of next month.
DAY_OFF_REQUESTS = {
    "Zeynep Aydın": (14,),
    "Mert Demir": (6, 7),
    "Burak Öz": (3, 20, 21),
    "Can Yılmaz": (5,),
    "Gökçe Işık": (12, 13),
}
RESTRICTIONS = {
    "Derya Uçar": (RestrictionKind.NO_NIGHTS,),
    "Elif Kaya": (RestrictionKind.NO_NIGHTS, RestrictionKind.NO_WEEKENDS),
}


async def seed_rosters(session: Session, hospital: DemoHospital) -> None:
    facility_id = hospital.facility.id
    department_id = hospital.departments[DEPARTMENT_NAME].id
    today = hospital.now.date()
    next_month = get_month_start(get_month_start(today) + timedelta(days=31))
    session.add(
        RosterSettings(
            facility_id=facility_id,
            department_id=department_id,
            max_hours_in_7_days=DEFAULT_MAX_HOURS_IN_7_DAYS,
            day_off_request_limit=3,
            day_off_deadline_day=28,
        )
    )
    await session.execute(
        update(ShiftType)
        .filter_by(department_id=department_id)
        .values(required_qualifications=[{"name": CERTIFICATE_NAME, "count": 1}])
    )
    session.add_all(
        Qualification(
            facility_id=facility_id,
            staff_id=member.id,
            name=CERTIFICATE_NAME,
            expires_on=today + timedelta(days=40 + 90 * index),
        )
        for index, member in enumerate(hospital.list_members(DEPARTMENT_NAME))
        if index % 5 != 4
    )
    session.add_all(
        WorkRestriction(
            facility_id=facility_id,
            staff_id=hospital.staff[name].id,
            kind=kind,
            start_date=next_month,
        )
        for name, kinds in RESTRICTIONS.items()
        for kind in kinds
    )
    session.add_all(
        DayOffRequest(
            facility_id=facility_id,
            staff_id=hospital.staff[name].id,
            date=next_month.replace(day=day),
        )
        for name, days in DAY_OFF_REQUESTS.items()
        for day in days
    )
