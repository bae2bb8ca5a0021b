import asyncio

import pytest

from tests.support.leave import (
    create_approved_leave,
    create_pending_leave,
    decide_leave,
    get_remaining_days_by_year,
)


async def record_sick_leave(manager, user, start_date="2027-01-11", end_date="2027-01-13"):
    values = {"staffId": user.id, "startDate": start_date, "endDate": end_date}
    return await manager.post("/leave/sick-leave", json=values)


async def test_approval_reduces_the_balance(manager, nurse, pending_leave_id):
    await decide_leave(manager, pending_leave_id, "approve")

    assert (await get_remaining_days_by_year(nurse))[2027] == 9


async def test_requester_reads_the_rejection_and_its_note(manager, nurse, pending_leave_id):
    await decide_leave(manager, pending_leave_id, "reject", note="Audit week")

    request = (await nurse.get_json(f"/leave/requests/{pending_leave_id}"))["request"]
    assert request["status"] == "rejected"
    assert (request["decidedBy"], request["decisionNote"]) == (manager.id, "Audit week")


@pytest.mark.usefixtures("balance_of_four_days")
@pytest.mark.parametrize("request_count", [2, 6])
async def test_only_one_simultaneous_approval_fits_the_balance(manager, nurse, request_count):
    request_ids = await asyncio.gather(
        *(
            create_pending_leave(nurse, f"2027-{month:02}-21", f"2027-{month:02}-23")
            for month in range(1, request_count + 1)
        )
    )

    responses = await asyncio.gather(
        *(decide_leave(manager, request_id, "approve") for request_id in request_ids)
    )

    assert [response.status_code for response in responses].count(200) == 1
    assert (await get_remaining_days_by_year(nurse))[2027] == 1


async def test_one_of_two_simultaneous_decisions_succeeds(admin, manager, pending_leave_id):
    responses = await asyncio.gather(
        decide_leave(manager, pending_leave_id, "approve"),
        decide_leave(admin, pending_leave_id, "reject"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_rejection_works_at_balance_zero(manager, nurse, pending_leave_id):
    await create_approved_leave(manager, nurse, "2027-07-01", "2027-07-14")

    response = await decide_leave(manager, pending_leave_id, "reject")

    assert response.json()["status"] == "rejected"


async def test_cancellation_restores_the_balance(manager, nurse, approved_leave_id):
    await decide_leave(manager, approved_leave_id, "cancel")

    assert (await get_remaining_days_by_year(nurse))[2027] == 14


async def test_pending_request_cannot_be_cancelled(manager, pending_leave_id):
    assert (await decide_leave(manager, pending_leave_id, "cancel")).status_code == 409


async def test_withdrawn_request_cannot_be_approved(manager, nurse, pending_leave_id):
    await nurse.send_item("leave.withdraw", pending_leave_id)

    response = await decide_leave(manager, pending_leave_id, "approve")

    assert (response.status_code, response.json()["params"]) == (409, {"status": "withdrawn"})


async def test_second_approver_learns_the_status_not_the_balance(manager, admin, nurse):
    request_id = await create_approved_leave(manager, nurse, "2027-07-01", "2027-07-14")

    response = await decide_leave(admin, request_id, "approve")

    assert response.json()["code"] == "leave_status_conflict"


async def test_repeated_approval_gives_the_first_result(manager, approved_leave_id):
    assert (await decide_leave(manager, approved_leave_id, "approve")).json()["version"] == 2


async def test_nurse_cannot_approve_their_own_request(nurse, pending_leave_id):
    assert (await decide_leave(nurse, pending_leave_id, "approve")).status_code == 403


async def test_manager_of_another_department_cannot_approve(
    other_department_manager, pending_leave_id
):
    response = await decide_leave(other_department_manager, pending_leave_id, "approve")

    assert response.status_code == 403


async def test_admin_of_another_facility_finds_no_request(other_facility_admin, pending_leave_id):
    assert (await decide_leave(other_facility_admin, pending_leave_id, "reject")).status_code == 404


async def test_manager_cannot_approve_their_own_request(manager):
    request_id = await create_pending_leave(manager, "2027-02-08", "2027-02-12")

    response = await decide_leave(manager, request_id, "approve")

    assert (response.status_code, response.json()["code"]) == (403, "leave_self_decision")


async def test_one_of_two_admins_cannot_approve_their_own_request(hospital, admin):
    await hospital.create_user(roles=["admin"], department_id=None)
    request_id = await create_pending_leave(admin, "2027-02-08", "2027-02-12")

    assert (await decide_leave(admin, request_id, "approve")).status_code == 403


async def test_only_active_admin_approves_their_own_request(hospital, admin):
    await hospital.deactivate_user(await hospital.create_user(roles=["admin"], department_id=None))
    request_id = await create_pending_leave(admin, "2027-02-08", "2027-02-12")

    assert (await decide_leave(admin, request_id, "approve")).json()["status"] == "approved"


async def test_decisions_are_audited(admin, manager, nurse, approved_leave_id):
    await decide_leave(admin, approved_leave_id, "cancel")

    events = await admin.execute_sql(
        "SELECT action, actor_id::text, subject_staff_id::text"
        " FROM audit_events ORDER BY created_at"
    )
    assert events == [
        ("leave_approved", manager.id, nurse.id),
        ("leave_cancelled", admin.id, nurse.id),
    ]


async def test_recorded_sick_leave_is_approved(manager, nurse):
    await record_sick_leave(manager, nurse)

    [request] = (await nurse.get_json("/leave/offline-set"))["requests"]
    assert (request["type"], request["status"]) == ("sick", "approved")


async def test_recorded_sick_leave_cannot_overlap_unpaid_leave(manager, nurse):
    await create_pending_leave(nurse, "2027-02-08", "2027-02-12", type="unpaid")

    response = await record_sick_leave(manager, nurse, "2027-02-12", "2027-02-15")

    assert response.json()["code"] == "leave_overlap"


async def test_colleague_cannot_record_sick_leave(colleague, nurse):
    assert (await record_sick_leave(colleague, nurse)).status_code == 403


async def test_manager_cannot_record_their_own_sick_leave(manager):
    assert (await record_sick_leave(manager, manager)).json()["code"] == "leave_self_decision"
