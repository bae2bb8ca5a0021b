from datetime import date

import pytest

from tests.support.notifications import list_inbox
from tests.support.shifts import Week


@pytest.fixture
def list_notified_paths(manager, list_pushes):
    async def list_paths():
        pushes = await list_pushes(manager)
        return [push.path for push in pushes if push.kind == "shift_assignee_deactivated"]

    return list_paths


async def test_deactivation_notifies_the_manager_of_a_published_week(
    published_week, admin, nurse, list_notified_paths
):
    week_id = (await published_week.get_record())["id"]

    await admin.post(f"/staff/{nurse.id}/deactivate")

    assert await list_notified_paths() == [f"shift-weeks/{week_id}"]


@pytest.mark.usefixtures("published_week")
async def test_deletion_request_notifies_the_manager_of_a_published_week(
    admin, nurse, list_notified_paths
):
    request = (await nurse.post("/privacy-requests", json={"kind": "deletion"})).json()

    await admin.post(f"/privacy-requests/{request['id']}/complete")

    assert len(await list_notified_paths()) == 1


async def test_deactivation_ignores_past_shifts(
    hospital, manager, admin, nurse, list_notified_paths
):
    week = Week(manager, hospital.department_id, date(2026, 3, 2))
    await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)

    (await admin.post(f"/staff/{nurse.id}/deactivate")).raise_for_status()

    assert await list_notified_paths() == []


async def test_deactivation_with_shifts_in_two_weeks_is_one_entry(
    published_week, admin, manager, nurse
):
    next_week = published_week.get_next_week()
    await next_week.create_shift(leader=nurse)
    await next_week.publish_shifts(admin)

    await admin.post(f"/staff/{nurse.id}/deactivate")

    bodies = [
        entry["body"] for entry in await list_inbox(manager) if "replacement" in entry["body"]
    ]
    assert bodies == ["Someone with shifts in 2 weeks was deactivated. Assign a replacement."]
