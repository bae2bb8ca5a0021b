from datetime import date

import pytest

from koridor.directory.models import LeaveCounting
from koridor.leave.charges import calculate_days_by_year, get_day_weight


@pytest.mark.parametrize(
    ("day", "expected_weight"),
    [
        pytest.param(date(2027, 2, 8), 1, id="monday"),
        pytest.param(date(2027, 2, 13), 1, id="saturday"),
        pytest.param(date(2027, 2, 14), 0, id="sunday"),
        pytest.param(date(2027, 10, 29), 0, id="national holiday"),
        pytest.param(date(2027, 3, 10), 0, id="religious holiday"),
        pytest.param(date(2027, 10, 28), 0.5, id="half day"),
        pytest.param(date(2029, 10, 28), 0, id="half day on a sunday"),
        pytest.param(date(2029, 4, 23), 0, id="half day on a full holiday"),
    ],
)
def test_working_day_weight(day, expected_weight):
    assert get_day_weight(day, LeaveCounting.WORKING_DAYS) == expected_weight


@pytest.mark.parametrize(
    ("counting", "expected_days"),
    [(LeaveCounting.CALENDAR_DAYS, 7), (LeaveCounting.WORKING_DAYS, 2.5)],
)
def test_charge_for_the_week_of_eid_al_fitr(counting, expected_days):
    days_by_year = calculate_days_by_year(date(2027, 3, 8), date(2027, 3, 14), counting)

    assert days_by_year == {2027: expected_days}
