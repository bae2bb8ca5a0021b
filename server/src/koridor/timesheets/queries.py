from calendar import monthrange
from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, or_, select, text

from koridor.core.database import Session
from koridor.core.local_time import get_dates_range, list_dates
from koridor.core.periods import TimeRange
from koridor.directory.models import Department, Facility
from koridor.directory.staff_models import Staff
from koridor.leave.models import Absence, LeaveRequest, LeaveStatus
from koridor.timesheets.calculation import Attendance, Timesheet, TimesheetRow, calculate_day

SELECT_WORKED_SHIFTS = text(
    "SELECT * FROM list_worked_shifts(:department_id, :range_start, :range_end)"
)
TURKISH_ALPHABET = " abcçdefgğhıijklmnoöpqrsştuüvwxyz"
TURKISH_CASE_FOLDING = str.maketrans("IİÂâÎîÛû", "ıiaaiiuu")


def get_name_sort_key(name: str) -> list[int]:
    """Order by the Turkish alphabet without depending on the database's collations."""
    return [
        TURKISH_ALPHABET.index(character) if character in TURKISH_ALPHABET else ord(character)
        for character in name.translate(TURKISH_CASE_FOLDING).lower()
    ]


async def load_timesheet(
    session: Session, *, department: Department, year: int, month: int
) -> Timesheet:
    """Rows are the department's members and anyone else who worked its published shifts."""
    facility = await session.get_one(Facility, department.facility_id)
    time_zone = facility.zone_info
    dates = list_dates(date(year, month, 1), date(year, month, monthrange(year, month)[1]))
    attendance = await load_attendance(session, department.id, dates, time_zone)
    staff_rows = await session.execute(
        select(Staff.id, Staff.full_name, Staff.title).where(
            or_(
                and_(Staff.department_id == department.id, Staff.is_active),
                Staff.id.in_(attendance),
            )
        )
    )
    rows = []
    for staff_id, full_name, title in staff_rows:
        days = [
            calculate_day(attendance[staff_id], day, time_zone, facility.leave_counting)
            for day in dates
        ]
        rows.append(TimesheetRow(full_name, title, days))
    rows.sort(key=lambda row: get_name_sort_key(row.full_name))
    return Timesheet(facility.name, department.name, dates, rows)


async def load_attendance(
    session: Session, department_id: UUID, dates: Sequence[date], time_zone: ZoneInfo
) -> defaultdict[UUID, Attendance]:
    """Hours belong to the shift's department; leave and absences belong to the person's own."""
    attendance: defaultdict[UUID, Attendance] = defaultdict(Attendance)
    month_range = get_dates_range(dates[0], dates[-1], time_zone)
    parameters = {
        "department_id": department_id,
        "range_start": month_range.start_at,
        "range_end": month_range.end_at,
    }
    for staff_id, start_at, end_at in await session.execute(SELECT_WORKED_SHIFTS, parameters):
        attendance[staff_id].shifts.append(TimeRange(start_at, end_at))

    first_date, last_date = dates[0], dates[-1]
    member_ids = select(Staff.id).where(Staff.department_id == department_id)
    leave_requests = select(LeaveRequest).where(
        LeaveRequest.staff_id.in_(member_ids),
        LeaveRequest.status == LeaveStatus.APPROVED,
        LeaveRequest.start_date <= last_date,
        LeaveRequest.end_date >= first_date,
    )
    for leave in await session.scalars(leave_requests):
        leave_dates = list_dates(leave.start_date, leave.end_date)
        attendance[leave.staff_id].leave_types |= dict.fromkeys(leave_dates, leave.type)
    absences = select(Absence.staff_id, Absence.date).where(
        Absence.staff_id.in_(member_ids), Absence.date.between(first_date, last_date)
    )
    for staff_id, day in await session.execute(absences):
        attendance[staff_id].absence_dates.add(day)
    return attendance
