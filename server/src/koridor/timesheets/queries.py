from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import require_permission
from koridor.core.records import get_record
from koridor.directory.models import Department
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.employment.hours import list_month_dates
from koridor.employment.models import WorkedHours
from koridor.timesheets.attendance import load_attendance
from koridor.timesheets.calculation import (
    build_rows,
    calculate_days,
    calculate_hours,
    get_closing_terms,
)
from koridor.timesheets.schemas import (
    StaffMonthQuery,
    StaffMonthRead,
    TimesheetQuery,
    TimesheetRowRead,
    WorkedHoursRead,
)


async def list_timesheet_rows(
    session: Session, *, actor: Actor, query: TimesheetQuery
) -> list[TimesheetRowRead]:
    department = await get_record(session, Department, query.department_id)
    actor.require_manager_of(department.id)
    zone = (await get_facility(session, actor=actor)).zone_info
    attendances = await load_attendance(session, query.month_start, department_ids=[department.id])
    return [
        TimesheetRowRead(
            staff_id=row.staff_id,
            hours=round(sum(day.hours for day in row.days), 2),
            month_hours=row.month_hours,
        )
        for row in build_rows(attendances.values(), query.month_start, zone).get(department.id, [])
    ]


async def get_staff_month(
    session: Session, *, actor: Actor, query: StaffMonthQuery
) -> StaffMonthRead:
    staff = await get_record(session, Staff, query.staff_id)
    zone = (await get_facility(session, actor=actor)).zone_info
    is_fully_readable = staff.id == actor.id or actor.is_manager_of(staff.department_id)
    attendances = await load_attendance(
        session,
        query.month_start,
        staff_ids=[staff.id],
        department_ids=() if is_fully_readable else actor.managed_department_ids,
    )
    attendance = attendances[staff.id]
    dates = list_month_dates(query.month_start)
    shifts = [
        shift for shift in attendance.shifts if shift.start_at.astimezone(zone).date() >= dates[0]
    ]
    history = attendance.history
    require_permission(
        history is not None or bool(shifts),
        f"staff {actor.id} manages neither staff {staff.id} nor any of their shifts",
    )
    days = [
        day
        for department_days in calculate_days(attendance, dates, zone).values()
        for day in department_days.values()
    ]
    first_counted_date = history.first_counted_date if history else dates[0]
    return StaffMonthRead(
        first_counted_date=first_counted_date if first_counted_date > dates[0] else None,
        employment_type=get_closing_terms(history, dates).employment_type if history else None,
        month_hours=calculate_hours(attendance, query.month_start, zone),
        night_hours=round(sum(day.night_hours for day in days), 2),
        weekend_hours=round(sum(day.weekend_hours for day in days), 2),
        holiday_hours=round(sum(day.holiday_hours for day in days), 2),
        leave_days=sum(day.leave_days for day in days),
        absent_days=sum(day.is_absent for day in days),
        shifts=shifts,
        corrections=await list_corrections(
            session, staff.id, [shift.shift_id for shift in shifts if shift.is_corrected]
        ),
    )


async def list_corrections(
    session: Session, staff_id: UUID, shift_ids: list[UUID]
) -> list[WorkedHoursRead]:
    rows = await session.scalars(
        select(WorkedHours)
        .where(WorkedHours.staff_id == staff_id, match_any_id(WorkedHours.shift_id, shift_ids))
        .order_by(WorkedHours.recorded_at)
    )
    decrypt_text = session.context.cipher.decrypt_optional_text
    return [
        WorkedHoursRead.model_validate(row).model_copy(
            update={"reason": decrypt_text(row.encrypted_reason)}
        )
        for row in rows
    ]
