from tests.support.maintenance import get_accepted_ticket, set_ticket_status
from tests.support.staff import set_roles


async def get_assignment(user, ticket_id):
    statement = "SELECT status, technician_id::text FROM tickets WHERE id = :id"
    [assignment] = await user.execute_sql(statement, id=ticket_id)
    return assignment


async def test_open_ticket_is_unassigned(admin, technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "in_progress")

    await set_roles(admin, technician.id, "staff")

    assert await get_assignment(admin, ticket_id) == ("reported", None)


async def test_another_technician_claims_the_ticket(admin, technician, other_technician, ticket_id):
    await set_roles(admin, technician.id, "staff")

    result = await other_technician.send_item("ticket.claim", ticket_id)

    assert get_accepted_ticket(result)["technicianId"] == other_technician.id


async def test_resolved_ticket_keeps_its_technician(admin, technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "resolved")

    await set_roles(admin, technician.id, "staff")

    assert await get_assignment(admin, ticket_id) == ("resolved", technician.id)


async def test_role_change_that_keeps_the_role_keeps_the_ticket(admin, technician, ticket_id):
    await set_roles(admin, technician.id, "technician", "staff")

    assert await get_assignment(admin, ticket_id) == ("assigned", technician.id)


async def test_admin_removes_their_own_admin_and_technician_roles(admin, technician, ticket_id):
    await set_roles(admin, technician.id, "technician", "admin")

    await set_roles(technician, technician.id, "staff")

    assert await get_assignment(admin, ticket_id) == ("reported", None)
