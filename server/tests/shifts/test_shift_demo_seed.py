from datetime import datetime

import pytest
from sqlalchemy import text

from dev.demo.hospital import seed_directory
from dev.demo.leave import seed_leave
from dev.demo.shifts import seed_shifts
from koridor.core.database import Session


@pytest.fixture(scope="module", params=["2027-02-01T00:30+03:00", "2027-01-31T23:30+03:00"])
async def query_seed(request, context):
    """Seed at the first and the last hour of both a week and a month, then roll back."""
    async with context.database.owner_engine.connect() as connection:
        await connection.begin()
        session = Session(connection, context)
        hospital = await seed_directory(session)
        hospital.now = datetime.fromisoformat(request.param).astimezone(hospital.now.tzinfo)
        await seed_leave(session, hospital)
        await seed_shifts(session, hospital)
        await session.flush()

        async def execute_query(statement):
            parameters = {"facility_id": hospital.facility.id, "now": hospital.now}
            return (await session.execute(text(statement), parameters)).all()

        yield execute_query


async def test_demo_logins_have_a_shift_today_that_has_not_ended(query_seed):
    rows = await query_seed("""
        SELECT full_name FROM published_assignments JOIN staff ON staff.id = staff_id
        WHERE staff.facility_id = :facility_id AND end_at > :now
            AND date_trunc('day', start_at, 'Europe/Istanbul') <= :now
    """)

    assert {("Elif Kaya",), ("Zeynep Aydın",)} <= set(rows)


async def test_draft_has_92_assignments(query_seed):
    rows = await query_seed("""
        SELECT count(*) FROM shift_assignments JOIN shift_weeks w ON w.id = week_id
        WHERE w.facility_id = :facility_id AND status = 'draft'
    """)

    assert rows == [(92,)]


async def test_only_the_draft_has_a_leaderless_shift(query_seed):
    rows = await query_seed("""
        SELECT status FROM shifts JOIN shift_weeks w ON w.id = week_id
        WHERE w.facility_id = :facility_id
            AND shifts.id NOT IN (SELECT shift_id FROM shift_assignments WHERE role = 'leader')
    """)

    assert rows == [("draft",)]


@pytest.mark.parametrize("month_offset", [-1, 0])
async def test_intensive_care_works_about_full_time(query_seed, month_offset):
    [(member_count, average_hours)] = await query_seed(f"""
        SELECT count(DISTINCT staff_id),
            extract(epoch FROM sum(end_at - start_at)) / 3600 / count(DISTINCT staff_id)
        FROM published_assignments JOIN departments d ON d.id = department_id
        WHERE d.facility_id = :facility_id AND d.name = 'Yoğun Bakım'
            AND date_trunc('month', start_at AT TIME ZONE 'Europe/Istanbul')
                = date_trunc('month', CAST(:now AS timestamptz) AT TIME ZONE 'Europe/Istanbul')
                    + make_interval(months => {month_offset})
    """)

    assert member_count == 19
    assert 150 <= average_hours <= 185
