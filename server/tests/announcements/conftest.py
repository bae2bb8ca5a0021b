import pytest

from tests.support.announcements import publish_announcement


@pytest.fixture
async def path(hospital, manager, nurse, colleague):
    """The manager's announcement to the department of the nurse and the colleague."""
    return await publish_announcement(manager, departmentIds=[hospital.department_id])


@pytest.fixture
def end_announcements(hospital):
    return lambda: hospital.execute_owner_sql(
        "UPDATE announcements SET end_at = now() WHERE facility_id = :id", id=hospital.id
    )
