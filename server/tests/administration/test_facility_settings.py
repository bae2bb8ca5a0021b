import pytest

from tests.support.reports import insert_shift_week, insert_task, insert_ticket
from tests.support.staff import list_audit_details

DEFAULT_SETTINGS = {
    "name": "Test Hospital",
    "timeZone": "Europe/Istanbul",
    "currency": "TRY",
    "leaveCounting": "calendar_days",
    "minRestHours": 11,
    "weeklyHours": 45,
}


async def update_settings(user, **changes):
    return await user.put("/facility", json=DEFAULT_SETTINGS | changes)


async def test_everyone_reads_the_updated_settings(hospital, admin, nurse):
    settings = {
        "name": "Şehir Kliniği",
        "timeZone": "Europe/Berlin",
        "currency": "EUR",
        "leaveCounting": "working_days",
        "minRestHours": 12,
        "weeklyHours": 40,
    }

    await update_settings(admin, **settings)

    assert (await nurse.get_json("/organization"))["facility"] == {
        "id": hospital.id,
        "employmentType": "worker",
        "erasureCount": 0,
        **settings,
    }


async def test_time_zone_cannot_move_a_shift(hospital, admin):
    await insert_shift_week(hospital, start_at="2026-03-10T12:00", headcount=1)

    response = await update_settings(admin, timeZone="Europe/Berlin")

    assert (response.json()["code"], response.json()["params"]) == (
        "time_zone_in_use",
        {"field": "timeZone"},
    )


async def test_time_zone_with_the_same_offset_is_accepted(hospital, admin):
    await insert_shift_week(hospital, start_at="2026-03-10T12:00", headcount=1)

    assert (await update_settings(admin, timeZone="Europe/Minsk")).status_code == 200


@pytest.mark.parametrize(
    ("due_at", "expected_status"),
    [("2026-03-10T00:30", 409), ("2026-03-10T12:00", 200), ("2099-03-10T00:30", 200)],
)
async def test_time_zone_cannot_redate_a_past_task(hospital, admin, due_at, expected_status):
    await insert_task(hospital, admin, due_at=due_at)

    assert (await update_settings(admin, timeZone="Europe/Berlin")).status_code == expected_status


async def test_time_zone_cannot_redate_a_ticket(hospital, admin):
    await insert_ticket(hospital, admin, reported_at="2026-03-10T00:30")

    assert (await update_settings(admin, timeZone="Europe/Berlin")).status_code == 409


@pytest.mark.parametrize(
    ("name", "is_listed"), [("Europe/Istanbul", True), ("US/Eastern", False), ("CET", False)]
)
async def test_only_geographic_time_zones_are_listed(admin, name, is_listed):
    zones = await admin.get_json("/time-zones", language="en")

    assert (name in {zone["name"] for zone in zones}) is is_listed


@pytest.mark.parametrize(("language", "expected_city"), [("tr", "Londra"), ("en", "London")])
async def test_time_zone_city_is_translated(admin, language, expected_city):
    zones = await admin.get_json("/time-zones", language=language)

    assert {"name": "Europe/London", "city": expected_city} in zones


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("timeZone", "Europe/Ankara"),
        ("timeZone", "CET"),
        ("currency", "TL"),
        ("minRestHours", 49),
        ("weeklyHours", 0),
    ],
)
async def test_invalid_setting_names_its_field(admin, field, value):
    response = await update_settings(admin, **{field: value})

    assert (response.status_code, response.json()["params"]) == (422, {"field": field})


async def test_manager_cannot_update_the_settings(manager):
    assert (await update_settings(manager, weeklyHours=40)).status_code == 403


async def test_manager_updates_no_facility_row_by_sql(manager):
    assert await manager.execute_sql("UPDATE facilities SET weekly_hours = 40") == 0


async def test_settings_change_is_audited(admin):
    await update_settings(admin, weeklyHours=40)

    assert await list_audit_details(admin, "facility_updated") == [
        {"changedFields": ["weeklyHours"]}
    ]


async def test_settings_change_invalidates_the_directory(admin, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await update_settings(admin, currency="EUR")

    assert "directory" in (await socket.wait_for_event("query:invalidate"))["topics"]
