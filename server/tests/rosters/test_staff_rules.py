from datetime import date, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from koridor.core.local_time import get_local_date
from koridor.rosters.jobs import send_qualification_reminders
from tests.support.leave import insert_leave, set_leave_clock
from tests.support.notifications import list_inbox
from tests.support.rosters_api import (
    request_days_off,
    save_qualification,
    save_restriction,
    save_settings,
)


def get_future_date(day_count):
    return (get_local_date(ZoneInfo("Europe/Istanbul")) + timedelta(days=day_count)).isoformat()


async def test_day_off_requests_replace_those_of_the_month(month, nurse):
    await save_settings(month)
    await request_days_off(nurse, "2080-01-05", "2080-01-06")

    await request_days_off(nurse, "2080-01-06", "2080-01-07")

    own_month = await nurse.get_json("/rosters/mine", monthStart="2080-01-01")
    assert own_month["dayOffRequests"] == {
        "dates": ["2080-01-06", "2080-01-07"],
        "limit": 3,
        "deadline": "2079-12-20",
    }


async def test_day_off_requests_are_limited(month, nurse):
    await save_settings(month, dayOffRequestLimit=1)

    response = await request_days_off(nurse, "2080-01-05", "2080-01-06")

    assert response.json()["code"] == "day_off_limit_exceeded"


@pytest.mark.parametrize(
    ("current_time", "expected_status"), [("2079-12-20T20:59Z", 200), ("2079-12-20T21:00Z", 409)]
)
async def test_day_off_requests_close_after_the_deadline(
    month, nurse, monkeypatch, current_time, expected_status
):
    await save_settings(month)
    set_leave_clock(monkeypatch, current_time)

    assert (await request_days_off(nurse, "2080-01-05")).status_code == expected_status


async def test_day_off_in_another_month_is_rejected(month, nurse):
    await save_settings(month)

    assert (await request_days_off(nurse, "2080-02-05")).status_code == 422


async def test_restriction_cannot_end_before_it_starts(manager, nurse):
    body = {"kind": "no_nights", "startDate": "2080-01-02", "endDate": "2080-01-01"}

    response = await manager.put(f"/staff-rules/{nurse.id}/restrictions/{uuid4()}", json=body)

    assert response.json()["params"] == {"field": "endDate"}


async def test_person_is_told_of_a_restriction(manager, nurse):
    await save_restriction(manager, nurse, "no_nights")

    assert [entry["path"] for entry in await list_inbox(nurse)] == [f"staff-rules/{nurse.id}"]


async def test_qualification_takes_the_existing_spelling(week, manager, nurse):
    await week.create_shift_type(requiredQualifications=[{"name": "İleri yaşam", "count": 1}])

    rules = await save_qualification(manager, nurse, "ileri YAŞAM")

    assert rules["qualifications"][0]["name"] == "İleri yaşam"


@pytest.mark.parametrize(("day_count", "expected_count"), [(30, 1), (31, 0)])
async def test_holder_and_manager_are_reminded_once_30_days_ahead(
    context, manager, nurse, day_count, expected_count
):
    await save_qualification(manager, nurse, expiresOn=get_future_date(day_count))

    await send_qualification_reminders(context)
    await send_qualification_reminders(context)

    assert [len(await list_inbox(user)) for user in (nurse, manager)] == [expected_count] * 2


async def test_renewed_qualification_is_reminded_again(context, manager, nurse):
    rule_id = uuid4()
    for day_count in (10, 20):
        await save_qualification(
            manager, nurse, rule_id=rule_id, expiresOn=get_future_date(day_count)
        )
        await send_qualification_reminders(context)

    assert len(await list_inbox(nurse)) == 2


async def test_month_shows_nothing_personal_of_a_borrowed_person(
    hospital, month, week, other_department_manager, other_department_nurse
):
    await week.create_shift(leader=other_department_nurse)
    await insert_leave(hospital, other_department_nurse, date(2080, 1, 10), date(2080, 1, 12))
    await save_qualification(other_department_manager, other_department_nurse)

    roster = await month.manager.get_json("/rosters", **month.key)

    assert {
        "staffId": other_department_nurse.id,
        "requiredHours": None,
        "breaks": [],
        "timeOff": [],
        "qualifications": [],
    } in roster["people"]
    assert not any(entry["unavailableRanges"] for entry in roster["availability"])
