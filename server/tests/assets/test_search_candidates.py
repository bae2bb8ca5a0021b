"""The SQL functions that find candidate ids bypass row security."""

import pytest

from tests.support.assets import create_asset
from tests.support.maintenance import create_ticket
from tests.support.tasks import create_task, set_status


@pytest.mark.parametrize(
    ("function_name", "expected_counts"),
    [
        ("find_closed_task_ids", [1, 0, 0, 0]),
        ("find_ticket_ids", [1, 1, 0, 0]),
        ("find_asset_ids", [1, 1, 0, 0]),
    ],
)
async def test_only_a_reader_of_the_whole_table_gets_ids(
    hospital, admin, technician, manager, other_facility_admin, function_name, expected_counts
):
    department_id = hospital.other_department_id
    await set_status(admin, await create_task(admin, department_id, title="Pump"), "cancelled")
    await create_ticket(admin, department_id, asset="Pump")
    await create_asset(admin, department_id, name="Pump")
    statement = f"SELECT unnest({function_name}('pump', 10))"

    users = (admin, technician, manager, other_facility_admin)
    counts = [len(await user.execute_sql(statement)) for user in users]

    assert counts == expected_counts
