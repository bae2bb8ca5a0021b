import pytest
from sqlalchemy.exc import DBAPIError

WORKING_TABLES = ["shift_weeks", "shifts", "shift_assignments"]
PUBLISHED_TABLES = ["published_shifts", "published_assignments"]
INSERT_ASSIGNMENT = """
    INSERT INTO shift_assignments
        (facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at)
    SELECT facility_id, department_id, week_id, id, :staff_id, :role, start_at, end_at
    FROM shifts WHERE id = :shift_id
"""
PUBLISH_WEEK = (
    "UPDATE shift_weeks SET status = 'published', published_at = now(), approver_id = :approver_id"
)
DEFINER_QUERIES = [
    "SELECT * FROM list_commitments_as_manager(:staff_ids, '2080-01-01', '2080-02-01', 'UTC')",
]


@pytest.mark.usefixtures("published_week")
@pytest.mark.parametrize("table", WORKING_TABLES)
async def test_assigned_nurse_reads_no_working_copy(nurse, table):
    assert await nurse.execute_sql(f"SELECT * FROM {table}") == []


async def test_nurse_reads_the_published_version_of_an_edited_shift(
    published_week, shift_id, nurse
):
    await published_week.apply_item("shift.update", shiftId=shift_id, location="Ward B")

    assert await nurse.execute_sql("SELECT location FROM published_shifts") == [("Ward A",)]


@pytest.mark.usefixtures("published_week")
@pytest.mark.parametrize("table", PUBLISHED_TABLES)
async def test_unassigned_colleague_reads_no_published_shift(colleague, table):
    assert await colleague.execute_sql(f"SELECT * FROM {table}") == []


@pytest.mark.usefixtures("published_week")
@pytest.mark.parametrize("table", WORKING_TABLES + PUBLISHED_TABLES)
async def test_manager_reads_no_rows_of_another_department(other_department_manager, table):
    assert await other_department_manager.execute_sql(f"SELECT * FROM {table}") == []


@pytest.mark.usefixtures("published_week")
@pytest.mark.parametrize("table", WORKING_TABLES + PUBLISHED_TABLES)
async def test_admin_reads_no_rows_of_another_facility(other_facility_admin, table):
    assert await other_facility_admin.execute_sql(f"SELECT * FROM {table}") == []


@pytest.mark.usefixtures("shift_id")
async def test_nurse_cannot_remove_their_assignment(nurse):
    assert await nurse.execute_sql("DELETE FROM shift_assignments") == 0


@pytest.mark.parametrize("table", PUBLISHED_TABLES)
async def test_published_tables_cannot_be_written(admin, table):
    with pytest.raises(DBAPIError, match="permission denied"):
        await admin.execute_sql(f"DELETE FROM {table}")


@pytest.mark.usefixtures("submitted_week")
@pytest.mark.parametrize(
    "statement",
    ["UPDATE shifts SET headcount = 9", "DELETE FROM shifts", "DELETE FROM shift_assignments"],
)
async def test_rows_of_a_submitted_week_cannot_change(manager, statement):
    assert await manager.execute_sql(statement) == 0


@pytest.mark.usefixtures("submitted_week")
async def test_submitted_week_takes_no_new_assignment(manager, shift_id, colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await manager.execute_sql(
            INSERT_ASSIGNMENT, shift_id=shift_id, staff_id=colleague.id, role="participant"
        )


@pytest.mark.usefixtures("submitted_week")
async def test_submitter_cannot_publish(manager):
    with pytest.raises(DBAPIError, match="shift_weeks_approver_check"):
        await manager.execute_sql(PUBLISH_WEEK, approver_id=manager.id)


@pytest.mark.usefixtures("submitted_week")
async def test_submitter_cannot_name_another_approver(manager, admin):
    with pytest.raises(DBAPIError, match="cannot change status"):
        await manager.execute_sql(PUBLISH_WEEK, approver_id=admin.id)


@pytest.mark.usefixtures("shift_id")
async def test_draft_cannot_be_published(admin):
    with pytest.raises(DBAPIError, match="cannot change status"):
        await admin.execute_sql(PUBLISH_WEEK, approver_id=admin.id)


@pytest.mark.usefixtures("shift_id")
async def test_constraint_rejects_an_overlap(week, manager, nurse):
    overlapping_id = await week.create_shift("Mon 12:00-20:00")

    with pytest.raises(DBAPIError, match="shift_assignments_overlap"):
        await manager.execute_sql(
            INSERT_ASSIGNMENT, shift_id=overlapping_id, staff_id=nurse.id, role="participant"
        )


async def test_constraint_rejects_moving_a_shift_into_an_overlap(week, shift_id, manager, nurse):
    await week.create_shift("Mon 16:00-00:00", leader=nurse)

    with pytest.raises(DBAPIError, match="shift_assignments_overlap"):
        await manager.execute_sql(
            "UPDATE shifts SET end_at = end_at + interval '1 minute' WHERE id = :id", id=shift_id
        )


async def test_constraint_rejects_a_second_leader(shift_id, manager, colleague):
    with pytest.raises(DBAPIError, match="shift_assignments_leader_key"):
        await manager.execute_sql(
            INSERT_ASSIGNMENT, shift_id=shift_id, staff_id=colleague.id, role="leader"
        )


@pytest.mark.usefixtures("shift_id")
async def test_constraint_rejects_more_than_24_hours(manager):
    with pytest.raises(DBAPIError, match="shifts_duration_check"):
        await manager.execute_sql("UPDATE shifts SET end_at = start_at + interval '25 hours'")


@pytest.mark.usefixtures("shift_id")
@pytest.mark.parametrize("query", DEFINER_QUERIES)
async def test_availability_functions_return_nothing_to_a_nurse(nurse, query):
    assert await nurse.execute_sql(query, staff_ids=[nurse.id]) == []


@pytest.mark.usefixtures("shift_id")
@pytest.mark.parametrize("query", DEFINER_QUERIES)
async def test_availability_functions_do_not_cross_facilities(other_facility_admin, nurse, query):
    assert await other_facility_admin.execute_sql(query, staff_ids=[nurse.id]) == []
