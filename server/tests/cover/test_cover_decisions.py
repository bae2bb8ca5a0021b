import asyncio

import pytest

from tests.support.cover import accept_offer, offer_cover


async def list_own_shift_ids(user):
    return [shift["id"] for shift in (await user.get_json("/shifts/mine"))["items"]]


async def list_offers(manager, request_path):
    candidates = await manager.get_json(f"{request_path}/candidates")
    return [candidate for candidate in candidates if candidate["hasOffered"]]


@pytest.mark.parametrize(
    ("held_times", "expected_rest_and_hours"),
    [
        (["Tue 16:00-20:00", "Tue 08:00-16:00"], [(16, 8), (12, 4)]),
        (["Sun 08:00-20:00", "Mon 08:00-16:00"], [(40, 8), (None, 12)]),
    ],
    ids=["more rest first", "fewer hours first when both are rested"],
)
async def test_offers_are_ranked(
    request_path, week, colleague, second_colleague, held_times, expected_rest_and_hours
):
    await offer_cover(request_path, colleague, second_colleague)
    await week.create_shift(held_times[0], leader=colleague)
    await week.create_shift(held_times[1], leader=second_colleague)

    offers = await list_offers(week.manager, request_path)

    assert [(offer["restHours"], offer["hours"]) for offer in offers] == expected_rest_and_hours


async def test_eligible_members_follow_the_offers(offered_path, manager, colleague):
    candidates = await manager.get_json(f"{offered_path}/candidates")

    assert [(entry["staffId"], entry["hasOffered"]) for entry in candidates] == [
        (colleague.id, True),
        (manager.id, False),
    ]


async def test_staff_cannot_list_candidates(offered_path, nurse):
    assert (await nurse.get(f"{offered_path}/candidates")).status_code == 403


async def test_the_requester_cannot_accept(offered_path, nurse, colleague):
    assert (await accept_offer(nurse, offered_path, colleague)).status_code == 403


async def test_accepting_transfers_the_role_and_resubmits(offered_path, week, manager, colleague):
    await accept_offer(manager, offered_path, colleague)

    record = await week.get_record()
    assert record["status"] == "submitted"
    assert record["shifts"][0]["assignments"] == [{"staffId": colleague.id, "role": "leader"}]


async def test_the_approver_sees_every_unpublished_change(
    offered_path, week, admin, nurse, colleague, shift_id
):
    draft_shift_id = await week.create_shift("Sat 08:00-16:00", leader=nurse)

    await accept_offer(week.manager, offered_path, colleague)

    changes = (await admin.get_json(f"/shift-weeks/{week.id}"))["changes"]
    assert [change["after"]["id"] for change in changes] == [shift_id, draft_shift_id]


async def test_the_shift_stays_the_original_persons_until_republication(
    offered_path, manager, nurse, colleague, shift_id
):
    response = await accept_offer(manager, offered_path, colleague)

    assert response.json()["status"] == "accepted"
    assert await list_own_shift_ids(nurse) == [shift_id]
    assert await list_own_shift_ids(colleague) == []


async def test_republication_fills_the_request(
    offered_path, week, admin, nurse, colleague, shift_id
):
    await accept_offer(week.manager, offered_path, colleague)

    await week.post_decision(admin, "approve")

    assert (await nurse.get_json(offered_path))["status"] == "filled"
    assert await list_own_shift_ids(colleague) == [shift_id]


async def test_republication_without_the_replacement_cancels_the_request(
    offered_path, week, admin, nurse, colleague, shift_id
):
    await accept_offer(week.manager, offered_path, colleague)
    await week.apply_item("shift.unassign", shiftId=shift_id, staffId=colleague.id)
    await week.assign_staff(shift_id, nurse, "leader")

    await week.publish_shifts(admin)

    assert (await nurse.get_json(offered_path))["status"] == "cancelled"


async def test_two_offers_accepted_at_once_give_one_replacement(
    offered_path, week, admin, colleague, second_colleague
):
    await offer_cover(offered_path, second_colleague)

    responses = await asyncio.gather(
        accept_offer(week.manager, offered_path, colleague),
        accept_offer(admin, offered_path, second_colleague),
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert refused.json()["code"] == "cover_request_closed"
    assert (await week.get_record())["shifts"][0]["assignments"] == [
        {"staffId": accepted.json()["replacementId"], "role": "leader"}
    ]


async def test_accepting_notifies_each_party(
    offered_path, manager, nurse, colleague, second_colleague, list_cover_pushes
):
    await offer_cover(offered_path, second_colleague)

    await accept_offer(manager, offered_path, colleague)

    assert "cover_filled" in await list_cover_pushes(nurse)
    assert "cover_offer_accepted" in await list_cover_pushes(colleague)
    assert "cover_offer_declined" in await list_cover_pushes(second_colleague)


async def test_only_a_person_who_offered_can_be_accepted(request_path, manager, colleague):
    response = await accept_offer(manager, request_path, colleague)

    assert response.json()["code"] == "cover_offer_missing"


async def test_a_clash_since_the_offer_keeps_the_original_assignment(
    offered_path, week, nurse, colleague
):
    await week.create_shift("Wed 12:00-20:00", leader=colleague)

    response = await accept_offer(week.manager, offered_path, colleague)

    assert response.json()["code"] == "shift_clash"
    assert (await week.get_record())["shifts"][0]["assignments"][0]["staffId"] == nurse.id


@pytest.mark.parametrize(("kinds", "expected_status"), [([], 409), (["rest"], 200)])
async def test_short_rest_since_the_offer_needs_confirmation(
    offered_path, week, colleague, kinds, expected_status
):
    await week.create_shift("Tue 16:00-00:00", leader=colleague)
    warnings = [{"staffId": colleague.id, "kind": kind} for kind in kinds]

    response = await accept_offer(week.manager, offered_path, colleague, confirmedWarnings=warnings)

    assert response.status_code == expected_status


async def test_a_person_added_to_the_shift_since_offering_is_no_replacement(
    offered_path, week, colleague, shift_id
):
    await week.assign_staff(shift_id, colleague)

    response = await accept_offer(week.manager, offered_path, colleague)

    assert response.json()["code"] == "cover_shift_changed"


async def test_a_week_that_cannot_be_submitted_leaves_the_request_open(
    offered_path, week, colleague
):
    await week.create_shift("Sat 08:00-16:00")

    response = await accept_offer(week.manager, offered_path, colleague)

    assert response.json()["code"] == "shift_leader_missing"
    assert (await colleague.get_json(offered_path))["status"] == "open"
