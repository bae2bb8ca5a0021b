from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.maintenance import (
    close_ticket,
    create_ticket,
    set_labour_cost,
    set_ticket_status,
)

MARCH_COSTS = {"status": "all", "costFrom": "2026-03-01", "costTo": "2026-03-31"}


async def list_assets(user, path="/tickets", **params):
    return [ticket["asset"] for ticket in (await user.get_json(path, **params))["items"]]


@pytest.fixture
def report_fault(hospital, nurse):
    async def send_report(asset, **overrides):
        return await create_ticket(nurse, hospital.department_id, asset=asset, **overrides)

    return send_report


async def test_open_tickets_sort_by_urgency_then_age(nurse, report_fault):
    await report_fault("Door", urgency="low")
    await report_fault("Older tap")
    await report_fault("Newer tap")
    await report_fault("Ventilator", urgency="critical")
    await report_fault("Monitor", urgency="high")

    assert await list_assets(nurse) == ["Ventilator", "Monitor", "Older tap", "Newer tap", "Door"]


@pytest.mark.parametrize(
    ("status", "expected_assets"),
    [
        ("open", ["Door", "Tap"]),
        ("reported", ["Door"]),
        ("assigned", ["Tap"]),
        ("resolved", ["Lamp"]),
        ("closed", ["Bed"]),
        ("all", ["Bed", "Lamp", "Tap", "Door"]),
    ],
)
async def test_status_filter(manager, technician, report_fault, status, expected_assets):
    await report_fault("Door")
    await technician.send_item("ticket.claim", await report_fault("Tap"))
    await set_ticket_status(manager, await report_fault("Lamp"), "resolved")
    await close_ticket(manager, await report_fault("Bed"))

    assert await list_assets(manager, status=status) == expected_assets


@pytest.mark.parametrize(("status", "expected_assets"), [("open", ["Lamp"]), ("all", ["Door"])])
async def test_cursor_continues_the_list(nurse, report_fault, status, expected_assets):
    for asset in ("Door", "Tap", "Lamp"):
        await report_fault(asset)
    cursor = (await nurse.get_json("/tickets", status=status, limit=2))["nextCursor"]

    assert await list_assets(nurse, status=status, cursor=cursor) == expected_assets


async def test_history_includes_an_own_report_in_another_department(
    hospital, admin, nurse, report_fault
):
    await create_ticket(admin, hospital.department_id, asset="Door")
    await create_ticket(nurse, hospital.other_department_id, asset="Scanner")
    await create_ticket(admin, hospital.other_department_id, asset="Boiler")
    await report_fault("Tap")

    assert await list_assets(nurse, status="all") == ["Tap", "Scanner", "Door"]


async def test_department_filter(hospital, technician, report_fault):
    await report_fault("Door")
    await create_ticket(technician, hospital.other_department_id, asset="Scanner")

    assert await list_assets(technician, departmentId=hospital.other_department_id) == ["Scanner"]


async def test_mine_filter_lists_reported_and_assigned_tickets(hospital, technician, report_fault):
    await report_fault("Door")
    await technician.send_item("ticket.claim", await report_fault("Tap"))
    await create_ticket(technician, hospital.department_id, asset="Boiler")

    assert await list_assets(technician, isMine=True) == ["Tap", "Boiler"]


@pytest.mark.usefixtures("ticket_id")
async def test_technician_filter(admin, technician, report_fault):
    await report_fault("Door")

    assert await list_assets(admin, technicianId=technician.id) == ["Infusion pump 12"]


@pytest.mark.parametrize(
    ("search", "expected_assets"),
    [
        ("infuzyon", ["İnfüzyon pompası"]),
        ("SIZDIRIYOR", ["Lavabo"]),
        ("#2", ["Lavabo"]),
        ("%", []),
    ],
)
async def test_search_covers_asset_description_and_number(
    nurse, report_fault, search, expected_assets
):
    await report_fault("İnfüzyon pompası")
    await report_fault("Lavabo", description="Sifon su sızdırıyor")

    assert await list_assets(nurse, search=search) == expected_assets


async def test_search_finds_closed_tickets_of_every_department(hospital, admin):
    for department_id in (hospital.department_id, hospital.other_department_id):
        await close_ticket(admin, await create_ticket(admin, department_id, asset="Pump"))
        await close_ticket(admin, await create_ticket(admin, department_id, asset="Door"))

    assert await list_assets(admin, status="closed", search="pump") == ["Pump", "Pump"]


