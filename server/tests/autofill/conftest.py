import pytest

from tests.support.rosters_api import Month


@pytest.fixture
def month(hospital, manager):
    return Month(manager, hospital.department_id)


@pytest.fixture
def week(month):
    return month.weeks[0]
