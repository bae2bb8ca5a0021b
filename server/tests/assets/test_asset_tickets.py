from datetime import timedelta
from uuid import uuid4

import pytest

from koridor.core.clock import get_current_time
from tests.support.assets import create_asset, get_asset_status
from tests.support.maintenance import (
    build_ticket_payload,
    close_ticket,
    create_ticket,
    get_accepted_ticket,
    get_rejection,
    set_labour_cost,
)
from tests.support.notifications import list_inbox


def get_past_time(hours):
    return get_current_time() - timedelta(hours=hours)


@pytest.fixture
async def report_outage(hospital, nurse, asset_id):
    await hospital.execute_owner_sql(
        "UPDATE assets SET status_set_at = now() - interval '1 day' WHERE id = :id", id=asset_id
    )

    async def create_outage_ticket(reporter=nurse, **options):
        return await create_ticket(
            reporter, hospital.department_id, assetId=asset_id, isAssetOutOfUse=True, **options
        )

    return create_outage_ticket


async def resolve_ticket(user, ticket_id, *, updated_at=None, **payload):
    payload = {"status": "resolved", "note": "Repaired", **payload}
    result = await user.send_item("ticket.set_status", ticket_id, payload, updated_at=updated_at)
    return get_accepted_ticket(result)


async def test_reporter_of_another_department_takes_the_asset_out_of_use(
    nurse, other_department_nurse, asset_id, report_outage
):
    await report_outage(other_department_nurse)

    assert await get_asset_status(nurse, asset_id) == "out_of_use"


@pytest.mark.usefixtures("technician")
async def test_manager_is_told_of_an_outage_once(manager, report_outage):
    await report_outage()
    await report_outage()

    assert [entry["kind"] for entry in await list_inbox(manager)] == ["asset_out_of_use"]


@pytest.mark.parametrize(
    ("is_in_use", "expected_status"),
    [(True, "in_use"), (False, "out_of_use"), (None, "out_of_use")],
)
async def test_resolving_decides_whether_the_asset_is_back(
    manager, asset_id, report_outage, is_in_use, expected_status
):
    await resolve_ticket(manager, await report_outage(), isAssetInUse=is_in_use)

    assert await get_asset_status(manager, asset_id) == expected_status


async def test_late_return_yields_to_a_later_outage(manager, asset_id, report_outage):
    ticket_id = await report_outage(updated_at=get_past_time(5))
    await report_outage(updated_at=get_past_time(1))

    await resolve_ticket(manager, ticket_id, isAssetInUse=True, updated_at=get_past_time(3))

    assert await get_asset_status(manager, asset_id) == "out_of_use"


async def test_report_leaves_a_retired_asset_retired(manager, asset_id, report_outage):
    await manager.patch(f"/assets/{asset_id}", json={"status": "retired"})

    await report_outage()

    assert await get_asset_status(manager, asset_id) == "retired"


async def test_reporter_cannot_put_the_asset_back_in_the_database(nurse, report_outage):
    ticket_id = await report_outage()

    with pytest.raises(Exception, match="no asset of ticket"):
        await nurse.execute_sql("SELECT set_ticket_asset_status(:id, true, now())", id=ticket_id)


async def test_downtime_adds_up_the_outages(manager, asset_id, report_outage):
    now = get_current_time()
    for start_hours, end_hours in [(9, 7), (4, 1)]:
        ticket_id = await report_outage(updated_at=now - timedelta(hours=start_hours))
        end_at = now - timedelta(hours=end_hours)
        await resolve_ticket(manager, ticket_id, isAssetInUse=True, updated_at=end_at)

    assert (await manager.get_json(f"/assets/{asset_id}"))["downtimeSeconds"] == 5 * 3600


async def test_closed_ticket_joins_the_history_and_the_total(hospital, manager, asset_id):
    ticket_id = await create_ticket(manager, hospital.department_id)
    await set_labour_cost(manager, ticket_id, "2275")
    await close_ticket(manager, ticket_id)

    get_accepted_ticket(await manager.send_item("ticket.update", ticket_id, {"assetId": asset_id}))

    record = await manager.get_json(f"/assets/{asset_id}/maintenance")
    assert (record["faultCount"], record["totalCost"]) == (1, "2275.00")


async def test_link_changes_nothing_else_of_a_closed_ticket(hospital, manager, asset_id):
    ticket_id = await create_ticket(manager, hospital.department_id)
    await close_ticket(manager, ticket_id)

    payload = {"assetId": asset_id, "urgency": "low"}
    result = await manager.send_item("ticket.update", ticket_id, payload)

    assert get_rejection(result) == (409, "ticket_closed")


async def test_history_lists_only_the_tickets_of_the_asset(hospital, nurse, asset_id):
    ticket_id = await create_ticket(nurse, hospital.department_id, assetId=asset_id)
    await create_ticket(nurse, hospital.department_id)

    page = await nurse.get_json("/tickets", status="all", assetId=asset_id)

    assert [ticket["id"] for ticket in page["items"]] == [ticket_id]


async def test_asset_of_another_facility_is_rejected(
    hospital, other_hospital, nurse, other_facility_admin
):
    asset_id = await create_asset(other_facility_admin, other_hospital.department_id)
    payload = build_ticket_payload(hospital.department_id, assetId=asset_id)

    result = await nurse.send_item("ticket.create", uuid4(), payload)

    assert get_rejection(result) == (422, "unknown_reference")
