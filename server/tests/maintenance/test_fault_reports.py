import asyncio
from uuid import uuid4

from tests.support.files import upload_image
from tests.support.maintenance import (
    build_ticket_payload,
    create_ticket,
    get_accepted_ticket,
    get_rejection,
)
from tests.support.users import build_item


async def send_report(user, department_id, **overrides):
    payload = build_ticket_payload(department_id, **overrides)
    return await user.send_item("ticket.create", uuid4(), payload)


async def test_report_creates_an_unassigned_ticket_without_cost(hospital, nurse):
    ticket = get_accepted_ticket(await send_report(nurse, hospital.department_id))

    expected_fields = {
        "number": 1,
        "status": "reported",
        "reporterId": nurse.id,
        "technicianId": None,
        "labourCost": "0.00",
        "totalCost": "0.00",
    }
    assert {field: ticket[field] for field in expected_fields} == expected_fields


async def test_reporter_reads_her_report_for_another_department(hospital, nurse):
    ticket_id = await create_ticket(nurse, hospital.other_department_id)

    assert (await nurse.get(f"/tickets/{ticket_id}")).status_code == 200


async def test_report_for_another_facility_is_rejected(other_hospital, nurse):
    result = await send_report(nurse, other_hospital.department_id)

    assert get_rejection(result) == (422, "unknown_reference")


async def test_blank_asset_is_rejected_at_the_field(hospital, nurse):
    result = await send_report(nurse, hospital.department_id, asset="  ")

    assert result["error"]["params"] == {"field": "asset"}


async def test_number_follows_tickets_that_the_reporter_cannot_read(
    hospital, nurse, other_department_nurse
):
    await create_ticket(nurse, hospital.department_id)

    result = await send_report(other_department_nurse, hospital.other_department_id)

    assert get_accepted_ticket(result)["number"] == 2


async def test_concurrent_reports_get_consecutive_numbers(hospital, nurse):
    results = await asyncio.gather(*(send_report(nurse, hospital.department_id) for _ in range(6)))

    assert {get_accepted_ticket(result)["number"] for result in results} == {1, 2, 3, 4, 5, 6}


async def test_replayed_report_arrives_once_with_its_photos_in_order(hospital, nurse):
    file_ids = [await upload_image(nurse) for _ in range(3)]
    payload = build_ticket_payload(hospital.department_id, photoFileIds=file_ids)
    item = build_item("ticket.create", uuid4(), payload)

    await asyncio.gather(nurse.send_items(item), nurse.send_items(item))

    tickets = (await nurse.get_json("/tickets"))["items"]
    assert [[photo["fileId"] for photo in ticket["photos"]] for ticket in tickets] == [file_ids]


async def test_report_with_a_missing_upload_creates_no_ticket(hospital, nurse):
    file_ids = [await upload_image(nurse), str(uuid4())]

    result = await send_report(nurse, hospital.department_id, photoFileIds=file_ids)

    assert (result["error"]["code"], result["record"]) == ("file_not_uploaded", None)


async def test_report_with_six_photos_is_rejected_at_the_field(hospital, nurse):
    file_ids = [str(uuid4()) for _ in range(6)]

    result = await send_report(nurse, hospital.department_id, photoFileIds=file_ids)

    assert result["error"]["params"] == {"field": "photoFileIds"}


async def test_technician_moves_her_ticket_to_another_department(hospital, technician, ticket_id):
    payload = {"departmentId": hospital.other_department_id}

    result = await technician.send_item("ticket.update", ticket_id, payload)

    assert get_accepted_ticket(result)["departmentId"] == hospital.other_department_id


async def test_manager_cannot_move_a_ticket_to_an_unmanaged_department(
    hospital, manager, ticket_id
):
    payload = {"departmentId": hospital.other_department_id}

    assert (await manager.send_item("ticket.update", ticket_id, payload))["status"] == 403


async def test_reporter_cannot_edit_the_ticket(nurse, ticket_id):
    assert (await nurse.send_item("ticket.update", ticket_id, {"urgency": "high"}))["status"] == 403


async def test_older_edit_loses_only_the_conflicting_field(
    manager, technician, ticket_id, get_past_time
):
    await manager.send_item("ticket.update", ticket_id, {"urgency": "critical"})

    result = await technician.send_item(
        "ticket.update",
        ticket_id,
        {"urgency": "low", "category": "electrical"},
        updated_at=get_past_time(minutes=5),
    )

    ticket = get_accepted_ticket(result)
    assert (ticket["urgency"], ticket["category"]) == ("critical", "electrical")
    assert result["supersededFields"] == ["urgency"]


async def test_edit_without_a_change_adds_no_history(manager, ticket_id):
    result = await manager.send_item("ticket.update", ticket_id, {"urgency": "normal"})

    assert result["record"]["events"] == []


async def test_null_for_a_required_field_is_rejected(manager, ticket_id):
    result = await manager.send_item("ticket.update", ticket_id, {"asset": None})

    assert get_rejection(result) == (422, "invalid_input")
