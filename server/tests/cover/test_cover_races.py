"""Each race runs in both orders: the first write holds its locks until the second waits on them."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.cover import (
    accept_offer,
    create_request,
    list_published_roles,
    list_working_roles,
    offer_cover,
)
from tests.support.leave import create_pending_leave, decide_leave
from tests.support.shifts import MONDAY

COUNT_WAITING = text(
    "SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid)"
    " WHERE NOT granted AND datname = current_database()"
)


@pytest.fixture(params=["in order", "reversed"])
def race(request, context):
    async def run_race(*writes):
        """Return the responses of `writes`, which are all in flight before any commits."""
        order = 1 if request.param == "in order" else -1
        tasks = []
        async with context.database.owner_engine.begin() as connection:
            # Every one of these writes inserts its inbox entries last, just before it commits.
            await connection.execute(text("LOCK TABLE notifications IN SHARE MODE"))
            for write in writes[::order]:
                tasks.append(asyncio.ensure_future(write))
                while await connection.scalar(COUNT_WAITING) < sum(not t.done() for t in tasks):
                    await connection.execute(text("SELECT pg_stat_clear_snapshot()"))
        return (await asyncio.gather(*tasks))[::order]

    return run_race


async def test_only_one_of_two_offers_is_approved(
    race, hospital, admin, manager, nurse, colleague, second_colleague, shift_id, offered_path
):
    await offer_cover(offered_path, second_colleague)

    responses = await race(
        accept_offer(manager, offered_path, colleague),
        accept_offer(admin, offered_path, second_colleague),
    )

    replacement_id = (await nurse.get_json(offered_path))["replacementId"]
    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await list_published_roles(hospital, shift_id) == {replacement_id: "leader"}


async def test_one_volunteer_does_not_get_two_simultaneous_shifts(
    race, week, admin, manager, colleague, second_colleague, offered_path
):
    other_id = await week.create_shift("Wed 08:00-16:00", leader=second_colleague)
    await week.publish_shifts(admin)
    other_path = await create_request(second_colleague, other_id)
    await offer_cover(other_path, colleague)

    await race(
        accept_offer(manager, offered_path, colleague), accept_offer(admin, other_path, colleague)
    )

    requests = [await colleague.get_json(path) for path in (offered_path, other_path)]
    states = sorted((e["status"], e["holderId"] == colleague.id) for e in requests)
    assert states == [("filled", True), ("open", False)]


async def test_a_swap_and_a_republication_that_retimes_its_shift(
    race, hospital, week, admin, manager, nurse, colleague, shift_id, return_shift_id, swap_path
):
    period = week.build_period("Wed 09:00-17:00")
    await week.apply_item("shift.update", shiftId=shift_id, period=period)
    await week.post_submission()
    body = {"version": (await week.get_record())["version"]}

    swap, publication = await race(
        accept_offer(manager, swap_path, colleague, return_shift_id),
        admin.post(f"/shift-weeks/{week.id}/approve", json=body),
    )

    holder, other = (colleague, nurse) if swap.is_success else (nurse, colleague)
    request = await nurse.get_json(swap_path)
    assert swap.is_success != publication.is_success
    assert request["status"] == ("filled" if swap.is_success else "outdated")
    assert request["holderId"] == holder.id
    assert await list_working_roles(hospital, shift_id) == {holder.id: "leader"}
    assert await list_published_roles(hospital, return_shift_id) == {other.id: "leader"}


@pytest.mark.usefixtures("leave_clock")
async def test_a_swap_and_leave_on_the_gained_shift(
    race, admin, manager, nurse, colleague, return_shift_id, swap_path, list_cover_kinds
):
    wednesday = (MONDAY + timedelta(days=2)).isoformat()
    leave_id = await create_pending_leave(colleague, wednesday, wednesday)

    swap, leave = await race(
        accept_offer(admin, swap_path, colleague, return_shift_id),
        decide_leave(manager, leave_id, "approve"),
    )

    request = await nurse.get_json(swap_path)
    state = request["holderId"], request["isHolderUnavailable"], request["offers"][0]["status"]
    is_manager_told = "staff_unavailable" in await list_cover_kinds(manager)
    assert leave.is_success
    assert (state, is_manager_told) == (
        ((colleague.id, True, "agreed"), True)
        if swap.is_success
        else ((nurse.id, False, "outdated"), False)
    )


async def test_an_approval_and_a_withdrawal(
    race, hospital, manager, nurse, colleague, shift_id, offered_path
):
    approval, withdrawal = await race(
        accept_offer(manager, offered_path, colleague), colleague.delete(f"{offered_path}/offer")
    )

    holder = colleague if approval.is_success else nurse
    assert approval.is_success != withdrawal.is_success
    assert await list_published_roles(hospital, shift_id) == {holder.id: "leader"}
