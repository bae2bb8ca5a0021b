"""Builders that write as the owner, so that a test can choose every timestamp."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from koridor.tasks.models import Task

MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}


def parse_local_time(value):
    """Read a string as a time in Istanbul; return a datetime or None unchanged."""
    if not isinstance(value, str):
        return value
    return datetime.fromisoformat(value).replace(tzinfo=ZoneInfo("Europe/Istanbul"))


async def insert_task(
    hospital, creator, *, due_at=None, completed_at=None, created_at="2026-02-01", **overrides
):
    columns = {
        "id": uuid4(),
        "facility_id": hospital.id,
        "department_id": hospital.department_id,
        "title": "Count the linen stock",
        "status": "done" if completed_at else "open",
        "progress": 100 if completed_at else 0,
        "created_by": creator.id,
        "created_at": parse_local_time(created_at),
        "due_at": parse_local_time(due_at),
        "completed_at": parse_local_time(completed_at),
        "updated_at": parse_local_time(completed_at or created_at),
    }
    await hospital.insert_rows(Task(**columns | overrides))
