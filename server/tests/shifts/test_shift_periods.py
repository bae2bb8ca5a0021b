from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from koridor.core.periods import TimeRange, get_total_duration
from koridor.shifts.periods import get_week_range, move_shift_period


def parse_range(start_at, end_at):
    return TimeRange(datetime.fromisoformat(start_at), datetime.fromisoformat(end_at))


def test_week_range_follows_a_daylight_saving_change():
    week_range = get_week_range(date(2027, 3, 22), ZoneInfo("Europe/Berlin"))

    assert week_range == parse_range("2027-03-21T23:00Z", "2027-03-28T22:00Z")


def test_moved_shift_keeps_its_local_times_across_a_daylight_saving_change():
    shift = parse_range("2027-03-22T07:00Z", "2027-03-22T15:00Z")

    moved = move_shift_period(shift, timedelta(weeks=1), ZoneInfo("Europe/Berlin"))

    assert moved == parse_range("2027-03-29T06:00Z", "2027-03-29T14:00Z")


def test_moved_shift_never_exceeds_24_hours():
    shift = parse_range("2027-10-23T06:00Z", "2027-10-24T06:00Z")

    moved = move_shift_period(shift, timedelta(weeks=1), ZoneInfo("Europe/Berlin"))

    assert moved == parse_range("2027-10-30T06:00Z", "2027-10-31T06:00Z")


def test_total_duration_counts_overlapping_copies_once():
    published = parse_range("2027-03-22T08:00Z", "2027-03-22T16:00Z")
    revised = parse_range("2027-03-22T09:00Z", "2027-03-22T17:00Z")

    assert get_total_duration([revised, published]) == timedelta(hours=9)
