from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from koridor.directory.models import EmploymentType


@dataclass(frozen=True, kw_only=True)
class Terms:
    valid_from: date = date.min
    department_id: UUID | None = None
    title: str = ""
    is_active: bool = True
    employment_type: EmploymentType
    weekly_hours: int
    start_date: date | None = None


@dataclass(frozen=True)
class EmploymentHistory:
    # In order of `valid_from`. The first period also covers every earlier date.
    periods: Sequence[Terms]
    # No hours are required before this date, because Koridor holds no shifts from then.
    first_counted_date: date = date.min

    def get_terms(self, day: date) -> Terms:
        # A month of a ward asks thousands of times, nearly always for the latest period.
        if day >= self.periods[-1].valid_from:
            return self.periods[-1]
        index = bisect_right(self.periods, day, key=lambda terms: terms.valid_from)
        return self.periods[max(index - 1, 0)]

    def is_employed(self, day: date) -> bool:
        terms = self.get_terms(day)
        return terms.is_active and (terms.start_date is None or terms.start_date <= day)
