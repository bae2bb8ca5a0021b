from datetime import timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from koridor.core.clock import get_current_time
from koridor.maintenance.jobs import process_due_plans
from tests.support.assets import create_asset, post_plan
from tests.support.maintenance import (
    assign_ticket,
    create_ticket,
    insert_plan,
    set_labour_cost,
    set_ticket_status,
)


def get_period():
    today = get_current_time().date()
    return {"startDate": today - timedelta(days=20), "endDate": today + timedelta(days=2)}


async def get_report(user):
    return await user.get_json("/reports/maintenance-performance", **get_period())


async def load_audit_sheet(user, title):
    params = get_period() | {"language": "en"}
    response = (await user.get("/reports/audit-workbook", params=params)).raise_for_status()
    headers, *rows = load_workbook(BytesIO(response.content))[title].iter_rows()
    return [
        {header.value: cell for header, cell in zip(headers, row, strict=False)} for row in rows
    ]


@pytest.fixture
def repair_fault(hospital, manager, technician):
    """A critical fault has 30 minutes until work starts, and 240 until it is repaired."""

    async def create_repaired_ticket(response_minutes, repair_minutes, **overrides):
        start_at = get_current_time() - timedelta(days=1)
        ticket_id = await create_ticket(
            manager, hospital.department_id, urgency="critical", updated_at=start_at, **overrides
        )
        await assign_ticket(manager, ticket_id, technician.id, updated_at=start_at)
        for status, minutes in [("in_progress", response_minutes), ("resolved", repair_minutes)]:
            updated_at = start_at + timedelta(minutes=minutes)
            await set_ticket_status(technician, ticket_id, status, updated_at=updated_at)

    return create_repaired_ticket


async def test_shares_within_target(manager, repair_fault):
    for minutes in [(30, 240), (31, 100), (60, 241)]:
        await repair_fault(*minutes)

    report = await get_report(manager)

    assert report["response"] == {"count": 1, "total": 3}
    assert report["repair"] == {"count": 2, "total": 3}


async def test_open_fault_counts_only_once_it_is_late(hospital, manager):
    for hours in (0, 1):
        updated_at = get_current_time() - timedelta(hours=hours)
        await create_ticket(
            manager, hospital.department_id, urgency="critical", updated_at=updated_at
        )

    report = await get_report(manager)

    assert (report["response"]["total"], report["repair"]["total"]) == (1, 0)


async def test_planned_work_is_on_time_until_its_day_ends(context, hospital, manager):
    today = get_current_time().date()
    for day_offset in (-3, 2):
        await insert_plan(
            hospital, next_due=today + timedelta(days=day_offset), interval_days=30, lead_days=5
        )
    await process_due_plans(context)
    for ticket in (await manager.get_json("/tickets"))["items"]:
        await set_ticket_status(manager, ticket["id"], "resolved")

    assert (await get_report(manager))["planned"] == {"count": 1, "total": 2}


async def test_costliest_assets_are_ordered_by_their_sum(hospital, manager, asset_id):
    other_id = await create_asset(manager, hospital.department_id, name="Ventilator")
    for linked_id, cost in [(asset_id, "300"), (asset_id, "300"), (other_id, "500"), (None, "900")]:
        ticket_id = await create_ticket(manager, hospital.department_id, assetId=linked_id)
        await set_labour_cost(manager, ticket_id, cost)

    rows = (await get_report(manager))["costliestAssets"]

    assert [(row["name"], row["totalCost"]) for row in rows] == [
        ("Infusion pump 5", "600.00"),
        ("Ventilator", "500.00"),
    ]


@pytest.mark.usefixtures("asset_id")
async def test_inventory_keeps_a_number_as_text(manager):
    (row,) = await load_audit_sheet(manager, "Inventory")

    assert (row["Asset number"].value, row["Asset number"].number_format) == ("00412", "@")


async def test_inventory_omits_unmanaged_departments(hospital, admin, manager):
    await create_asset(admin, hospital.other_department_id)

    assert await load_audit_sheet(manager, "Inventory") == []


async def test_calibration_status_names_an_overdue_asset(hospital, manager, asset_id):
    values = {"assetId": asset_id, "isCalibration": True, "nextDue": "2026-01-05"}
    await post_plan(manager, hospital.department_id, **values)

    (row,) = await load_audit_sheet(manager, "Calibration status")

    assert (row["Asset number"].value, row["Status today"].value) == ("00412", "Overdue")


async def test_fault_log_gives_the_response_and_repair_times(manager, repair_fault):
    await repair_fault(45, 100)

    (row,) = await load_audit_sheet(manager, "Fault log")

    assert (row["Response time (min)"].value, row["Response within target"].value) == (45, "No")
    assert (row["Repair time (min)"].value, row["Repair within target"].value) == (100, "Yes")


async def test_typed_formula_stays_text(manager, repair_fault):
    await repair_fault(5, 10, description="=1+1\x07")

    (row,) = await load_audit_sheet(manager, "Fault log")

    assert (row["Fault"].value, row["Fault"].data_type) == ("=1+1", "s")


async def test_each_audit_page_names_the_facility_and_the_period(admin):
    params = {"startDate": "2026-01-01", "endDate": "2026-06-30", "language": "en"}

    response = await admin.get("/reports/audit-workbook", params=params)

    captions = {sheet.oddFooter.center.text for sheet in load_workbook(BytesIO(response.content))}
    assert captions == {"Test Hospital · 01.01.2026–30.06.2026"}
