import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.cover import offer_cover

INSERT_OFFER = """
    INSERT INTO cover_offers (request_id, staff_id, facility_id, created_at, status)
    SELECT id, :id, facility_id, now(), 'agreed' FROM cover_requests
"""
INSERT_REQUEST = """
    INSERT INTO cover_requests
    SELECT gen_random_uuid(), facility_id, department_id, week_id, shift_id, staff_id, role,
        start_at, end_at, :location, 'open', NULL, staff_id, now()
    FROM published_assignments
"""
FILL_REQUEST = "SELECT fill_cover_request(id, :id, NULL) FROM cover_requests"


@pytest.mark.usefixtures("offered_path")
@pytest.mark.parametrize(
    ("table", "expected_counts"),
    [("cover_requests", [1, 1, 1, 0, 0]), ("cover_offers", [1, 0, 1, 0, 0])],
)
async def test_who_reads_cover(
    table,
    expected_counts,
    nurse,
    second_colleague,
    admin,
    other_department_manager,
    other_facility_admin,
):
    users = [nurse, second_colleague, admin, other_department_manager, other_facility_admin]

    row_counts = [len(await user.execute_sql(f"SELECT 1 FROM {table}")) for user in users]

    assert row_counts == expected_counts


@pytest.mark.usefixtures("shift_id")
async def test_a_request_must_copy_the_published_shift(nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_REQUEST, location="Ward B")

    assert await nurse.execute_sql(INSERT_REQUEST, location="Ward A") == 1


@pytest.mark.usefixtures("offered_path")
async def test_the_requester_changes_only_the_status(nurse):
    with pytest.raises(DBAPIError, match="may change"):
        await nurse.execute_sql("UPDATE cover_requests SET status = 'cancelled', location = 'B'")


@pytest.mark.usefixtures("offered_path")
async def test_a_request_is_not_filled_unless_the_shift_changed_hands(manager, colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await manager.execute_sql(
            "UPDATE cover_requests SET status = 'filled', replacement_id = :id", id=colleague.id
        )


@pytest.mark.usefixtures("offered_path")
async def test_a_colleague_cannot_fill_a_request(second_colleague, colleague):
    with pytest.raises(DBAPIError, match="cannot approve"):
        await second_colleague.execute_sql(FILL_REQUEST, id=colleague.id)


async def test_a_manager_cannot_fill_a_request_with_their_own_offer(manager, request_path):
    await offer_cover(request_path, manager)

    with pytest.raises(DBAPIError, match="cannot approve"):
        await manager.execute_sql(FILL_REQUEST, id=manager.id)


async def test_only_the_requester_agrees_to_a_swap(
    manager, colleague, request_path, return_shift_id
):
    await offer_cover(request_path, colleague, return_shift_id=return_shift_id)

    for user in (manager, colleague):
        with pytest.raises(DBAPIError, match="row-level security"):
            await user.execute_sql("UPDATE cover_offers SET status = 'agreed'")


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
