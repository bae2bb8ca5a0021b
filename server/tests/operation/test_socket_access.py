"""The check that ends a socket when the command to disconnect it was lost."""

import pytest

LOST_CHANGES = {
    "deactivation": "UPDATE staff SET is_active = false WHERE id = :id",
    "sign-out": "UPDATE auth_sessions SET is_revoked = true WHERE staff_id = :id",
    "loss of a department": "DELETE FROM department_managers WHERE staff_id = :id",
}


@pytest.mark.parametrize("statement", LOST_CHANGES.values(), ids=LOST_CHANGES)
async def test_socket_with_outdated_access_is_disconnected(
    app, context, hospital, manager, connect_socket, statement
):
    socket = await connect_socket(manager)
    await hospital.execute_owner_sql(statement, id=manager.id)

    await app.state.sockets.disconnect_outdated_sockets(context)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_sockets_with_unchanged_access_stay_connected(
    app, context, admin, manager, nurse, technician, connect_socket
):
    sockets = [await connect_socket(user) for user in (admin, manager, nurse, nurse, technician)]

    await app.state.sockets.disconnect_outdated_sockets(context)

    assert [await socket.list_events("disconnect") for socket in sockets] == [[]] * 5
