import pytest

from tests.support.shifts import Week


@pytest.fixture
def week(hospital, manager):
    return Week(manager, hospital.department_id)


@pytest.fixture
def other_department_week(hospital, other_department_manager):
    return Week(other_department_manager, hospital.other_department_id)


@pytest.fixture
async def shift_id(week, nurse):
    """Monday 08:00-16:00 (05:00-13:00 UTC), led by the nurse."""
    return await week.create_shift("Mon 08:00-16:00", leader=nurse)


@pytest.fixture
async def submitted_week(week, shift_id, admin):
    (await week.post_submission()).raise_for_status()
    return week


@pytest.fixture
async def published_week(week, shift_id, admin):
    await week.publish_shifts(admin)
    return week
