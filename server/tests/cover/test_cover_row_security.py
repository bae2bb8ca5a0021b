import pytest
from sqlalchemy.exc import DBAPIError

INSERT_OFFER = "INSERT INTO cover_offers SELECT id, :id, facility_id, now() FROM cover_requests"
INSERT_REQUEST = """
    INSERT INTO cover_requests
    SELECT gen_random_uuid(), facility_id, department_id, week_id, shift_id, staff_id, role,
        start_at, end_at, :location, 'open', NULL, staff_id, now()
    FROM published_assignments
"""


@pytest.mark.usefixtures("offered_path")
@pytest.mark.parametrize("table", ["cover_requests", "cover_offers"])
async def test_only_the_department_and_admins_read_cover(
    table, second_colleague, admin, other_department_manager, other_facility_admin
):
    users = [second_colleague, admin, other_department_manager, other_facility_admin]

    row_counts = [len(await user.execute_sql(f"SELECT 1 FROM {table}")) for user in users]

    assert row_counts == [1, 1, 0, 0]


@pytest.mark.usefixtures("shift_id")
async def test_a_request_must_copy_the_published_shift(nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_REQUEST, location="Ward B")

    assert await nurse.execute_sql(INSERT_REQUEST, location="Ward A") == 1


@pytest.mark.usefixtures("offered_path")
async def test_the_requester_cannot_choose_the_replacement(nurse, colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(
            "UPDATE cover_requests SET status = 'accepted', replacement_id = :id", id=colleague.id
        )


@pytest.mark.usefixtures("offered_path")
async def test_only_publishing_fills_a_request(manager, colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await manager.execute_sql(
            "UPDATE cover_requests SET status = 'filled', replacement_id = :id", id=colleague.id
        )


@pytest.mark.usefixtures("request_path")
async def test_a_colleague_cannot_update_a_request(colleague):
    assert await colleague.execute_sql("UPDATE cover_requests SET status = 'cancelled'") == 0


@pytest.mark.usefixtures("request_path")
async def test_nobody_offers_for_someone_else(manager, colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await manager.execute_sql(INSERT_OFFER, id=colleague.id)


@pytest.mark.usefixtures("offered_path")
async def test_nobody_withdraws_another_persons_offer(manager):
    assert await manager.execute_sql("DELETE FROM cover_offers") == 0
