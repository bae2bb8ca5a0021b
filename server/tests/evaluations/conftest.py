import pytest

from tests.support.evaluations import evaluate_user
from tests.support.leave import set_leave_clock


@pytest.fixture(autouse=True)
def fixed_clock(monkeypatch):
    set_leave_clock(monkeypatch, "2027-03-31T12:00+03:00")


@pytest.fixture
async def evaluation_id(manager, nurse):
    """The manager's evaluation of the nurse for 2026-Q4, with a score of 4 in every criterion."""
    return (await evaluate_user(manager, nurse, comment="Reliable")).json()["id"]
