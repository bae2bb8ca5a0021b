"""The app runs the same cases. Times are in 2027, at UTC+3."""

import json
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

import pytest

from koridor.core.periods import TimeRange
from koridor.shifts.rules import StaffSchedule, find_overlaps, find_warnings

CASES = json.loads((Path(__file__).parents[3] / "test-cases/shift-conflicts.json").read_text())


def parse_period(text):
    return TimeRange(*(datetime.fromisoformat(f"2027-{part}+03:00") for part in text.split("/")))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_shift_conflicts(case):
    shift_id = uuid4()
    schedule = StaffSchedule(
        staff_id=uuid4(),
        week_range=parse_period("01-11 00:00/01-18 00:00"),
        min_rest=timedelta(hours=11),
        weekly_limit=timedelta(hours=40),
        leave_periods=[*map(parse_period, case["ranges"].get("leave", []))],
        external_shifts=[*map(parse_period, case["ranges"].get("shift", []))],
        week_shifts={shift_id: parse_period(case["shift"])},
    )

    overlaps = ["overlap" for _ in find_overlaps(schedule, [shift_id])]
    warnings = [warning.kind for warning in find_warnings(schedule, [shift_id])]

    assert (overlaps or warnings) == case["expected"]
