import pytest

from tests.support.rosters_api import Month


@pytest.fixture
def month(hospital, manager):
    return Month(manager, hospital.department_id)


@pytest.fixture
def week(month):
    return month.weeks[0]


@pytest.fixture
async def shift_ids(month, nurse):
    """The first two Tuesdays, 08:00-16:00, led by the nurse."""
    return [await week.create_shift("Tue 08:00-16:00", leader=nurse) for week in month.weeks[:2]]
