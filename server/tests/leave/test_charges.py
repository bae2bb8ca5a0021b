import json
from datetime import date
from pathlib import Path

import pytest

from koridor.core.local_time import list_dates
from koridor.leave.charges import calculate_days_by_year

CASES_PATH = Path(__file__).parents[3] / "test-cases" / "leave-charges.json"
CASES = json.loads(CASES_PATH.read_text("utf-8"))["cases"]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_charge(case):
    start_date, end_date = map(date.fromisoformat, (case["startDate"], case["endDate"]))

    days_by_year = calculate_days_by_year(list_dates(start_date, end_date), case["counting"])

    assert {
        "startYearDays": days_by_year[start_date.year],
        "nextYearDays": days_by_year.get(start_date.year + 1, 0),
    } == case["expected"]
