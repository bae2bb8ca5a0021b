"""Leave, employment and qualifications of the people on a roster."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import select, text

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import ONE_HOUR, list_dates
from koridor.core.periods import Period
from koridor.directory.models import EmploymentType
from koridor.employment.history import EmploymentHistory
from koridor.employment.hours import (
    WORKER_BREAKS,
    calculate_paid_hours,
    calculate_required_hours,
    get_workday_share,
    list_month_dates,
)
from koridor.employment.queries import SELECT_PERIODS, group_periods
from koridor.leave.models import ACTIVE_LEAVE_STATUSES, Absence, LeaveRequest, LeaveStatus
from koridor.rosters.schemas import RosterPerson, RosterQualification, RosterTimeOff, UnpaidBreak
from koridor.shifts.periods import MAX_SHIFT_DURATION
from koridor.shifts.qualifications import load_qualifications

# JSON has no infinity, so the last break applies up to the longest shift.
BREAKS = [
    UnpaidBreak(max_shift_hours=min(hours, MAX_SHIFT_DURATION / ONE_HOUR), break_hours=length)
    for hours, length in WORKER_BREAKS
]
# The date depends on shifts that row security may hide from the actor. The timesheet's function
# sees them all.
SELECT_FIRST_COUNTED_DATES = text(
    "SELECT staff_id, first_counted_date FROM list_timesheet_periods(:start_date, :staff_ids, '{}')"
)


@dataclass(frozen=True)
class PersonRecords:
    staff_id: UUID
    employment: EmploymentHistory
    time_off: list[RosterTimeOff]
    # The last valid date of each qualification.
    qualifications: dict[str, date]

    def calculate_required_hours(self, dates: Collection[date]) -> float:
        leave_dates = {
            day
            for entry in self.time_off
            if entry.leave_type and not entry.is_pending
            for day in list_dates(entry.start_date, entry.end_date)
        }
        return round(calculate_required_hours(self.employment, dates, leave_dates), 2)

    def is_worker(self, day: date) -> bool:
        return self.employment.get_terms(day).employment_type == EmploymentType.WORKER

    def calculate_paid_hours(self, period: Period, day: date) -> float:
        employment_type = self.employment.get_terms(day).employment_type
        return calculate_paid_hours(period.end_at - period.start_at, employment_type)

    def find_time_off(self, day: date) -> RosterTimeOff | None:
        """Return the approved leave or the absence of `day`. A later entry prevails."""
        entries = (entry for entry in reversed(self.time_off) if not entry.is_pending)
        return next((e for e in entries if e.start_date <= day <= e.end_date), None)


async def load_person_records(
    session: Session, *, staff_ids: Collection[UUID], start_date: date, end_date: date
) -> dict[UUID, PersonRecords]:
    """Row security omits everyone except the actor and the staff that they manage."""
    parameters = {"staff_ids": list(staff_ids), "start_date": start_date}
    first_dates = await session.execute(SELECT_FIRST_COUNTED_DATES, parameters)
    employments = group_periods(
        await session.execute(SELECT_PERIODS, parameters),
        {row.staff_id: row.first_counted_date for row in first_dates},
    )
    qualifications = await load_qualifications(session, staff_ids=staff_ids)
    time_off = await load_time_off(session, staff_ids, start_date, end_date)
    return {
        staff_id: PersonRecords(
            staff_id, employment, time_off[staff_id], dict(qualifications.get(staff_id, {}))
        )
        for staff_id, employment in employments.items()
    }


async def load_time_off(
    session: Session, staff_ids: Collection[UUID], start_date: date, end_date: date
) -> defaultdict[UUID, list[RosterTimeOff]]:
    absences = await session.execute(
        select(Absence.staff_id, Absence.date).where(
            match_any_id(Absence.staff_id, staff_ids), Absence.date.between(start_date, end_date)
        )
    )
    leave = LeaveRequest
    requests = await session.execute(
        select(leave.staff_id, leave.start_date, leave.end_date, leave.type, leave.status)
        .where(
            match_any_id(leave.staff_id, staff_ids),
            leave.status.in_(ACTIVE_LEAVE_STATUSES),
            leave.end_date >= start_date,
            leave.start_date <= end_date,
        )
        .order_by(leave.created_at)
    )
    entries = [(staff_id, day, day, None, LeaveStatus.APPROVED) for staff_id, day in absences]
    time_off = defaultdict(list)
    for staff_id, first_day, last_day, leave_type, status in (*entries, *requests):
        time_off[staff_id].append(
            RosterTimeOff(
                start_date=first_day,
                end_date=last_day,
                leave_type=leave_type,
                is_pending=status == LeaveStatus.PENDING,
            )
        )
    return time_off


@cache
def list_workdays(month_start: date) -> tuple[date, ...]:
    return tuple(filter(get_workday_share, list_month_dates(month_start)))


def describe_person(records: PersonRecords, month_start: date) -> RosterPerson:
    return RosterPerson(
        staff_id=records.staff_id,
        required_hours=records.calculate_required_hours(list_workdays(month_start)),
        breaks=BREAKS if records.is_worker(month_start) else [],
        time_off=records.time_off,
        qualifications=[
            RosterQualification(name=name, valid_until=valid_until)
            for name, valid_until in records.qualifications.items()
        ],
    )
