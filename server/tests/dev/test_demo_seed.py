from dev.demo.seed import seed_demo_hospital
from tests.support.users import execute_sql


async def test_seeding_twice_creates_one_hospital(empty_app):
    context = empty_app.state.context

    await seed_demo_hospital(context)
    await seed_demo_hospital(context)

    names = await execute_sql(context.database.owner_engine, "SELECT name FROM facilities")
    assert names == [("Çınaraltı Hastanesi",)]
