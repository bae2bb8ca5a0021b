"""The app runs the same cases. Times are in 2027, at UTC+3."""

import json
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from koridor.core.periods import TimeRange
from koridor.shifts.rules import ScheduledShift, StaffSchedule, list_conflicts
from koridor.shifts.schemas import UnavailableRange

CASES = json.loads((Path(__file__).parents[3] / "test-cases/shift-conflicts.json").read_text())


def parse_period(text):
    return TimeRange(*(datetime.fromisoformat(f"2027-{part}+03:00") for part in text.split("/")))


def build_shift(period):
    return ScheduledShift(uuid4(), period.start_at, period.end_at)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_shift_conflicts(case):
    ranges = [
        UnavailableRange(kind=kind, **vars(parse_period(text)))
        for kind, texts in case["ranges"].items()
        for text in texts
    ]
    schedule = StaffSchedule(
        staff_id=uuid4(),
        time_zone=ZoneInfo("Europe/Istanbul"),
        min_rest=timedelta(hours=11),
        max_duration_in_7_days=timedelta(hours=40),
        shifts=[build_shift(entry) for entry in ranges if entry.kind == "shift"],
        ranges=[entry for entry in ranges if entry.kind != "shift"],
    )

    assert list_conflicts(schedule, build_shift(parse_period(case["shift"]))) == case["expected"]
