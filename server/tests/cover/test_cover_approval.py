from datetime import timedelta

import pytest

from tests.support.cover import (
    accept_offer,
    accept_with_warnings,
    agree_on_swap,
    create_request,
    list_published_roles,
    list_working_roles,
    offer_cover,
)
from tests.support.leave import insert_leave
from tests.support.shifts import MONDAY, Week


async def test_approval_moves_the_shift_and_its_leader_role_in_both_copies(
    hospital, week, manager, colleague, shift_id, offered_path
):
    await accept_offer(manager, offered_path, colleague)

    assert await list_published_roles(hospital, shift_id) == {colleague.id: "leader"}
    assert await list_working_roles(hospital, shift_id) == {colleague.id: "leader"}
    assert (await week.get_record())["status"] == "published"


async def test_a_swap_across_weeks_moves_both_shifts(
    hospital, manager, nurse, colleague, shift_id, return_shift_id, swap_path
):
    await accept_offer(manager, swap_path, colleague, return_shift_id)

    request = await nurse.get_json(swap_path)
    assert (request["holderId"], request["offers"][0]["returnHolderId"]) == (colleague.id, nurse.id)
    assert await list_working_roles(hospital, shift_id) == {colleague.id: "leader"}
    assert await list_working_roles(hospital, return_shift_id) == {nurse.id: "leader"}


async def test_two_overlapping_shifts_can_be_swapped(
    hospital, week, admin, manager, nurse, colleague, request_path
):
    other_id = await week.create_shift("Wed 12:00-20:00", leader=colleague)
    await week.publish_shifts(admin)
    await agree_on_swap(request_path, nurse, colleague, other_id)

    await accept_offer(manager, request_path, colleague, other_id)

    assert await list_published_roles(hospital, other_id) == {nurse.id: "leader"}
    assert await list_working_roles(hospital, other_id) == {nurse.id: "leader"}


async def test_everyone_is_told_of_an_approval(
    manager, nurse, colleague, second_colleague, offered_path, list_cover_kinds
):
    await offer_cover(offered_path, second_colleague)

    await accept_offer(manager, offered_path, colleague)

    last_kinds = [
        (await list_cover_kinds(user))[-1] for user in (nurse, colleague, second_colleague)
    ]
    assert last_kinds == ["handed_over", "taken", "offer_declined"]


async def test_repeating_an_approval_changes_nothing(
    manager, colleague, offered_path, list_cover_kinds
):
    await accept_offer(manager, offered_path, colleague)

    response = await accept_offer(manager, offered_path, colleague)

    assert (response.status_code, (await list_cover_kinds(colleague)).count("taken")) == (204, 1)


async def test_a_party_cannot_approve(manager, request_path):
    await offer_cover(request_path, manager)

    response = await accept_offer(manager, request_path, manager)

    assert (response.status_code, response.json()["code"]) == (403, "cover_self_approval")


async def test_a_swap_that_the_requester_has_not_agreed_to_cannot_be_approved(
    manager, colleague, request_path, return_shift_id
):
    await offer_cover(request_path, colleague, return_shift_id=return_shift_id)

    response = await accept_offer(manager, request_path, colleague, return_shift_id)

    assert response.json()["code"] == "cover_offer_missing"


async def test_the_rules_are_checked_again_for_the_requester(
    hospital, manager, nurse, colleague, return_shift_id, swap_path
):
    await insert_leave(hospital, nurse, MONDAY + timedelta(days=7), MONDAY + timedelta(days=13))

    response = await accept_offer(manager, swap_path, colleague, return_shift_id)

    assert response.json()["code"] == "cover_not_eligible"


async def test_approval_publishes_no_other_edit(
    hospital, week, manager, colleague, second_colleague, shift_id, offered_path
):
    await week.assign_staff(shift_id, second_colleague)

    await accept_offer(manager, offered_path, colleague)

    assert await list_published_roles(hospital, shift_id) == {colleague.id: "leader"}
    assert (await list_working_roles(hospital, shift_id)).keys() == {
        colleague.id,
        second_colleague.id,
    }


