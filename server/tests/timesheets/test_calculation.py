from datetime import date, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from koridor.core.periods import TimeRange
from koridor.employment.history import EmploymentHistory, Terms
from koridor.timesheets.calculation import (
    Attendance,
    LeaveDay,
    TimesheetDay,
    add_shift,
    calculate_days,
)

ISTANBUL = ZoneInfo("Europe/Istanbul")


def calculate_entry(start_at, end_at, zone=ISTANBUL):
    entry = TimesheetDay()
    add_shift(entry, TimeRange(*map(datetime.fromisoformat, (start_at, end_at))), zone)
    return entry


@pytest.mark.parametrize(("day", "expected_hours"), [(27, 0), (28, 3), (29, 8)])
def test_republic_day_starts_at_13_00_on_its_eve(day, expected_hours):
    entry = calculate_entry(f"2027-10-{day}T08:00+03:00", f"2027-10-{day}T16:00+03:00")

    assert entry.holiday_hours == expected_hours


def test_weekend_hours_of_a_friday_night_follow_the_clock():
    entry = calculate_entry("2027-02-05T16:00+03:00", "2027-02-06T08:00+03:00")

    assert (entry.hours, entry.weekend_hours) == (16, 8)


def test_the_hour_that_daylight_saving_time_repeats_is_counted():
    berlin = ZoneInfo("Europe/Berlin")

    entry = calculate_entry("2027-10-31T00:00+02:00", "2027-10-31T08:00+01:00", berlin)

    assert (entry.hours, entry.night_hours) == (9, 7)


def test_sick_leave_excuses_an_absence():
    day = date(2027, 2, 2)
    attendance = Attendance(
        uuid4(),
        history=EmploymentHistory([Terms(employment_type="worker", weekly_hours=45)]),
        leave_days={day: LeaveDay("sick", 1)},
        absence_dates={day},
    )

    assert not calculate_days(attendance, [day], ISTANBUL)[None][day].is_absent
