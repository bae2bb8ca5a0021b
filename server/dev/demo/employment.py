"""Staff numbers, employment types and leave ledgers that began last year."""

from datetime import date

from sqlalchemy import delete, update

from dev.demo.hospital import DemoHospital
from koridor.core.database import Session
from koridor.directory.models import CarryOverPolicy, CarryOverRule, EmploymentType
from koridor.directory.staff_models import Staff, StaffEntitlement
from koridor.employment.models import EmploymentPeriod
from koridor.leave.models import AdjustmentKind, LeaveAdjustment, LeaveEntitlement

POLICIES = {
    EmploymentType.CIVIL_SERVANT: CarryOverPolicy.ONE_YEAR,
    EmploymentType.WORKER: CarryOverPolicy.NO_EXPIRY,
}


def get_employment_type(member: Staff) -> EmploymentType:
    is_nurse = "hemşire" in member.title.lower()
    return EmploymentType.CIVIL_SERVANT if is_nurse else EmploymentType.WORKER


async def seed_employment(session: Session, hospital: DemoHospital) -> None:
    facility_id = hospital.facility.id
    first_year = hospital.now.year - 1
    members = list(hospital.staff.values())
    terms = [
        {
            "staff_id": member.id,
            "staff_number": str(1001 + index * 7),
            "employment_type": get_employment_type(member),
            "start_date": date(first_year - 1 - index % 9, 1 + index % 12, 15),
            "added_on": date(first_year, 1, 1),
        }
        for index, member in enumerate(members)
    ]
    await session.execute(update(StaffEntitlement), terms)
    await session.execute(
        update(StaffEntitlement)
        .filter_by(
            facility_id=facility_id,
            employment_type=EmploymentType.CIVIL_SERVANT,
            annual_leave_days=14,
        )
        .values(annual_leave_days=None)
    )
    # The history triggers dated everything from today.
    await session.execute(
        delete(EmploymentPeriod)
        .filter_by(facility_id=facility_id)
        .where(EmploymentPeriod.valid_from > hospital.now.date().replace(day=1))
    )
    await session.execute(
        update(EmploymentPeriod)
        .filter_by(facility_id=facility_id, is_active=True)
        .values(valid_from=date(first_year, 1, 1))
    )
    await session.execute(
        update(LeaveEntitlement).filter_by(facility_id=facility_id).values(year=first_year)
    )

    admin = hospital.staff["Ayşe Yıldırım"]
    session.add_all(
        CarryOverRule(
            facility_id=facility_id, employment_type=kind, from_year=first_year, policy=policy
        )
        for kind, policy in POLICIES.items()
    )
    session.add(
        LeaveAdjustment(
            facility_id=facility_id,
            staff_id=hospital.staff["Zeynep Aydın"].id,
            year=hospital.now.year,
            kind=AdjustmentKind.MANUAL,
            days=2,
            encrypted_note=session.context.cipher.encrypt_text("Yol izni"),
            created_by=admin.id,
            created_at=hospital.now,
        )
    )
    # Every fifth person still needs an opening balance.
    session.add_all(
        LeaveAdjustment(
            facility_id=facility_id,
            staff_id=member.id,
            year=first_year,
            kind=AdjustmentKind.OPENING,
            days=-(index % 4),
            created_by=admin.id,
            created_at=hospital.now.replace(year=first_year, month=1, day=12),
        )
        for index, member in enumerate(members)
        if index % 5 != 4
    )
