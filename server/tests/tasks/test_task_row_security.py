import pytest
from sqlalchemy.exc import DBAPIError


@pytest.mark.usefixtures("task_id")
@pytest.mark.parametrize("table", ["tasks", "task_events"])
async def test_nurse_reads_no_rows_of_another_department(other_department_nurse, table):
    assert await other_department_nurse.execute_sql(f"SELECT id FROM {table}") == []


@pytest.mark.usefixtures("task_id")
@pytest.mark.parametrize("table", ["tasks", "task_events"])
async def test_admin_reads_no_rows_of_another_facility(other_facility_admin, table):
    assert await other_facility_admin.execute_sql(f"SELECT id FROM {table}") == []


@pytest.mark.usefixtures("task_id")
async def test_nurse_updates_no_task_of_another_department(other_department_nurse):
    assert await other_department_nurse.execute_sql("UPDATE tasks SET progress = 5") == 0


@pytest.mark.usefixtures("task_id")
async def test_admin_updates_no_task_of_another_facility(other_facility_admin):
    assert await other_facility_admin.execute_sql("UPDATE tasks SET progress = 5") == 0


@pytest.mark.usefixtures("task_id")
async def test_assignee_updates_progress(nurse):
    assert await nurse.execute_sql("UPDATE tasks SET progress = 5") == 1


@pytest.mark.usefixtures("task_id")
async def test_assignee_cannot_update_the_title(nurse):
    with pytest.raises(DBAPIError, match="may change"):
        await nurse.execute_sql("UPDATE tasks SET title = 'Changed'")


@pytest.mark.usefixtures("task_id")
async def test_history_cannot_be_deleted(manager):
    with pytest.raises(DBAPIError, match="permission denied"):
        await manager.execute_sql("DELETE FROM task_events")
