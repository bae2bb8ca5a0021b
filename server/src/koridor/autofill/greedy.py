from koridor.autofill.eligibility import find_conflict
from koridor.autofill.problem import Roster, RosterProblem, extend_schedule


def build_greedy_roster(problem: RosterProblem) -> Roster:
    """Return a valid roster that gives each vacancy to the least utilised eligible person."""
    shifts = sorted(problem.shifts, key=lambda shift: shift.period.start_at)
    roster: Roster = {shift: [] for shift in shifts}
    schedules = dict(problem.schedules)
    # Empty shifts get one person first, so that early shifts cannot use up everyone's hours.
    targets = [(shift, 1) for shift in shifts if not shift.assigned_ids]
    targets += [(shift, shift.vacancy_count) for shift in shifts]
    for shift, target_count in targets:
        utilizations = sorted(
            (schedule.get_weekly_duration() / schedule.weekly_limit, staff_id)
            for staff_id, schedule in schedules.items()
            if find_conflict(schedule, shift.id, shift.period) is None
        )
        for _, staff_id in utilizations[: target_count - len(roster[shift])]:
            roster[shift].append(staff_id)
            schedules[staff_id] = extend_schedule(schedules[staff_id], shift)
    return roster
