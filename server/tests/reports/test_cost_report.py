import pytest

from tests.support.reports import MARCH, insert_ticket


async def get_cost_report(user):
    return await user.get_json("/reports/maintenance-cost", **MARCH)


async def test_ticket_with_three_material_lines_counts_its_labour_once(hospital, manager):
    materials = [("2", "75.50"), ("1", "20"), ("0.5", "9")]
    await insert_ticket(hospital, manager, labour_cost="500", materials=materials)

    assert (await get_cost_report(manager))["cost"] == {
        "ticketCount": 1,
        "labourCost": "500.00",
        "materialsCost": "175.50",
        "totalCost": "675.50",
    }


async def test_total_adds_the_rounded_ticket_totals(hospital, manager):
    for _ in range(2):
        await insert_ticket(hospital, manager, materials=[("0.5", "0.01")])

    assert (await get_cost_report(manager))["cost"]["totalCost"] == "0.02"


@pytest.mark.parametrize(
    ("reported_at", "resolved_at", "expected_cost"),
    [
        ("2026-02-20", "2026-03-31T23:30", "100.00"),
        ("2026-03-20", "2026-04-01T00:30", "0.00"),
        ("2026-03-20", None, "100.00"),
        ("2026-02-20", None, "0.00"),
    ],
)
async def test_cost_counts_when_resolved_or_else_when_reported(
    hospital, manager, reported_at, resolved_at, expected_cost
):
    await insert_ticket(
        hospital, manager, labour_cost="100", reported_at=reported_at, resolved_at=resolved_at
    )

    assert (await get_cost_report(manager))["cost"]["totalCost"] == expected_cost


@pytest.fixture
async def tickets(hospital, manager):
    for department_id, category, labour_cost in [
        (hospital.department_id, "electrical", "100"),
        (hospital.department_id, "plumbing", "20"),
        (hospital.other_department_id, "plumbing", "300"),
    ]:
        await insert_ticket(
            hospital,
            manager,
            department_id=department_id,
            category=category,
            labour_cost=labour_cost,
        )


@pytest.mark.usefixtures("tickets")
async def test_departments_are_ordered_by_cost(hospital, admin):
    rows = (await get_cost_report(admin))["departments"]

    assert [(row["departmentId"], row["cost"]["totalCost"]) for row in rows] == [
        (hospital.other_department_id, "300.00"),
        (hospital.department_id, "120.00"),
    ]


@pytest.mark.usefixtures("tickets")
async def test_categories_are_ordered_by_cost(admin):
    rows = (await get_cost_report(admin))["categories"]

    assert [(row["category"], row["cost"]["totalCost"]) for row in rows] == [
        ("plumbing", "320.00"),
        ("electrical", "100.00"),
    ]


@pytest.mark.usefixtures("tickets")
async def test_manager_report_omits_a_fault_that_she_reported_elsewhere(manager):
    assert (await get_cost_report(manager))["cost"]["totalCost"] == "120.00"
