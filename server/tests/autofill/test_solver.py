import pickle
from collections import Counter
from datetime import date, timedelta
from uuid import uuid4

import pytest

from koridor.autofill.problem import AllowanceSuggestion, ExclusionReason, HoursLimit
from koridor.autofill.solver import solve_roster
from tests.support.rosters import (
    NO_TIMEOUT,
    build_date,
    build_period,
    build_problem,
    build_shift,
    build_staff,
)


def solve(people, shifts, **options):
    return solve_roster(build_problem(people, shifts, **options), timeout=NO_TIMEOUT)


def count_by_person(solution, people, shifts):
    shift_ids = {shift.id for shift in shifts}
    counts = Counter(e.staff_id for e in solution.assignments if e.shift_id in shift_ids)
    return [counts[person.id] for person in people]


def count_by_shift(solution, shifts):
    counts = Counter(entry.shift_id for entry in solution.assignments)
    return [counts[shift.id] for shift in shifts]


def test_finds_the_full_roster_that_a_greedy_choice_misses():
    shifts = [build_shift(0), build_shift(2), build_shift(4, hours=16)]

    assert solve([build_staff(16), build_staff(16)], shifts).shortages == []


def test_an_empty_shift_outweighs_open_slots():
    short_shifts = [
        build_shift(day, headcount=2, assigned_ids=[uuid4()], has_leader=True) for day in (0, 1)
    ]
    shifts = [*short_shifts, build_shift(3, hours=16)]

    assert count_by_shift(solve([build_staff(16)], shifts), shifts) == [0, 0, 1]


def test_a_shortage_is_spread_over_the_shifts():
    shifts = [build_shift(day, headcount=4) for day in range(3)]

    assert count_by_shift(solve([build_staff(8) for _ in range(6)], shifts), shifts) == [2, 2, 2]


@pytest.mark.parametrize(("start_hour", "expected_count"), [(10, 0), (11, 1)])
def test_rest_counts_from_a_held_shift(start_hour, expected_count):
    person = build_staff(held_shifts=[build_period(-1, 16, 8)])

    assert len(solve([person], [build_shift(0, start_hour)]).assignments) == expected_count


def test_adjacent_shifts_are_allowed_without_a_minimum_rest():
    shifts = [build_shift(0, 8), build_shift(0, 16)]

    assert len(solve([build_staff()], shifts, min_rest=timedelta(0)).assignments) == 2


@pytest.mark.parametrize(("day", "expected_count"), [(0, 0), (1, 1)])
def test_the_seven_day_limit_counts_the_previous_month(day, expected_count):
    person = build_staff(held_shifts=[build_period(offset, 8, 24) for offset in (-6, -4, -2)])

    assert len(solve([person], [build_shift(day)]).assignments) == expected_count


def test_one_of_any_seven_dates_stays_free():
    solution = solve([build_staff()], [build_shift(day) for day in range(14)])

    assert len(solution.assignments) == 12


@pytest.mark.parametrize(("day", "expected_count"), [(0, 0), (1, 1)])
def test_consecutive_days_count_the_previous_month(day, expected_count):
    person = build_staff(held_shifts=[build_period(offset, 8, 8) for offset in range(-6, 0)])

    assert len(solve([person], [build_shift(day)]).assignments) == expected_count


def test_a_workers_weeks_share_one_allowance():
    weeks = [HoursLimit(build_period(day, 0, 168), 0, date(2027, 2, 1)) for day in (0, 7)]
    shifts = [build_shift(0), build_shift(7)]

    solution = solve([build_staff(hours_limits=weeks)], shifts, overtime_allowance_hours=8)

    assert len(solution.assignments) == 1


def test_breaks_do_not_count_against_the_limit():
    shift = build_shift(0, hours=12)

    assert solve([build_staff(11, credited_hours={shift.id: 10.5})], [shift]).shortages == []


def test_filling_a_slot_outweighs_a_day_off_request():
    person = build_staff(day_off_dates={build_date(0)})

    assert len(solve([person], [build_shift(0)]).assignments) == 1


@pytest.mark.parametrize(
    "preference",
    [{"day_off_dates": {build_date(0)}}, {"pending_leave_periods": [build_period(0, 0, 24)]}],
)
def test_a_day_off_outweighs_even_hours(preference):
    people, shifts = [build_staff(hour_balance=-80, **preference), build_staff()], [build_shift(0)]

    assert count_by_person(solve(people, shifts), people, shifts) == [0, 1]


@pytest.mark.parametrize(("last_valid_day", "expected_counts"), [(0, [0, 1]), (1, [1, 0])])
def test_a_valid_qualification_outweighs_a_day_off_request(last_valid_day, expected_counts):
    holder = build_staff(
        qualifications={"senior": build_date(last_valid_day)}, day_off_dates={build_date(1)}
    )
    people = [holder, build_staff()]
    shifts = [build_shift(1, missing_qualifications={"senior": 1})]

    assert count_by_person(solve(people, shifts), people, shifts) == expected_counts


def test_hours_go_to_the_person_with_the_lower_balance():
    people = [build_staff(hour_balance=-16), build_staff(hour_balance=-8)]
    shifts = [build_shift(day) for day in range(3)]

    assert count_by_person(solve(people, shifts), people, shifts) == [2, 1]


