from datetime import UTC, datetime, timedelta

import pytest

from koridor.core.clock import get_current_time
from tests.support.maintenance import create_ticket


@pytest.mark.parametrize(
    ("edit_age", "expected_age"),
    [
        (get_current_time() - datetime(2001, 1, 1, tzinfo=UTC), timedelta(days=30)),
        (timedelta(days=29), timedelta(days=29)),
        (timedelta(days=-1), timedelta(0)),
    ],
    ids=["2001", "recent", "future"],
)
async def test_edit_time_is_bounded(monkeypatch, context, hospital, nurse, edit_age, expected_age):
    monkeypatch.setattr(context.settings, "max_edit_age_days", 30)
    now = get_current_time()

    ticket_id = await create_ticket(nurse, hospital.department_id, updated_at=now - edit_age)

    ticket = await nurse.get_json(f"/tickets/{ticket_id}")
    reported_at = datetime.fromisoformat(ticket["reportedAt"])
    assert abs(now - expected_age - reported_at) < timedelta(hours=1)
