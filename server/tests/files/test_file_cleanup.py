import pytest

from koridor.files.jobs import delete_unattached_files
from tests.support.chat import send_message
from tests.support.files import list_stored_paths, upload_image


@pytest.fixture
def run_cleanup(context, hospital):
    async def run_job(*, elapsed_hours):
        await hospital.execute_owner_sql(
            "UPDATE files SET created_at = created_at - make_interval(hours => :hours)"
            " WHERE facility_id = :facility_id",
            hours=elapsed_hours,
            facility_id=hospital.id,
        )
        await delete_unattached_files(context)

    return run_job


async def test_expired_upload_loses_its_row_and_content(context, nurse, run_cleanup):
    file_id = await upload_image(nurse)

    await run_cleanup(elapsed_hours=25)

    assert (await nurse.get(f"/files/{file_id}")).status_code == 404
    assert list_stored_paths(context, file_id) == []


async def test_recent_upload_is_kept(nurse, run_cleanup):
    file_id = await upload_image(nurse)

    await run_cleanup(elapsed_hours=23)

    assert (await nurse.get(f"/files/{file_id}")).status_code == 200


async def test_attached_file_is_kept(hospital, nurse, run_cleanup):
    file_id = await upload_image(nurse)
    await send_message(nurse, hospital.department_id, fileId=file_id)

    await run_cleanup(elapsed_hours=25)

    assert (await nurse.get(f"/files/{file_id}")).status_code == 200
