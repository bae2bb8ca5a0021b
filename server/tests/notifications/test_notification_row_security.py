import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.notifications import set_preferences


@pytest.mark.parametrize("table", ["notifications", "notification_preferences"])
async def test_only_the_recipient_reads_a_row(notify_users, nurse, admin, table):
    await set_preferences(nurse)
    await notify_users(nurse)

    row_counts = [len(await user.execute_sql(f"SELECT 1 FROM {table}")) for user in (nurse, admin)]

    assert row_counts == [1, 0]


@pytest.mark.parametrize(
    "statement",
    [
        "INSERT INTO notifications SELECT * FROM notifications",
        "UPDATE notifications SET kind = 'leave_approved'",
        "DELETE FROM notifications",
        "SELECT push_token FROM auth_sessions",
    ],
)
async def test_statement_is_denied(admin, statement):
    with pytest.raises(DBAPIError, match="permission denied"):
        await admin.execute_sql(statement)


async def test_admin_cannot_set_the_toggles_of_another_person(hospital, admin, nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await admin.execute_sql(
            "INSERT INTO notification_preferences VALUES (:staff_id, :facility_id, '{chat}')",
            staff_id=nurse.id,
            facility_id=hospital.id,
        )


async def test_admin_cannot_register_a_device_for_another_person(hospital, admin, nurse):
    [(auth_session_id,)] = await hospital.execute_owner_sql(
        "SELECT id FROM auth_sessions WHERE staff_id = :id", id=nurse.id
    )

    with pytest.raises(DBAPIError, match="belongs to another person"):
        await admin.execute_sql("SELECT set_push_token(:id, 'token')", id=auth_session_id)
