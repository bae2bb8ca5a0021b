"""Whoever waits for, or is the subject of, a personnel record is told of its changes."""

import pytest

from tests.support.evaluations import build_scores, evaluate_user
from tests.support.leave import create_pending_leave, record_absence, set_leave_clock
from tests.support.notifications import list_inbox, list_inbox_kinds
from tests.support.privacy import create_completed_request, create_request
from tests.support.users import get_id


@pytest.fixture(autouse=True)
def fixed_clock(monkeypatch):
    set_leave_clock(monkeypatch, "2027-01-04T09:00:00+03:00")


async def test_leave_request_opens_that_request(nurse, manager):
    request_id = await create_pending_leave(nurse, "2027-03-01", "2027-03-02")

    assert [entry["path"] for entry in await list_inbox(manager)] == [f"leave/{request_id}"]


async def test_withdrawn_leave_is_told_to_the_manager(nurse, manager):
    request_id = await create_pending_leave(nurse, "2027-03-01", "2027-03-02")

    await nurse.send_item("leave.withdraw", request_id)

    assert await list_inbox_kinds(manager) == ["leave_withdrawn", "leave_requested"]


async def test_each_change_to_an_absence_is_told_once(nurse, manager):
    path = f"/absences/{get_id(await record_absence(manager, nurse, '2027-01-03'))}"

    for _ in range(2):
        await manager.put(path, json={"date": "2027-01-02", "reason": "Did not arrive"})
    await manager.delete(path)

    assert await list_inbox_kinds(nurse) == [
        "absence_deleted",
        "absence_updated",
        "absence_recorded",
    ]


async def test_each_change_to_an_evaluation_is_told_once(nurse, manager):
    path = f"/evaluations/{get_id(await evaluate_user(manager, nurse))}"

    for _ in range(2):
        await manager.put(path, json={"scores": build_scores(quality=2), "comment": ""})
    await manager.delete(path)

    assert [entry["body"] for entry in await list_inbox(nurse)] == [
        "Deniz Ak deleted your evaluation for Q4 2026.",
        "Deniz Ak changed your evaluation for Q4 2026.",
        "Deniz Ak evaluated you for Q4 2026.",
    ]


async def test_withdrawn_privacy_request_is_told_to_the_admin(nurse, admin):
    request_id = await create_request(nurse, "data")

    await nurse.post(f"/privacy-requests/{request_id}/withdraw")

    assert (await list_inbox_kinds(admin))[0] == "privacy_request_withdrawn"


async def test_erasure_is_told_to_the_manager_without_the_name(nurse, manager, admin):
    await create_completed_request(nurse, "deletion", admin=admin)

    [entry] = await list_inbox(manager)

    assert (entry["kind"], entry["title"]) == ("staff_deactivated", "Staff")
