from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from koridor.core.local_time import get_local_date
from tests.support.assets import create_asset, get_asset_status, post_plan
from tests.support.files import upload_file
from tests.support.maintenance import get_accepted_ticket, get_rejection, set_ticket_status
from tests.support.notifications import list_inbox


def format_day(day_offset):
    return (get_local_date(ZoneInfo("Europe/Istanbul")) + timedelta(days=day_offset)).isoformat()


@pytest.fixture
def create_calibration_plan(context, hospital, admin):
    async def create_plan(asset_id, day_offset):
        values = {"assetId": asset_id, "isCalibration": True, "nextDue": format_day(day_offset)}
        (await post_plan(admin, hospital.department_id, **values)).raise_for_status()
        await context.background_tasks.wait_until_idle()

    return create_plan


@pytest.fixture
async def ticket_id(technician, asset_id, create_calibration_plan):
    await create_calibration_plan(asset_id, 0)
    (ticket,) = (await technician.get_json("/tickets"))["items"]
    return get_accepted_ticket(await technician.send_item("ticket.claim", ticket["id"]))["id"]


async def record_result(user, ticket_id, result, **overrides):
    calibration = {
        "result": result,
        "reportNumber": "0042",
        "calibrationDate": format_day(0),
        "validUntil": format_day(365),
    }
    payload = {"status": "resolved", "note": "Measured", "calibration": calibration | overrides}
    return await user.send_item("ticket.set_status", ticket_id, payload)


async def list_due_dates(user):
    return [row["dueDate"] for row in (await user.get_json("/calibrations/due"))["items"]]


async def test_calibration_plan_needs_an_asset(hospital, manager):
    response = await post_plan(manager, hospital.department_id, isCalibration=True)

    assert response.json()["code"] == "asset_required"


async def test_ticket_cannot_be_resolved_without_a_result(technician, ticket_id):
    result = await set_ticket_status(technician, ticket_id, "resolved")

    assert get_rejection(result) == (422, "calibration_required")


async def test_ticket_of_a_retired_asset_needs_no_result(technician, asset_id, ticket_id):
    await technician.patch(f"/assets/{asset_id}", json={"status": "retired"})

    assert (await set_ticket_status(technician, ticket_id, "resolved"))["status"] == 200


async def test_result_is_on_the_assets_page(nurse, technician, asset_id, ticket_id):
    file_id = await upload_file(technician)

    await record_result(technician, ticket_id, "passed", certificateFileId=file_id)

    (record,) = (await nurse.get_json(f"/assets/{asset_id}/maintenance"))["calibrations"]
    assert (record["result"], record["reportNumber"]) == ("passed", "0042")
    assert (record["validUntil"], record["certificate"]["id"]) == (format_day(365), file_id)


async def test_certificate_moves_with_its_asset(
    hospital, technician, other_department_nurse, asset_id, ticket_id
):
    file_id = await upload_file(technician)
    await record_result(technician, ticket_id, "passed", certificateFileId=file_id)
    assert (await other_department_nurse.get(f"/files/{file_id}")).status_code == 403

    body = {"departmentId": hospital.other_department_id}
    await technician.patch(f"/assets/{asset_id}", json=body)

    assert (await other_department_nurse.get(f"/files/{file_id}")).status_code == 200


@pytest.mark.parametrize(
    ("result", "expected_status"),
    [("passed", "in_use"), ("restricted", "in_use"), ("failed", "out_of_use")],
)
async def test_only_failing_takes_the_asset_out_of_use(
    technician, asset_id, ticket_id, result, expected_status
):
    get_accepted_ticket(await record_result(technician, ticket_id, result))

    assert await get_asset_status(technician, asset_id) == expected_status


async def test_managers_are_told_of_a_failure(manager, maintenance_manager, technician, ticket_id):
    await record_result(technician, ticket_id, "failed")

    for user in (manager, maintenance_manager):
        assert [entry["kind"] for entry in await list_inbox(user)] == ["asset_calibration_failed"]


@pytest.mark.parametrize(
    ("field", "day_offset"), [("calibrationDate", 1), ("validUntil", 0), ("validUntil", None)]
)
async def test_impossible_date_is_rejected_at_its_field(technician, ticket_id, field, day_offset):
    value = None if day_offset is None else format_day(day_offset)

    result = await record_result(technician, ticket_id, "passed", **{field: value})

    assert result["error"]["params"] == {"field": field}


async def test_short_validity_brings_the_plan_forward(technician, asset_id, ticket_id):
    await record_result(technician, ticket_id, "restricted", validUntil=format_day(90))

    (plan,) = (await technician.get_json(f"/assets/{asset_id}/maintenance"))["plans"]
    assert plan["nextDue"] == format_day(90)


async def test_second_result_is_added_to_the_first(technician, asset_id, ticket_id):
    await record_result(technician, ticket_id, "failed")
    await set_ticket_status(technician, ticket_id, "in_progress")

    await record_result(technician, ticket_id, "passed")

    records = (await technician.get_json(f"/assets/{asset_id}/maintenance"))["calibrations"]
    assert [record["result"] for record in records] == ["passed", "failed"]


async def test_due_list_has_the_overdue_and_the_next_30_days(
    hospital, manager, nurse, create_calibration_plan
):
    for day_offset in (31, 30, -3):
        await create_calibration_plan(
            await create_asset(manager, hospital.department_id), day_offset
        )

    assert await list_due_dates(nurse) == [format_day(-3), format_day(30)]


@pytest.mark.parametrize(("result", "expected_count"), [("passed", 0), ("failed", 1)])
async def test_only_a_failed_asset_stays_due(technician, ticket_id, result, expected_count):
    await record_result(technician, ticket_id, result)

    assert len(await list_due_dates(technician)) == expected_count


@pytest.mark.usefixtures("ticket_id")
async def test_another_department_sees_nothing_due(other_department_nurse):
    assert await list_due_dates(other_department_nurse) == []
