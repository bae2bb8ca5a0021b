import asyncio

import pytest

from tests.support.maintenance import (
    add_material,
    build_material_payload,
    close_ticket,
    create_ticket,
    get_accepted_ticket,
    get_rejection,
    set_labour_cost,
    set_ticket_status,
)
from tests.support.shared_cases import parametrize_cases


async def update_material(user, ticket_id, material_id, *, updated_at=None, **changes):
    payload = {"materialId": material_id, **changes}
    return await user.send_item("ticket.update_material", ticket_id, payload, updated_at=updated_at)


async def remove_material(user, ticket_id, material_id):
    return await user.send_item("ticket.remove_material", ticket_id, {"materialId": material_id})


@parametrize_cases("ticket-totals")
async def test_total_is_rounded_half_up_once(technician, ticket_id, case):
    await set_labour_cost(technician, ticket_id, case["labourCost"])
    for material in case["materials"]:
        await add_material(technician, ticket_id, **material)

    ticket = await technician.get_json(f"/tickets/{ticket_id}")

    assert ticket["totalCost"] == case["expectedTotal"]


async def test_material_keeps_the_entered_decimal_places(nurse, ticket_id, material_id):
    ticket = await nurse.get_json(f"/tickets/{ticket_id}")

    assert ticket["materials"] == [
        {
            "id": material_id,
            "name": "Pressure sensor",
            "quantity": "2",
            "unit": "pcs",
            "unitCost": "75.50",
        }
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("quantity", "0"),
        ("quantity", "0.000"),
        ("quantity", "-1"),
        ("quantity", "0.0001"),
        ("quantity", "1000000"),
        ("unitCost", "-0.01"),
        ("unitCost", "abc"),
        ("unitCost", "1.2.3"),
        ("unit", ""),
        ("name", " "),
    ],
)
async def test_invalid_material_is_rejected_at_the_field(technician, ticket_id, field, value):
    result = await add_material(technician, ticket_id, **{field: value})

    assert (result["status"], result["error"]["params"]) == (422, {"field": field})


@pytest.mark.parametrize("value", ["-1", "", "NaN", "1e3", "1.005", "100000000", "5\n", 75.5, None])
async def test_invalid_labour_cost_is_rejected_at_the_field(technician, ticket_id, value):
    result = await set_labour_cost(technician, ticket_id, value)

    assert (result["status"], result["error"]["params"]) == (422, {"field": "labourCost"})


@pytest.mark.parametrize("quantity", ["0", None])
async def test_invalid_material_edit_is_rejected(technician, ticket_id, material_id, quantity):
    result = await update_material(technician, ticket_id, material_id, quantity=quantity)

    assert get_rejection(result) == (422, "invalid_input")


async def test_editing_a_material_changes_the_total(technician, ticket_id, material_id):
    result = await update_material(technician, ticket_id, material_id, quantity="3")

    assert get_accepted_ticket(result)["totalCost"] == "226.50"


async def test_removing_a_material_changes_the_total(technician, ticket_id, material_id):
    ticket = get_accepted_ticket(await remove_material(technician, ticket_id, material_id))

    assert (ticket["materials"], ticket["totalCost"]) == ([], "0.00")


async def test_history_describes_a_removed_material(technician, ticket_id, material_id):
    await update_material(technician, ticket_id, material_id, unitCost="20000")

    result = await remove_material(technician, ticket_id, material_id)

    material = result["record"]["events"][0]["payload"]["material"]
    assert (material["name"], material["unitCost"]) == ("Pressure sensor", "20000")


async def test_material_edit_increments_the_ticket_version(technician, ticket_id):
    assert get_accepted_ticket(await add_material(technician, ticket_id))["version"] == 3


async def test_removing_a_removed_material_succeeds(manager, technician, ticket_id, material_id):
    await remove_material(manager, ticket_id, material_id)

    assert (await remove_material(technician, ticket_id, material_id))["status"] == 200


async def test_editing_a_removed_material_is_rejected(manager, technician, ticket_id, material_id):
    await remove_material(manager, ticket_id, material_id)

    result = await update_material(technician, ticket_id, material_id, quantity="3")

    assert get_rejection(result) == (409, "material_removed")


async def test_material_cannot_be_edited_through_another_ticket(hospital, manager, material_id):
    other_ticket_id = await create_ticket(manager, hospital.department_id)

    result = await update_material(manager, other_ticket_id, material_id, quantity="3")

    assert get_rejection(result) == (409, "material_removed")


async def test_older_material_edit_loses_only_the_conflicting_field(
    manager, technician, ticket_id, material_id, get_past_time
):
    await update_material(manager, ticket_id, material_id, unitCost="80")

    result = await update_material(
        technician,
        ticket_id,
        material_id,
        unitCost="70",
        quantity="3",
        updated_at=get_past_time(minutes=5),
    )

    assert result["supersededFields"] == ["unitCost"]
    assert get_accepted_ticket(result)["totalCost"] == "240.00"


async def test_older_labour_cost_is_superseded(manager, technician, ticket_id, get_past_time):
    await set_labour_cost(manager, ticket_id, "600")

    result = await set_labour_cost(
        technician, ticket_id, "500", updated_at=get_past_time(minutes=5)
    )

    assert result["supersededFields"] == ["labourCost"]
    assert get_accepted_ticket(result)["labourCost"] == "600.00"


async def test_concurrent_materials_are_all_in_the_total(manager, technician, ticket_id):
    await asyncio.gather(*(add_material(user, ticket_id) for user in [manager, technician] * 2))

    assert (await manager.get_json(f"/tickets/{ticket_id}"))["totalCost"] == "604.00"


async def test_material_limit_is_named_in_the_error(hospital, technician, ticket_id):
    await hospital.execute_owner_sql(
        "INSERT INTO ticket_materials SELECT gen_random_uuid(), facility_id, id, 'Screw', 1, 'pcs',"
        " 1, now(), now(), '{}', 1 FROM tickets, generate_series(1, 100) WHERE id = :id",
        id=ticket_id,
    )

    error = (await add_material(technician, ticket_id))["error"]

    assert (error["code"], error["params"]) == ("material_limit_reached", {"maxCount": 100})


async def test_resolved_ticket_still_takes_costs(technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "resolved")

    assert get_accepted_ticket(await add_material(technician, ticket_id))["totalCost"] == "151.00"


@pytest.mark.parametrize(
    "verb", ["set_labour_cost", "add_material", "update_material", "remove_material"]
)
async def test_closed_ticket_takes_no_more_costs(admin, ticket_id, material_id, verb):
    await close_ticket(admin, ticket_id)
    payload = build_material_payload(materialId=material_id, quantity="9", labourCost="500")

    result = await admin.send_item(f"ticket.{verb}", ticket_id, payload)

    assert get_rejection(result) == (409, "ticket_closed")


async def test_reporter_cannot_add_a_material(nurse, ticket_id):
    assert (await add_material(nurse, ticket_id))["status"] == 403
