from datetime import datetime

import pytest

from dev.demo.cover import seed_cover
from dev.demo.hospital import seed_directory
from dev.demo.shifts import seed_shifts
from koridor.core.transactions import begin_owner_transaction
from tests.support.users import execute_sql


@pytest.mark.parametrize(
    "current_time",
    ["2027-02-01T00:30+03:00", "2027-01-31T23:30+03:00"],
    ids=["first hour of a week and month", "last hour of a week and month"],
)
async def test_the_demo_has_one_open_request_with_two_offers(empty_app, current_time):
    context = empty_app.state.context

    async with begin_owner_transaction(context) as session:
        hospital = await seed_directory(session)
        hospital.now = datetime.fromisoformat(current_time).astimezone(hospital.now.tzinfo)
        await seed_shifts(session, hospital)
        await seed_cover(session, hospital)

    requests = await execute_sql(
        context.database.owner_engine,
        "SELECT cover_requests.status, count(*) FROM cover_requests"
        " JOIN cover_offers ON request_id = id"
        " GROUP BY id",
    )
    assert requests == [("open", 2)]
