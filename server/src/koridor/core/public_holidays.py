"""The Turkish public holiday calendar."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, time
from functools import cache

from holidays import HALF_DAY, PUBLIC, country_holidays

# Law 2429 starts a half-day holiday at 13:00 local time.
HALF_DAY_START_TIME = time(13)


@dataclass(frozen=True)
class PublicHoliday:
    date: date
    is_half_day: bool
    turkish_name: str
    english_name: str


@cache
def get_public_holidays(year: int) -> Mapping[date, PublicHoliday]:
    holidays_by_date = {}
    # PUBLIC comes last so that a full holiday replaces a half day on the same date.
    for category in (HALF_DAY, PUBLIC):
        turkish_names = country_holidays("TR", years=year, categories=category, language="tr")
        english_names = country_holidays("TR", years=year, categories=category, language="en_US")
        for day, turkish_name in turkish_names.items():
            holidays_by_date[day] = PublicHoliday(
                day, category == HALF_DAY, turkish_name, english_names[day]
            )
    return dict(sorted(holidays_by_date.items()))


def find_public_holiday(day: date) -> PublicHoliday | None:
    return get_public_holidays(day.year).get(day)


def list_public_holidays(start_date: date, end_date: date) -> list[PublicHoliday]:
    """Return the holidays from `start_date` to `end_date`, both included."""
    return [
        holiday
        for year in range(start_date.year, end_date.year + 1)
        for holiday in get_public_holidays(year).values()
        if start_date <= holiday.date <= end_date
    ]