@pytest.mark.parametrize("times", ["Wed 12:00-20:00", "Wed 20:00-04:00"])
async def test_a_conflicting_draft_in_another_department_is_removed_and_its_manager_told(
    hospital, manager, other_department_manager, colleague, offered_path, list_cover_kinds, times
):
    other_week = Week(other_department_manager, hospital.other_department_id)
    draft_id = await other_week.create_shift(times, leader=colleague)

    await accept_offer(manager, offered_path, colleague)

    assert await list_working_roles(hospital, draft_id) == {}
    assert await list_cover_kinds(other_department_manager) == ["draft_changed"]


async def test_a_draft_that_moved_the_shift_onto_another_does_not_double_book(
    hospital, week, admin, manager, colleague, shift_id, offered_path, list_cover_kinds
):
    await week.create_shift("Sat 08:00-16:00", leader=colleague)
    await week.publish_shifts(admin)
    await week.apply_item(
        "shift.update", shiftId=shift_id, period=week.build_period("Sat 08:00-16:00")
    )

    await accept_offer(manager, offered_path, colleague)

    assert await list_working_roles(hospital, shift_id) == {}
    assert (await list_cover_kinds(manager))[-1] == "draft_changed"


async def test_a_submitted_week_stays_submitted_and_must_be_reviewed_again(
    week, admin, manager, colleague, second_colleague, offered_path, list_cover_kinds
):
    await week.create_shift("Sat 08:00-16:00", leader=second_colleague)
    await week.post_submission()
    reviewed_version = (await week.get_record())["version"]

    await accept_offer(manager, offered_path, colleague)

    error = (await week.post_decision(admin, "approve", version=reviewed_version)).json()
    assert (error["code"], error["params"]["status"]) == ("shift_week_changed", "submitted")
    assert await list_cover_kinds(admin) == ["submission_changed"]


@pytest.fixture
async def overworked_path(hospital, week, admin, nurse, colleague):
    await hospital.execute_owner_sql(
        "UPDATE staff_entitlements SET employment_type = 'civil_servant' WHERE staff_id = :id",
        id=colleague.id,
    )
    for each_week in (week, week.get_next_week(), week.get_next_week().get_next_week()):
        for day in ("Mon", "Wed", "Fri"):
            await each_week.create_shift(f"{day} 08:00-08:00", leader=colleague)
        if each_week == week:
            shift_id = await week.create_shift("Sun 08:00-16:00", leader=nurse)
        await each_week.publish_shifts(admin)
    path = await create_request(nurse, shift_id)
    await offer_cover(path, colleague)
    return path


async def test_excess_hours_warn_the_approver_only(manager, nurse, overworked_path):
    [offer] = (await manager.get_json(overworked_path))["offers"]

    assert [warning["kind"] for warning in offer["warnings"]] == ["weekly_hours", "monthly_hours"]
    assert (await nurse.get_json(overworked_path))["offers"][0]["warnings"] == []


async def test_approval_needs_the_warnings_that_apply(manager, colleague, overworked_path):
    unconfirmed = await accept_offer(manager, overworked_path, colleague)
    confirmed = await accept_with_warnings(manager, overworked_path, colleague)

    assert (unconfirmed.json()["code"], confirmed.status_code) == ("cover_warnings_changed", 204)


async def test_losing_the_only_holder_of_a_qualification_warns(
    hospital, week, admin, manager, nurse, colleague
):
    type_id = await week.create_shift_type(requiredQualifications=[{"name": "ACLS", "count": 1}])
    shift_id = await week.create_shift(leader=nurse, shiftTypeId=type_id)
    await hospital.execute_owner_sql(
        "INSERT INTO qualifications VALUES (gen_random_uuid(), :facility_id, :staff_id, 'ACLS')",
        facility_id=hospital.id,
        staff_id=nurse.id,
    )
    await week.publish_shifts(admin)
    path = await create_request(nurse, shift_id)
    await offer_cover(path, colleague)

    [offer] = (await manager.get_json(path))["offers"]

    assert [warning["kind"] for warning in offer["warnings"]] == ["qualification"]
