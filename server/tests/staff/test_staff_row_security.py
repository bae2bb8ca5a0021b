import pytest
from sqlalchemy.exc import DBAPIError


@pytest.mark.usefixtures("nurse", "manager")
async def test_colleague_reads_only_their_own_contact_row(colleague):
    assert await colleague.execute_sql("SELECT email FROM staff_contacts") == [(colleague.email,)]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE staff SET title = 'Başhekim'",
        "UPDATE staff SET department_id = NULL",
        "UPDATE staff_contacts SET email = 'other@example.org'",
    ],
)
async def test_nurse_changes_no_column_but_photo_and_phone(nurse, statement):
    with pytest.raises(DBAPIError, match="may change"):
        await nurse.execute_sql(statement)


async def test_manager_updates_no_contact_row_of_their_staff(manager, nurse):
    row_count = await manager.execute_sql(
        "UPDATE staff_contacts SET phone = '+905005550100' WHERE staff_id = :id", id=nurse.id
    )

    assert row_count == 0


async def test_nurse_cannot_look_up_addresses_of_other_facilities(nurse, other_facility_admin):
    rows = await nurse.execute_sql(
        "SELECT list_emails_of_other_facilities(:emails)", emails=[other_facility_admin.email]
    )

    assert rows == []
