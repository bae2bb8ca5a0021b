import asyncio

from tests.support.maintenance import (
    assign_ticket,
    get_accepted_ticket,
    get_rejection,
    set_ticket_status,
)


def get_assignment(result):
    ticket = get_accepted_ticket(result)
    return ticket["status"], ticket["technicianId"]


async def test_technician_claims_an_unassigned_ticket(technician, reported_ticket_id):
    result = await technician.send_item("ticket.claim", reported_ticket_id)

    assert get_assignment(result) == ("assigned", technician.id)


async def test_one_of_two_concurrent_claims_wins(technician, other_technician, reported_ticket_id):
    results = await asyncio.gather(
        technician.send_item("ticket.claim", reported_ticket_id),
        other_technician.send_item("ticket.claim", reported_ticket_id),
    )

    assert sorted(map(get_rejection, results)) == [(200, None), (409, "ticket_already_claimed")]


async def test_nurse_cannot_claim(nurse, reported_ticket_id):
    assert (await nurse.send_item("ticket.claim", reported_ticket_id))["status"] == 403


async def test_manager_assigns_a_technician(manager, technician, reported_ticket_id):
    result = await assign_ticket(manager, reported_ticket_id, technician.id)

    assert get_assignment(result) == ("assigned", technician.id)


async def test_assignee_must_have_the_technician_role(manager, nurse, reported_ticket_id):
    result = await assign_ticket(manager, reported_ticket_id, nurse.id)

    assert get_rejection(result) == (422, "staff_not_technician")


async def test_assignee_must_be_in_the_facility(other_hospital, manager, reported_ticket_id):
    technician = await other_hospital.create_user(roles=["technician"], department_id=None)

    result = await assign_ticket(manager, reported_ticket_id, technician.id)

    assert get_rejection(result) == (422, "staff_not_technician")


async def test_assignee_must_be_active(hospital, manager, technician, reported_ticket_id):
    await hospital.deactivate_user(technician)

    result = await assign_ticket(manager, reported_ticket_id, technician.id)

    assert get_rejection(result) == (422, "staff_not_technician")


async def test_reassignment_by_the_technician_keeps_the_status(
    technician, other_technician, ticket_id
):
    await set_ticket_status(technician, ticket_id, "on_hold")

    result = await assign_ticket(technician, ticket_id, other_technician.id)

    assert get_assignment(result) == ("on_hold", other_technician.id)


async def test_unassigning_returns_the_ticket_to_reported(technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "in_progress")

    result = await assign_ticket(technician, ticket_id, None)

    assert get_assignment(result) == ("reported", None)


async def test_other_technician_cannot_reassign(other_technician, ticket_id):
    result = await assign_ticket(other_technician, ticket_id, other_technician.id)

    assert result["status"] == 403


async def test_resolved_ticket_cannot_be_reassigned(manager, other_technician, ticket_id):
    await set_ticket_status(manager, ticket_id, "resolved")

    result = await assign_ticket(manager, ticket_id, other_technician.id)

    assert get_rejection(result) == (409, "invalid_transition")


async def test_older_assignment_is_superseded(manager, other_technician, ticket_id, get_past_time):
    result = await assign_ticket(
        manager, ticket_id, other_technician.id, updated_at=get_past_time(minutes=90)
    )

    assert result["supersededFields"] == ["technicianId"]


async def test_offline_work_survives_a_later_assignment_to_the_same_technician(
    manager, technician, reported_ticket_id, get_past_time
):
    await assign_ticket(manager, reported_ticket_id, technician.id)

    claim_result = await technician.send_item(
        "ticket.claim", reported_ticket_id, updated_at=get_past_time(minutes=30)
    )
    resolve_result = await set_ticket_status(
        technician, reported_ticket_id, "resolved", updated_at=get_past_time(minutes=10)
    )

    assert get_assignment(claim_result) == ("assigned", technician.id)
    assert get_assignment(resolve_result) == ("resolved", technician.id)
