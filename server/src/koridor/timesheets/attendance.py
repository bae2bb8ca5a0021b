"""Loads a month through database functions, which decide whose records the actor reads."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select, text

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import list_dates
from koridor.directory.staff_models import Staff
from koridor.employment.queries import group_periods
from koridor.leave.charges import get_day_weight
from koridor.leave.models import ChargeRule, LeaveType
from koridor.timesheets.calculation import Attendance, LeaveDay, WorkedShift

SELECT_PERIODS = text(
    "SELECT * FROM list_timesheet_periods(:month_start, :staff_ids, :department_ids)"
)
SELECT_SHIFT_STAFF_IDS = text(
    "SELECT DISTINCT staff_id FROM list_timesheet_shifts(:month_start, '{}', :department_ids)"
)
SELECT_SHIFTS = text(
    "SELECT * FROM list_timesheet_shifts(:month_start, :staff_ids, :department_ids)"
    " ORDER BY start_at"
)
# Sick leave comes last, so that it replaces the annual leave that it interrupts.
SELECT_DAYS_OFF = text(
    "SELECT * FROM list_timesheet_days_off(:month_start, :staff_ids) ORDER BY leave_type = 'sick'"
)


async def load_attendance(
    session: Session,
    month_start: date,
    *,
    department_ids: Collection[UUID] = (),
    staff_ids: Collection[UUID] = (),
    is_whole_facility: bool = False,
) -> dict[UUID, Attendance]:
    """Load `staff_ids`, and everyone who belonged to or worked in one of `department_ids`.

    `is_whole_facility` lists every person, which is faster than finding them through their shifts.
    """
    scope = {"month_start": month_start, "department_ids": list(department_ids)}
    listed_ids = set(staff_ids)
    if is_whole_facility:
        listed_ids.update(await session.scalars(select(Staff.id)))
    elif department_ids:
        listed_ids.update(await session.scalars(SELECT_SHIFT_STAFF_IDS, scope))
    period_rows = (
        await session.execute(SELECT_PERIODS, scope | {"staff_ids": list(listed_ids)})
    ).all()
    histories = group_periods(
        period_rows, {row.staff_id: row.first_counted_date for row in period_rows}
    )
    staff_numbers = {row.staff_id: row.staff_number for row in period_rows}
    names = await session.execute(
        select(Staff.id, Staff.full_name).where(match_any_id(Staff.id, {*listed_ids, *histories}))
    )
    attendances = {
        staff_id: Attendance(
            staff_id,
            full_name,
            staff_number=staff_numbers.get(staff_id) or "",
            history=histories.get(staff_id),
        )
        for staff_id, full_name in names
    }

    # A person's required and excess hours also need their shifts in other departments.
    scope["staff_ids"] = list(histories)
    for staff_id, *shift_values, title in await session.execute(SELECT_SHIFTS, scope):
        if attendance := attendances.get(staff_id):
            attendance.shifts.append(WorkedShift(*shift_values))
            attendance.title = title
    for row in await session.execute(SELECT_DAYS_OFF, scope):
        attendance = attendances[row.staff_id]
        for day in list_dates(row.start_date, row.end_date):
            if row.leave_type is None:
                attendance.absence_dates.add(day)
            else:
                weight = float(get_day_weight(day, ChargeRule(row.charge_rule)))
                attendance.leave_days[day] = LeaveDay(LeaveType(row.leave_type), weight)
    return attendances
