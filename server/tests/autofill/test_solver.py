from collections import Counter
from uuid import UUID, uuid4

import pytest

from koridor.autofill.solver import solve_roster
from tests.support.rosters import build_period, build_problem, build_schedule, build_shift


def list_assignments(people, shifts, **options):
    return solve_roster(build_problem(people, shifts, **options)).assignments


def count_by_person(assignments, people, shifts):
    shift_ids = {shift.id for shift in shifts}
    counts = Counter(entry.staff_id for entry in assignments if entry.shift_id in shift_ids)
    return [counts[person.staff_id] for person in people]


def count_by_shift(assignments, shifts):
    counts = Counter(entry.shift_id for entry in assignments)
    return [counts[shift.id] for shift in shifts]


def test_finds_the_full_roster_that_a_greedy_choice_misses():
    people = [build_schedule(8), build_schedule(8, leave_periods=[build_period(1, 0, 24)])]
    shifts = [build_shift(0), build_shift(1)]

    assert count_by_shift(list_assignments(people, shifts), shifts) == [1, 1]


def test_an_empty_shift_outweighs_unfilled_headcount():
    short_shifts = [
        build_shift(day, headcount=2, assigned_ids=[uuid4()], has_leader=True) for day in (0, 1)
    ]
    shifts = [*short_shifts, build_shift(3, hours=16)]

    assert count_by_shift(list_assignments([build_schedule(16)], shifts), shifts) == [0, 0, 1]


def test_a_shortage_is_spread_over_the_shifts():
    shifts = [build_shift(day, headcount=4) for day in range(3)]

    assignments = list_assignments([build_schedule(8) for _ in range(6)], shifts)

    assert count_by_shift(assignments, shifts) == [2, 2, 2]


@pytest.mark.parametrize(("start_hour", "expected_count"), [(10, 0), (11, 1)])
def test_rest_counts_from_a_shift_of_the_previous_week(start_hour, expected_count):
    person = build_schedule(external_shifts=[build_period(-1, 16, 8)])

    assert len(list_assignments([person], [build_shift(0, start_hour)])) == expected_count


@pytest.mark.parametrize(("hours", "expected_count"), [(8, 1), (9, 0)])
def test_a_shift_may_end_as_leave_begins_but_not_later(hours, expected_count):
    person = build_schedule(leave_periods=[build_period(1, 0, 24)])

    assert len(list_assignments([person], [build_shift(0, 16, hours=hours)])) == expected_count


@pytest.mark.parametrize(("held_day", "expected_count"), [(4, 0), (7, 1)])
def test_weekly_hours_include_only_the_shifts_that_start_in_the_week(held_day, expected_count):
    person = build_schedule(8, external_shifts=[build_period(held_day, 8, 8)])

    assert len(list_assignments([person], [build_shift(0)])) == expected_count


def test_hours_are_proportional_to_weekly_hours():
    people, shifts = (
        [build_schedule(48), build_schedule(24)],
        [build_shift(day) for day in range(3)],
    )

    assert count_by_person(list_assignments(people, shifts), people, shifts) == [2, 1]


def test_nights_are_spread_evenly():
    people = [build_schedule(), build_schedule()]
    nights = [build_shift(0, 22), build_shift(3, 22)]

    assignments = list_assignments(people, [build_shift(0), build_shift(3), *nights])

    assert count_by_person(assignments, people, nights) == [1, 1]


def test_a_weekend_shift_goes_to_the_person_without_one():
    people = [build_schedule(external_shifts=[build_period(day, 8, 8)]) for day in (5, 0)]
    shifts = [build_shift(6)]

    assert count_by_person(list_assignments(people, shifts), people, shifts) == [0, 1]


def test_past_leaders_are_split_between_simultaneous_shifts():
    people = [build_schedule(staff_id=UUID(int=index)) for index in range(4)]
    shifts = [build_shift(0, headcount=2) for _ in range(2)]
    past_leader_ids = {UUID(int=0), UUID(int=1)}

    assignments = list_assignments(people, shifts, past_leader_ids=past_leader_ids)

    assert {entry.staff_id for entry in assignments if entry.role == "leader"} == past_leader_ids


def test_a_full_shift_without_a_leader_gets_one_of_its_members():
    staff_id = uuid4()
    shift = build_shift(0, assigned_ids=[staff_id])

    [assignment] = list_assignments([], [shift])

    assert (assignment.staff_id, assignment.role) == (staff_id, "leader")


def test_adjacent_shifts_are_allowed_without_a_minimum_rest():
    shifts = [build_shift(0, 8), build_shift(0, 16)]

    assert len(list_assignments([build_schedule(min_rest_hours=0)], shifts)) == 2


def test_a_timeout_returns_the_greedy_roster_as_not_optimal():
    shifts = [build_shift(day, hour) for day in range(7) for hour in (0, 8, 16)]

    solution = solve_roster(build_problem([build_schedule() for _ in range(8)], shifts), timeout=0)

    assert (len(solution.assignments), solution.is_coverage_optimal) == (21, False)
