from datetime import UTC, datetime, time, timedelta
from itertools import pairwise
from uuid import uuid4
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from koridor.checks.schedule import list_windows
from koridor.checks.schemas import MonthlySchedule, ShiftSchedule, WeeklySchedule
from koridor.shifts.models import ShiftType

BERLIN = ZoneInfo("Europe/Berlin")


def build_type(start_hour, end_hour, *, headcounts=(1,) * 7, holiday_headcount=1):
    return ShiftType(
        id=uuid4(),
        start_time=time(start_hour),
        end_time=time(end_hour),
        weekday_headcounts=list(headcounts),
        holiday_headcount=holiday_headcount,
    )


def build_shift_schedule(shift_types):
    return ShiftSchedule(kind="shifts", shift_type_ids=[entry.id for entry in shift_types])


def format_windows(schedule, start_date, day_count, shift_types=()):
    after = datetime.fromisoformat(start_date).replace(tzinfo=BERLIN)
    until = after + timedelta(days=day_count)
    windows = list_windows(schedule, shift_types, BERLIN, after=after, until=until)
    return [f"{format_time(entry.start_at)} to {format_time(entry.end_at)}" for entry in windows]


def format_time(instant):
    return f"{instant.astimezone(BERLIN):%d %H:%M}"


def test_weekly_window_lasts_until_the_next_chosen_day():
    schedule = WeeklySchedule(kind="weekly", weekdays=[0, 4], start_time="09:00")

    assert format_windows(schedule, "2027-02-01", 7) == [
        "01 09:00 to 05 09:00",
        "05 09:00 to 08 09:00",
    ]


def test_local_time_is_kept_when_daylight_saving_time_starts():
    schedule = WeeklySchedule(kind="weekly", weekdays=[5, 6], start_time="09:00")

    assert format_windows(schedule, "2027-03-27", 1) == ["27 09:00 to 28 09:00"]


def test_day_31_falls_on_the_last_day_of_february():
    schedule = MonthlySchedule(kind="monthly", day=31, start_time="09:00")

    assert format_windows(schedule, "2027-02-01", 28) == ["28 09:00 to 31 09:00"]


def test_shift_window_ends_with_its_shift_or_when_the_next_begins():
    shift_types = [build_type(8, 17), build_type(16, 2)]

    windows = format_windows(build_shift_schedule(shift_types), "2027-02-01", 1, shift_types)

    assert windows == ["01 08:00 to 01 16:00", "01 16:00 to 02 02:00"]


def test_shift_type_is_skipped_on_days_without_a_headcount():
    shift_types = [build_type(8, 16, headcounts=[1, 1, 1, 1, 1, 0, 0], holiday_headcount=0)]

    # 23 April 2027 is a Friday and a public holiday.
    windows = format_windows(build_shift_schedule(shift_types), "2027-04-22", 5, shift_types)

    assert windows == ["22 08:00 to 22 16:00", "26 08:00 to 26 16:00"]


@settings(derandomize=True, max_examples=60, deadline=None)
@given(
    st.lists(st.tuples(st.integers(0, 23), st.integers(0, 23)), min_size=1, max_size=4),
    st.integers(0, 96),
)
def test_two_runs_give_the_same_disjoint_windows_as_one(hours, split_hour):
    shift_types = [build_type(*pair) for pair in hours]
    start_at = datetime(2027, 3, 26, tzinfo=UTC)
    split_at, end_at = start_at + timedelta(hours=split_hour), start_at + timedelta(hours=96)

    def list_between(after, until):
        return list_windows(
            build_shift_schedule(shift_types), shift_types, BERLIN, after=after, until=until
        )

    windows = list_between(start_at, split_at) + list_between(split_at, end_at)

    assert windows == list_between(start_at, end_at)
    assert all(
        first.start_at < first.end_at <= second.start_at for first, second in pairwise(windows)
    )
