from datetime import date

import pytest
from sqlalchemy.exc import DBAPIError

from koridor.core.errors import ConflictError
from tests.support.evaluations import evaluate_user
from tests.support.leave import create_pending_leave, insert_leave

TABLES = ["leave_requests", "absences", "evaluations", "staff_entitlements"]
APPROVE_REQUESTS = (
    "UPDATE leave_requests"
    " SET status = 'approved', decided_by = get_current_staff_id(), decided_at = now()"
)
INSERT_REQUEST = """
    INSERT INTO leave_requests (
        id, facility_id, staff_id, type, start_date, end_date, start_year_days, next_year_days,
        status, created_by, created_at, version
    ) VALUES (
        gen_random_uuid(), get_current_facility_id(), :staff_id, 'annual', '2027-03-01',
        '2027-03-01', 1, 0, :status, get_current_staff_id(), now(), 1
    )
"""


@pytest.fixture
async def count_nurse_rows(manager, nurse, pending_leave_id, absence_id):
    """Give the nurse a row in each of TABLES; return a function that counts what a user reads."""
    await evaluate_user(manager, nurse)

    async def count_rows(user):
        return [
            len(await user.execute_sql(f"SELECT 1 FROM {table} WHERE staff_id = :id", id=nurse.id))
            for table in TABLES
        ]

    return count_rows


async def test_nurse_reads_their_rows(nurse, count_nurse_rows):
    assert await count_nurse_rows(nurse) == [1, 1, 1, 1]


async def test_manager_reads_the_rows(manager, count_nurse_rows):
    assert await count_nurse_rows(manager) == [1, 1, 1, 1]


async def test_colleague_reads_no_rows(colleague, count_nurse_rows):
    assert await count_nurse_rows(colleague) == [0, 0, 0, 0]


async def test_manager_of_another_department_reads_no_rows(
    other_department_manager, count_nurse_rows
):
    assert await count_nurse_rows(other_department_manager) == [0, 0, 0, 0]


async def test_admin_of_another_facility_reads_no_rows(other_facility_admin, count_nurse_rows):
    assert await count_nurse_rows(other_facility_admin) == [0, 0, 0, 0]


async def test_nurse_inserts_a_pending_request(nurse):
    assert await nurse.execute_sql(INSERT_REQUEST, staff_id=nurse.id, status="pending") == 1


async def test_nurse_cannot_insert_approved_leave(nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_REQUEST, staff_id=nurse.id, status="approved")


async def test_nurse_cannot_insert_a_request_for_a_colleague(nurse, colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_REQUEST, staff_id=colleague.id, status="pending")


@pytest.mark.usefixtures("pending_leave_id")
async def test_requester_cannot_approve(nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(APPROVE_REQUESTS)


async def test_manager_cannot_approve_their_own_row(manager):
    await create_pending_leave(manager, "2027-02-08", "2027-02-12")

    with pytest.raises(DBAPIError, match="row-level security"):
        await manager.execute_sql(APPROVE_REQUESTS)


@pytest.mark.usefixtures("pending_leave_id")
async def test_requester_cannot_change_the_charge(nurse):
    with pytest.raises(DBAPIError, match="permission denied"):
        await nurse.execute_sql("UPDATE leave_requests SET start_year_days = 0")


@pytest.mark.usefixtures("pending_leave_id")
async def test_withdrawal_cannot_write_a_decision_note(nurse):
    with pytest.raises(DBAPIError, match="may change"):
        await nurse.execute_sql(
            "UPDATE leave_requests SET status = 'withdrawn', encrypted_decision_note = 'x'"
        )


@pytest.mark.usefixtures("approved_leave_id")
async def test_requester_updates_no_approved_row(nurse):
    assert await nurse.execute_sql("UPDATE leave_requests SET status = 'withdrawn'") == 0


@pytest.mark.usefixtures("nurse")
async def test_manager_updates_no_entitlement(manager):
    assert await manager.execute_sql("UPDATE staff_entitlements SET annual_leave_days = 30") == 0


@pytest.mark.usefixtures("absence_id")
async def test_nurse_deletes_no_absence(nurse):
    assert await nurse.execute_sql("DELETE FROM absences") == 0


@pytest.mark.usefixtures("approved_leave_id")
async def test_constraint_rejects_overlapping_leave(hospital, nurse):
    with pytest.raises(ConflictError, match="leave_requests_overlap"):
        await insert_leave(hospital, nurse, date(2027, 2, 12), date(2027, 2, 13))