@pytest.mark.parametrize(
    ("reported_at", "expected_assets"),
    [
        ("2026-02-28T23:30+03:00", []),
        ("2026-03-01T00:00+03:00", ["Door"]),
        ("2026-03-31T23:30+03:00", ["Door"]),
        ("2026-04-01T00:00+03:00", []),
    ],
)
async def test_cost_period_uses_the_facility_time_zone(
    manager, report_fault, reported_at, expected_assets
):
    ticket_id = await report_fault("Door", updated_at=datetime.fromisoformat(reported_at))
    await set_labour_cost(manager, ticket_id, "100")

    assert await list_assets(manager, **MARCH_COSTS) == expected_assets


async def test_cost_of_a_resolved_ticket_counts_when_it_was_resolved(manager, report_fault):
    ticket_id = await report_fault("Door", updated_at=datetime.fromisoformat("2026-02-20T12:00Z"))
    await set_labour_cost(manager, ticket_id, "100")
    await close_ticket(manager, ticket_id, updated_at=datetime.fromisoformat("2026-03-02T12:00Z"))

    assert await list_assets(manager, **MARCH_COSTS) == ["Door"]


async def test_cost_period_omits_tickets_without_cost(manager, report_fault):
    await report_fault("Door", updated_at=datetime.fromisoformat("2026-03-10T12:00Z"))

    assert await list_assets(manager, **MARCH_COSTS) == []


@pytest.mark.parametrize("period_end", [{}, {"costTo": "2026-02-28"}])
async def test_incomplete_or_reversed_cost_period_is_rejected(manager, period_end):
    response = await manager.get("/tickets", params={"costFrom": "2026-03-01", **period_end})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "costTo"})


async def test_offline_set_of_any_technician_has_materials_and_photos(
    other_technician, material_id, photo_file_id
):
    (ticket,) = (await other_technician.get_json("/tickets/offline-set"))["items"]

    assert [material["id"] for material in ticket["materials"]] == [material_id]
    assert [photo["fileId"] for photo in ticket["photos"]] == [photo_file_id]


async def test_offline_set_drops_tickets_finished_over_a_week_ago(
    manager, report_fault, get_past_time
):
    reported_at = get_past_time(days=30)
    await report_fault("Open", urgency="high", updated_at=reported_at)
    for asset, day_count in (("Recent", 6), ("Old", 8)):
        ticket_id = await report_fault(asset, updated_at=reported_at)
        await close_ticket(manager, ticket_id, updated_at=get_past_time(days=day_count))

    assert await list_assets(manager, "/tickets/offline-set") == ["Open", "Recent"]


async def test_offline_set_of_a_technician_omits_finished_tickets_of_others(
    hospital, admin, other_technician
):
    await create_ticket(admin, hospital.other_department_id, asset="Open")
    await close_ticket(admin, await create_ticket(admin, hospital.other_department_id))

    assert await list_assets(other_technician, "/tickets/offline-set") == ["Open"]


async def test_offline_set_of_a_technician_keeps_their_finished_tickets(
    hospital, admin, other_technician
):
    ticket_id = await create_ticket(admin, hospital.other_department_id, asset="Repaired")
    await admin.send_item("ticket.assign", ticket_id, {"technicianId": other_technician.id})
    await close_ticket(admin, ticket_id)

    assert await list_assets(other_technician, "/tickets/offline-set") == ["Repaired"]


async def test_offline_set_continues_after_its_largest_page(manager, report_fault, monkeypatch):
    monkeypatch.setattr("koridor.maintenance.queries.MAX_OFFLINE_PAGE_SIZE", 1)
    await report_fault("First", urgency="critical")
    await report_fault("Second", urgency="low")

    cursor = (await manager.get_json("/tickets/offline-set", limit=500))["nextCursor"]

    assert await list_assets(manager, "/tickets/offline-set", cursor=cursor) == ["Second"]


async def test_search_reads_a_ticket_with_the_largest_index_entry(hospital, manager):
    # Distinct four-byte characters do not compress.
    padding = "".join(chr(0x20000 + index * 7) for index in range(391))
    asset, description = padding[:120], f"{padding[120:]} leak"
    await create_ticket(manager, hospital.department_id, asset=asset, description=description)

    assert await list_assets(manager, search="leak") == [asset]


async def test_offline_set_of_an_admin_omits_other_departments(hospital, admin, report_fault):
    await report_fault("Door")
    await create_ticket(admin, hospital.department_id, asset="Own report")

    assert await list_assets(admin, "/tickets/offline-set") == ["Own report"]


async def test_ticket_of_another_department_answers_403(other_department_nurse, ticket_id):
    assert (await other_department_nurse.get(f"/tickets/{ticket_id}")).status_code == 403


async def test_unknown_ticket_answers_404(nurse):
    assert (await nurse.get(f"/tickets/{uuid4()}")).status_code == 404
