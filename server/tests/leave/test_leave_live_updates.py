import pytest

from tests.support.leave import create_pending_leave, decide_leave


async def test_request_notifies_the_manager_and_not_the_admin(admin, manager, nurse, list_pushes):
    await create_pending_leave(nurse, "2027-02-08", "2027-02-12")

    assert [push.kind for push in await list_pushes(manager)] == ["leave_requested"]
    assert await list_pushes(admin) == []


async def test_request_of_the_only_manager_notifies_the_admin(admin, manager, list_pushes):
    await create_pending_leave(manager, "2027-02-08", "2027-02-12")

    assert [push.kind for push in await list_pushes(admin)] == ["leave_requested"]


async def test_request_without_a_department_notifies_the_admin(admin, technician, list_pushes):
    await create_pending_leave(technician, "2027-02-08", "2027-02-12")

    assert [push.kind for push in await list_pushes(admin)] == ["leave_requested"]


@pytest.mark.parametrize(
    ("action", "expected_kind"), [("approve", "leave_approved"), ("reject", "leave_rejected")]
)
async def test_decision_notifies_the_requester(
    manager, nurse, pending_leave_id, list_pushes, action, expected_kind
):
    await decide_leave(manager, pending_leave_id, action)

    assert [push.kind for push in await list_pushes(nurse)] == [expected_kind]


async def test_requester_receives_the_decided_version(
    manager, nurse, pending_leave_id, connect_socket
):
    socket = await connect_socket(nurse)

    await decide_leave(manager, pending_leave_id, "approve")

    request = (await socket.wait_for_event("leave:update"))["request"]
    assert (request["status"], request["version"]) == ("approved", 2)


async def test_approval_invalidates_the_lists_of_the_manager(
    admin, manager, pending_leave_id, connect_socket
):
    socket = await connect_socket(manager)

    await decide_leave(admin, pending_leave_id, "approve")

    invalidations = await socket.list_events("query:invalidate")
    assert {"topics": ["leave", "approvals", "home", "shifts"]} in invalidations


async def test_colleague_receives_no_request(nurse, colleague, connect_socket):
    socket = await connect_socket(colleague)

    await create_pending_leave(nurse, "2027-02-08", "2027-02-12")

    assert await socket.list_events("leave:update") == []
