from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.cover import (
    answer_offer,
    create_request,
    offer_cover,
    post_request,
    put_offer,
)
from tests.support.leave import insert_leave
from tests.support.shifts import MONDAY

WEDNESDAY = MONDAY + timedelta(days=2)


async def list_colleagues(user, shift_id):
    options = await user.get_json("/cover-requests/options", shiftId=shift_id, staffId=user.id)
    return {e["staffId"]: (e["canTake"], e["canSwap"]) for e in options["colleagues"]}


async def test_asking_everyone_notifies_only_those_who_could_help(
    hospital, nurse, colleague, second_colleague, shift_id, list_cover_kinds
):
    await insert_leave(hospital, second_colleague, WEDNESDAY, WEDNESDAY)

    await create_request(nurse, shift_id)

    assert await list_cover_kinds(colleague) == ["requested"]
    assert await list_cover_kinds(second_colleague) == []


@pytest.mark.usefixtures("request_path")
async def test_an_unread_request_is_mailed(hospital, colleague, week, admin, nurse):
    shift_id = await week.create_shift("Fri 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)

    await create_request(nurse, shift_id)

    assert await hospital.execute_owner_sql(
        "SELECT DISTINCT mail_priority IS NOT NULL FROM notifications WHERE staff_id = :id",
        id=colleague.id,
    ) == [(True,)]


async def test_a_request_to_one_colleague_is_hidden_from_the_others(
    nurse, colleague, second_colleague, shift_id, list_cover_kinds
):
    path = await create_request(nurse, shift_id, inviteeId=colleague.id)

    assert await list_cover_kinds(colleague) == ["invited"]
    assert (await second_colleague.get(path)).status_code == 403


async def test_a_colleague_who_cannot_help_cannot_be_asked(hospital, nurse, colleague, shift_id):
    await insert_leave(hospital, colleague, WEDNESDAY, WEDNESDAY)

    response = await post_request(nurse, shift_id, inviteeId=colleague.id)

    assert response.json()["code"] == "cover_not_eligible"


async def test_the_manager_is_told_when_nobody_can_take_the_shift(
    hospital, manager, nurse, shift_id, list_cover_kinds
):
    await insert_leave(hospital, manager, WEDNESDAY, WEDNESDAY)

    await create_request(nurse, shift_id)

    assert await list_colleagues(nurse, shift_id) == {}
    assert await list_cover_kinds(manager) == ["no_candidates"]


async def test_a_person_is_told_of_a_request_on_their_behalf(
    manager, nurse, shift_id, list_cover_kinds
):
    await create_request(manager, shift_id, nurse)

    assert await list_cover_kinds(nurse) == ["requested_for_you"]


async def test_repeating_a_request_returns_the_first(nurse, colleague, shift_id, list_cover_kinds):
    request_id = str(uuid4())

    paths = {await create_request(nurse, shift_id, id=request_id) for _ in range(2)}

    assert (len(paths), await list_cover_kinds(colleague)) == (1, ["requested"])


async def test_a_second_request_for_one_assignment_names_the_first(nurse, shift_id, request_path):
    error = (await post_request(nurse, shift_id)).json()

    assert request_path.endswith(error["params"]["requestId"])


async def test_a_colleague_whose_shift_overlaps_can_only_swap_that_shift(
    week, admin, nurse, colleague, shift_id
):
    overlapping_id = await week.create_shift("Wed 12:00-20:00", leader=colleague)
    await week.create_shift("Sat 08:00-16:00", leader=colleague)
    await week.publish_shifts(admin)

    request = await colleague.get_json(await create_request(nurse, shift_id))

    assert (request["canTake"], request["ownConflict"]) == (False, "overlap")
    assert [shift["id"] for shift in request["returnShifts"]] == [overlapping_id]


async def test_a_shift_that_the_requester_cannot_work_is_not_listed_for_a_swap(
    week, admin, nurse, colleague, request_path, return_shift_id
):
    next_week = week.get_next_week()
    await next_week.create_shift("Thu 20:00-04:00", leader=nurse)
    await next_week.publish_shifts(admin)

    assert (await colleague.get_json(request_path))["returnShifts"] == []
    response = await put_offer(colleague, request_path, return_shift_id)
    assert response.json()["code"] == "cover_not_eligible"


async def test_excess_hours_exclude_nobody(week, admin, nurse, colleague):
    for day in ("Mon", "Wed", "Fri"):
        await week.create_shift(f"{day} 08:00-08:00", leader=colleague)
    shift_id = await week.create_shift("Sun 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)

    assert (await list_colleagues(nurse, shift_id))[colleague.id] == (True, True)


async def test_a_draft_excludes_nobody(week, nurse, colleague, shift_id):
    await week.create_shift("Wed 08:00-16:00", leader=colleague)

    assert (await list_colleagues(nurse, shift_id))[colleague.id] == (True, False)


async def test_a_restriction_excludes_a_colleague(hospital, colleague, request_path):
    await hospital.execute_owner_sql(
        "INSERT INTO work_restrictions VALUES"
        " (gen_random_uuid(), :facility_id, :staff_id, 'not_rostered', :day, NULL)",
        facility_id=hospital.id,
        staff_id=colleague.id,
        day=MONDAY,
    )

    assert (await colleague.get_json(request_path))["ownConflict"] == "unavailable"


async def test_a_swap_reaches_the_manager_only_once_the_requester_agrees(
    manager, nurse, colleague, request_path, return_shift_id
):
    await offer_cover(request_path, colleague, return_shift_id=return_shift_id)
    before = (await manager.get_json("/approvals"))["counts"]["coverRequests"]

    await answer_offer(nurse, request_path, "agree", colleague, return_shift_id)

    assert (before, (await manager.get_json("/approvals"))["counts"]["coverRequests"]) == (0, 1)


async def test_agreeing_to_an_offer_that_was_replaced_is_rejected(
    nurse, colleague, request_path, return_shift_id
):
    await offer_cover(request_path, colleague, return_shift_id=return_shift_id)
    await offer_cover(request_path, colleague)

    response = await answer_offer(nurse, request_path, "agree", colleague, return_shift_id)

    assert response.json()["code"] == "cover_offer_missing"


async def test_other_colleagues_do_not_see_an_offer(second_colleague, swap_path):
    assert (await second_colleague.get_json(swap_path))["offers"] == []


async def test_an_offer_needs_an_approver_who_is_not_a_party(
    hospital, admin, manager, request_path
):
    await hospital.execute_owner_sql(
        "UPDATE staff SET department_id = :department_id WHERE id = :id",
        department_id=hospital.department_id,
        id=admin.id,
    )
    await hospital.deactivate_user(manager)

    assert (await put_offer(admin, request_path)).json()["code"] == "cover_no_approver"


async def test_candidates_rank_by_rest_then_by_the_months_hours(
    week, admin, manager, colleague, second_colleague, request_path
):
    await week.create_shift("Tue 08:00-16:00", leader=manager)
    await week.create_shift("Sat 08:00-16:00", leader=colleague)
    await week.publish_shifts(admin)

    candidates = await manager.get_json(f"{request_path}/candidates")

    assert [e["staffId"] for e in candidates] == [second_colleague.id, colleague.id, manager.id]
