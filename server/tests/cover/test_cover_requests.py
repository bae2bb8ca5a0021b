from dataclasses import replace
from datetime import date

import pytest

from tests.support.cover import accept_offer, create_request, offer_cover, post_request
from tests.support.leave import insert_leave

WEDNESDAY = date(2080, 1, 3)


async def test_a_colleague_lists_the_request_with_the_shift_times(request_path, colleague):
    [request] = (await colleague.get_json("/cover-requests"))["items"]

    assert (request["startAt"], request["endAt"], request["location"], request["canOffer"]) == (
        "2080-01-03T05:00:00Z",
        "2080-01-03T13:00:00Z",
        "Ward A",
        True,
    )


async def test_a_sick_call_shows_colleagues_no_reason(
    hospital, manager, nurse, colleague, shift_id
):
    await insert_leave(hospital, nurse, WEDNESDAY, WEDNESDAY, type="sick")

    response = await colleague.get(await create_request(manager, shift_id, nurse))

    assert response.json()["staffId"] == nurse.id
    assert "sick" not in response.text
    assert "leave" not in response.text


async def test_staff_cannot_ask_for_someone_else_on_their_shift(week, admin, nurse, colleague):
    shift_id = await week.create_shift(leader=nurse)
    await week.assign_staff(shift_id, colleague)
    await week.publish_shifts(admin)

    assert (await post_request(colleague, shift_id, nurse)).status_code == 403


async def test_an_unpublished_shift_has_no_cover(week, manager, nurse):
    shift_id = await week.create_shift(leader=nurse)

    assert (await post_request(manager, shift_id, nurse)).status_code == 404


async def test_an_unassigned_person_has_no_cover(manager, colleague, shift_id):
    assert (await post_request(manager, shift_id, colleague)).status_code == 404


async def test_an_ended_shift_has_no_cover(week, admin, nurse):
    past_week = replace(week, week_start=date(2024, 1, 1))
    shift_id = await past_week.create_shift(leader=nurse)
    await past_week.publish_shifts(admin)

    assert (await post_request(nurse, shift_id)).json()["code"] == "cover_shift_ended"


async def test_a_second_request_names_the_first(request_path, nurse, shift_id):
    error = (await post_request(nurse, shift_id)).json()

    assert error["code"] == "cover_already_requested"
    assert request_path.endswith(error["params"]["requestId"])


async def test_a_person_from_another_department_asks_for_their_shift(
    week, admin, other_department_nurse
):
    shift_id = await week.create_shift(leader=other_department_nurse)
    await week.publish_shifts(admin)

    await create_request(other_department_nurse, shift_id)

    assert len((await other_department_nurse.get_json("/cover-requests"))["items"]) == 1


async def test_only_managers_and_eligible_colleagues_are_notified(
    hospital, manager, nurse, colleague, second_colleague, shift_id, list_cover_pushes
):
    await insert_leave(hospital, manager, WEDNESDAY, WEDNESDAY)
    await insert_leave(hospital, second_colleague, WEDNESDAY, WEDNESDAY)

    await create_request(nurse, shift_id)

    assert await list_cover_pushes(colleague) == ["cover_requested"]
    assert await list_cover_pushes(manager) == ["cover_requested"]
    assert await list_cover_pushes(second_colleague) == []


async def test_admins_are_notified_when_the_department_has_no_active_manager(
    hospital, admin, manager, nurse, colleague, shift_id, list_cover_pushes
):
    await hospital.deactivate_user(manager)

    await offer_cover(await create_request(nurse, shift_id), colleague)

    assert await list_cover_pushes(admin) == ["cover_offered", "cover_requested"]


async def test_a_requester_from_another_department_refetches_after_publishing(
    week, admin, colleague, other_department_nurse, connect_socket
):
    shift_id = await week.create_shift(leader=other_department_nurse)
    await week.publish_shifts(admin)
    request_path = await create_request(other_department_nurse, shift_id)
    await offer_cover(request_path, colleague)
    await accept_offer(week.manager, request_path, colleague)
    socket = await connect_socket(other_department_nurse)

    await week.post_decision(admin, "approve")

    assert {"topics": ["cover"]} in await socket.list_events("query:invalidate")


async def test_the_department_refetches_after_a_request(nurse, colleague, shift_id, connect_socket):
    socket = await connect_socket(colleague)

    await create_request(nurse, shift_id)

    assert {"topics": ["cover"]} in await socket.list_events("query:invalidate")


@pytest.mark.parametrize(
    ("held_times", "expected_conflict"),
    [
        (["Wed 12:00-20:00"], "overlap"),
        (["Tue 16:00-00:00"], "rest"),
        (["Mon 08:00-08:00", "Fri 08:00-08:00", "Sun 08:00-08:00"], "weekly_hours"),
    ],
)
async def test_an_offer_that_breaks_a_rule_is_refused(
    request_path, week, admin, colleague, held_times, expected_conflict
):
    for times in held_times:
        await week.create_shift(times, leader=colleague)
    await week.publish_shifts(admin)

    error = (await colleague.put(f"{request_path}/offer")).json()

    assert (error["code"], error["params"]["conflict"]) == ("cover_not_eligible", expected_conflict)


async def test_a_colleague_on_leave_sees_why_they_cannot_offer(hospital, request_path, colleague):
    await insert_leave(hospital, colleague, WEDNESDAY, WEDNESDAY)

    request = await colleague.get_json(request_path)

    assert (request["canOffer"], request["ownConflict"]) == (False, "leave")


async def test_the_requester_cannot_offer(request_path, nurse):
    assert (await nurse.put(f"{request_path}/offer")).json()["code"] == "cover_not_eligible"


async def test_a_repeated_offer_notifies_once(offered_path, nurse, colleague, list_cover_pushes):
    await offer_cover(offered_path, colleague)

    assert await list_cover_pushes(nurse) == ["cover_offered"]


async def test_an_offer_can_be_withdrawn(offered_path, colleague):
    response = await colleague.delete(f"{offered_path}/offer")

    assert response.json()["offerStaffIds"] == []


async def test_a_transfer_withdraws_the_persons_offer(hospital, offered_path, admin, colleague):
    await admin.patch(f"/staff/{colleague.id}", json={"departmentId": hospital.other_department_id})

    assert (await admin.get_json(offered_path))["offerStaffIds"] == []


async def test_a_deactivated_persons_offer_is_hidden(hospital, offered_path, manager, colleague):
    await hospital.deactivate_user(colleague)

    assert (await manager.get_json(offered_path))["offerStaffIds"] == []


async def test_cancelling_notifies_those_who_offered(
    offered_path, nurse, colleague, list_cover_pushes
):
    await nurse.post(f"{offered_path}/cancel")

    assert "cover_cancelled" in await list_cover_pushes(colleague)


async def test_a_cancelled_request_takes_no_offers(request_path, nurse, colleague):
    await nurse.post(f"{request_path}/cancel")

    assert (await colleague.put(f"{request_path}/offer")).json()["code"] == "cover_request_closed"


async def test_a_colleague_cannot_cancel(request_path, colleague):
    assert (await colleague.post(f"{request_path}/cancel")).status_code == 403


async def test_publishing_without_the_assignment_cancels_its_request(
    request_path, week, admin, nurse, colleague, shift_id
):
    await week.apply_item("shift.unassign", shiftId=shift_id, staffId=nurse.id)
    await week.assign_staff(shift_id, colleague, "leader")

    await week.publish_shifts(admin)

    assert (await nurse.get_json(request_path))["status"] == "cancelled"
