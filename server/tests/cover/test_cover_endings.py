"""However a request or an offer ends, its status is true and the people in it are told."""

from datetime import timedelta

import pytest

from koridor.cover.resolution import expire_requests
from tests.support.cover import (
    accept_offer,
    answer_offer,
    create_request,
    list_published_roles,
    offer_cover,
)
from tests.support.leave import create_approved_leave
from tests.support.shifts import MONDAY


async def get_state(user, path):
    request = await user.get_json(path)
    return request["status"], request["holderId"]


async def get_offer_status(user, path):
    return (await user.get_json(path))["offers"][0]["status"]


async def replace_leader(week, shift_id, old_user, new_user):
    await week.apply_item("shift.unassign", shiftId=shift_id, staffId=old_user.id)
    await week.assign_staff(shift_id, new_user, role="leader")


async def test_returning_the_week_does_not_undo_an_approved_cover(
    hospital, week, admin, manager, colleague, second_colleague, shift_id, offered_path
):
    await week.create_shift("Sat 08:00-16:00", leader=second_colleague)
    await week.post_submission()
    await accept_offer(manager, offered_path, colleague)

    (await week.post_decision(admin, "return", note="Too few")).raise_for_status()

    assert await list_published_roles(hospital, shift_id) == {colleague.id: "leader"}
    assert await get_state(colleague, offered_path) == ("filled", colleague.id)


async def test_putting_the_requester_back_supersedes_the_request(
    week, admin, manager, nurse, colleague, shift_id, offered_path, list_cover_kinds
):
    await accept_offer(manager, offered_path, colleague)
    await replace_leader(week, shift_id, colleague, nurse)

    await week.publish_shifts(admin)

    assert await get_state(colleague, offered_path) == ("superseded", nurse.id)
    assert [(await list_cover_kinds(u))[-1] for u in (nurse, colleague)] == ["superseded"] * 2


async def test_undoing_the_return_shift_supersedes_a_swap(
    week, admin, manager, nurse, colleague, return_shift_id, swap_path
):
    await accept_offer(manager, swap_path, colleague, return_shift_id)
    await replace_leader(week.get_next_week(), return_shift_id, nurse, colleague)

    await week.get_next_week().publish_shifts(admin)

    assert await get_state(nurse, swap_path) == ("superseded", colleague.id)


async def test_retiming_the_shift_closes_the_request_and_tells_the_volunteer(
    week, admin, nurse, colleague, shift_id, offered_path, list_cover_kinds
):
    period = week.build_period("Wed 09:00-17:00")
    await week.apply_item("shift.update", shiftId=shift_id, period=period)

    await week.publish_shifts(admin)

    assert await get_state(colleague, offered_path) == ("outdated", nurse.id)
    assert (await list_cover_kinds(colleague))[-1] == "outdated"


async def test_retiming_the_return_shift_ends_only_the_offer(
    week, admin, nurse, colleague, return_shift_id, swap_path, list_cover_kinds
):
    next_week = week.get_next_week()
    period = next_week.build_period("Fri 09:00-17:00")
    await next_week.apply_item("shift.update", shiftId=return_shift_id, period=period)

    await next_week.publish_shifts(admin)

    assert await get_state(nurse, swap_path) == ("open", nurse.id)
    assert (await list_cover_kinds(colleague))[-1] == "offer_outdated"


async def test_assigning_the_volunteer_by_hand_fills_the_request(
    week, admin, nurse, colleague, shift_id, offered_path
):
    await replace_leader(week, shift_id, nurse, colleague)

    await week.publish_shifts(admin)

    assert await get_state(nurse, offered_path) == ("filled", colleague.id)


async def test_a_swap_closes_the_colleagues_request_for_the_return_shift(
    manager, nurse, colleague, return_shift_id, swap_path
):
    other_path = await create_request(colleague, return_shift_id)

    await accept_offer(manager, swap_path, colleague, return_shift_id)

    assert (await nurse.get_json(other_path))["status"] == "outdated"


