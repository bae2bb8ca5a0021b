from datetime import date

import pytest

from tests.support.leave import insert_leave
from tests.support.rosters_api import save_restriction, save_settings

TUESDAY = date(2080, 1, 2)


def list_warning_kinds(result):
    if result["status"] == 200:
        return []
    return [warning["kind"] for warning in result["error"]["params"]["warnings"]]


async def test_approved_leave_needs_confirmation(hospital, week, nurse):
    await insert_leave(hospital, nurse, TUESDAY, TUESDAY)
    shift_id = await week.create_shift("Tue 08:00-16:00")

    result = await week.send_assignment(shift_id, nurse)

    assert (result["status"], result["error"]["code"]) == (409, "shift_warnings_unconfirmed")
    assert result["error"]["params"] == {
        "warnings": [{"staffId": nurse.id, "kind": "leave", "shiftIds": [shift_id]}]
    }


@pytest.mark.parametrize(("confirmed_kind", "expected_count"), [("leave", 1), ("rest", 0)])
async def test_only_the_matching_confirmation_saves(
    hospital, week, nurse, confirmed_kind, expected_count
):
    await insert_leave(hospital, nurse, TUESDAY, TUESDAY)
    shift_id = await week.create_shift("Tue 08:00-16:00")

    result = await week.send_assignment(
        shift_id, nurse, confirmedWarnings=[{"staffId": nurse.id, "kind": confirmed_kind}]
    )

    assert len(result["record"]["shifts"][0]["assignments"]) == expected_count


@pytest.mark.parametrize(
    ("times", "expected_kinds"),
    [
        ("Mon 16:00-00:00", []),
        ("Tue 23:00-07:00", ["leave"]),
        ("Wed 00:00-08:00", []),
    ],
)
async def test_leave_covers_whole_local_days(hospital, week, nurse, times, expected_kinds):
    await insert_leave(hospital, nurse, TUESDAY, TUESDAY)

    result = await week.send_assignment(await week.create_shift(times), nurse)

    assert list_warning_kinds(result) == expected_kinds


async def test_pending_leave_gives_no_warning(hospital, week, nurse):
    await insert_leave(hospital, nurse, TUESDAY, TUESDAY, status="pending")

    result = await week.send_assignment(await week.create_shift("Tue 08:00-16:00"), nurse)

    assert result["status"] == 200


async def test_rest_counts_across_weeks_and_departments(week, other_department_week, nurse):
    await other_department_week.get_next_week().create_shift("Mon 08:00-16:00", leader=nurse)

    result = await week.send_assignment(await week.create_shift("Sun 16:00-00:00"), nurse)

    assert list_warning_kinds(result) == ["rest"]


@pytest.mark.usefixtures("shift_id")
async def test_minimum_rest_is_a_facility_setting(hospital, week, nurse):
    await hospital.execute_owner_sql(
        "UPDATE facilities SET min_rest_hours = 17 WHERE id = :id", id=hospital.id
    )

    result = await week.send_assignment(await week.create_shift("Tue 08:00-16:00"), nurse)

    assert list_warning_kinds(result) == ["rest"]


async def test_moving_a_shift_onto_leave_warns(hospital, week, shift_id, nurse):
    await insert_leave(hospital, nurse, TUESDAY, TUESDAY)
    period = week.build_period("Tue 08:00-16:00")

    result = await week.send_item("shift.update", shiftId=shift_id, period=period)

    assert list_warning_kinds(result) == ["leave"]


async def test_role_change_needs_no_second_confirmation(hospital, week, nurse):
    await insert_leave(hospital, nurse, TUESDAY, TUESDAY)
    shift_id = await week.create_shift("Tue 08:00-16:00", leader=nurse)

    result = await week.send_assignment(shift_id, nurse, "supervisor")

    assert result["status"] == 200


@pytest.mark.parametrize(("max_hours", "expected_kinds"), [(48, []), (47, ["weekly_hours"])])
async def test_hour_limit_is_a_setting_and_counts_every_department(
    week, other_department_week, nurse, max_hours, expected_kinds
):
    await save_settings(week, maxHoursIn7Days=max_hours)
    await other_department_week.create_shift("Mon 08:00-08:00", leader=nurse)

    result = await week.send_assignment(await week.create_shift("Fri 08:00-08:00"), nurse)

    assert list_warning_kinds(result) == expected_kinds


async def test_restriction_needs_confirmation(week, manager, nurse):
    await save_restriction(manager, nurse, "no_nights")

    result = await week.send_assignment(await week.create_shift("Tue 20:00-08:00"), nurse)

    assert list_warning_kinds(result) == ["restriction"]


async def test_leave_in_another_department_warns_only_of_unavailability(
    hospital, week, other_department_nurse
):
    await insert_leave(hospital, other_department_nurse, TUESDAY, TUESDAY)
    shift_id = await week.create_shift("Tue 08:00-16:00")

    result = await week.send_assignment(shift_id, other_department_nurse)

    assert list_warning_kinds(result) == ["unavailable"]


async def test_availability_in_another_department_covers_only_the_chosen_shifts(
    hospital, week, other_department_nurse
):
    await insert_leave(hospital, other_department_nurse, TUESDAY, date(2080, 1, 20))
    shift_ids = [await week.create_shift(f"{day} 08:00-16:00") for day in ("Mon", "Tue", "Wed")]

    [availability] = await week.manager.get_json(
        "/shift-weeks/availability",
        **week.key,
        staffIds=other_department_nurse.id,
        shiftIds=shift_ids[:2],
    )

    assert availability["unavailableRanges"] == [
        {"startAt": "2080-01-02T05:00:00Z", "endAt": "2080-01-02T13:00:00Z", "kind": "unavailable"}
    ]


async def test_week_shows_no_leave_dates_of_a_borrowed_person(
    hospital, week, other_department_nurse
):
    await week.create_shift("Mon 08:00-16:00", leader=other_department_nurse)
    await insert_leave(hospital, other_department_nurse, TUESDAY, TUESDAY)

    availability = (await week.get_record())["availability"]

    assert [entry for entry in availability if entry["unavailableRanges"]] == []
