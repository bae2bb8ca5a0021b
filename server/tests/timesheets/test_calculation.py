from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from koridor.core.periods import TimeRange
from koridor.timesheets.calculation import Attendance, calculate_day

ISTANBUL = ZoneInfo("Europe/Istanbul")


def build_attendance(start_at, end_at, **overrides):
    shift = TimeRange(datetime.fromisoformat(start_at), datetime.fromisoformat(end_at))
    return Attendance(shifts=[shift], **overrides)


@pytest.mark.parametrize(("day", "expected_hours"), [(27, 0), (28, 3), (29, 8)])
def test_republic_day_starts_at_13_00_on_its_eve(day, expected_hours):
    attendance = build_attendance(f"2027-10-{day}T08:00+03:00", f"2027-10-{day}T16:00+03:00")

    result = calculate_day(attendance, date(2027, 10, day), ISTANBUL, "calendar_days")

    assert result.holiday_hours == expected_hours


def test_the_hour_that_daylight_saving_time_repeats_is_counted():
    attendance = build_attendance("2027-10-31T00:00+02:00", "2027-10-31T08:00+01:00")

    result = calculate_day(
        attendance, date(2027, 10, 31), ZoneInfo("Europe/Berlin"), "calendar_days"
    )

    assert (result.hours, result.night_hours) == (9, 7)


def test_sick_leave_excuses_an_absence():
    day = date(2027, 2, 2)
    attendance = Attendance(leave_types={day: "sick"}, absence_dates={day})

    assert not calculate_day(attendance, day, ISTANBUL, "calendar_days").is_absent


@pytest.mark.parametrize(("counting", "expected_days"), [("calendar_days", 1), ("working_days", 0)])
def test_leave_on_a_sunday_follows_the_facility_setting(counting, expected_days):
    sunday = date(2027, 2, 7)

    result = calculate_day(Attendance(leave_types={sunday: "annual"}), sunday, ISTANBUL, counting)

    assert result.leave_days == expected_days
