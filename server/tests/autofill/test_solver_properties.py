"""Seeded random weeks, checked by arithmetic that shares no code with the solver."""

from datetime import timedelta
from itertools import combinations, product
from random import Random
from uuid import UUID

import pytest

from koridor.autofill.problem import RosterShift
from koridor.autofill.solver import solve_roster
from tests.support.rosters import build_period, build_problem, build_schedule


def generate_problem(seed, *, staff_count, shift_count):
    random = Random(seed)
    min_rest_hours = random.choice([0, 11, 24])
    schedules = [
        build_schedule(
            random.choice([8, 20, 37.5, 45]),
            staff_id=UUID(int=index),
            min_rest_hours=min_rest_hours,
            external_shifts=[
                build_period(random.randint(-1, 7), random.randrange(24), 8)
                for _ in range(random.randint(0, 1))
            ],
            leave_periods=[
                build_period(day, 0, 24) for day in random.sample(range(8), random.randint(0, 2))
            ],
        )
        for index in range(staff_count)
    ]
    shifts = [generate_shift(random, UUID(int=index), schedules) for index in range(shift_count)]
    return build_problem(schedules, shifts, past_leader_ids={UUID(int=0), UUID(int=1)})


def generate_shift(random, shift_id, schedules):
    hours = random.choice([4, 7.5, 8, 8, 12, 16, 24])
    period = build_period(random.randrange(7), random.randrange(24), hours)
    headcount = random.randint(1, 3)
    schedule = random.choice(schedules)
    if random.random() < 0.6 or list_violations(schedule, [period]):
        return RosterShift(shift_id, period, headcount)
    schedule.week_shifts[shift_id] = period
    return RosterShift(shift_id, period, headcount, [schedule.staff_id], random.random() < 0.5)


def list_violations(schedule, added_periods):
    held_periods = [*schedule.external_shifts, *schedule.week_shifts.values()]
    violations = []
    for index, period in enumerate(added_periods):
        for leave in schedule.leave_periods:
            if period.start_at < leave.end_at and leave.start_at < period.end_at:
                violations.append("leave")
        for other in [*held_periods, *added_periods[:index]]:
            is_after = period.start_at >= other.end_at + schedule.min_rest
            is_before = other.start_at >= period.end_at + schedule.min_rest
            if not (is_after or is_before):
                violations.append("overlap or rest")
    durations = [
        period.end_at - period.start_at
        for period in [*held_periods, *added_periods]
        if schedule.week_range.start_at <= period.start_at < schedule.week_range.end_at
    ]
    if added_periods and sum(durations, timedelta()) > schedule.weekly_limit:
        violations.append("weekly hours")
    return violations


def list_added_shifts(staff_id, problem, solution):
    shift_ids = {entry.shift_id for entry in solution.assignments if entry.staff_id == staff_id}
    return [
        shift
        for shift in problem.shifts
        if shift.id in shift_ids and staff_id not in shift.assigned_ids
    ]


def count_members(shift, selections):
    return len(shift.assigned_ids) + sum(shift in selection for selection in selections)


def get_shortfall(shifts, selections):
    """Return the number of empty shifts and the unfilled headcount."""
    counts = {shift: count_members(shift, selections) for shift in shifts}
    return (
        sum(counts[shift] == 0 for shift in shifts),
        sum(max(shift.headcount - counts[shift], 0) for shift in shifts),
    )


@pytest.fixture(scope="module", params=range(40))
def solved_problem(request):
    problem = generate_problem(request.param, staff_count=8, shift_count=14)
    solution = solve_roster(problem)
    selections = [list_added_shifts(staff_id, problem, solution) for staff_id in problem.schedules]
    return problem, solution, selections


def test_no_proposal_breaks_a_scheduling_rule(solved_problem):
    problem, _, selections = solved_problem

    for schedule, shifts in zip(problem.schedules.values(), selections, strict=True):
        assert list_violations(schedule, [shift.period for shift in shifts]) == []


def test_no_proposal_exceeds_a_headcount(solved_problem):
    problem, _, selections = solved_problem

    for shift in problem.shifts:
        assert count_members(shift, selections) <= shift.headcount


def test_every_staffed_shift_has_one_leader(solved_problem):
    problem, solution, selections = solved_problem
    led_shift_ids = [entry.shift_id for entry in solution.assignments if entry.role == "leader"]

    for shift in problem.shifts:
        leader_count = shift.has_leader + led_shift_ids.count(shift.id)
        assert leader_count == min(count_members(shift, selections), 1)


@pytest.mark.parametrize("seed", range(40))
def test_coverage_equals_that_of_an_exhaustive_search(seed):
    problem = generate_problem(seed, staff_count=3, shift_count=5)
    subsets = [subset for size in range(6) for subset in combinations(problem.shifts, size)]
    valid_subsets = [
        [
            subset
            for subset in subsets
            if not list_violations(schedule, [shift.period for shift in subset])
        ]
        for schedule in problem.schedules.values()
    ]
    expected_shortfall = min(
        get_shortfall(problem.shifts, selections) for selections in product(*valid_subsets)
    )

    solution = solve_roster(problem)

    selections = [list_added_shifts(staff_id, problem, solution) for staff_id in problem.schedules]
    assert get_shortfall(problem.shifts, selections) == expected_shortfall
