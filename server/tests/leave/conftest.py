import pytest

from tests.support.leave import (
    create_approved_leave,
    create_pending_leave,
    record_absence,
    set_leave_clock,
)


@pytest.fixture(autouse=True)
def fixed_clock(monkeypatch):
    set_leave_clock(monkeypatch, "2027-01-20T12:00+03:00")


@pytest.fixture
async def pending_leave_id(nurse):
    return await create_pending_leave(nurse, "2027-02-08", "2027-02-12", note="Family visit")


@pytest.fixture
async def approved_leave_id(manager, nurse):
    return await create_approved_leave(manager, nurse, "2027-02-08", "2027-02-12")


@pytest.fixture
async def balance_of_four_days(manager, nurse):
    """Ten of the nurse's 14 days in 2027 are approved."""
    await create_approved_leave(manager, nurse, "2027-07-01", "2027-07-10")


@pytest.fixture
async def working_day_counting(hospital):
    await hospital.execute_owner_sql(
        "UPDATE facilities SET leave_counting = 'working_days' WHERE id = :id", id=hospital.id
    )


@pytest.fixture
async def absence_id(manager, nurse):
    return (await record_absence(manager, nurse, "2027-01-18")).json()["id"]
