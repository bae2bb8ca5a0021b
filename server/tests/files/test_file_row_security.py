import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.chat import send_message
from tests.support.files import upload_file


@pytest.fixture
async def file_id(nurse):
    return await upload_file(nurse)


@pytest.mark.usefixtures("file_id")
async def test_admin_reads_no_unattached_upload(admin):
    assert await admin.execute_sql("SELECT id FROM files") == []


@pytest.mark.usefixtures("file_id")
@pytest.mark.parametrize("statement", ["UPDATE files SET is_stored = false", "DELETE FROM files"])
async def test_admin_changes_no_unattached_upload(admin, statement):
    assert await admin.execute_sql(statement) == 0


async def test_file_cannot_be_attached_to_a_hidden_record(hospital, nurse, file_id):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(
            "UPDATE files SET owner_kind = 'conversation', owner_id = :owner_id WHERE id = :id",
            owner_id=hospital.other_department_id,
            id=file_id,
        )


async def test_attached_file_cannot_change_owner(hospital, nurse, file_id):
    await send_message(nurse, hospital.department_id, fileId=file_id)

    assert await nurse.execute_sql("UPDATE files SET owner_kind = 'staff'") == 0


async def test_referenced_file_cannot_be_deleted(hospital, nurse, file_id):
    await send_message(nurse, hospital.department_id, fileId=file_id)

    with pytest.raises(DBAPIError, match="foreign key"):
        await nurse.execute_sql("DELETE FROM files")
