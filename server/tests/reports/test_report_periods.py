from datetime import date

import pytest

from koridor.reports.periods import list_periods, select_interval


@pytest.mark.parametrize(
    ("end_date", "expected_interval"),
    [
        (date(2026, 1, 14), "day"),
        (date(2026, 1, 15), "week"),
        (date(2026, 3, 31), "week"),
        (date(2026, 12, 31), "month"),
        (date(2027, 12, 31), "quarter"),
    ],
)
def test_interval_grows_with_the_range(end_date, expected_interval):
    assert select_interval(date(2026, 1, 1), end_date) == expected_interval


def test_range_clips_the_first_and_last_month():
    periods = list_periods(date(2025, 11, 15), date(2026, 2, 20))

    assert [(str(period.start_date), str(period.end_date)) for period in periods] == [
        ("2025-11-15", "2025-11-30"),
        ("2025-12-01", "2025-12-31"),
        ("2026-01-01", "2026-01-31"),
        ("2026-02-01", "2026-02-20"),
    ]


def test_quarters_are_calendar_quarters():
    periods = list_periods(date(2025, 2, 10), date(2026, 3, 31))

    assert [str(period.start_date) for period in periods] == [
        "2025-02-10",
        "2025-04-01",
        "2025-07-01",
        "2025-10-01",
        "2026-01-01",
    ]
