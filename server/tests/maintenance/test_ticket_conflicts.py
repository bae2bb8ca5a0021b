import pytest

from tests.support.maintenance import assign_ticket, get_rejection, set_ticket_status
from tests.support.notifications import list_inbox
from tests.support.users import build_item


async def edit_description(user, ticket_id, description, *, seen_version, updated_at=None):
    item = build_item(
        "ticket.update", ticket_id, {"description": description}, updated_at=updated_at
    )
    (result,) = await user.send_items(item | {"seenVersion": seen_version})
    return result


def get_change(result):
    (change,) = result["record"]["events"][0]["payload"]["changes"]
    return change["previousValue"], change["newValue"], change["isSuperseded"]


async def test_history_keeps_the_old_and_the_new_value(admin, manager, ticket_id):
    await edit_description(admin, ticket_id, "Alarm", seen_version=2)

    result = await edit_description(manager, ticket_id, "Battery", seen_version=2)

    assert get_change(result) == ("Alarm", "Battery", False)


async def test_history_keeps_a_value_that_arrived_too_late(
    admin, manager, ticket_id, get_past_time
):
    await edit_description(admin, ticket_id, "Alarm", seen_version=2)

    result = await edit_description(
        manager, ticket_id, "Battery", seen_version=2, updated_at=get_past_time(minutes=5)
    )

    assert get_change(result) == ("Alarm", "Battery", True)


@pytest.mark.parametrize(
    ("seen_version", "expected_kinds"), [(2, ["ticket_edit_replaced"]), (3, [])]
)
async def test_earlier_author_is_told_if_their_edit_was_not_seen(
    manager, admin, ticket_id, seen_version, expected_kinds
):
    await edit_description(manager, ticket_id, "Alarm", seen_version=2)

    await edit_description(admin, ticket_id, "Battery", seen_version=seen_version)

    assert [entry["kind"] for entry in await list_inbox(manager)] == expected_kinds


@pytest.mark.parametrize(
    ("seen_status", "expected_result"),
    [("assigned", (409, "ticket_on_hold")), ("on_hold", (200, None))],
)
async def test_start_lifts_only_a_hold_that_was_seen(
    manager, technician, ticket_id, seen_status, expected_result
):
    await set_ticket_status(manager, ticket_id, "on_hold")

    payload = {"status": "in_progress", "seenStatus": seen_status}
    result = await technician.send_item("ticket.set_status", ticket_id, payload)

    assert get_rejection(result) == expected_result


async def test_former_technician_learns_why_an_edit_is_rejected(
    manager, technician, other_technician, ticket_id
):
    await assign_ticket(manager, ticket_id, other_technician.id)

    result = await set_ticket_status(technician, ticket_id, "in_progress")

    assert get_rejection(result) == (403, "ticket_reassigned")
