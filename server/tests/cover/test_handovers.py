"""A shift that changes hands after it has started."""

from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.cover import (
    accept_with_warnings,
    create_request,
    offer_cover,
    publish_current_shift,
    put_offer,
)
from tests.support.rosters_api import save_settings
from tests.support.shifts import Week


@pytest.fixture
async def started_request(hospital, admin, manager, nurse, colleague):
    """The path of a request with an offer, and the start of its 24-hour shift."""
    shift_id, start_at = await publish_current_shift(manager, admin, hospital.department_id, nurse)
    path = await create_request(nurse, shift_id)
    await offer_cover(path, colleague)
    return path, start_at


async def hand_over(manager, path, user, handover_at, *, has_worked=True):
    handover = {"handoverAt": handover_at.isoformat(), "hasWorked": has_worked}
    return await accept_with_warnings(manager, path, user, handover=handover)


async def list_worked_hours(hospital, *users):
    rows = await hospital.execute_owner_sql(
        "SELECT staff_id, end_at - start_at FROM worked_hours WHERE facility_id = :id"
        " ORDER BY recorded_at",
        id=hospital.id,
    )
    hours = {str(staff_id): duration / timedelta(hours=1) for staff_id, duration in rows}
    return [hours[user.id] for user in users]


async def test_a_started_shift_needs_the_handover_time(manager, colleague, started_request):
    response = await accept_with_warnings(manager, started_request[0], colleague)

    assert response.json()["code"] == "cover_handover_required"


@pytest.mark.parametrize("hours", [-1, 24])
async def test_the_handover_is_within_the_shift(manager, colleague, started_request, hours):
    path, start_at = started_request

    response = await hand_over(manager, path, colleague, start_at + timedelta(hours=hours))

    assert response.json()["code"] == "cover_handover_invalid"


@pytest.mark.parametrize(("has_worked", "expected_hours"), [(True, [6, 18]), (False, [0, 18])])
async def test_a_handover_divides_the_hours(
    hospital, manager, nurse, colleague, started_request, has_worked, expected_hours
):
    path, start_at = started_request

    await hand_over(manager, path, colleague, start_at + timedelta(hours=6), has_worked=has_worked)

    assert await list_worked_hours(hospital, nurse, colleague) == expected_hours


async def test_a_second_handover_counts_from_the_first(
    hospital, manager, nurse, colleague, second_colleague, started_request
):
    path, start_at = started_request
    await hand_over(manager, path, colleague, start_at + timedelta(hours=2))
    second_path = await create_request(colleague, (await nurse.get_json(path))["shiftId"])
    await offer_cover(second_path, second_colleague)

    await hand_over(manager, second_path, second_colleague, start_at + timedelta(hours=10))

    assert await list_worked_hours(hospital, nurse, colleague, second_colleague) == [2, 8, 14]


def get_week(manager, department_id, instant):
    return Week(manager, department_id, instant.date() - timedelta(days=instant.weekday()))


@pytest.fixture
def create_shift(hospital, manager):
    async def create_draft(start_at, hours, **overrides):
        """Return the week and the id of a new shift."""
        week = get_week(manager, hospital.department_id, start_at)
        end_at = start_at + timedelta(hours=hours)
        times = {"startAt": start_at.isoformat(), "endAt": end_at.isoformat()}
        return week, await week.create_shift(**times, **overrides)

    return create_draft


async def list_assignment_warnings(week, shift_id, user):
    result = await week.send_assignment(shift_id, user, isRevisionConfirmed=True)
    warnings = result["error"]["params"]["warnings"] if result["status"] != 200 else []
    return [warning["kind"] for warning in warnings]


@pytest.mark.parametrize(
    ("has_worked", "next_start_hour", "expected_kinds"),
    [(True, 16, ["rest"]), (True, 17, []), (False, 16, [])],
)
async def test_the_first_persons_rest_counts_from_the_handover(
    manager,
    nurse,
    colleague,
    started_request,
    create_shift,
    has_worked,
    next_start_hour,
    expected_kinds,
):
    path, start_at = started_request
    await hand_over(manager, path, colleague, start_at + timedelta(hours=6), has_worked=has_worked)
    week, shift_id = await create_shift(start_at + timedelta(hours=next_start_hour), 8)

    assert await list_assignment_warnings(week, shift_id, nurse) == expected_kinds


