from datetime import datetime

import pytest

from tests.support.files import upload_image
from tests.support.maintenance import (
    build_material_payload,
    close_ticket,
    get_accepted_ticket,
    get_rejection,
    set_ticket_status,
)
from tests.support.staff import set_roles
from tests.support.users import build_item


@pytest.mark.parametrize(
    "statuses",
    [
        ["in_progress", "on_hold", "in_progress", "resolved", "closed"],
        ["on_hold", "resolved"],
        ["resolved", "in_progress", "resolved"],
    ],
    ids="-".join,
)
async def test_technician_follows_permitted_transitions(technician, ticket_id, statuses):
    results = [await set_ticket_status(technician, ticket_id, status) for status in statuses]

    assert [get_accepted_ticket(result)["status"] for result in results] == statuses


@pytest.mark.parametrize("status", ["assigned", "in_progress", "on_hold"])
async def test_unresolved_ticket_cannot_be_closed(technician, ticket_id, status):
    get_accepted_ticket(await set_ticket_status(technician, ticket_id, status))

    result = await set_ticket_status(technician, ticket_id, "closed")

    assert get_rejection(result) == (409, "invalid_transition")


@pytest.mark.parametrize("status", ["assigned", "in_progress", "on_hold", "closed"])
async def test_unassigned_ticket_can_only_be_resolved(manager, reported_ticket_id, status):
    result = await set_ticket_status(manager, reported_ticket_id, status)

    assert get_rejection(result) == (409, "invalid_transition")


@pytest.mark.parametrize("note", ["", "  "])
async def test_resolving_requires_a_note(technician, ticket_id, note):
    result = await set_ticket_status(technician, ticket_id, "resolved", note=note)

    assert get_rejection(result) == (422, "resolution_required")


async def test_ticket_resolved_offline_keeps_its_resolution_time(
    technician, ticket_id, get_past_time
):
    resolved_at = get_past_time(minutes=20)

    result = await set_ticket_status(technician, ticket_id, "resolved", updated_at=resolved_at)

    assert datetime.fromisoformat(get_accepted_ticket(result)["resolvedAt"]) == resolved_at


async def test_closing_keeps_the_resolution(technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "resolved", note="Fuse replaced")

    result = await set_ticket_status(technician, ticket_id, "closed", note="")

    assert get_accepted_ticket(result)["resolution"] == "Fuse replaced"


async def test_reopening_clears_the_resolution(technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "resolved")

    ticket = get_accepted_ticket(await set_ticket_status(technician, ticket_id, "in_progress"))

    assert (ticket["resolution"], ticket["resolvedAt"]) == (None, None)


async def test_ticket_without_a_technician_reopens_as_reported(manager, reported_ticket_id):
    await set_ticket_status(manager, reported_ticket_id, "resolved", note="Duplicate")

    result = await set_ticket_status(manager, reported_ticket_id, "reported")

    assert get_accepted_ticket(result)["status"] == "reported"


@pytest.mark.parametrize("requested_status", ["in_progress", "reported"])
async def test_reopening_keeps_an_active_technician(admin, technician, ticket_id, requested_status):
    await set_ticket_status(technician, ticket_id, "resolved")

    ticket = get_accepted_ticket(await set_ticket_status(admin, ticket_id, requested_status))

    assert (ticket["status"], ticket["technicianId"]) == ("in_progress", technician.id)


async def test_reopening_removes_a_deactivated_technician(hospital, admin, technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "resolved")
    await hospital.deactivate_user(technician)

    ticket = get_accepted_ticket(await set_ticket_status(admin, ticket_id, "in_progress"))

    assert (ticket["status"], ticket["technicianId"]) == ("reported", None)


async def test_reopening_removes_a_technician_who_lost_the_role(admin, technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "resolved")
    await set_roles(admin, technician.id, "staff")

    ticket = get_accepted_ticket(await set_ticket_status(admin, ticket_id, "in_progress"))

    assert (ticket["status"], ticket["technicianId"]) == ("reported", None)


async def test_closed_ticket_cannot_be_reopened(admin, ticket_id):
    await close_ticket(admin, ticket_id)

    result = await set_ticket_status(admin, ticket_id, "in_progress")

    assert get_rejection(result) == (409, "ticket_closed")


async def test_older_status_change_is_superseded(manager, technician, ticket_id, get_past_time):
    await set_ticket_status(manager, ticket_id, "on_hold")

    result = await set_ticket_status(
        technician, ticket_id, "in_progress", updated_at=get_past_time(minutes=5)
    )

    assert result["supersededFields"] == ["status"]
    assert get_accepted_ticket(result)["status"] == "on_hold"


async def test_superseded_resolution_note_remains_in_the_history(
    manager, technician, ticket_id, get_past_time
):
    await set_ticket_status(manager, ticket_id, "resolved", note="Works again")

    result = await set_ticket_status(
        technician, ticket_id, "resolved", note="Fuse replaced", updated_at=get_past_time(minutes=5)
    )

    assert get_accepted_ticket(result)["resolution"] == "Works again"
    assert result["record"]["events"][0]["payload"]["text"] == "Fuse replaced"


async def test_reporter_cannot_change_the_status(nurse, ticket_id):
    assert (await set_ticket_status(nurse, ticket_id, "resolved"))["status"] == 403


async def test_other_technician_cannot_change_the_status(other_technician, ticket_id):
    assert (await set_ticket_status(other_technician, ticket_id, "in_progress"))["status"] == 403


async def test_one_offline_batch_records_the_whole_work_in_the_history(
    technician, reported_ticket_id
):
    edits = [
        ("ticket.claim", None),
        ("ticket.set_status", {"status": "in_progress"}),
        ("ticket.add_material", build_material_payload()),
        ("ticket.set_labour_cost", {"labourCost": "500"}),
        ("ticket.add_photo", {"fileId": await upload_image(technician)}),
        ("ticket.set_status", {"status": "resolved", "note": "Sensor replaced"}),
        ("ticket.set_status", {"status": "closed"}),
    ]

    await technician.send_items(
        *(build_item(kind, reported_ticket_id, payload) for kind, payload in edits)
    )

    events = (await technician.get_json("/tickets/events", ticketIds=[reported_ticket_id]))["items"]
    assert [event["kind"] for event in events] == [
        "create",
        "assign",
        "status",
        "material_add",
        "labour_cost",
        "photo_add",
        "status",
        "status",
    ]


async def test_replayed_item_returns_its_single_history_event(technician, ticket_id):
    item = build_item("ticket.set_status", ticket_id, {"status": "on_hold"})

    results = await technician.send_items(item, item)

    assert [event["outboxItemId"] for event in results[1]["record"]["events"]] == [item["id"]]