@pytest.mark.parametrize("kind", ["night", "weekend", "holiday"])
def test_earlier_months_count_when_duties_are_evened_out(kind):
    people = [build_staff(**{f"{kind}_count": 2}), build_staff()]
    duties = [build_shift(day, **{f"is_{kind}": True}) for day in (0, 2)]

    solution = solve(people, [*duties, build_shift(4), build_shift(6)])

    assert count_by_person(solution, people, duties) == [0, 2]


def test_nights_are_not_owed_for_the_time_of_a_restriction():
    people = [build_staff(night_fraction=1 / 3), build_staff(night_count=4)]
    nights = [build_shift(day, is_night=True) for day in range(4)]

    solution = solve(people, [*nights, *(build_shift(day) for day in range(7, 11))])

    assert count_by_person(solution, people, nights) == [2, 2]


def test_past_leaders_are_split_between_simultaneous_shifts():
    people = [build_staff(has_led=index < 2) for index in range(4)]

    solution = solve(people, [build_shift(0, headcount=2) for _ in range(2)])

    leader_ids = {entry.staff_id for entry in solution.assignments if entry.role == "leader"}
    assert leader_ids == {people[0].id, people[1].id}


def test_a_full_shift_without_a_leader_gets_one_of_its_members():
    staff_id = uuid4()

    [assignment] = solve([], [build_shift(0, assigned_ids=[staff_id])]).assignments

    assert (assignment.staff_id, assignment.role) == (staff_id, "leader")


def test_an_open_slot_names_the_rule_that_excludes_each_person():
    shift = build_shift(6)
    people = {
        "leave": build_staff(excluded_shifts={shift.id: ExclusionReason.LEAVE}),
        "overlap": build_staff(held_shifts=[build_period(6, 12, 8)]),
        "rest": build_staff(held_shifts=[build_period(6, 16, 8)]),
        "seven_day_hours": build_staff(held_shifts=[build_period(d, 8, 24) for d in (0, 2, 4)]),
        "consecutive_days": build_staff(held_shifts=[build_period(d, 8, 8) for d in range(6)]),
        "overtime": build_staff(7),
    }

    [shortage] = solve(list(people.values()), [shift]).shortages

    assert shortage.exclusions == {person.id: reason for reason, person in people.items()}


def test_a_missing_qualification_is_explained_by_its_holders():
    shift = build_shift(0, missing_qualifications={"senior": 1})
    holder = build_staff(0, qualifications={"senior": date.max})

    [shortage] = solve([holder, build_staff(), build_staff(0)], [shift]).shortages

    assert (shortage.missing_qualifications, shortage.exclusions) == (
        {"senior": 1},
        {holder.id: "overtime"},
    )


def test_a_denied_day_off_says_why_nobody_else_could_work():
    holder = build_staff(qualifications={"senior": date.max}, day_off_dates={build_date(0)})
    junior, busy = build_staff(), build_staff(0)
    shift = build_shift(0, missing_qualifications={"senior": 1})

    [denial] = solve([holder, junior, busy], [shift]).denied_days_off

    assert denial.exclusions == {junior.id: "qualification", busy.id: "overtime"}


def test_an_existing_assignment_on_a_requested_day_off_is_reported():
    person = build_staff(day_off_dates={build_date(0)})

    [denial] = solve([person], [build_shift(0, assigned_ids=[person.id])]).denied_days_off

    assert (denial.day, denial.is_existing_assignment) == (build_date(0), True)


def test_suggests_the_smallest_allowance_that_fills_every_slot():
    problem = build_problem(
        [build_staff(20), build_staff(20)], [build_shift(day, hours=12) for day in range(5)]
    )

    assert solve_roster(problem, timeout=NO_TIMEOUT).suggestion == AllowanceSuggestion(16, 0)


def test_the_suggestion_counts_the_slots_that_no_allowance_fills():
    solution = solve([build_staff(0)], [build_shift(0, headcount=3)])

    assert solution.suggestion == AllowanceSuggestion(8, 2)


def test_no_allowance_selects_the_suggested_one():
    solution = solve([build_staff(3)], [build_shift(0)], overtime_allowance_hours=None)

    assert (solution.overtime_allowance_hours, solution.shortages) == (5, [])


def test_progress_only_grows():
    fractions = []
    problem = build_problem([build_staff(), build_staff()], [build_shift(0), build_shift(1)])

    solve_roster(problem, fractions.append, timeout=NO_TIMEOUT)

    assert len(fractions) > 2
    assert fractions == sorted(set(fractions))


def test_a_timeout_still_returns_a_greedy_roster():
    shifts = [build_shift(day, hour) for day in range(7) for hour in (0, 8, 16)]

    solution = solve_roster(build_problem([build_staff() for _ in range(8)], shifts), timeout=0)

    assert len(solution.assignments) == 21


def test_a_solution_can_be_sent_between_processes():
    solution = solve([build_staff()], [build_shift(0, headcount=2)])

    assert pickle.loads(pickle.dumps(solution)) == solution
