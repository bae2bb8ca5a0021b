"""Checks the hard rules of a roster with arithmetic that shares no code with the solver."""

from collections import defaultdict
from datetime import timedelta


def get_hours(period):
    return (period.end_at - period.start_at).total_seconds() / 3600


def list_added_shifts(problem, solution, staff):
    shift_ids = {entry.shift_id for entry in solution.assignments if entry.staff_id == staff.id}
    return [s for s in problem.shifts if s.id in shift_ids and staff.id not in s.assigned_ids]


def list_staff_violations(problem, staff, shifts, allowance_hours):
    """Return the rules that adding `shifts` to `staff` breaks."""
    violations = []
    added = [shift.period for shift in shifts]
    for index, shift in enumerate(shifts):
        if shift.id in staff.excluded_shifts or staff.id in shift.assigned_ids:
            violations.append("excluded")
        for other in [*staff.held_shifts, *added[:index]]:
            is_after = shift.period.start_at >= other.end_at + problem.min_rest
            is_before = other.start_at >= shift.period.end_at + problem.min_rest
            if not (is_after or is_before):
                violations.append("overlap or rest")

    def get_date(period):
        return period.start_at.astimezone(problem.time_zone).date()

    for first_date in {get_date(p) - timedelta(days=n) for p in added for n in range(7)}:
        periods = [*staff.held_shifts, *added]
        hours = sum(get_hours(p) for p in periods if 0 <= (get_date(p) - first_date).days < 7)
        if hours > problem.max_hours_in_seven_days:
            violations.append("seven days")
        if {first_date + timedelta(days=n) for n in range(7)} <= set(map(get_date, periods)):
            violations.append("consecutive days")

    overtime, groups_with_added_overtime = defaultdict(float), set()
    for index, limit in enumerate(staff.hours_limits):
        hours = sum(
            staff.credited_hours.get(shift.id, get_hours(shift.period))
            for shift in shifts
            if limit.period.start_at <= shift.period.start_at < limit.period.end_at
        )
        group = limit.allowance_group or index
        overtime[group] += max(hours - limit.remaining_hours, 0)
        if hours > max(limit.remaining_hours, 0):
            groups_with_added_overtime.add(group)
    if any(overtime[group] > allowance_hours for group in groups_with_added_overtime):
        violations.append("overtime")
    return violations


def list_violations(problem, solution):
    violations = []
    for staff in problem.staff:
        shifts = list_added_shifts(problem, solution, staff)
        allowance_hours = solution.overtime_allowance_hours
        violations += list_staff_violations(problem, staff, shifts, allowance_hours)
    for shift in problem.shifts:
        entries = [entry for entry in solution.assignments if entry.shift_id == shift.id]
        member_ids = {*shift.assigned_ids, *(entry.staff_id for entry in entries)}
        if len(member_ids) > max(shift.headcount, len(shift.assigned_ids)):
            violations.append("headcount")
        leader_count = shift.has_leader + sum(entry.role == "leader" for entry in entries)
        if leader_count != min(len(member_ids), 1):
            violations.append("leader")
    return violations