@pytest.mark.parametrize(
    ("handover_hour", "expected_kinds"), [(6, [[], ["weekly_hours"]]), (18, [["weekly_hours"], []])]
)
async def test_each_persons_part_counts_toward_the_seven_day_limit(
    manager,
    nurse,
    colleague,
    started_request,
    create_shift,
    handover_hour,
    expected_kinds,
):
    path, start_at = started_request
    await hand_over(manager, path, colleague, start_at + timedelta(hours=handover_hour))
    week, shift_id = await create_shift(start_at + timedelta(days=3), 24)
    await save_settings(week, maxHoursIn7Days=36)

    kinds = [await list_assignment_warnings(week, shift_id, user) for user in (nurse, colleague)]

    assert kinds == expected_kinds


async def test_the_planner_gets_each_persons_part(
    hospital, manager, nurse, colleague, started_request
):
    path, start_at = started_request
    handover_at = start_at + timedelta(hours=6)
    await hand_over(manager, path, colleague, handover_at)

    record = await get_week(manager, hospital.department_id, start_at).get_record()

    availability = {entry["staffId"]: entry for entry in record["availability"]}
    [first_part] = availability[nurse.id]["unavailableRanges"]
    [second_part] = availability[colleague.id]["workedShifts"]
    assert datetime.fromisoformat(first_part["endAt"]) == handover_at
    assert datetime.fromisoformat(second_part["startAt"]) == handover_at


async def test_the_first_person_no_longer_holds_the_shift(manager, colleague, started_request):
    path, start_at = started_request

    await hand_over(manager, path, colleague, start_at + timedelta(hours=6))

    assert (await manager.get_json(path))["holderId"] == colleague.id


async def test_a_second_request_says_when_its_holder_took_over(
    manager, nurse, colleague, started_request
):
    path, start_at = started_request
    handover_at = start_at + timedelta(hours=2)
    await hand_over(manager, path, colleague, handover_at)

    second_path = await create_request(colleague, (await nurse.get_json(path))["shiftId"])

    request = await manager.get_json(second_path)
    assert datetime.fromisoformat(request["holderStartAt"]) == handover_at


async def test_the_first_person_needs_rest_before_covering_another_shift(
    admin, manager, nurse, colleague, second_colleague, started_request, create_shift
):
    path, start_at = started_request
    await hand_over(manager, path, colleague, start_at + timedelta(hours=6))
    week, shift_id = await create_shift(start_at + timedelta(hours=10), 8, leader=second_colleague)
    await week.publish_shifts(admin)

    request = await nurse.get_json(await create_request(second_colleague, shift_id))

    assert request["ownConflict"] == "rest"


async def test_the_first_person_cannot_take_the_shift_back(
    manager, nurse, colleague, started_request
):
    path, start_at = started_request
    await hand_over(manager, path, colleague, start_at + timedelta(hours=2))
    second_path = await create_request(colleague, (await nurse.get_json(path))["shiftId"])

    assert (await put_offer(nurse, second_path)).json()["code"] == "cover_not_eligible"


@pytest.mark.parametrize(("handover_hour", "expected_status"), [(2, 409), (4, 204)])
async def test_the_second_persons_rest_counts_until_the_handover(
    admin, manager, colleague, started_request, create_shift, handover_hour, expected_status
):
    path, start_at = started_request
    week, _ = await create_shift(start_at - timedelta(hours=16), 8, leader=colleague)
    await week.publish_shifts(admin)

    response = await hand_over(manager, path, colleague, start_at + timedelta(hours=handover_hour))

    assert response.status_code == expected_status


async def test_the_rules_follow_a_correction_of_the_handover(
    manager, nurse, colleague, started_request, create_shift
):
    path, start_at = started_request
    await hand_over(manager, path, colleague, start_at + timedelta(hours=6))
    correction = {
        "id": str(uuid4()),
        "shiftId": (await nurse.get_json(path))["shiftId"],
        "staffId": nurse.id,
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(hours=2)).isoformat(),
        "reason": "Left earlier",
    }
    (await manager.post("/timesheets/corrections", json=correction)).raise_for_status()
    week, shift_id = await create_shift(start_at + timedelta(hours=14), 8)

    assert await list_assignment_warnings(week, shift_id, nurse) == []
