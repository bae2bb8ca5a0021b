"""Seeded problems, verified by the independent checker. Iterations bound every search."""

from collections import Counter
from dataclasses import replace
from datetime import date, timedelta
from itertools import combinations, product
from random import Random
from uuid import UUID

import pytest

from benchmarks import roster_files
from benchmarks.ward_generator import generate_ward
from koridor.autofill.problem import ExclusionReason, HoursLimit
from koridor.autofill.solver import solve_roster
from tests.support.roster_checker import (
    get_hours,
    list_added_shifts,
    list_staff_violations,
    list_violations,
)
from tests.support.rosters import (
    NO_TIMEOUT,
    build_date,
    build_period,
    build_problem,
    build_shift,
    build_staff,
)


def generate_problem(seed, *, staff_count, shift_count):
    """Ten days of irregular shifts, with existing assignments, workers and several rest rules."""
    random = Random(seed)
    shifts = [
        build_shift(
            random.randrange(10),
            random.randrange(24),
            id=UUID(int=index),
            hours=random.choice([4, 7.5, 8, 8, 12, 16, 24]),
            headcount=random.randint(1, 3),
            missing_qualifications={"senior": random.randint(0, 1)},
        )
        for index in range(shift_count)
    ]
    staff = [generate_staff(random, UUID(int=index), shifts) for index in range(staff_count)]
    staff[0] = replace(staff[0], held_shifts=[shifts[0].period])
    shifts[0] = replace(shifts[0], assigned_ids=[staff[0].id], has_leader=random.random() < 0.5)
    return build_problem(
        staff,
        shifts,
        min_rest=timedelta(hours=random.choice([0, 11, 24])),
        max_hours_in_seven_days=random.choice([36, 72]),
        overtime_allowance_hours=random.choice([0, 8]),
    )


def generate_staff(random, staff_id, shifts):
    group = random.choice([None, date(2027, 2, 1)])
    return build_staff(
        id=staff_id,
        hours_limits=[
            HoursLimit(build_period(day, 0, 168), random.choice([-4, 8, 20, 45]), group)
            for day in (0, 7)
        ],
        held_shifts=[build_period(random.randint(-2, 11), random.randrange(24), 8)],
        excluded_shifts={random.choice(shifts).id: ExclusionReason.LEAVE},
        day_off_dates={build_date(random.randrange(10))},
        qualifications={"senior": build_date(random.randint(-5, 10))},
    )


def build_ward_problem(**options):
    ward = roster_files.RosterInput.model_validate(generate_ward(**options))
    return roster_files.build_problem(ward)


def get_shortfall(shifts, selections):
    """Return the number of empty shifts and of open slots."""
    added_counts = Counter(shift.id for selection in selections for shift in selection)
    counts = [(shift, len(shift.assigned_ids) + added_counts[shift.id]) for shift in shifts]
    return (
        sum(count == 0 for _, count in counts),
        sum(max(shift.headcount - count, 0) for shift, count in counts),
    )


@pytest.fixture(
    scope="module",
    params=[
        *(generate_problem(seed, staff_count=8, shift_count=14) for seed in range(12)),
        build_ward_problem(seed=1, staff_count=8, pattern="mixed", demand=1.6),
        build_ward_problem(seed=2, staff_count=6, pattern="8", demand=2),
    ],
)
def solved_problem(request):
    return request.param, solve_roster(request.param, timeout=NO_TIMEOUT, iterations_per_slot=10)


def test_no_roster_breaks_a_hard_rule(solved_problem):
    assert list_violations(*solved_problem) == []


def test_every_open_slot_is_reported_with_a_rule_for_each_other_person(solved_problem):
    problem, solution = solved_problem
    selections = {staff.id: list_added_shifts(problem, solution, staff) for staff in problem.staff}
    exclusions = {e.shift_id: e.exclusions for e in solution.shortages if e.open_slot_count}

    for shift in problem.shifts:
        member_ids = {*shift.assigned_ids, *(key for key in selections if shift in selections[key])}
        expected_ids = (
            selections.keys() - member_ids if len(member_ids) < shift.headcount else set()
        )
        assert exclusions.get(shift.id, {}).keys() == expected_ids


@pytest.mark.parametrize("seed", range(15))
def test_coverage_equals_that_of_an_exhaustive_search(seed):
    problem = generate_problem(seed, staff_count=3, shift_count=5)
    subsets = [subset for size in range(6) for subset in combinations(problem.shifts, size)]
    allowance_hours = problem.overtime_allowance_hours
    valid_subsets = [
        [s for s in subsets if not list_staff_violations(problem, staff, s, allowance_hours)]
        for staff in problem.staff
    ]
    expected = min(get_shortfall(problem.shifts, entry) for entry in product(*valid_subsets))

    solution = solve_roster(problem, timeout=NO_TIMEOUT, iterations_per_slot=10)

    selections = [list_added_shifts(problem, solution, staff) for staff in problem.staff]
    assert get_shortfall(problem.shifts, selections) == expected


@pytest.fixture(scope="module", params=["8", "12", "mixed"])
def solved_ward(request):
    problem = build_ward_problem(seed=3, staff_count=16, pattern=request.param)
    return problem, solve_roster(problem, timeout=NO_TIMEOUT, iterations_per_slot=200)


def test_a_generated_ward_is_filled_within_every_rule_and_request(solved_ward):
    problem, solution = solved_ward

    assert (list_violations(problem, solution), solution.shortages) == ([], [])
    assert solution.denied_days_off == []


def test_a_generated_ward_is_fair(solved_ward):
    problem, solution = solved_ward
    balances, night_counts, weekend_counts = [], [], []
    for staff in problem.staff:
        shifts = list_added_shifts(problem, solution, staff)
        if ExclusionReason.RESTRICTION not in staff.excluded_shifts.values():
            balances.append(staff.hour_balance + sum(get_hours(shift.period) for shift in shifts))
        if not staff.excluded_shifts:
            night_counts.append(sum(shift.is_night for shift in shifts))
            weekend_counts.append(sum(shift.is_weekend for shift in shifts))

    assert max(balances) - min(balances) <= 12
    assert max(night_counts) - min(night_counts) <= 1
    assert max(weekend_counts) - min(weekend_counts) <= 2
