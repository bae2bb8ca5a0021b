from datetime import date, datetime

import pytest

from koridor.maintenance.jobs import process_due_plans
from tests.support.maintenance import insert_plan

OCCURRENCES_PATH = "/maintenance-plans/occurrences"


async def list_march_occurrences(user, **params):
    """Return the due date and the ticket number of each occurrence."""
    occurrences = await user.get_json(
        OCCURRENCES_PATH, fromDate="2026-03-01", toDate="2026-03-31", **params
    )
    return [
        (occurrence["dueDate"], occurrence["ticket"] and occurrence["ticket"]["number"])
        for occurrence in occurrences
    ]


@pytest.mark.parametrize(
    ("next_due", "interval_days", "expected_dates"),
    [
        (date(2026, 3, 1), 15, ["2026-03-01", "2026-03-16", "2026-03-31"]),
        (date(2026, 1, 10), 30, ["2026-03-11"]),
        (date(2026, 3, 30), 1, ["2026-03-30", "2026-03-31"]),
        (date(2026, 2, 28), 32, []),
        (date(2026, 4, 1), 7, []),
    ],
)
async def test_plan_repeats_within_the_range(
    hospital, nurse, next_due, interval_days, expected_dates
):
    await insert_plan(hospital, next_due=next_due, interval_days=interval_days)

    assert [due_date for due_date, _ in await list_march_occurrences(nurse)] == expected_dates


async def test_created_ticket_appears_on_its_due_date(context, hospital, nurse):
    await insert_plan(hospital, next_due=date(2026, 3, 1))

    await process_due_plans(context, now=datetime.fromisoformat("2026-03-20T12:00Z"))

    assert await list_march_occurrences(nurse) == [
        ("2026-03-01", 1),
        ("2026-03-22", None),
        ("2026-03-29", None),
    ]


async def test_paused_plan_has_no_coming_occurrences(hospital, nurse):
    await insert_plan(hospital, next_due=date(2026, 3, 1), is_active=False)

    assert await list_march_occurrences(nurse) == []


async def test_department_filter(hospital, technician):
    department_id = hospital.other_department_id
    await insert_plan(hospital, next_due=date(2026, 3, 30))
    await insert_plan(hospital, next_due=date(2026, 3, 31), department_id=department_id)

    occurrences = await list_march_occurrences(technician, departmentId=department_id)

    assert occurrences == [("2026-03-31", None)]


async def test_other_department_sees_no_occurrences(hospital, other_department_nurse):
    await insert_plan(hospital, next_due=date(2026, 3, 1))

    assert await list_march_occurrences(other_department_nurse) == []


@pytest.mark.parametrize(
    ("to_date", "expected_status"), [("2026-02-28", 422), ("2026-04-11", 200), ("2026-04-12", 422)]
)
async def test_range_is_at_most_six_weeks(nurse, to_date, expected_status):
    params = {"fromDate": "2026-03-01", "toDate": to_date}

    assert (await nurse.get(OCCURRENCES_PATH, params=params)).status_code == expected_status
