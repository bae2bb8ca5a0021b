"""States the shifts of one calendar month as the solver's problem, by the shared rules."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from koridor.autofill.problem import (
    ExclusionReason,
    HoursLimit,
    RosterProblem,
    RosterShift,
    RosterStaff,
)
from koridor.autofill.solver_input import AutofillInput
from koridor.core.local_time import ONE_DAY, get_dates_range, get_month_start, list_dates
from koridor.core.periods import Period, TimeRange, has_overlap
from koridor.employment.hours import WORKER_WEEKLY_LIMIT_HOURS, list_month_dates
from koridor.rosters.months import get_week_start, is_full_holiday, list_week_starts
from koridor.shifts.models import ShiftRole
from koridor.shifts.qualifications import find_missing_qualifications
from koridor.shifts.rules import (
    ABSENT_CONFLICTS,
    StaffSchedule,
    find_range_conflicts,
    is_absent,
    is_night_shift,
    is_weekend_shift,
)
from koridor.shifts.schemas import ScheduleConflict, ShiftRead, UnavailabilityKind


def get_start_date(data: AutofillInput, period: Period) -> date:
    return period.start_at.astimezone(data.time_zone).date()


def build_problem(data: AutofillInput, shifts: Sequence[ShiftRead]) -> RosterProblem:
    """`shifts` are in order, and start in one calendar month."""
    return RosterProblem(
        shifts=[build_shift(data, shift) for shift in shifts],
        staff=[build_staff(data, staff_id, shifts) for staff_id in data.candidate_ids],
        time_zone=data.time_zone,
        min_rest=data.min_rest,
        max_hours_in_seven_days=data.max_hours_in_7_days,
        overtime_allowance_hours=data.overtime_allowance_hours,
    )


def build_shift(data: AutofillInput, shift: ShiftRead) -> RosterShift:
    day = get_start_date(data, shift)
    present_members = [
        member
        for member in shift.assignments
        if member.staff_id not in data.inactive_ids
        and not is_absent(data.schedules[member.staff_id], shift)
    ]
    # Participants come first, so that a tie for the leader role skips a supervisor.
    present_members.sort(key=lambda member: member.role != ShiftRole.PARTICIPANT)
    present_ids = [member.staff_id for member in present_members]
    held = {key: data.records[key].qualifications for key in present_ids if key in data.records}
    return RosterShift(
        id=shift.id,
        period=TimeRange(shift.start_at, shift.end_at),
        headcount=shift.headcount,
        assigned_ids=present_ids,
        has_leader=any(member.role == ShiftRole.LEADER for member in present_members),
        missing_qualifications=find_missing_qualifications(
            data.requirements.get(shift.shift_type_id, []), present_ids, day, held
        ),
        is_night=is_night_shift(shift, data.time_zone),
        is_weekend=is_weekend_shift(shift, data.time_zone),
        is_holiday=is_full_holiday(day),
    )


def build_staff(data: AutofillInput, staff_id: UUID, shifts: Sequence[ShiftRead]) -> RosterStaff:
    schedule, records = data.schedules[staff_id], data.records[staff_id]
    first_day, last_day = get_start_date(data, shifts[0]), get_start_date(data, shifts[-1])
    worked_shifts = {
        shift: day
        for shift in schedule.list_distinct_shifts()
        if not records.find_time_off(day := get_start_date(data, shift))
    }
    hours_by_date: dict[date, float] = defaultdict(float)
    for shift, day in worked_shifts.items():
        hours_by_date[day] += records.calculate_paid_hours(shift, day)

    counted_dates = list_counted_dates(data, staff_id, last_day)
    counted_shifts = [shift for shift, day in worked_shifts.items() if day in counted_dates]
    required_hours = records.calculate_required_hours(counted_dates)
    night_dates = counted_dates - collect_dates(schedule, UnavailabilityKind.NO_NIGHTS, last_day)
    return RosterStaff(
        id=staff_id,
        held_shifts=list({TimeRange(s.start_at, s.end_at) for s in schedule.shifts}),
        excluded_shifts={
            shift.id: reason
            for shift in shifts
            if (reason := find_exclusion(data, staff_id, shift))
        },
        hours_limits=list_hours_limits(data, staff_id, hours_by_date, first_day, last_day),
        credited_hours={
            shift.id: records.calculate_paid_hours(shift, first_day) for shift in shifts
        },
        day_off_dates=collect_dates(schedule, UnavailabilityKind.DAY_OFF_REQUEST, last_day),
        pending_leave_periods=[
            get_dates_range(entry.start_date, entry.end_date, data.time_zone)
            for entry in records.time_off
            if entry.is_pending
        ],
        qualifications=records.qualifications,
        has_led=staff_id in data.past_leader_ids,
        hour_balance=sum(hours_by_date[day] for day in counted_dates) - required_hours,
        night_count=sum(is_night_shift(shift, data.time_zone) for shift in counted_shifts),
        weekend_count=sum(is_weekend_shift(shift, data.time_zone) for shift in counted_shifts),
        holiday_count=sum(is_full_holiday(worked_shifts[shift]) for shift in counted_shifts),
        duty_share=max(required_hours, 1),
        night_fraction=len(night_dates) / len(counted_dates) if counted_dates else 1,
    )


def find_exclusion(data: AutofillInput, staff_id: UUID, shift: ShiftRead) -> ExclusionReason | None:
    conflicts = find_range_conflicts(data.schedules[staff_id], shift)
    if conflicts & ABSENT_CONFLICTS:
        return ExclusionReason.LEAVE
    is_employed = data.records[staff_id].employment.is_employed(get_start_date(data, shift))
    if ScheduleConflict.RESTRICTION in conflicts or not is_employed:
        return ExclusionReason.RESTRICTION
    for other in data.revised_shifts.get(staff_id, ()):
        if has_overlap(shift, other) and not is_same_week(data, shift, other):
            return ExclusionReason.OVERLAP
    return None


def is_same_week(data: AutofillInput, first: Period, second: Period) -> bool:
    return get_week_start(get_start_date(data, first)) == get_week_start(
        get_start_date(data, second)
    )


def collect_dates(schedule: StaffSchedule, kind: UnavailabilityKind, last_day: date) -> set[date]:
    return {
        day
        for entry in schedule.ranges
        if entry.kind == kind
        for day in list_dates(
            entry.start_at.astimezone(schedule.time_zone).date(),
            min(entry.end_at.astimezone(schedule.time_zone).date() - ONE_DAY, last_day),
        )
    }


def list_counted_dates(data: AutofillInput, staff_id: UUID, last_day: date) -> set[date]:
    """Return the rostered dates on which the person could have had a shift of the department."""
    employment = data.records[staff_id].employment
    # A department without weekend shifts still has required hours until the month's end.
    end_date = min(
        get_week_start(last_day) + timedelta(days=6),
        list_month_dates(get_month_start(last_day))[-1],
    )
    dates = {
        day
        for day in data.rostered_dates
        if day <= end_date and employment.get_terms(day).department_id == data.department_id
    }
    schedule = data.schedules[staff_id]
    return dates - collect_dates(schedule, UnavailabilityKind.NOT_ROSTERED, end_date)


def list_hours_limits(
    data: AutofillInput,
    staff_id: UUID,
    hours_by_date: dict[date, float],
    first_day: date,
    last_day: date,
) -> list[HoursLimit]:
    """Overtime is a civil servant's hours above the month's, and a worker's above 45 a week."""
    records = data.records[staff_id]
    month_start = get_month_start(first_day)

    def build_limit(dates: list[date], hours: float) -> HoursLimit:
        period = get_dates_range(dates[0], dates[-1], data.time_zone)
        return HoursLimit(period, hours - sum(hours_by_date[day] for day in dates), month_start)

    if records.is_worker(first_day):
        return [
            build_limit(list_dates(start, start + timedelta(days=6)), WORKER_WEEKLY_LIMIT_HOURS)
            for start in list_week_starts(first_day, last_day)
        ]
    month_dates = list_month_dates(month_start)
    return [build_limit(month_dates, records.calculate_required_hours(month_dates))]
