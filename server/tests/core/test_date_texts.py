from datetime import UTC, datetime

from koridor.core.date_texts import format_time_range
from koridor.core.schemas import Language


def test_time_range_writes_a_midnight_end_as_24_00():
    start_at = datetime(2027, 1, 11, 16, tzinfo=UTC)
    end_at = datetime(2027, 1, 12, 0, tzinfo=UTC)

    assert format_time_range(start_at, end_at, Language.TURKISH) == "11 Ocak · 16:00–24:00"
