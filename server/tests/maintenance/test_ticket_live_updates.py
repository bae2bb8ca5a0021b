from tests.support.maintenance import add_material, create_ticket


async def test_every_reader_receives_a_new_ticket_once(
    hospital, nurse, other_department_nurse, technician, admin, connect_socket
):
    readers = (nurse, other_department_nurse, technician, admin)
    sockets = [await connect_socket(user) for user in readers]

    await create_ticket(other_department_nurse, hospital.department_id)

    assert [len(await socket.list_events("ticket:update")) for socket in sockets] == [1, 1, 1, 1]


async def test_other_department_receives_no_update(
    hospital, nurse, other_department_manager, connect_socket
):
    socket = await connect_socket(other_department_manager)

    await create_ticket(nurse, hospital.department_id)

    assert await socket.list_events("ticket:update") == []


async def test_update_carries_the_new_total_and_version(
    manager, technician, ticket_id, connect_socket
):
    socket = await connect_socket(manager)

    await add_material(technician, ticket_id)

    ticket = (await socket.wait_for_event("ticket:update"))["ticket"]
    assert (ticket["totalCost"], ticket["version"]) == ("151.00", 3)


async def test_former_department_gets_an_invalidation_instead_of_the_ticket(
    hospital, colleague, technician, ticket_id, connect_socket
):
    socket = await connect_socket(colleague)
    payload = {"departmentId": hospital.other_department_id}

    await technician.send_item("ticket.update", ticket_id, payload)

    assert await socket.list_events("query:invalidate") == [{"topics": ["tickets"]}]
    assert await socket.list_events("ticket:update") == []