async def test_a_swap_ends_another_offer_of_the_same_return_shift(
    week, admin, manager, colleague, second_colleague, return_shift_id, swap_path
):
    other_id = await week.create_shift("Mon 08:00-16:00", leader=second_colleague)
    await week.publish_shifts(admin)
    other_path = await create_request(second_colleague, other_id)
    await offer_cover(other_path, colleague, return_shift_id=return_shift_id)

    await accept_offer(manager, swap_path, colleague, return_shift_id)

    assert await get_offer_status(colleague, other_path) == "outdated"


async def test_an_agreed_swap_can_be_withdrawn(
    manager, nurse, colleague, swap_path, list_cover_kinds
):
    (await colleague.delete(f"{swap_path}/offer")).raise_for_status()

    assert [(await list_cover_kinds(u))[-1] for u in (nurse, manager)] == ["offer_withdrawn"] * 2


async def test_a_request_with_an_agreed_swap_can_be_cancelled(
    nurse, colleague, swap_path, list_cover_kinds
):
    (await nurse.post(f"{swap_path}/cancel")).raise_for_status()

    assert await get_state(colleague, swap_path) == ("cancelled", nurse.id)
    assert (await list_cover_kinds(colleague))[-1] == "cancelled"


async def test_the_requester_can_take_back_an_agreement(
    nurse, colleague, return_shift_id, swap_path
):
    await answer_offer(nurse, swap_path, "reject", colleague, return_shift_id)

    assert await get_offer_status(colleague, swap_path) == "declined"


async def test_both_are_told_when_a_manager_rejects_a_swap(
    manager, nurse, colleague, return_shift_id, swap_path, list_cover_kinds
):
    await answer_offer(manager, swap_path, "reject", colleague, return_shift_id)

    assert [(await list_cover_kinds(u))[-1] for u in (nurse, colleague)] == ["offer_rejected"] * 2


async def test_a_colleague_can_offer_again_after_a_rejection(manager, colleague, offered_path):
    await answer_offer(manager, offered_path, "reject", colleague)

    await offer_cover(offered_path, colleague)

    assert await get_offer_status(colleague, offered_path) == "agreed"


async def test_the_requester_is_told_when_the_one_colleague_declines(
    nurse, colleague, shift_id, list_cover_kinds
):
    path = await create_request(nurse, shift_id, inviteeId=colleague.id)

    (await colleague.post(f"{path}/decline")).raise_for_status()

    assert await get_state(nurse, path) == ("declined", nurse.id)
    assert await list_cover_kinds(nurse) == ["declined"]


@pytest.mark.usefixtures("leave_clock")
async def test_leave_ends_the_volunteers_offer(
    manager, nurse, colleague, offered_path, list_cover_kinds
):
    wednesday = (MONDAY + timedelta(days=2)).isoformat()

    await create_approved_leave(manager, colleague, wednesday, wednesday)

    assert await get_offer_status(nurse, offered_path) == "outdated"
    assert (await list_cover_kinds(nurse))[-1] == "offer_outdated"


async def test_deactivating_the_volunteer_ends_the_offer(admin, nurse, colleague, offered_path):
    (await admin.post(f"/staff/{colleague.id}/deactivate")).raise_for_status()

    assert await get_offer_status(nurse, offered_path) == "outdated"


async def test_moving_the_volunteer_tells_the_requester(
    hospital, admin, nurse, colleague, offered_path, list_cover_kinds
):
    move = {"departmentId": hospital.other_department_id}

    (await admin.patch(f"/staff/{colleague.id}", json=move)).raise_for_status()

    assert await list_cover_kinds(nurse) == ["offered", "offer_outdated"]


async def test_the_volunteer_is_told_once_when_the_shift_ends_undecided(
    context, hospital, nurse, colleague, offered_path, list_cover_kinds
):
    await hospital.execute_owner_sql(
        "UPDATE cover_requests SET end_at = now() WHERE staff_id = :id", id=nurse.id
    )

    await expire_requests(context)
    await expire_requests(context)

    assert (await colleague.get_json(offered_path))["status"] == "expired"
    assert (await list_cover_kinds(colleague)).count("expired") == 1
